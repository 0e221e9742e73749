import { screen } from '@testing-library/react-native';

import { openTab, selectOption } from '../support/interactions';
import { buildMatch, LOST_GAMES } from '../support/records';
import { renderApp } from '../support/renderApp';

test('check 8: an official win and a practice loss give 100% for Official and 0% for Practice', async () => {
  await renderApp({
    Match: [buildMatch({ kind: 'official' }), buildMatch({ kind: 'practice', games: LOST_GAMES })],
  });
  await openTab('Stats');
  expect(screen.getByRole('img', { name: 'win rate: 50% · 1–1' })).toBeOnTheScreen();

  await selectOption('Official');
  expect(screen.getByRole('img', { name: 'win rate: 100% · 1–0' })).toBeOnTheScreen();

  await selectOption('Practice');
  expect(screen.getByRole('img', { name: 'win rate: 0% · 0–1' })).toBeOnTheScreen();
});
