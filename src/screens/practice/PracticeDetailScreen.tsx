import type { ReactNode } from 'react';

export function PracticeDetailScreen(): ReactNode {
  return null;
}
