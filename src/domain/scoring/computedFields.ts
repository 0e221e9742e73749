import type { Change, Match, SubMatch, TeamMatch } from '../records';
import { computeMatchResult } from './matchResult';
import { computeTeamResult } from './teamResult';

export function recomputeMatch(match: Match): Match {
  return { ...match, ...computeMatchResult(match) };
}

function recomputeSubMatch(subMatch: SubMatch): SubMatch {
  return subMatch.played ? { ...subMatch, result: computeMatchResult(subMatch).result } : subMatch;
}

export function recomputeTeamMatch(teamMatch: TeamMatch): TeamMatch {
  const withSubMatchResults = { ...teamMatch, rubbers: teamMatch.rubbers.map(recomputeSubMatch) };
  return { ...withSubMatchResults, ...computeTeamResult(withSubMatchResults) };
}

function lacksMatchOutcome({ result, gamesWon, gamesLost }: Partial<Match>): boolean {
  return result === undefined || gamesWon === undefined || gamesLost === undefined;
}

function lacksTeamOutcome({ result, won, lost, rubbers = [] }: Partial<TeamMatch>): boolean {
  return (
    result === undefined ||
    won === undefined ||
    lost === undefined ||
    rubbers.some((subMatch: Partial<SubMatch>) => subMatch.result === undefined)
  );
}

/** Fills in results that a stored record lacks. `updatedAt` is unchanged: this is not an edit. */
export function fillComputedFields(change: Change): Change {
  if (change.type === 'Match' && !change.record.deleted && lacksMatchOutcome(change.record)) {
    return { type: 'Match', record: recomputeMatch(change.record) };
  }
  if (change.type === 'TeamMatch' && !change.record.deleted && lacksTeamOutcome(change.record)) {
    return { type: 'TeamMatch', record: recomputeTeamMatch(change.record) };
  }
  return change;
}
