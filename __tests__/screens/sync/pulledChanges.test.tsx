import { screen } from '@testing-library/react-native';

import type { Edit } from '@/domain/records';

import { buildBackupJson, buildPickedFile } from '../../support/backupFiles';
import { enterText, openTab, pressButton } from '../../support/interactions';
import { buildMatch, buildPlannedEvent, buildPlayer } from '../../support/records';
import { createSignedInDevice, type SyncDevice } from '../../support/syncDevice';
import {
  reconnectPhone,
  renderSignedIn,
  waitForEditSync,
  type AppWithServer,
} from '../../support/syncScreens';

const JONAS = buildPlayer({ name: 'Jonas Weber' });
const MATCH = buildMatch({ opponentIds: [JONAS.id] });

let app: AppWithServer;
let otherDevice: SyncDevice;

beforeEach(async () => {
  app = await renderSignedIn({ Player: [JONAS], Match: [MATCH] });
  otherDevice = await createSignedInDevice(app.server);
  await openTab('Log');
});

async function pullEdit(edit: Edit): Promise<void> {
  await otherDevice.saveEdits([edit]);
  await otherDevice.sync.requestSync();
  await reconnectPhone(app);
}

test('a match that arrives before its player gets the name when the player follows', async () => {
  const player = buildPlayer({ name: 'Yui Sato' });

  await pullEdit({ type: 'Match', record: buildMatch({ opponentIds: [player.id] }) });
  expect(screen.getByText('vs Deleted player')).toBeOnTheScreen();
  await pullEdit({ type: 'Player', record: player });

  expect(screen.getByText('vs Yui Sato')).toBeOnTheScreen();
});

test('an open match that another phone deletes says so', async () => {
  await pressButton('vs Jonas Weber');

  await pullEdit({ type: 'Match', deletedId: MATCH.id });

  expect(screen.getByRole('heading', { name: 'This entry is gone' })).toBeOnTheScreen();
});

test('a pulled edit does not overwrite the open form of the same match', async () => {
  await pressButton('vs Jonas Weber');
  await pressButton('Edit');
  await enterText('Notes', 'Typed here');

  await pullEdit({ type: 'Match', record: { ...MATCH, notes: 'From the other phone' } });
  await pressButton('Save');

  expect((await app.loadStoredJournal()).matches).toMatchObject([{ notes: 'Typed here' }]);
});

test('a pulled plan schedules its reminder', async () => {
  app.services.notifications.state.setState({ permission: 'granted' });
  await app.restartApp();
  const plan = buildPlannedEvent({ time: '19:00', reminderOffsetMin: 60 });

  await pullEdit({ type: 'PlannedEvent', record: plan });

  expect(app.services.notifications.state.getState().scheduled).toMatchObject([
    { id: plan.id, timestamp: new Date('2027-01-21T18:00').getTime() },
  ]);
});

test('a deleted match that is restored from a file survives the next sync', async () => {
  await pullEdit({ type: 'Match', deletedId: MATCH.id });
  const file = buildPickedFile(buildBackupJson({ Match: [MATCH] }));
  app.services.files.pickFile.mockResolvedValue(file);
  await openTab('More');
  await pressButton('Export and restore');
  await pressButton('Choose a file');

  await pressButton('Restore 1 entry');
  await waitForEditSync();
  await otherDevice.sync.requestSync();

  expect((await app.loadStoredJournal()).matches).toMatchObject([{ id: MATCH.id }]);
  expect(otherDevice.getJournal().matches).toMatchObject([{ id: MATCH.id }]);
});
