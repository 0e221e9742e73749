import { screen, within } from '@testing-library/react-native';

import {
  enterText,
  openTab,
  pressButton,
  pressElement,
  selectOption,
} from '../../support/interactions';
import { enterWithKeypad, pickDoublesPlayer, startMatch } from '../../support/matchForm';
import {
  buildMatch,
  buildOwnSubMatch,
  buildTeamMatch,
  buildTeammateSubMatch,
  type RecordsByType,
} from '../../support/records';
import { renderApp, type RenderedApp } from '../../support/renderApp';

const UNFINISHED_RUBBERS = [
  buildOwnSubMatch(),
  buildTeammateSubMatch('loss'),
  buildTeammateSubMatch('incomplete'),
];

async function editOnlyMatch(records: RecordsByType): Promise<RenderedApp> {
  const app = await renderApp(records);
  await openTab('Log');
  await pressButton(/^vs /);
  await pressButton('Edit');
  return app;
}

test('an own doubles is listed in the Log with the partner and both opponents', async () => {
  await startMatch();
  await selectOption('Team');
  await pressButton('My doubles');
  await pickDoublesPlayer('Your partner', 'Yui Sato');
  await pickDoublesPlayer('First opponent', 'Jonas Weber');
  await pickDoublesPlayer('Second opponent', 'Lena Koch');
  await enterWithKeypad(3, 4, 5);

  await pressButton('Save');
  await openTab('Log');

  expect(screen.getByRole('button', { name: 'vs Opposing team' })).toHaveTextContent(
    /vs Jonas Weber \/ Lena Kochwith Yui Sato0–3$/,
  );
});

test('teammates’ results entered as two counts can give a draw', async () => {
  await startMatch();
  await selectOption('Team');
  await pressButton('Match system: As entered');
  await selectOption('League, 10 matches');

  await enterText('Matches won', '5');
  await enterText('Matches lost', '５');

  expect(screen.getByText('Draw 5–5')).toBeOnTheScreen();
});

test('the result line states the required count', async () => {
  await editOnlyMatch({
    TeamMatch: [buildTeamMatch({ rubbers: UNFINISHED_RUBBERS, scheduledSubMatchCount: 5 })],
  });

  expect(screen.getByText('Level at 1–1 · First to 3')).toBeOnTheScreen();
});

test('one tap on a teammate’s result completes an unfinished team match', async () => {
  const app = await editOnlyMatch({ TeamMatch: [buildTeamMatch({ rubbers: UNFINISHED_RUBBERS })] });

  await pressElement(within(screen.getByLabelText('Match 3')).getByRole('radio', { name: 'Won' }));
  await pressButton('Save');

  expect((await app.loadStoredJournal()).matches).toMatchObject([
    { result: 'win', won: 2, lost: 1 },
  ]);
});

test.each([
  ['Move up', ['loss', 'win', 'incomplete']],
  ['Move down', ['win', 'incomplete', 'loss']],
  ['Remove', ['win', 'incomplete']],
])('"%s" on the second sub-match leaves the results %j', async (action, results) => {
  const app = await editOnlyMatch({ TeamMatch: [buildTeamMatch({ rubbers: UNFINISHED_RUBBERS })] });

  await pressButton(/^Options for match 2/);
  await pressButton(action);
  await pressButton('Save');

  expect((await app.loadStoredJournal()).matches).toMatchObject([
    { rubbers: results.map((result) => ({ result })) },
  ]);
});

test('saving expands the sub-match that has an error', async () => {
  await startMatch();
  await selectOption('Team');
  await pressButton('My singles');
  await pressButton('Done');

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Choose your opponent.');
});

test('a new team match remembers the team name and offers the last preset', async () => {
  await renderApp({
    TeamMatch: [buildTeamMatch({ myTeam: 'TTC Nord', scheduledSubMatchCount: 14 })],
  });
  await pressButton('Add match');

  await selectOption('Team');

  expect(screen.getByDisplayValue('TTC Nord')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'League, 14 matches' })).toBeOnTheScreen();
});

test('a singles changed to a team match leaves one record, which its detail screen shows', async () => {
  const app = await editOnlyMatch({ Match: [buildMatch()] });

  await selectOption('Team');
  await pressButton('Save');

  expect(screen.getByText('Order of play')).toBeOnTheScreen();
  expect((await app.loadStoredJournal()).matches).toMatchObject([{ won: 1, lost: 0 }]);
});

test('a team match changed to a singles leaves one record, after a confirmation', async () => {
  const app = await editOnlyMatch({ TeamMatch: [buildTeamMatch({ rubbers: UNFINISHED_RUBBERS })] });

  await selectOption('Singles');
  await pressButton('Save');
  await pressButton('Replace');

  expect((await app.loadStoredJournal()).matches).toMatchObject([
    { format: 'singles', result: 'win' },
  ]);
});
