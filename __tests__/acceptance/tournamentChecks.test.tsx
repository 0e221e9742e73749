import { screen } from '@testing-library/react-native';

import { enterText, pressButton, selectOption } from '../support/interactions';
import { enterWithKeypad } from '../support/matchForm';
import { buildPlayer } from '../support/records';
import { renderApp } from '../support/renderApp';
import { openTournamentList } from '../support/tournaments';

test('check 7: a match with one score changed stays under its tournament with the new result', async () => {
  await renderApp({ Player: [buildPlayer({ name: 'Jonas Weber' })] });
  await openTournamentList();
  await pressButton('Add tournament');
  await enterText('Name', 'Winter Open');
  await pressButton('Save');
  await pressButton('Winter Open');
  await pressButton('Add match');
  await selectOption('Jonas Weber');
  await enterWithKeypad(11, 8, 9, 11, 5, 7, 12, 10);
  await pressButton('Save');
  expect(screen.getByRole('button', { name: 'vs Jonas Weber' })).toHaveTextContent(
    /^Wvs Jonas Weber3–2/,
  );

  await pressButton('vs Jonas Weber');
  await pressButton('Edit');
  await enterText('Game 5, opponent’s points', '14');
  await pressButton('Save');
  await pressButton('Back');

  expect(screen.getByRole('heading', { name: 'Winter Open' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'vs Jonas Weber' })).toHaveTextContent(
    /^Lvs Jonas Weber2–3/,
  );
  expect(screen.getByText('0–1')).toBeOnTheScreen();
});
