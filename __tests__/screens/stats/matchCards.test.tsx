import { screen } from '@testing-library/react-native';

import { openTab, pressButton, selectOption } from '../../support/interactions';
import {
  buildGames,
  buildMatch,
  buildOwnSubMatch,
  buildPlayer,
  buildTeamMatch,
  LOST_GAMES,
  type RecordsByType,
} from '../../support/records';
import { renderApp } from '../../support/renderApp';

async function openStats(records: RecordsByType): Promise<void> {
  await renderApp(records);
  await openTab('Stats');
}

test('an empty journal offers to add a match, without filters', async () => {
  await openStats({});

  expect(screen.getByRole('heading', { name: 'No stats yet' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add match' })).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).toBeNull();
});

test('stepping back shows the matches of the month before', async () => {
  await openStats({ Match: [buildMatch(), buildMatch({ date: '2026-12-31', games: LOST_GAMES })] });

  await pressButton('Previous month');

  expect(screen.getByText('Dec 2026')).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: 'win rate: 0% · 0–1' })).toBeOnTheScreen();
});

test('the current year has no next year', async () => {
  await openStats({ Match: [buildMatch()] });

  await selectOption('Year');

  expect(screen.getByRole('button', { name: 'Next year' })).toBeDisabled();
});

test('"Show all matches" resets the period and the kind', async () => {
  await openStats({ Match: [buildMatch({ date: '2024-03-02' })] });
  await selectOption('Practice');
  expect(screen.getByText('No practice matches in this period')).toBeOnTheScreen();

  await pressButton('Show all matches');

  expect(screen.getByRole('img', { name: 'win rate: 100% · 1–0' })).toBeOnTheScreen();
});

test('a win in a losing team shows under "Your own matches"', async () => {
  await openStats({
    TeamMatch: [buildTeamMatch({ rubbers: [buildOwnSubMatch()], unlistedLossCount: 4 })],
  });

  expect(screen.getByLabelText('Team · 0–1 · 0%')).toBeOnTheScreen();
  expect(screen.getByLabelText('Your own matches · 1–0 · 100%')).toBeOnTheScreen();
});

test('a team draw is stated and leaves the win rate a dash', async () => {
  await openStats({ TeamMatch: [buildTeamMatch({ unlistedWinCount: 5, unlistedLossCount: 5 })] });

  expect(screen.getByText('1 team match drawn')).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: 'win rate: – · 0–0' })).toBeOnTheScreen();
});

test('a sentence names the weakest style after five matches', async () => {
  const defender = buildPlayer({ style: 'defender' });
  const losses = Array.from({ length: 5 }, () =>
    buildMatch({ opponentIds: [defender.id], games: LOST_GAMES }),
  );

  await openStats({ Player: [defender], Match: losses });

  expect(screen.getByText('Defenders give you the most trouble.')).toBeOnTheScreen();
});

test('the summary of the trend lists each month that has a result', async () => {
  await openStats({ Match: [buildMatch(), buildMatch({ date: '2026-11-03', games: LOST_GAMES })] });

  expect(
    screen.getByRole('img', {
      name: 'Win rate by month. November 2026: 0% · 0–1, January 2027: 100% · 1–0',
    }),
  ).toBeOnTheScreen();
});

test('deciding games and games past 10–10 each have a record', async () => {
  await openStats({ Match: [buildMatch({ games: buildGames('12-10 9-11 10-12 11-3 11-9') })] });

  expect(screen.getByRole('img', { name: 'Deciding games · 1–0 · 100%' })).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: 'Games past 10–10 · 1–1 · 50%' })).toBeOnTheScreen();
});

test('a partner has a row with the record together', async () => {
  const partner = buildPlayer({ name: 'Yui Sato' });
  const doubles = buildMatch({ format: 'doubles', partnerId: partner.id });

  await openStats({ Player: [partner], Match: [doubles] });

  expect(screen.getByRole('button', { name: 'Yui Sato' })).toHaveTextContent(/1 match1–0100%$/);
});

test('the row of a deleted opponent is not a button', async () => {
  await openStats({ Match: [buildMatch()] });

  expect(screen.getByText('Deleted player')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Deleted player' })).toBeNull();
});

describe('with six opponents', () => {
  const players = ['Ana', 'Ben', 'Cleo', 'Dan', 'Eva', 'Finn'].map((name) => buildPlayer({ name }));
  const matches = players.map(({ id }, index) =>
    buildMatch({ opponentIds: [id], date: `2027-01-${20 - index}` }),
  );

  beforeEach(() => openStats({ Player: players, Match: matches }));

  test('the sixth appears after "See all"', async () => {
    expect(screen.queryByRole('button', { name: 'Finn' })).toBeNull();

    await pressButton('See all opponents');

    expect(screen.getByRole('button', { name: 'Finn' })).toBeOnTheScreen();
  });

  test('a row opens the profile', async () => {
    await pressButton('Ben');

    expect(screen.getByRole('heading', { name: 'Ben' })).toBeOnTheScreen();
  });

  test('going back from a profile returns to the full list', async () => {
    await pressButton('See all opponents');
    await pressButton('Finn');

    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Finn' })).toBeOnTheScreen();
  });
});
