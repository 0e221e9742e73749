import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Tag } from '@/components/display/Tag';
import { Text } from '@/components/display/Text';
import { Card } from '@/components/layout/Card';
import { EventTile } from '@/components/plannedEvents/EventTile';
import type { CalendarEvent } from '@/domain/calendar/calendarEvents';
import { countDaysBetween } from '@/domain/dates';
import { useFormatters } from '@/i18n/FormattersContext';
import { joinDetails } from '@/i18n/textFormatters';
import { useToday } from '@/stores/hooks';
import { SPACING } from '@/theme';

interface EventCardProps {
  event: CalendarEvent;
  isLogged: boolean;
}

/** What takes place, and when. */
export function EventCard({ event, isLogged }: EventCardProps): ReactNode {
  const { formatDateRange, formatDayHeading, formatDuration, formatTime } = useFormatters();
  const { type, title, dates, plan } = event;
  const times = joinDetails(
    plan?.time && formatTime(plan.time),
    plan?.durationMin !== undefined && formatDuration(plan.durationMin),
  );
  return (
    <Card hasTape>
      <View style={styles.header}>
        <Text variant="scriptHeading" style={styles.texts}>
          {dates.start === dates.end ? formatDayHeading(dates.start) : formatDateRange(dates)}
        </Text>
        <StatusTag event={event} isLogged={isLogged} />
      </View>
      <View style={styles.summary}>
        <EventTile type={type} />
        <View style={styles.texts}>
          <Text variant="header" role="heading">
            {title}
          </Text>
          {times !== '' && <Text color="onSurfaceVariant">{times}</Text>}
        </View>
      </View>
    </Card>
  );
}

function StatusTag({ event: { type, dates }, isLogged }: EventCardProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  if (isLogged) {
    return <Tag label={t('calendar.status.logged')} tone="success" />;
  }
  if (dates.end < today) {
    return type === 'training' && <Tag label={t('calendar.status.notLogged')} />;
  }
  if (dates.start <= today) {
    return <Tag label={t('common.today')} tone="secondary" />;
  }
  const dayCount = countDaysBetween(today, dates.start);
  const label =
    dayCount === 1 ? t('common.tomorrow') : t('tournaments.detail.startsIn', { dayCount });
  return <Tag label={label} tone="primary" />;
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flexShrink: 1 },
});
