import type { ReactNode } from 'react';

export function GoalFormScreen(): ReactNode {
  return null;
}
