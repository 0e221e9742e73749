import type { ReactNode } from 'react';

export function PlayersRow(): ReactNode {
  return null;
}
