import type { ReactNode } from 'react';

export function PracticeFormScreen(): ReactNode {
  return null;
}
