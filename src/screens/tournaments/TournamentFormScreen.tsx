import type { ReactNode } from 'react';

export function TournamentFormScreen(): ReactNode {
  return null;
}
