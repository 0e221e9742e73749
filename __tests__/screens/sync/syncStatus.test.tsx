import { fireEvent, screen } from '@testing-library/react-native';

import {
  enterText,
  flushUpdates,
  openTab,
  pressButton,
  selectOption,
} from '../../support/interactions';
import { buildPlayer } from '../../support/records';
import { createSignedInDevice } from '../../support/syncDevice';
import {
  openSyncScreen,
  reconnectPhone,
  renderSignedIn,
  waitForEditSync,
  type AppWithServer,
} from '../../support/syncScreens';

let app: AppWithServer;

beforeEach(async () => {
  app = await renderSignedIn({ Player: [buildPlayer()] });
});

async function addPractice(): Promise<void> {
  await openTab('Home');
  await pressButton('Add practice');
  await selectOption('1 h');
  await pressButton('Save');
  await waitForEditSync();
}

async function countCloudPractices(): Promise<number> {
  return (await createSignedInDevice(app.server)).getJournal().practices.length;
}

async function turnSyncOff(): Promise<void> {
  await openSyncScreen();
  fireEvent(screen.getByRole('switch'), 'valueChange', false);
  await pressButton('Back');
}

test('an edit syncs by itself, without a banner', async () => {
  await addPractice();

  expect(await countCloudPractices()).toBe(1);
  expect(screen.queryByText('Not synced')).toBeNull();
});

test('an edit stays on the phone after sync is turned off', async () => {
  await turnSyncOff();

  await addPractice();

  expect(await countCloudPractices()).toBe(0);
});

describe('after an offline edit', () => {
  beforeEach(async () => {
    app.server.faults.setState({ isOffline: true });
    await addPractice();
  });

  test('the banner gives the reason', () => {
    expect(screen.getByText(/^Can’t reach the server/)).toBeOnTheScreen();
  });

  test('a reconnect sends the edit and removes the banner', async () => {
    await reconnectPhone(app);

    expect(await countCloudPractices()).toBe(1);
    expect(screen.queryByText('Not synced')).toBeNull();
  });

  test('Retry sends the edit', async () => {
    app.server.faults.setState({ isOffline: false });

    await pressButton('Retry');

    expect(await countCloudPractices()).toBe(1);
  });

  test('the first automatic retry follows within four seconds', async () => {
    app.server.faults.setState({ isOffline: false });

    await flushUpdates(4000);

    expect(await countCloudPractices()).toBe(1);
  });

  test('turning sync off removes the banner', async () => {
    await turnSyncOff();

    expect(screen.queryByText('Not synced')).toBeNull();
  });
});

test('an expired sign-in offers to sign in again, which sends the waiting edit', async () => {
  app.server.faults.setState({ rejectsTokens: true });
  await addPractice();
  app.server.faults.setState({ rejectsTokens: false });

  await pressButton('Sign in again');
  await pressButton('Send code');
  await enterText('Six-digit code', app.server.mailbox.getState().code!);

  expect(await countCloudPractices()).toBe(1);
});

test('deleting the account erases the cloud copy and keeps the journal on the phone', async () => {
  await addPractice();
  await openSyncScreen();

  await pressButton('Delete account');
  await pressButton('Delete account');

  expect(await countCloudPractices()).toBe(0);
  expect((await app.loadStoredJournal()).practices).toHaveLength(1);
});
