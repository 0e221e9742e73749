import { fireEvent, screen } from '@testing-library/react-native';

import {
  enterText,
  flushUpdates,
  openTab,
  pressButton,
  selectOption,
  silenceNextErrorLog,
} from '../../support/interactions';
import { enterWithKeypad, pickDoublesPlayer, startSingles } from '../../support/matchForm';
import {
  buildMatch,
  buildOwnSubMatch,
  buildPlayer,
  buildTeamMatch,
  LOST_GAMES,
} from '../../support/records';
import { renderApp } from '../../support/renderApp';

test('a saved match is there after a restart', async () => {
  const app = await startSingles();
  await enterWithKeypad(3, 4, 5);
  await pressButton('Save');

  await app.restartApp();
  await openTab('Log');

  expect(screen.getByRole('button', { name: 'vs Jonas Weber' })).toHaveTextContent(/0–3/);
});

test('a double tap saves once', async () => {
  const app = await startSingles();
  const saveButton = screen.getByRole('button', { name: 'Save' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await flushUpdates();

  expect((await app.loadStoredJournal()).matches).toHaveLength(1);
});

test('a failed write shows an error, keeps the input and stores nothing', async () => {
  const app = await startSingles();
  await enterWithKeypad(3, 4, 5);
  app.services.storageFaults.failsWrites = true;
  silenceNextErrorLog();

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/^Could not save/);
  expect(screen.getByLabelText('Game 3, your points')).toHaveDisplayValue('5');
  expect((await app.loadStoredJournal()).matches).toEqual([]);
});

test('a half-entered match reopens after the app was closed', async () => {
  const app = await startSingles();
  await enterWithKeypad(11, 8);

  await app.restartApp();

  expect(screen.getByLabelText('Game 1, opponent’s points')).toHaveDisplayValue('8');
});

test('a discarded match does not reopen', async () => {
  const app = await startSingles();
  await pressButton('Cancel');
  await pressButton('Discard');

  await app.restartApp();

  expect(screen.getByText('Welcome to Rallybook')).toBeOnTheScreen();
});

test('"Save and add next" keeps the date, kind, format, partner and tournament', async () => {
  await startSingles();
  await selectOption('Doubles');
  await selectOption('Official');
  await pressButton('Date: Today');
  await pressButton('Yesterday');
  await pressButton('Tournament');
  await enterText('Search or add a name', 'City Cup');
  await pressButton('Add “City Cup”');
  await pickDoublesPlayer('Your partner', 'Yui Sato');
  await pickDoublesPlayer('Second opponent', 'Lena Koch');
  await enterWithKeypad(3, 4, 5);

  await pressButton('Save and add next');

  for (const name of [
    'Date: Yesterday',
    'Tournament: City Cup',
    'Your partner: Yui Sato',
    'First opponent',
  ]) {
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  }
  expect(screen.getByRole('radio', { name: 'Official' })).toBeChecked();
  expect(screen.getByLabelText('Game 1, your points')).toHaveDisplayValue('');
});

describe('a tournament that is added in the form', () => {
  async function addTournament(): Promise<void> {
    await pressButton('Tournament');
    await enterText('Search or add a name', 'City Cup');
    await pressButton('Add “City Cup”');
  }

  test('takes the date that the match has when it is saved', async () => {
    const app = await startSingles();
    await addTournament();
    await pressButton('Date: Today');
    await pressButton('Yesterday');

    await pressButton('Save');

    const { matches, tournaments } = await app.loadStoredJournal();
    expect([...tournaments.values()]).toMatchObject([
      { id: matches[0]!.tournamentId, startDate: '2027-01-20', endDate: '2027-01-20' },
    ]);
  });

  test('is discarded with the match', async () => {
    const app = await startSingles();
    await addTournament();

    await pressButton('Cancel');
    await pressButton('Discard');

    expect((await app.loadStoredJournal()).tournaments.size).toBe(0);
  });

  test('makes the match official', async () => {
    await startSingles();

    await addTournament();

    expect(screen.getByRole('radio', { name: 'Official' })).toBeChecked();
  });

  test('keeps a kind that the user has chosen', async () => {
    await startSingles();
    await selectOption('Practice');

    await addTournament();

    expect(screen.getByRole('radio', { name: 'Practice' })).toBeChecked();
  });
});

test('confirming an existing name selects that player instead of adding one', async () => {
  await renderApp({
    Player: [buildPlayer({ name: 'Anna Müller' }), buildPlayer({ name: 'Müller' })],
  });
  await pressButton('Add match');
  await pressButton('Add new');

  await enterText('Search or add a name', ' muller ');
  fireEvent(screen.getByLabelText('Search or add a name'), 'submitEditing');
  await flushUpdates();

  expect(screen.getByRole('radio', { name: 'Müller' })).toBeChecked();
});

test('picking an opponent shows the head-to-head and the notes on them', async () => {
  const player = buildPlayer({ notes: 'Weak against long serves.' });
  const opponentIds = [player.id];
  await renderApp({
    Player: [player],
    Match: [buildMatch({ opponentIds })],
    TeamMatch: [
      buildTeamMatch({ rubbers: [buildOwnSubMatch({ opponentIds, games: LOST_GAMES })] }),
    ],
  });
  await pressButton('Add match');

  await selectOption('Jonas Weber');

  expect(screen.getByText('Head-to-head 1–1')).toBeOnTheScreen();
  expect(screen.getByText('Weak against long serves.')).toBeOnTheScreen();
});
