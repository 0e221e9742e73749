import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';

import type { PlannedEvent } from '@/domain/records';

import { IconTile } from '../display/IconTile';

export function EventTile({ type }: Pick<PlannedEvent, 'type'>): ReactNode {
  return type === 'tournament' ? (
    <IconTile icon={Trophy} tone="tertiary" />
  ) : (
    <IconTile icon={CalendarClock} />
  );
}
