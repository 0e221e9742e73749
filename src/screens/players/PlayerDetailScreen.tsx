import type { ReactNode } from 'react';

export function PlayerDetailScreen(): ReactNode {
  return null;
}
