import {
  getMatchRecordType,
  isTeamMatch,
  type Edit,
  type Match,
  type MatchRecord,
  type OwnFormat,
  type SubMatch,
  type TeamMatch,
} from '../records';
import { computeMatchResult } from '../scoring/matchResult';
import { computeTeamResult } from '../scoring/teamResult';
import { toOptionalText } from '../text';
import {
  getScoreSource,
  type MatchInput,
  type OwnMatchInput,
  type SubMatchInput,
  type TeamInput,
} from './matchInput';
import { toGames } from './scoreRows';

type OwnMatchFields = Pick<
  Match,
  'partnerId' | 'opponentIds' | 'bestOf' | 'games' | 'gameTotals' | 'termination'
>;
type TeamFields = Pick<
  TeamMatch,
  | 'myTeam'
  | 'theirTeam'
  | 'rubbers'
  | 'scheduledSubMatchCount'
  | 'unlistedWinCount'
  | 'unlistedLossCount'
>;

/** Overrides the stored fields of a sub-match that the user no longer played. */
const CLEARED_OWN_MATCH_FIELDS: Record<keyof OwnMatchFields, undefined> = {
  partnerId: undefined,
  opponentIds: undefined,
  bestOf: undefined,
  games: undefined,
  gameTotals: undefined,
  termination: undefined,
};

export function toOwnMatchFields(input: OwnMatchInput, format: OwnFormat): OwnMatchFields {
  const {
    firstOpponentId,
    secondOpponentId,
    terminationReason: reason,
    terminationResult: result,
  } = input;
  const isDoubles = format === 'doubles';
  const opponentIds = isDoubles ? [firstOpponentId, secondOpponentId] : [firstOpponentId];
  const scoreSource = getScoreSource(input);
  return {
    partnerId: isDoubles ? input.partnerId : undefined,
    opponentIds: opponentIds.filter((id) => id !== undefined),
    bestOf: input.bestOf,
    games: scoreSource === 'games' ? toGames(input.scoreRows) : [],
    gameTotals: scoreSource === 'gameTotals' ? input.gameTotals : undefined,
    termination: reason && result && { reason, result },
  };
}

export function toSubMatch(
  { format, played, teammateResult, ownMatch, stored }: SubMatchInput,
  index: number,
): SubMatch {
  const subMatch = { ...stored, order: index + 1, format, played };
  if (!played) {
    return { ...subMatch, ...CLEARED_OWN_MATCH_FIELDS, result: teammateResult };
  }
  const fields = toOwnMatchFields(ownMatch, format);
  return { ...subMatch, ...fields, result: computeMatchResult(fields).result };
}

export function toTeamFields(team: TeamInput): TeamFields {
  return {
    myTeam: team.myTeam.trim(),
    theirTeam: team.theirTeam.trim(),
    rubbers: team.subMatches.map(toSubMatch),
    scheduledSubMatchCount: team.scheduledSubMatchCount,
    unlistedWinCount: team.unlistedWinCount || undefined,
    unlistedLossCount: team.unlistedLossCount || undefined,
  };
}

interface SaveContext {
  /** The saved match that `input` edits. */
  stored: MatchRecord | undefined;
  /** Used for a new match, and for one that changes between team and another format. */
  newId: string;
  now: string;
}

function buildTournamentCreation({
  tournamentId: id,
  newTournamentName: name,
  date,
}: MatchInput): Edit[] {
  return id && name
    ? [{ type: 'Tournament', record: { id, name, startDate: date, endDate: date } }]
    : [];
}

/** `input` must be valid. The first edit writes the match. */
export function buildMatchEdits(
  input: MatchInput,
  { stored, newId, now }: SaveContext,
): [Edit, ...Edit[]] {
  const isReplaced = stored !== undefined && isTeamMatch(stored) !== (input.format === 'team');
  const relatedEdits = buildTournamentCreation(input);
  if (isReplaced) {
    relatedEdits.push({ type: getMatchRecordType(stored), deletedId: stored.id });
  }
  const sharedFields = {
    id: newId,
    ...(isReplaced ? undefined : stored),
    createdAt: stored ? stored.createdAt : now,
    date: input.date,
    kind: input.kind,
    tournamentId: input.tournamentId,
    round: toOptionalText(input.round),
    notes: toOptionalText(input.notes),
  };

  if (input.format === 'team') {
    const fields = toTeamFields(input.team);
    return [
      { type: 'TeamMatch', record: { ...sharedFields, ...fields, ...computeTeamResult(fields) } },
      ...relatedEdits,
    ];
  }
  const fields = { format: input.format, ...toOwnMatchFields(input.ownMatch, input.format) };
  return [
    { type: 'Match', record: { ...sharedFields, ...fields, ...computeMatchResult(fields) } },
    ...relatedEdits,
  ];
}
