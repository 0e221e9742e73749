import type { ReactNode } from 'react';

export function UpcomingSection(): ReactNode {
  return null;
}
