import type { Journal } from '@/domain/journal';
import type { Player } from '@/domain/records';

import { buildPlayer } from './records';

/** Serves both as an edit and as a change. */
export interface PlayerChange {
  type: 'Player';
  record: Player;
}

export function buildPlayerChange(name: string, fields: Partial<Player> = {}): PlayerChange {
  return { type: 'Player', record: buildPlayer({ ...fields, name }) };
}

export function buildPlayerChanges(count: number, fields: Partial<Player> = {}): PlayerChange[] {
  return Array.from({ length: count }, (_, index) => buildPlayerChange(`Player ${index}`, fields));
}

export function listPlayerNames({ players }: Journal): string[] {
  return [...players.values()].map(({ name }) => name).sort();
}
