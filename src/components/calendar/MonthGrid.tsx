import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getMonthStart, listMonthWeeks, listWeekdays, type LocalDate } from '@/domain/dates';
import { useFormatters } from '@/i18n/FormattersContext';
import { useFirstWeekday, useToday } from '@/stores/hooks';
import { COMPACT_FONT_SCALE, SPACING } from '@/theme';

import { DayCell, type DayDecoration } from './DayCell';
import { Text } from '../display/Text';

export interface MonthGridProps {
  /** The first day of the month. */
  month: LocalDate;
  selectedDate: LocalDate | undefined;
  onSelectDate: (date: LocalDate) => void;
  decorations?: ReadonlyMap<LocalDate, DayDecoration>;
}

export function MonthGrid({
  month,
  selectedDate,
  onSelectDate,
  decorations,
}: MonthGridProps): ReactNode {
  const { formatDate, formatWeekday } = useFormatters();
  const today = useToday();
  const firstWeekday = useFirstWeekday();
  const weeks = useMemo(() => listMonthWeeks(month, firstWeekday), [month, firstWeekday]);
  return (
    <View role="radiogroup" aria-label={formatDate(month, 'month', 'always')}>
      <View aria-hidden style={styles.week}>
        {listWeekdays(firstWeekday).map((weekday) => (
          <Text
            key={weekday}
            variant="small"
            color="onSurfaceVariant"
            align="center"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.weekdayName}
          >
            {formatWeekday(weekday, 'short')}
          </Text>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0]} style={styles.week}>
          {week.map((date) => (
            <DayCell
              key={date}
              date={date}
              isInMonth={getMonthStart(date) === month}
              isToday={date === today}
              isSelected={date === selectedDate}
              decoration={decorations?.get(date)}
              onSelect={onSelectDate}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  weekdayName: { flex: 1, marginBottom: SPACING.xs },
});
