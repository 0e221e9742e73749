import { fireEvent, screen } from '@testing-library/react-native';

import { enterText, openTab, pressButton, selectOption } from '../support/interactions';
import {
  enterWithKeypad,
  pickDoublesPlayer,
  pressScoreKeys,
  startSingles,
} from '../support/matchForm';

async function typeEachDigit(label: string, digits: string): Promise<void> {
  fireEvent(screen.getByLabelText(label), 'focus');
  for (const digit of digits) {
    await enterText(label, screen.getByLabelText(label).props.value + digit);
  }
}

test('check 2: games 11-8, 9-11, 11-5, 12-10 on the keypad give a 3-1 win', async () => {
  await startSingles();

  await enterWithKeypad(11, 8, 9, 11, 5, 12, 10);
  await pressButton('Save');
  await openTab('Log');

  expect(screen.getByRole('button', { name: 'vs Jonas Weber' })).toHaveTextContent(
    /^Wvs Jonas Weber3–111–8 9–11 11–5 12–10/,
  );
});

test('check 2: the same games typed keystroke by keystroke give a 3-1 win', async () => {
  const app = await startSingles();
  const games = [
    ['11', '8'],
    ['9', '11'],
    ['11', '5'],
    ['12', '10'],
  ] as const;

  for (const [index, [my, their]] of games.entries()) {
    await typeEachDigit(`Game ${index + 1}, your points`, my);
    await typeEachDigit(`Game ${index + 1}, opponent’s points`, their);
  }
  await pressButton('Save');

  expect((await app.loadStoredJournal()).matches).toMatchObject([
    { result: 'win', gamesWon: 3, gamesLost: 1 },
  ]);
});

test('check 3: a game of 11-10 shows an error and blocks the save', async () => {
  const app = await startSingles();

  await enterWithKeypad(11, 10);
  await pressButton('Done');
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('From 10–10, a game is won by two points.');
  expect((await app.loadStoredJournal()).matches).toEqual([]);
});

test('check 4: a fourth game after 3-0 shows "match already decided" and blocks the save', async () => {
  const app = await startSingles();

  await enterWithKeypad(11, 3, 11, 4, 11, 5);
  await pressButton('Add game');
  await pressScoreKeys(11, 6);
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Match already decided before this game.');
  expect((await app.loadStoredJournal()).matches).toEqual([]);
});

test('check 5: doubles without a second opponent shows a message and blocks the save', async () => {
  const app = await startSingles();

  await selectOption('Doubles');
  await pickDoublesPlayer('Your partner', 'Yui Sato');
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Doubles needs two opponents.');
  expect((await app.loadStoredJournal()).matches).toEqual([]);
});
