import type { ReactNode } from 'react';

export function TournamentsScreen(): ReactNode {
  return null;
}
