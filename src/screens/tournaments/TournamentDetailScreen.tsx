import type { ReactNode } from 'react';

export function TournamentDetailScreen(): ReactNode {
  return null;
}
