import { screen } from '@testing-library/react-native';

import { EMPTY_JOURNAL } from '@/domain/journal';

import { buildPickedFile, ONE_RECORD_OF_EACH_TYPE } from '../../support/backupFiles';
import {
  openTab,
  pressButton,
  requestRowDeletion,
  silenceNextErrorLog,
} from '../../support/interactions';
import { buildJournal, buildMatch, buildPlannedEvent } from '../../support/records';
import { renderApp } from '../../support/renderApp';
import { renderSignedIn, verifyEmail } from '../../support/syncScreens';

async function openDeletionDialog(): Promise<void> {
  await openTab('More');
  await pressButton('Delete all data');
}

test('export, delete all and restore give the same records', async () => {
  const { services, loadStoredJournal } = await renderApp(ONE_RECORD_OF_EACH_TYPE);
  await openDeletionDialog();
  await pressButton('Export first');
  await pressButton('Delete everything');
  expect(await loadStoredJournal()).toEqual(EMPTY_JOURNAL);
  const [, json] = services.files.shareJson.mock.calls[0]!;
  services.files.pickFile.mockResolvedValue(buildPickedFile(json));

  await pressButton('Export and restore');
  await pressButton('Choose a file');
  await pressButton('Restore 8 entries');

  expect(await loadStoredJournal()).toEqual(buildJournal(ONE_RECORD_OF_EACH_TYPE));
});

test('cancels the reminders', async () => {
  const { services } = await renderApp(
    { PlannedEvent: [buildPlannedEvent({ time: '19:00', reminderOffsetMin: 0 })] },
    {
      prepareServices: ({ notifications }) =>
        notifications.state.setState({ permission: 'granted' }),
    },
  );
  expect(await services.notifications.listScheduled()).toHaveLength(1);
  await openDeletionDialog();

  await pressButton('Delete everything');

  expect(await services.notifications.listScheduled()).toEqual([]);
});

test('a failed write says so and keeps the journal', async () => {
  const { services, loadStoredJournal } = await renderApp({ Match: [buildMatch()] });
  await openDeletionDialog();
  services.storageFaults.failsWrites = true;
  silenceNextErrorLog();

  await pressButton('Delete everything');

  expect(screen.getByText('Could not delete. Nothing was changed.')).toBeOnTheScreen();
  expect((await loadStoredJournal()).matches).toHaveLength(1);
});

test('the next sign-in brings the journal back', async () => {
  const app = await renderSignedIn(ONE_RECORD_OF_EACH_TYPE);
  await openDeletionDialog();
  await pressButton('Delete everything');

  await verifyEmail(app);

  expect(await app.loadStoredJournal()).toEqual(buildJournal(ONE_RECORD_OF_EACH_TYPE));
});

test('counts the waiting changes until "Sync first" has sent them', async () => {
  await renderSignedIn({ Match: [buildMatch()] });
  await openTab('Log');
  await requestRowDeletion('vs Deleted player');
  await pressButton('Delete');
  await openDeletionDialog();
  expect(screen.getByText(/1 change is not in the cloud yet/)).toBeOnTheScreen();

  await pressButton('Sync first');

  expect(screen.getByText(/comes back when you sign in\.$/)).toBeOnTheScreen();
});
