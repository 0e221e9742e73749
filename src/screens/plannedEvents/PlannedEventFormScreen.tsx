import type { ReactNode } from 'react';

export function PlannedEventFormScreen(): ReactNode {
  return null;
}
