import type { Journal } from '../journal';
import { isTeamMatch, type MatchFormat, type MatchKind, type MatchRecord } from '../records';
import { createSearchTextCache, splitSearchTerms } from '../text';
import { getOwnFormat, type Participants } from './participants';

export const MATCH_KINDS = ['official', 'practice'] as const satisfies readonly MatchKind[];
export const MATCH_FORMATS = [
  'singles',
  'doubles',
  'team',
] as const satisfies readonly MatchFormat[];
export const KIND_FILTERS = ['all', ...MATCH_KINDS] as const;
export const FORMAT_FILTERS = ['all', ...MATCH_FORMATS] as const;

export type KindFilter = (typeof KIND_FILTERS)[number];
export type FormatFilter = (typeof FORMAT_FILTERS)[number];

export interface MatchFilter {
  kind: KindFilter;
  format: FormatFilter;
  query: string;
}

const getNameSearchText = createSearchTextCache((record: { name: string }) => [record.name]);

const getMatchSearchText = createSearchTextCache((match: MatchRecord) =>
  isTeamMatch(match)
    ? [match.myTeam, match.theirTeam, match.round, match.notes]
    : [match.round, match.notes],
);

export function getMatchFormat(match: MatchRecord): MatchFormat {
  return isTeamMatch(match) ? 'team' : getOwnFormat(match);
}

export function hasKind(match: MatchRecord, kind: KindFilter): boolean {
  return kind === 'all' || match.kind === kind;
}

export function filterByKind(
  matches: readonly MatchRecord[],
  kind: KindFilter,
): readonly MatchRecord[] {
  return kind === 'all' ? matches : matches.filter((match) => hasKind(match, kind));
}

/** Every term of `filter.query` must occur in a player, team, tournament, round or note. */
export function filterMatches(
  journal: Pick<Journal, 'matches' | 'players' | 'tournaments'>,
  filter: MatchFilter,
): readonly MatchRecord[] {
  let matches = filterByKind(journal.matches, filter.kind);
  if (filter.format !== 'all') {
    matches = matches.filter((match) => getMatchFormat(match) === filter.format);
  }
  for (const term of splitSearchTerms(filter.query)) {
    const namedRecords = [...journal.players.values(), ...journal.tournaments.values()];
    const matchingIds = new Set<string | undefined>(
      namedRecords.filter((record) => getNameSearchText(record).includes(term)).map(({ id }) => id),
    );
    matches = matches.filter(
      (match) => referencesAnyId(match, matchingIds) || getMatchSearchText(match).includes(term),
    );
  }
  return matches;
}

function referencesAnyId(match: MatchRecord, ids: ReadonlySet<string | undefined>): boolean {
  if (ids.has(match.tournamentId)) {
    return true;
  }
  return isTeamMatch(match)
    ? match.rubbers.some((subMatch) => hasAnyParticipant(subMatch, ids))
    : hasAnyParticipant(match, ids);
}

function hasAnyParticipant(
  { partnerId, opponentIds }: Participants,
  ids: ReadonlySet<string | undefined>,
): boolean {
  return ids.has(opponentIds?.[0]) || ids.has(opponentIds?.[1]) || ids.has(partnerId);
}
