import type { ReactNode } from 'react';

export function PlannedEventDetailScreen(): ReactNode {
  return null;
}
