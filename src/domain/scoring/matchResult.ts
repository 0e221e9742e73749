import type { GameTotals, Match, Termination } from '../records';
import { isGameFinished, isMatchDecided, type Score } from './games';

export const DEFAULT_BEST_OF = 5;

/** The scoring fields that a Match and a SubMatch share. */
export interface MatchScoring {
  bestOf?: number;
  games?: readonly Score[];
  gameTotals?: GameTotals;
  termination?: Termination;
}

export type MatchOutcome = Pick<Match, 'result' | 'gamesWon' | 'gamesLost'>;

/** An unfinished game, left by a retirement, counts for neither side. */
function countFinishedGames(games: readonly Score[]): GameTotals {
  const totals = { my: 0, their: 0 };
  for (const game of games) {
    if (isGameFinished(game)) {
      totals[game.my > game.their ? 'my' : 'their'] += 1;
    }
  }
  return totals;
}

export function computeMatchResult(match: MatchScoring): MatchOutcome {
  const totals = match.gameTotals ?? countFinishedGames(match.games ?? []);
  const gameCounts = { gamesWon: totals.my, gamesLost: totals.their };
  if (match.termination) {
    return { result: match.termination.result, ...gameCounts };
  }
  if (!isMatchDecided(totals, match.bestOf ?? DEFAULT_BEST_OF)) {
    return { result: 'incomplete', ...gameCounts };
  }
  return { result: totals.my > totals.their ? 'win' : 'loss', ...gameCounts };
}

export function isWalkover(match: Pick<MatchScoring, 'termination'>): boolean {
  return match.termination?.reason === 'walkover';
}
