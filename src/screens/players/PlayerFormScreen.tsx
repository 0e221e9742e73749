import type { ReactNode } from 'react';

export function PlayerFormScreen(): ReactNode {
  return null;
}
