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

/** Bounds the search for recent players, so that opening a form costs the same in any journal. */
const RECENT_MATCH_COUNT = 200;

/** The API allows the format `team` on a Match, which the app itself never writes. */
export function getOwnFormat({ format, partnerId }: OwnMatch): OwnFormat {
  if (format === 'team') {
    return partnerId ? 'doubles' : 'singles';
  }
  return format;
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

/** The own matches in which `playerId` had `role`, sub-matches included, newest first. */
export function listOwnMatchesOfPlayer(
  matches: readonly MatchRecord[],
  playerId: string,
  role: PlayerRole,
): OwnMatch[] {
  const hasPlayer = ({ partnerId, opponentIds }: Participants): boolean =>
    role === 'partner' ? partnerId === playerId : opponentIds?.includes(playerId) === true;
  const ownMatches: OwnMatch[] = [];
  for (const match of matches) {
    if (isTeamMatch(match)) {
      ownMatches.push(
        ...match.rubbers.filter((subMatch) => subMatch.played && hasPlayer(subMatch)).reverse(),
      );
    } else if (hasPlayer(match)) {
      ownMatches.push(match);
    }
  }
  return ownMatches;
}

/** Distinct ids, most recently met first. `matches` must be sorted newest first. */
export function listRecentPlayerIds(matches: readonly MatchRecord[], role: PlayerRole): string[] {
  const playerIds = matches
    .slice(0, RECENT_MATCH_COUNT)
    .flatMap(listOwnMatches)
    .flatMap((ownMatch) => listPlayerIds(ownMatch, role));
  return [...new Set(playerIds)];
}
