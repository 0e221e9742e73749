import {
  isTeamMatch,
  type Match,
  type MatchRecord,
  type OwnFormat,
  type SubMatch,
} from '../records';

/** A singles or doubles that the user played, on its own or inside a team match. */
export type OwnMatch = Match | SubMatch;

export type Participants = Pick<SubMatch, 'partnerId' | 'opponentIds'>;
export type PlayerRole = 'opponent' | 'partner';

/** An own match with or against one player. */
export interface PlayerMatch {
  /** Unique among the sub-matches of one team match too. */
  id: string;
  /** The stored record: `ownMatch` itself, or its team match. */
  match: MatchRecord;
  ownMatch: OwnMatch;
  role: PlayerRole;
}

/** Bounds the search for recent players, so that opening a form costs the same in any journal. */
const RECENT_MATCH_COUNT = 200;

/** The API allows the format `team` on a Match, which the app itself never writes. */
export function getOwnFormat({ format, partnerId }: OwnMatch): OwnFormat {
  if (format === 'team') {
    return partnerId ? 'doubles' : 'singles';
  }
  return format;
}

export function isSubMatch(ownMatch: OwnMatch): ownMatch is SubMatch {
  return 'played' in ownMatch;
}

export function listOwnMatches(match: MatchRecord): readonly OwnMatch[] {
  return isTeamMatch(match) ? match.rubbers.filter((subMatch) => subMatch.played) : [match];
}

function listPlayerIds({ partnerId, opponentIds = [] }: Participants, role: PlayerRole): string[] {
  if (role === 'opponent') {
    return opponentIds;
  }
  return partnerId ? [partnerId] : [];
}

function findPlayerRole(ownMatch: OwnMatch, playerId: string): PlayerRole | undefined {
  if (ownMatch.partnerId === playerId) {
    return 'partner';
  }
  return ownMatch.opponentIds?.includes(playerId) ? 'opponent' : undefined;
}

/** The own matches with or against `playerId`, sub-matches included, newest first. */
export function listPlayerMatches(
  matches: readonly MatchRecord[],
  playerId: string,
): PlayerMatch[] {
  const playerMatches: PlayerMatch[] = [];
  for (const match of matches) {
    const ownMatches = listOwnMatches(match);
    for (let index = ownMatches.length - 1; index >= 0; index -= 1) {
      const ownMatch = ownMatches[index]!;
      const role = findPlayerRole(ownMatch, playerId);
      if (role) {
        playerMatches.push({ id: `${match.id}/${index}`, match, ownMatch, role });
      }
    }
  }
  return playerMatches;
}

/** The own matches in which `playerId` had `role`, sub-matches included, newest first. */
export function listOwnMatchesOfPlayer(
  matches: readonly MatchRecord[],
  playerId: string,
  role: PlayerRole,
): OwnMatch[] {
  return listPlayerMatches(matches, playerId)
    .filter((playerMatch) => playerMatch.role === role)
    .map(({ ownMatch }) => ownMatch);
}

/** Distinct ids, most recently met first. `matches` must be sorted newest first. */
export function listRecentPlayerIds(matches: readonly MatchRecord[], role: PlayerRole): string[] {
  const playerIds = matches
    .slice(0, RECENT_MATCH_COUNT)
    .flatMap(listOwnMatches)
    .flatMap((ownMatch) => listPlayerIds(ownMatch, role));
  return [...new Set(playerIds)];
}
