import { screen } from '@testing-library/react-native';

import { pressButton, selectOption } from '../../support/interactions';
import { buildPlayerChanges, listPlayerNames } from '../../support/playerChanges';
import { buildPlayer } from '../../support/records';
import { createSignedInDevice } from '../../support/syncDevice';
import {
  openSyncScreen,
  renderSignedIn,
  renderWithServer,
  verifyEmail,
  type AppWithServer,
} from '../../support/syncScreens';

const LOCAL_RECORDS = { Player: [buildPlayer({ name: 'Local' })] };

async function chooseCloudOnly(app: AppWithServer): Promise<void> {
  await verifyEmail(app);
  await selectOption('Keep cloud only');
  await pressButton('Continue');
}

test('the first sign-in with a journal preselects merging', async () => {
  await verifyEmail(await renderWithServer(LOCAL_RECORDS));

  expect(screen.getByRole('radio', { name: 'Merge' })).toBeChecked();
});

test('signing in to a second account preselects nothing', async () => {
  const app = await renderSignedIn(LOCAL_RECORDS);
  await openSyncScreen();
  await pressButton('Sign out');
  await pressButton('Sign out');
  await pressButton('Back');

  await verifyEmail(app, 'yui@example.com');

  expect(screen.queryByRole('radio', { checked: true })).toBeNull();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('"keep cloud only" shows both record counts before it replaces the journal', async () => {
  const app = await renderWithServer(LOCAL_RECORDS);
  await createSignedInDevice(app.server, buildPlayerChanges(2));

  await chooseCloudOnly(app);
  expect(screen.getByText('1')).toBeOnTheScreen();
  expect(screen.getByText('2')).toBeOnTheScreen();
  await pressButton('Replace');

  expect(listPlayerNames(await app.loadStoredJournal())).toEqual(['Player 0', 'Player 1']);
});

test('"keep cloud only" with an empty cloud warns, and closing keeps the journal', async () => {
  const app = await renderWithServer(LOCAL_RECORDS);

  await chooseCloudOnly(app);
  expect(screen.getByRole('alert')).toHaveTextContent(/^The cloud is empty/);
  await pressButton('Close');

  expect(listPlayerNames(await app.loadStoredJournal())).toEqual(['Local']);
  expect(await app.services.tokenStorage.loadTokens()).toBeUndefined();
});

test('"keep cloud only" exports the journal of this phone on request', async () => {
  const app = await renderWithServer(LOCAL_RECORDS);
  await chooseCloudOnly(app);

  await pressButton('Export first');

  expect(app.services.files.shareJson).toHaveBeenCalledWith(
    'rallybook-2027-01-21.json',
    expect.stringContaining('"name":"Local"'),
  );
});
