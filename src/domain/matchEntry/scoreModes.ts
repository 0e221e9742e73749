import type { OwnMatchInput } from './matchInput';
import { toGames } from './scoreRows';
import { computeMatchResult } from '../scoring/matchResult';

/** A walkover has no score, so choosing a way to enter one ends it. */
function clearWalkover(ownMatch: OwnMatchInput): OwnMatchInput {
  return ownMatch.terminationReason === 'walkover'
    ? { ...ownMatch, terminationReason: undefined, terminationResult: undefined }
    : ownMatch;
}

export function switchToGames(ownMatch: OwnMatchInput): OwnMatchInput {
  return { ...clearWalkover(ownMatch), scoreMode: 'games' };
}

/** Starts from the count of the games entered so far. */
export function switchToGameTotals(ownMatch: OwnMatchInput): OwnMatchInput {
  const { gamesWon, gamesLost } = computeMatchResult({ games: toGames(ownMatch.scoreRows) });
  const gameTotals =
    ownMatch.scoreRows.length > 0 ? { my: gamesWon, their: gamesLost } : ownMatch.gameTotals;
  return { ...clearWalkover(ownMatch), scoreMode: 'gameTotals', gameTotals };
}
