import type { SubMatch, TeamMatch } from '../records';

/** Without a scheduled count, fewer decided sub-matches are an evening still in progress. */
const MIN_DECIDED_COUNT_FOR_RESULT = 3;
/** Without a scheduled count, 2-2 is more likely an unfinished first-to-3 than a draw. */
const MIN_DECIDED_COUNT_FOR_DRAW = 6;

export interface TeamScoring extends Pick<
  TeamMatch,
  'scheduledSubMatchCount' | 'unlistedWinCount' | 'unlistedLossCount'
> {
  rubbers: readonly Pick<SubMatch, 'result'>[];
}

export type TeamOutcome = Pick<TeamMatch, 'result' | 'won' | 'lost'>;

function getTotalSubMatchCount(teamMatch: TeamScoring): number {
  const {
    rubbers,
    scheduledSubMatchCount,
    unlistedWinCount = 0,
    unlistedLossCount = 0,
  } = teamMatch;
  return scheduledSubMatchCount ?? rubbers.length + unlistedWinCount + unlistedLossCount;
}

export function getRequiredWinCount(teamMatch: TeamScoring): number {
  // One entered sub-match is not a first-to-1: a result needs at least two wins.
  return Math.max(2, Math.floor(getTotalSubMatchCount(teamMatch) / 2) + 1);
}

export function computeTeamResult(teamMatch: TeamScoring): TeamOutcome {
  const { rubbers, unlistedWinCount = 0, unlistedLossCount = 0 } = teamMatch;
  const won = rubbers.filter(({ result }) => result === 'win').length + unlistedWinCount;
  const lost = rubbers.filter(({ result }) => result === 'loss').length + unlistedLossCount;
  const decidedCount = won + lost;
  const isScheduled = teamMatch.scheduledSubMatchCount !== undefined;

  if (won === lost) {
    const isDraw =
      decidedCount === getTotalSubMatchCount(teamMatch) &&
      (isScheduled || decidedCount >= MIN_DECIDED_COUNT_FOR_DRAW);
    return { result: isDraw ? 'draw' : 'incomplete', won, lost };
  }
  const isDecided =
    Math.max(won, lost) >= getRequiredWinCount(teamMatch) &&
    (isScheduled || decidedCount >= MIN_DECIDED_COUNT_FOR_RESULT);
  if (!isDecided) {
    return { result: 'incomplete', won, lost };
  }
  return { result: won > lost ? 'win' : 'loss', won, lost };
}
