import type { LocalDate } from '../dates';
import { getOwnFormat, type OwnMatch } from '../matches/participants';
import { isTeamMatch, type MatchRecord, type TeamMatch } from '../records';
import {
  createOwnMatchInput,
  createTeamInput,
  type MatchInput,
  type OwnMatchInput,
  type TeamInput,
} from './matchInput';
import { toScoreRows } from './scoreRows';
import { detectPreset } from './teamPresets';
import { DEFAULT_BEST_OF } from '../scoring/matchResult';

export interface MatchPrefill {
  date: LocalDate;
  tournamentId?: string;
  opponentId?: string;
}

/** The kind and the team name follow the latest matches. `matches` must be sorted newest first. */
export function createMatchInput(
  matches: readonly MatchRecord[],
  { date, tournamentId, opponentId }: MatchPrefill,
): MatchInput {
  return {
    format: 'singles',
    kind: tournamentId ? 'official' : (matches[0]?.kind ?? 'practice'),
    date,
    tournamentId,
    round: '',
    notes: '',
    ownMatch: { ...createOwnMatchInput(), firstOpponentId: opponentId },
    team: createTeamInput(matches.find(isTeamMatch)?.myTeam ?? ''),
  };
}

/** The input after "Save and add next". */
export function createNextMatchInput(saved: MatchInput): MatchInput {
  const { bestOf, partnerId, scoreMode } = saved.ownMatch;
  return {
    ...saved,
    newTournamentName: undefined,
    round: '',
    notes: '',
    ownMatch: { ...createOwnMatchInput(), bestOf, partnerId, scoreMode },
    team: createTeamInput(saved.team.myTeam),
  };
}

function toOwnMatchInput(match: OwnMatch): OwnMatchInput {
  return {
    partnerId: match.partnerId,
    firstOpponentId: match.opponentIds?.[0],
    secondOpponentId: match.opponentIds?.[1],
    bestOf: match.bestOf ?? DEFAULT_BEST_OF,
    scoreMode: match.gameTotals ? 'gameTotals' : 'games',
    scoreRows: toScoreRows(match.games ?? []),
    gameTotals: match.gameTotals ?? { my: 0, their: 0 },
    terminationReason: match.termination?.reason,
    terminationResult: match.termination?.result,
  };
}

function toTeamInput(match: TeamMatch): TeamInput {
  return {
    myTeam: match.myTeam,
    theirTeam: match.theirTeam,
    preset: detectPreset(match),
    scheduledSubMatchCount: match.scheduledSubMatchCount,
    subMatches: match.rubbers.map((subMatch, index) => ({
      key: index,
      format: subMatch.format,
      played: subMatch.played,
      teammateResult: subMatch.result,
      ownMatch: toOwnMatchInput(subMatch),
      stored: subMatch,
    })),
    unlistedWinCount: match.unlistedWinCount ?? 0,
    unlistedLossCount: match.unlistedLossCount ?? 0,
  };
}

export function toMatchInput(match: MatchRecord): MatchInput {
  const { kind, date, tournamentId, round = '', notes = '' } = match;
  const sharedFields = { kind, date, tournamentId, round, notes };
  return isTeamMatch(match)
    ? { ...sharedFields, format: 'team', ownMatch: createOwnMatchInput(), team: toTeamInput(match) }
    : {
        ...sharedFields,
        format: getOwnFormat(match),
        ownMatch: toOwnMatchInput(match),
        team: createTeamInput(''),
      };
}
