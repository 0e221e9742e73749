import { useMemo } from 'react';

import { listRecentPlayerIds, type PlayerRole } from '@/domain/matches/participants';
import { listOtherPlayers } from '@/domain/players/players';
import type { Player } from '@/domain/records';
import { useJournal } from '@/stores/hooks';

/** Every player but the user: those who recently had `role` first, then the rest by name. */
export function usePlayerChoices(role: PlayerRole): Player[] {
  const matches = useJournal('matches');
  const players = useJournal('players');
  return useMemo(() => {
    const recentPlayers = listRecentPlayerIds(matches, role).flatMap((id) => players.get(id) ?? []);
    return [...new Set([...recentPlayers, ...listOtherPlayers(players)])];
  }, [matches, players, role]);
}
