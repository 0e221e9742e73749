import type { ReactNode } from 'react';

export function GoalsSection(): ReactNode {
  return null;
}
