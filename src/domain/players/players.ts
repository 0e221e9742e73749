import type { Player, Unsaved } from '../records';
import { listDistinctTexts } from '../suggestions';
import { createSearchTextCache, hasSameName, searchByName } from '../text';

/** The same on every phone, so that sync never produces two own profiles. */
export const OWN_PLAYER_ID = '00000000-0000-4000-8000-000000000001';

const getPlayerSearchText = createSearchTextCache((player: Player) => [player.name, player.club]);

export function createPlayer(id: string, name: string): Unsaved<Player> {
  return {
    id,
    name,
    hand: 'unknown',
    style: 'unknown',
    grip: 'unknown',
    isMe: id === OWN_PLAYER_ID,
  };
}

/** A file that another program wrote can give the user's profile any id. */
export function findOwnPlayer(players: ReadonlyMap<string, Player>): Player | undefined {
  return players.get(OWN_PLAYER_ID) ?? [...players.values()].find(({ isMe }) => isMe);
}

/** Every player but the user, sorted by name without regard to case or accents. */
export function listOtherPlayers(players: ReadonlyMap<string, Player>): Player[] {
  return [...players.values()]
    .filter((player) => !player.isMe)
    .sort((first, second) => (getPlayerSearchText(first) < getPlayerSearchText(second) ? -1 : 1));
}

export function countOtherPlayers(players: ReadonlyMap<string, Player>): number {
  return [...players.values()].filter((player) => !player.isMe).length;
}

/** Searches names and clubs. */
export function searchPlayers(players: readonly Player[], query: string): readonly Player[] {
  return searchByName(players, query, getPlayerSearchText);
}

/** Another player called `name`, unless that is already the name of `editedPlayer`. */
export function findSameNamedPlayer(
  players: ReadonlyMap<string, Player>,
  editedPlayer: Unsaved<Player>,
  name: string,
): Player | undefined {
  if (editedPlayer.isMe || hasSameName(editedPlayer.name, name)) {
    return undefined;
  }
  return searchPlayers([...players.values()], name).find(
    (player) => !player.isMe && player.id !== editedPlayer.id && hasSameName(player.name, name),
  );
}

/** Distinct clubs, that of the most recently saved player first. */
export function listRecentClubs(players: ReadonlyMap<string, Player>): string[] {
  const newestFirst = [...players.values()].sort((first, second) =>
    first.updatedAt < second.updatedAt ? 1 : -1,
  );
  return listDistinctTexts(newestFirst.map(({ club }) => club));
}

export function hasRubbers(player: Player): boolean {
  return Boolean(player.fhRubber || player.fhRubberType || player.bhRubber || player.bhRubberType);
}

export function hasPlayingDetails(player: Player): boolean {
  return player.style !== 'unknown' || player.notes !== undefined || hasRubbers(player);
}
