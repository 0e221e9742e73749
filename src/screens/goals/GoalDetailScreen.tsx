import type { ReactNode } from 'react';

export function GoalDetailScreen(): ReactNode {
  return null;
}
