import type { Player, Unsaved } from '../records';
import { createSearchTextCache, searchByName } from '../text';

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
