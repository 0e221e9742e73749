import type { ReactNode } from 'react';

export function GoalsRow(): ReactNode {
  return null;
}
