import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isDueForLogging, type CalendarEvent } from '@/domain/calendar/calendarEvents';
import { useFormatters } from '@/i18n/FormattersContext';
import { capitalizeText, joinDetails } from '@/i18n/textFormatters';
import { useToday } from '@/stores/hooks';
import { scaleWithFont, SPACING, useIsNarrowScreen } from '@/theme';

import { EventTile } from './EventTile';
import { Chip } from '../controls/Chip';
import { ListRow } from '../lists/ListRow';

/** With less room, the action wraps below the summary instead of narrowing it. */
const MIN_SUMMARY_WIDTH = 140;

interface EventRowProps {
  event: CalendarEvent;
  /** For a list that is not grouped by day. */
  showsDate?: boolean;
}

/** A planned training or a tournament in any list. A training that is due offers "Log it". */
export function EventRow({ event, showsDate = false }: EventRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateRange, formatRelativeDate, formatTime } = useFormatters();
  const today = useToday();
  const isNarrow = useIsNarrowScreen();
  const { id, type, title, dates, location, plan, tournament } = event;
  const isDue = isDueForLogging(event, today);

  function describeSchedule(): string {
    const time = plan?.time && formatTime(plan.time);
    if (dates.start !== dates.end) {
      return formatDateRange(dates);
    }
    if (!showsDate) {
      return joinDetails(t(`calendar.legend.${type}`), time);
    }
    const date = capitalizeText(formatRelativeDate(dates.start, 'shortWithWeekday'));
    return time ? t('calendar.dateAndTime', { date, time }) : date;
  }

  function openDetail(): void {
    // Once a tournament is over, its results matter more than its plan.
    if (tournament && (!plan || dates.end < today)) {
      navigation.navigate('TournamentDetail', { tournamentId: tournament.id });
    } else {
      navigation.navigate('PlannedEventDetail', { eventId: id });
    }
  }

  return (
    <View style={styles.row}>
      <View style={[styles.summary, { flexBasis: scaleWithFont(MIN_SUMMARY_WIDTH) }]}>
        <ListRow
          title={title}
          subtitle={joinDetails(describeSchedule(), location)}
          leading={!isNarrow && <EventTile type={type} />}
          trailing={isDue ? null : undefined}
          onPress={openDetail}
        />
      </View>
      {isDue && (
        <View style={styles.action}>
          <Chip
            label={t('calendar.logIt')}
            accessibilityLabel={t('format.labeledValue', {
              label: t('calendar.logIt'),
              value: title,
            })}
            variant="tonal"
            onPress={() => navigation.navigate('PracticeForm', { plannedEventId: id })}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  summary: { flexGrow: 1 },
  action: { marginLeft: 'auto', paddingVertical: SPACING.xs },
});
