import type { ReactNode } from 'react';

export function UpcomingScreen(): ReactNode {
  return null;
}
