import fc from 'fast-check';

import type { MatchResult } from '@/domain/records';
import { computeTeamResult, getRequiredWinCount } from '@/domain/scoring/teamResult';

fc.configureGlobal({ seed: 11, numRuns: 500 });

function buildRubbers(
  winCount: number,
  lossCount: number,
  openCount = 0,
): { result: MatchResult }[] {
  return [
    ...Array(winCount).fill({ result: 'win' }),
    ...Array(lossCount).fill({ result: 'loss' }),
    ...Array(openCount).fill({ result: 'incomplete' }),
  ];
}

test.each([
  [2, 1, undefined, 'win'],
  [2, 1, 5, 'incomplete'],
  [1, 1, undefined, 'incomplete'],
  [2, 0, undefined, 'incomplete'],
  [2, 2, undefined, 'incomplete'],
  [3, 3, undefined, 'draw'],
  [1, 1, 2, 'draw'],
  [5, 4, 10, 'incomplete'],
  [7, 7, 14, 'draw'],
  [10, 0, 10, 'win'],
  [6, 14, 20, 'loss'],
])('%d won and %d lost of %s scheduled gives %s', (won, lost, scheduledSubMatchCount, result) => {
  expect(computeTeamResult({ rubbers: buildRubbers(won, lost), scheduledSubMatchCount })).toEqual({
    result,
    won,
    lost,
  });
});

test('undecided rows count toward the total', () => {
  expect(computeTeamResult({ rubbers: buildRubbers(2, 1, 2) }).result).toBe('incomplete');
});

test.each([
  [5, 3],
  [10, 6],
  [14, 8],
])('%d scheduled sub-matches require %d wins', (scheduledSubMatchCount, expected) => {
  expect(getRequiredWinCount({ rubbers: [], scheduledSubMatchCount })).toBe(expected);
});

test('unlisted counts give the same result as rows', () => {
  fc.assert(
    fc.property(
      fc.nat(7),
      fc.nat(7),
      fc.nat(7),
      fc.nat(7),
      (won, lost, unlistedWinCount, unlistedLossCount) => {
        expect(
          computeTeamResult({
            rubbers: buildRubbers(won, lost),
            unlistedWinCount,
            unlistedLossCount,
          }),
        ).toEqual(
          computeTeamResult({
            rubbers: buildRubbers(won + unlistedWinCount, lost + unlistedLossCount),
          }),
        );
      },
    ),
  );
});

test('a scheduled team match is won exactly when the other team can no longer draw level', () => {
  fc.assert(
    fc.property(fc.nat(10), fc.nat(10), fc.nat(10), (won, lost, remainingCount) => {
      const scheduledSubMatchCount = won + lost + remainingCount;
      fc.pre(scheduledSubMatchCount >= 2);
      const { result } = computeTeamResult({
        rubbers: buildRubbers(won, lost),
        scheduledSubMatchCount,
      });
      expect(result === 'win').toBe(won > lost + remainingCount);
    }),
  );
});

test('swapping the sides mirrors the result', () => {
  const mirroredResults = { win: 'loss', loss: 'win', draw: 'draw', incomplete: 'incomplete' };
  fc.assert(
    fc.property(fc.nat(10), fc.nat(10), fc.nat(3), (won, lost, openCount) => {
      const { result } = computeTeamResult({ rubbers: buildRubbers(won, lost, openCount) });
      expect(computeTeamResult({ rubbers: buildRubbers(lost, won, openCount) }).result).toBe(
        mirroredResults[result],
      );
    }),
  );
});
