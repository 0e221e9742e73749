import { screen } from '@testing-library/react-native';

import { OWN_PLAYER_ID } from '@/domain/players/players';

import { enterText, pressButton, requestRowDeletion } from '../../support/interactions';
import { openPlayers } from '../../support/players';
import { buildPlayer } from '../../support/records';
import { renderApp } from '../../support/renderApp';

const LENA = buildPlayer({ name: 'Lena Koch', club: 'TTC Blau-Weiß' });
const TOM = buildPlayer({ name: 'Tom Baker' });

test('the own profile is not listed', async () => {
  await renderApp({ Player: [buildPlayer({ id: OWN_PLAYER_ID, isMe: true })] });

  await openPlayers();

  expect(screen.getByText('No players yet')).toBeOnTheScreen();
});

test('the search finds a player by club', async () => {
  await renderApp({ Player: [LENA, TOM] });
  await openPlayers();

  await enterText('Name or club', 'weiss');

  expect(screen.getByText(/Lena|Tom/)).toHaveTextContent('Lena Koch');
});

test('a swiped player is deleted after a confirmation', async () => {
  const app = await renderApp({ Player: [LENA, TOM] });
  await openPlayers();

  await requestRowDeletion('Lena Koch');
  await pressButton('Delete');

  expect([...(await app.loadStoredJournal()).players.values()]).toEqual([TOM]);
});
