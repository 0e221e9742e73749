import { screen } from '@testing-library/react-native';

import { enterText, pressButton, selectOption } from '../../support/interactions';
import {
  chooseScoreOption,
  enterWithKeypad,
  focusGame,
  startSingles,
} from '../../support/matchForm';

test('the result line follows each game', async () => {
  await startSingles();

  await enterWithKeypad(11, 8, 9, 11, 5);

  expect(screen.getByText('You lead 2–1')).toBeOnTheScreen();
});

test('a shorter match length keeps the games and validates them again', async () => {
  await startSingles();
  await enterWithKeypad(11, 3, 11, 4, 11, 5);

  await selectOption('Best of 3');

  expect(screen.getByText('Check game 3 to see the result')).toBeOnTheScreen();
});

test('removing a surplus game restores the result', async () => {
  await startSingles();
  await enterWithKeypad(11, 3, 11, 4, 11, 5);
  await selectOption('Best of 3');

  await pressButton('Remove game 3');

  expect(screen.getByText('Win 2–0')).toBeOnTheScreen();
});

test('a half-typed 12-10 shows no error', async () => {
  await startSingles();

  await enterText('Game 1, your points', '12');
  await enterText('Game 1, opponent’s points', '1');

  expect(screen.queryByRole('alert')).toBeNull();
});

test('the keyboard key switches the fields to the system number pad', async () => {
  await startSingles();
  await focusGame(1);

  await pressButton('Type a higher score');

  expect(screen.getByLabelText('Game 1, your points')).toHaveProp('inputMode', 'numeric');
});

test('pasted shorthand fills in the games', async () => {
  await startSingles();
  await chooseScoreOption('Type or paste scores');

  await enterText('Scores', '08 -09 05 10');
  await pressButton('Use these scores');

  expect(screen.getByText('Win 3–1')).toBeOnTheScreen();
});

test('unreadable score text gets a message that quotes the token', async () => {
  await startSingles();
  await chooseScoreOption('Type or paste scores');

  await enterText('Scores', '11-8, 9x11');
  await pressButton('Use these scores');

  expect(screen.getByRole('alert')).toHaveTextContent(/^Could not read “9x11”/);
});

test('a game count is saved without points', async () => {
  const app = await startSingles();

  await chooseScoreOption('Game count only');
  await selectOption('2–3');
  await pressButton('Save');

  expect((await app.loadStoredJournal()).matches).toMatchObject([
    { games: [], gameTotals: { my: 2, their: 3 }, result: 'loss' },
  ]);
});

test('a retirement is saved with the chosen winner', async () => {
  const app = await startSingles();
  await enterWithKeypad(4);

  await chooseScoreOption('Retired');
  await selectOption('I won');
  await pressButton('Save');

  expect((await app.loadStoredJournal()).matches).toMatchObject([
    { result: 'win', gamesLost: 1, termination: { reason: 'retired', result: 'win' } },
  ]);
});

test('a walkover cannot be saved without a winner', async () => {
  await startSingles();

  await chooseScoreOption('Walkover');
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Choose who won.');
});
