import { screen } from '@testing-library/react-native';

import { EMPTY_JOURNAL } from '@/domain/journal';

import {
  buildBackupJson,
  buildPickedFile,
  ONE_RECORD_OF_EACH_TYPE,
} from '../../support/backupFiles';
import {
  openTab,
  pressButton,
  pressElement,
  requestRowDeletion,
  silenceNextErrorLog,
} from '../../support/interactions';
import {
  buildGames,
  buildJournal,
  buildMatch,
  buildOwnSubMatch,
  buildPlayer,
  buildPractice,
  buildTeamMatch,
} from '../../support/records';
import { renderApp, type RenderedApp } from '../../support/renderApp';

const JONAS = buildPlayer({ name: 'Jonas Weber' });
const MATCH = buildMatch({ opponentIds: [JONAS.id] });

async function chooseFile({ services }: RenderedApp, text: string): Promise<void> {
  services.files.pickFile.mockResolvedValue(buildPickedFile(text));
  await openTab('More');
  await pressButton('Export and restore');
  await pressButton('Choose a file');
}

async function renderWithDeletedMatch(): Promise<RenderedApp> {
  const app = await renderApp({ Player: [JONAS], Match: [MATCH] });
  await openTab('Log');
  await requestRowDeletion('vs Jonas Weber');
  await pressButton('Delete');
  return app;
}

test('restores from the empty Home, and then shows the month there', async () => {
  const { services } = await renderApp();
  services.files.pickFile.mockResolvedValue(buildPickedFile(buildBackupJson({ Match: [MATCH] })));

  await pressButton('Restore your journal');
  await pressButton('Choose a file');
  await pressButton('Restore 1 entry');

  expect(screen.getByText('1 entry restored')).toBeOnTheScreen();
  expect(screen.getByText('Your January')).toBeOnTheScreen();
});

test('previews what it adds, updates and skips before it writes anything', async () => {
  const records = { Player: [JONAS], Match: [MATCH] };
  const app = await renderApp(records);

  await chooseFile(
    app,
    buildBackupJson({
      Player: [{ ...JONAS, updatedAt: '2027-01-02T00:00:00.000Z' }],
      Match: [MATCH],
      Practice: [buildPractice(), buildPractice()],
    }),
  );

  expect(screen.getByLabelText('Restore this file?')).toHaveTextContent(
    /Adds 2 entries2 practicesUpdates 1 entry1 playerSkips 1 entry/,
  );
  expect(await app.loadStoredJournal()).toEqual(buildJournal(records));
});

test('has nothing to restore from a file that the journal already holds', async () => {
  await chooseFile(await renderApp({ Match: [MATCH] }), buildBackupJson({ Match: [MATCH] }));

  expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
});

test('leaves a deleted match deleted by default', async () => {
  const app = await renderWithDeletedMatch();
  await chooseFile(app, buildBackupJson({ Match: [MATCH], Practice: [buildPractice()] }));

  await pressButton('Restore 1 entry');

  expect((await app.loadStoredJournal()).matches).toEqual([]);
});

test('brings back a deleted match when the user checks the offer', async () => {
  const app = await renderWithDeletedMatch();
  await chooseFile(app, buildBackupJson({ Match: [MATCH], Practice: [buildPractice()] }));

  await pressElement(screen.getByRole('checkbox', { name: 'Bring back 1 deleted entry' }));
  await pressButton('Restore 2 entries');

  expect((await app.loadStoredJournal()).matches).toMatchObject([{ id: MATCH.id }]);
});

test('checks the offer when deleted records are all that the file can restore', async () => {
  await chooseFile(await renderWithDeletedMatch(), buildBackupJson({ Match: [MATCH] }));

  expect(screen.getByRole('checkbox', { name: 'Bring back 1 deleted entry' })).toBeChecked();
});

test('names the record, the game and the rule of an impossible score, and restores nothing', async () => {
  const app = await renderApp();
  const rubbers = [buildOwnSubMatch({ games: buildGames('11-5 11-10') })];

  await chooseFile(
    app,
    buildBackupJson({ Player: [JONAS], TeamMatch: [buildTeamMatch({ rubbers })] }),
  );

  expect(
    screen.getByText(
      'Entry 2 · Team match · Riverside TTC · 21 Jan 2027 · Match 1 · Game 2 ' +
        'From 10–10, a game is won by two points. Nothing in your journal was changed.',
    ),
  ).toBeOnTheScreen();
  expect(await app.loadStoredJournal()).toEqual(EMPTY_JOURNAL);
});

test.each([
  ['truncated', buildBackupJson({ Match: [MATCH] }).slice(0, 200), /It was cut off or altered/],
  ['foreign', '{"games": []}', /Not a Rallybook export/],
  ['newer', buildBackupJson({}, { version: 2 }), /A newer version of the app made this file/],
  ['oversized', ' '.repeat(52_428_801), /files of up to 50 MB/],
])('names the cause when the file is %s', async (_description, text, expectedMessage) => {
  await chooseFile(await renderApp(), text);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('a failed restore can be tried again without choosing the file again', async () => {
  const app = await renderApp();
  await chooseFile(app, buildBackupJson(ONE_RECORD_OF_EACH_TYPE));
  app.services.storageFaults.failsWrites = true;
  silenceNextErrorLog();
  await pressButton('Restore 8 entries');
  expect(screen.getByRole('alert')).toHaveTextContent(/^Could not restore. Nothing was changed./);

  app.services.storageFaults.failsWrites = false;
  await pressButton('Restore 8 entries');

  expect(await app.loadStoredJournal()).toEqual(buildJournal(ONE_RECORD_OF_EACH_TYPE));
});
