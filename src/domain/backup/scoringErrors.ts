import type { TeamMatch } from '../records';
import { areGameTotalsValid, validateGames, type GameErrorCode } from '../scoring/games';
import { DEFAULT_BEST_OF, type MatchScoring } from '../scoring/matchResult';

export type ScoringError = { subMatchIndex?: number } & (
  | { code: 'invalidGame'; gameIndex: number; gameErrorCode: GameErrorCode }
  | { code: 'gameTotalsInvalid' | 'moreResultsThanScheduled' }
);

export function findMatchScoringError({
  bestOf = DEFAULT_BEST_OF,
  games = [],
  gameTotals,
  termination,
}: MatchScoring): ScoringError | undefined {
  if (gameTotals && !areGameTotalsValid(gameTotals, bestOf)) {
    return { code: 'gameTotalsInvalid' };
  }
  const [error] = validateGames(games, bestOf, termination);
  return error && { code: 'invalidGame', gameIndex: error.index, gameErrorCode: error.code };
}

/** `teamMatch.won` and `teamMatch.lost` must be recomputed first. */
export function findTeamScoringError(teamMatch: TeamMatch): ScoringError | undefined {
  const { rubbers, won, lost, scheduledSubMatchCount = Infinity } = teamMatch;
  for (const [subMatchIndex, subMatch] of rubbers.entries()) {
    const error = subMatch.played && findMatchScoringError(subMatch);
    if (error) {
      return { ...error, subMatchIndex };
    }
  }
  return won + lost > scheduledSubMatchCount ? { code: 'moreResultsThanScheduled' } : undefined;
}
