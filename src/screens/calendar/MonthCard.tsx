import type { TFunction } from 'i18next';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DayDecoration } from '@/components/calendar/DayCell';
import { MonthCalendar } from '@/components/calendar/MonthCalendar';
import { Text } from '@/components/display/Text';
import { Card } from '@/components/layout/Card';
import { Divider } from '@/components/layout/Divider';
import { MARKER_TYPES, type DayMarkers } from '@/domain/calendar/monthMarkers';
import type { LocalDate } from '@/domain/dates';
import { createThemedStyles, RADIUS, SPACING } from '@/theme';

import { Marker } from './Marker';
import type { CalendarSelection } from './useCalendarSelection';

interface MonthCardProps {
  selection: CalendarSelection;
  markersByDate: ReadonlyMap<LocalDate, DayMarkers>;
}

export function MonthCard({ selection, markersByDate }: MonthCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const decorations = useMemo(
    () => new Map([...markersByDate].map(([date, markers]) => [date, toDecoration(markers, t)])),
    [markersByDate, t],
  );
  return (
    <Card style={styles.card}>
      <MonthCalendar
        month={selection.month}
        selectedDate={selection.date}
        decorations={decorations}
        onMonthChange={selection.selectMonth}
        onSelectDate={selection.selectDate}
      />
      <Divider />
      <Legend />
    </Card>
  );
}

function toDecoration(markers: DayMarkers, t: TFunction): DayDecoration {
  const { counts } = markers;
  const types = MARKER_TYPES.filter((type) => counts[type] > 0);
  return {
    background: counts.tournament > 0 && <TournamentBand markers={markers} />,
    markers: types.map((type) => <Marker key={type} type={type} />),
    description: types
      .map((type) => t(`calendar.markerCount.${type}`, { count: counts[type] }))
      .join(t('format.listSeparator')),
  };
}

/** One cell's part of the band. Only the first and the last day have rounded ends. */
function TournamentBand({ markers }: { markers: DayMarkers }): ReactNode {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.band,
        !markers.continuesBefore && styles.bandStart,
        !markers.continuesAfter && styles.bandEnd,
      ]}
    />
  );
}

/** Hidden from screen readers, because each day's label names its markers. */
function Legend(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.legend}>
      {MARKER_TYPES.map((type) => (
        <View key={type} style={styles.legendEntry}>
          <Marker type={type} />
          <Text variant="small" color="onSurfaceVariant">
            {t(`calendar.legend.${type}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: SPACING.xs, paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs },
  band: {
    position: 'absolute',
    top: 1,
    bottom: 0,
    left: 0,
    right: 0,
    backgroundColor: colors.tertiaryContainer,
  },
  bandStart: { left: 1, borderTopLeftRadius: RADIUS.button, borderBottomLeftRadius: RADIUS.button },
  bandEnd: {
    right: 1,
    borderTopRightRadius: RADIUS.button,
    borderBottomRightRadius: RADIUS.button,
  },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    columnGap: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
}));
