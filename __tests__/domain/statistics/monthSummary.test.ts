import { summarizeMonth } from '@/domain/statistics/monthSummary';
import { computeWinRate } from '@/domain/statistics/winLossRecord';

import { buildJournal, buildMatch, buildPractice, LOST_GAMES, TODAY } from '../../support/records';

const EDGE_DATES = ['2026-12-31', '2027-01-01', '2027-01-31', '2027-02-01'];

test('counts the matches of the first and last day, and none outside the month', () => {
  const journal = buildJournal({ Match: EDGE_DATES.map((date) => buildMatch({ date })) });

  expect(summarizeMonth(journal, TODAY, 'all').results.wins).toBe(2);
});

test('sums the practices of the month', () => {
  const journal = buildJournal({
    Practice: EDGE_DATES.map((date) => buildPractice({ date, durationMin: 45 })),
  });

  expect(summarizeMonth(journal, TODAY, 'all')).toMatchObject({
    practiceCount: 2,
    practiceMinutes: 90,
  });
});

test('lists the last five results, oldest first', () => {
  const wins = ['01', '02', '03', '04', '05'].map((day) => buildMatch({ date: `2027-01-${day}` }));
  const journal = buildJournal({ Match: [...wins, buildMatch({ games: LOST_GAMES })] });

  expect(summarizeMonth(journal, TODAY, 'all').results.recentResults).toEqual([
    'win',
    'win',
    'win',
    'win',
    'loss',
  ]);
});

test.each([
  [2, 1, 5, 67],
  [0, 3, 0, 0],
  [0, 0, 1, undefined],
])('%d wins, %d losses and %d draws give a win rate of %s', (wins, losses, draws, expected) => {
  expect(computeWinRate({ wins, losses, draws })).toBe(expected);
});
