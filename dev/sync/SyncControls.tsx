import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { FakeServer } from './fakeServer';
import { fakeServer, previewSyncServices } from './previewSync';

function FakeServerControls({ server }: { server: FakeServer }): ReactNode {
  const { delayMs, isOffline, rejectsTokens } = useStore(server.faults);
  const { code } = useStore(server.mailbox);
  const setFaults = server.faults.setState;
  return (
    <>
      <p>Fake server. A reload erases its accounts.</p>
      <label>
        Last sign-in code <output>{code ?? 'none'}</output>
      </label>
      <label>
        Delay (s)
        <input
          type="number"
          min={0}
          value={delayMs / 1000}
          onChange={({ target }) => setFaults({ delayMs: Number(target.value) * 1000 })}
        />
      </label>
      <label>
        <input
          type="checkbox"
          checked={isOffline}
          onChange={({ target }) => setFaults({ isOffline: target.checked })}
        />
        Offline
      </label>
      <label>
        <input
          type="checkbox"
          checked={rejectsTokens}
          onChange={({ target }) => setFaults({ rejectsTokens: target.checked })}
        />
        Answer 401
      </label>
      <a href="/">Use the real server</a>
    </>
  );
}

export function SyncControls(): ReactNode {
  return (
    <fieldset>
      <legend>Sync</legend>
      {fakeServer ? (
        <FakeServerControls server={fakeServer} />
      ) : (
        <>
          <p>Server: {previewSyncServices.apiBaseUrl}. It prints each sign-in code.</p>
          <a href="/?server=fake">Use the fake server</a>
        </>
      )}
    </fieldset>
  );
}
