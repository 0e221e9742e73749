import { areGameTotalsValid, listFinalGameTotals, validateGames } from '@/domain/scoring/games';

import { buildGames } from '../../support/records';

/** Plays out every sequence of points, independently of the formula under test. */
function simulateAllGames(): { finished: Set<string>; reachable: Set<string> } {
  const finished = new Set<string>();
  const reachable = new Set<string>();
  function playPoint(my: number, their: number): void {
    const score = `${my}-${their}`;
    if (my > 99 || their > 99 || reachable.has(score)) {
      return;
    }
    reachable.add(score);
    if ((my >= 11 || their >= 11) && Math.abs(my - their) >= 2) {
      finished.add(score);
    } else {
      playPoint(my + 1, their);
      playPoint(my, their + 1);
    }
  }
  playPoint(0, 0);
  return { finished, reachable };
}

const ALL_SCORES = Array.from(
  { length: 10_000 },
  (_, index) => `${Math.floor(index / 100)}-${index % 100}`,
);

describe('validateGames', () => {
  test('accepts exactly the final scores of a point-by-point model, from 0-0 to 99-99', () => {
    const accepted = ALL_SCORES.filter((score) => validateGames(buildGames(score), 5).length === 0);

    expect(accepted.sort()).toEqual([...simulateAllGames().finished].sort());
  });

  test('after a retirement, accepts exactly the scores that a game can pass through', () => {
    const accepted = ALL_SCORES.filter(
      (score) => validateGames(buildGames(score), 5, { reason: 'retired' }).length === 0,
    );

    expect(accepted.sort()).toEqual([...simulateAllGames().reachable].sort());
  });

  test.each([
    ['11-10', 'marginTooSmall'],
    ['12-12', 'marginTooSmall'],
    ['12-9', 'pastEndOfGame'],
    ['14-11', 'pastEndOfGame'],
    ['9-7', 'belowWinningScore'],
    ['100-98', 'outOfRange'],
  ])('rejects %s as %s', (score, code) => {
    expect(validateGames(buildGames(score), 5)).toEqual([{ index: 0, code }]);
  });

  test.each([-1, 8.5, NaN])('rejects a score of %d', (their) => {
    expect(validateGames([{ my: 11, their }], 5)).toEqual([{ index: 0, code: 'outOfRange' }]);
  });

  test('rejects each game after the deciding one', () => {
    expect(validateGames(buildGames('11-3 11-4 11-5 6-11'), 3)).toEqual([
      { index: 2, code: 'matchAlreadyDecided' },
      { index: 3, code: 'matchAlreadyDecided' },
    ]);
  });

  test('allows only the last game of a retirement to be unfinished', () => {
    expect(validateGames(buildGames('7-9 3-2'), 5, { reason: 'retired' })).toEqual([
      { index: 0, code: 'belowWinningScore' },
    ]);
  });
});

test.each([
  [3, 1, true],
  [2, 2, true],
  [3, 3, false],
  [4, 0, false],
])('a game count of %d-%d in a best of 5 is valid: %s', (my, their, expected) => {
  expect(areGameTotalsValid({ my, their }, 5)).toBe(expected);
});

test('lists the final game counts of a best of 3', () => {
  expect(listFinalGameTotals(3).map(({ my, their }) => `${my}-${their}`)).toEqual([
    '2-0',
    '2-1',
    '1-2',
    '0-2',
  ]);
});
