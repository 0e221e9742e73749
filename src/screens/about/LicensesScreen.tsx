import type { ReactNode } from 'react';

export function LicensesScreen(): ReactNode {
  return null;
}
