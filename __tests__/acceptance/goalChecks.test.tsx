import { screen } from '@testing-library/react-native';

import { enterText, pressButton, selectOption } from '../support/interactions';
import { enterWithKeypad } from '../support/matchForm';
import { buildMatch, buildPlayer } from '../support/records';
import { renderApp } from '../support/renderApp';

async function addMatch(): Promise<void> {
  await pressButton('Add match');
  await selectOption('Jonas Weber');
  await enterWithKeypad(5, 6, 7);
  await pressButton('Save');
}

test('check 9: a goal of 5 matches this month is at 60% with 3 and achieved after 2 more', async () => {
  const opponent = buildPlayer({ name: 'Jonas Weber' });
  const dates = ['2027-01-01', '2027-01-09', '2027-01-20'];
  await renderApp({
    Player: [opponent],
    Match: dates.map((date) => buildMatch({ date, opponentIds: [opponent.id] })),
  });
  await pressButton('Set a goal');
  await enterText('Target', '5');
  await pressButton('Save');
  expect(screen.getByRole('button', { name: 'Matches this month' })).toHaveTextContent(
    /3 \/ 5 · 60%11 days left$/,
  );

  await addMatch();
  await addMatch();

  expect(screen.getByRole('button', { name: 'Matches this month' })).toHaveTextContent(
    /5 \/ 5 · 100%Achieved$/,
  );
});
