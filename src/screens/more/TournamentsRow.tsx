import type { ReactNode } from 'react';

export function TournamentsRow(): ReactNode {
  return null;
}
