import { enterText, flushUpdates, openTab, pressButton } from './interactions';
import type { RecordsByType } from './records';
import { renderApp, type RenderedApp } from './renderApp';
import { EMAIL } from './syncDevice';
import { createFakeServer, type FakeServer } from '../../dev/sync/fakeServer';

/** Longer than the debounce between an edit and its sync. */
const EDIT_SYNC_DELAY_MS = 1600;

export interface AppWithServer extends RenderedApp {
  server: FakeServer;
}

export async function renderWithServer(records: RecordsByType = {}): Promise<AppWithServer> {
  const server = createFakeServer();
  const app = await renderApp(records, {
    prepareServices: (services) => {
      services.httpAdapter = server.httpAdapter;
    },
  });
  return { ...app, server };
}

export async function openSyncScreen(): Promise<void> {
  await openTab('More');
  await pressButton('Sync');
}

export async function requestCode(email = EMAIL): Promise<void> {
  await openSyncScreen();
  await pressButton('Sign in');
  await enterText('Email address', email);
  await pressButton('Send code');
}

/** Ends on the Sync screen or, if the phone has a journal, on the question about it. */
export async function verifyEmail({ server }: AppWithServer, email = EMAIL): Promise<void> {
  await requestCode(email);
  await enterText('Six-digit code', server.mailbox.getState().code!);
}

/** Ends on the More tab, with `records` on the phone and in the cloud. */
export async function renderSignedIn(records: RecordsByType): Promise<AppWithServer> {
  const app = await renderWithServer(records);
  await verifyEmail(app);
  await pressButton('Continue');
  await pressButton('Back');
  return app;
}

export function waitForEditSync(): Promise<void> {
  return flushUpdates(EDIT_SYNC_DELAY_MS);
}

/** Starts a sync from any screen. */
export async function reconnectPhone({ services, server }: AppWithServer): Promise<void> {
  server.faults.setState({ isOffline: false });
  services.connectivity.setConnected(false);
  services.connectivity.setConnected(true);
  await flushUpdates();
}
