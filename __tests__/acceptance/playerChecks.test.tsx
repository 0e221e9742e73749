import { screen } from '@testing-library/react-native';

import { enterText, openTab, pressButton, selectOption } from '../support/interactions';
import { enterWithKeypad } from '../support/matchForm';
import { openPlayers, openProfile } from '../support/players';
import { buildMatch, buildOwnSubMatch, buildPlayer, buildTeamMatch } from '../support/records';
import { renderApp } from '../support/renderApp';

async function enterOwnSingles(opponentName: string, scoreKeys: number[]): Promise<void> {
  await pressButton('My singles');
  await selectOption(opponentName);
  await enterWithKeypad(...scoreKeys);
}

test('check 6: sub-matches won, lost, won give a 2-1 team win in the Log, Home and the opponents’ records', async () => {
  await renderApp({
    Player: ['Luc Martin', 'Emma Roy', 'Tom Baker'].map((name) => buildPlayer({ name })),
  });

  await pressButton('Add match');
  await selectOption('Team');
  await enterText('Opposing team', 'Riverside TTC');
  await enterOwnSingles('Luc Martin', [11, 3, 11, 4, 11, 5]);
  await enterOwnSingles('Emma Roy', [3, 4, 5]);
  await enterOwnSingles('Tom Baker', [11, 6, 11, 7, 11, 8]);
  await pressButton('Save');

  expect(screen.getByRole('heading', { name: 'Your January' })).toBeOnTheScreen();
  expect(screen.getByText('1–0')).toBeOnTheScreen();
  await openTab('Log');
  expect(screen.getByRole('button', { name: 'vs Riverside TTC' })).toHaveTextContent(
    /^Wvs Riverside TTC2–1/,
  );
  await openPlayers();
  expect(screen.getByRole('button', { name: 'Luc Martin' })).toHaveTextContent(/1–0$/);
  expect(screen.getByRole('button', { name: 'Tom Baker' })).toHaveTextContent(/1–0$/);
  await pressButton('Emma Roy');
  expect(screen.getByLabelText('Singles: 0 won, 1 lost')).toBeOnTheScreen();
});

test('check 12: the matches of a deleted player remain and show "Deleted player"', async () => {
  const player = buildPlayer({ name: 'Kenji Mori' });
  const opponentIds = [player.id];
  await renderApp({
    Player: [player],
    Match: [buildMatch({ opponentIds })],
    TeamMatch: [buildTeamMatch({ rubbers: [buildOwnSubMatch({ opponentIds })] })],
  });

  await openProfile('Kenji Mori');
  await pressButton('Delete');
  expect(screen.getByText(/^This player appears in 2 matches/)).toBeOnTheScreen();
  await pressButton('Delete');
  await pressButton('Back');
  await openTab('Log');

  expect(screen.getAllByRole('button', { name: 'vs Deleted player' })).toHaveLength(2);
});
