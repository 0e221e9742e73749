import { useMemo } from 'react';

import {
  listUpcomingEvents,
  type CalendarEvent,
  type EventSources,
} from '@/domain/calendar/calendarEvents';
import { useJournal, useToday } from '@/stores/hooks';

/** The result keeps its identity until one of its collections changes. */
export function useEventSources(): EventSources {
  const plannedEvents = useJournal('plannedEvents');
  const practices = useJournal('practices');
  const tournaments = useJournal('tournaments');
  return useMemo(
    () => ({ plannedEvents, practices, tournaments }),
    [plannedEvents, practices, tournaments],
  );
}

export function useUpcomingEvents(): CalendarEvent[] {
  const sources = useEventSources();
  const today = useToday();
  return useMemo(() => listUpcomingEvents(sources, today), [sources, today]);
}
