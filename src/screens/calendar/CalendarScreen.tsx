import List from 'lucide-react-native/icons/list';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/controls/Chip';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { TabLayout } from '@/components/layout/TabLayout';
import { KindFilterSelect } from '@/components/matches/KindFilterControls';
import { useEventSources } from '@/components/plannedEvents/useEventSources';
import { listDayItems } from '@/domain/calendar/dayItems';
import { buildMonthMarkers } from '@/domain/calendar/monthMarkers';
import type { KindFilter } from '@/domain/matches/matchFilter';
import { summarizeMonth } from '@/domain/statistics/monthSummary';
import type { TabScreenProps } from '@/navigation/routes';
import { useFirstWeekday, useJournal, useToday } from '@/stores/hooks';
import { SPACING, useIsNarrowScreen } from '@/theme';

import { DayCard } from './DayCard';
import { MonthCard } from './MonthCard';
import { MonthFigures } from './MonthFigures';
import { useCalendarSelection } from './useCalendarSelection';

export function CalendarScreen({ navigation }: TabScreenProps<'Calendar'>): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const firstWeekday = useFirstWeekday();
  const isNarrow = useIsNarrowScreen();
  const eventSources = useEventSources();
  const matches = useJournal('matches');
  const [kind, setKind] = useState<KindFilter>('all');
  const selection = useCalendarSelection();
  const { month, date } = selection;

  const sources = useMemo(() => ({ ...eventSources, matches }), [eventSources, matches]);
  const markersByDate = useMemo(
    () => buildMonthMarkers(sources, month, firstWeekday, kind),
    [sources, month, firstWeekday, kind],
  );
  const items = useMemo(() => listDayItems(sources, date, kind), [sources, date, kind]);
  const summary = useMemo(() => summarizeMonth(sources, month, kind), [sources, month, kind]);

  function openEventForm(): void {
    navigation.navigate('PlannedEventForm', { date: date < today ? today : date });
  }

  return (
    <TabLayout
      title={t('common.tabs.Calendar')}
      background="backgroundTinted"
      actions={
        <>
          <Chip label={t('common.today')} onPress={selection.selectToday} />
          <Chip
            label={t('calendar.schedule')}
            icon={isNarrow ? undefined : Plus}
            variant="filled"
            onPress={openEventForm}
          />
        </>
      }
    >
      <ScrollContent>
        <MonthCard selection={selection} markersByDate={markersByDate} />
        <DayCard key={date} date={date} items={items} isFiltered={kind !== 'all'} />
        <View style={styles.toolbar}>
          <KindFilterSelect value={kind} onChange={setKind} />
          <Chip
            label={t('calendar.upcoming.title')}
            icon={List}
            onPress={() => navigation.navigate('Upcoming')}
          />
        </View>
        <MonthFigures month={month} summary={summary} />
      </ScrollContent>
    </TabLayout>
  );
}

const styles = StyleSheet.create({
  // The chips' touch targets already add space above and below.
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginVertical: -SPACING.xs,
  },
});
