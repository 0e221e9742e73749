import fc from 'fast-check';

import { validateGames, type Score } from '@/domain/scoring/games';
import { computeMatchResult } from '@/domain/scoring/matchResult';

import { buildGames } from '../../support/records';

fc.configureGlobal({ seed: 11, numRuns: 500 });

/** Plays generated games until one side has won more than half of `bestOf`. */
const finishedMatchArbitrary = fc
  .tuple(
    fc.constantFrom(3, 5, 7),
    fc.array(fc.tuple(fc.boolean(), fc.nat(30)), { minLength: 7, maxLength: 7 }),
  )
  .map(([bestOf, outcomes]) => {
    const games: Score[] = [];
    let wonCount = 0;
    while (wonCount * 2 < bestOf && (games.length - wonCount) * 2 < bestOf) {
      const [isWon, low] = outcomes[games.length]!;
      const high = low < 10 ? 11 : low + 2;
      games.push(isWon ? { my: high, their: low } : { my: low, their: high });
      wonCount += Number(isWon);
    }
    return { bestOf, games, wonCount };
  });

describe('for any finished match', () => {
  test('the games are valid', () => {
    fc.assert(
      fc.property(finishedMatchArbitrary, ({ games, bestOf }) => {
        expect(validateGames(games, bestOf)).toEqual([]);
      }),
    );
  });

  test('the winner of the last game wins, with the played game count', () => {
    fc.assert(
      fc.property(finishedMatchArbitrary, (match) => {
        const lastGame = match.games.at(-1)!;
        expect(computeMatchResult(match)).toEqual({
          result: lastGame.my > lastGame.their ? 'win' : 'loss',
          gamesWon: match.wonCount,
          gamesLost: match.games.length - match.wonCount,
        });
      }),
    );
  });

  test('removing the last game leaves it incomplete', () => {
    fc.assert(
      fc.property(finishedMatchArbitrary, ({ games, bestOf }) => {
        expect(computeMatchResult({ bestOf, games: games.slice(0, -1) }).result).toBe('incomplete');
      }),
    );
  });

  test('one more game is an error', () => {
    fc.assert(
      fc.property(finishedMatchArbitrary, ({ games, bestOf }) => {
        expect(validateGames([...games, { my: 11, their: 0 }], bestOf)).toEqual([
          { index: games.length, code: 'matchAlreadyDecided' },
        ]);
      }),
    );
  });
});

test('a game count alone decides the match', () => {
  expect(computeMatchResult({ bestOf: 5, gameTotals: { my: 1, their: 3 } })).toEqual({
    result: 'loss',
    gamesWon: 1,
    gamesLost: 3,
  });
});

test('a retirement decides against the score, and its unfinished game counts for neither side', () => {
  const termination = { reason: 'retired', result: 'loss' } as const;

  expect(
    computeMatchResult({ bestOf: 5, games: buildGames('11-4 11-6 9-7'), termination }),
  ).toEqual({ result: 'loss', gamesWon: 2, gamesLost: 0 });
});
