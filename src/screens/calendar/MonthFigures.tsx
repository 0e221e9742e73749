import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StickyNote } from '@/components/display/StickyNote';
import { Text } from '@/components/display/Text';
import type { LocalDate } from '@/domain/dates';
import type { MonthSummary } from '@/domain/statistics/monthSummary';
import { useFormatters } from '@/i18n/FormattersContext';
import { SPACING } from '@/theme';

interface MonthFiguresProps {
  month: LocalDate;
  summary: MonthSummary;
}

/** The practice time and the wins and losses of the shown month, if it has any. */
export function MonthFigures({ month, summary }: MonthFiguresProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatHours, formatRecord } = useFormatters();
  const { practiceMinutes, results } = summary;
  if (practiceMinutes + results.wins + results.losses === 0) {
    return null;
  }
  const monthName = formatDate(month, 'month', 'never');
  return (
    <View style={styles.row}>
      <StickyNote style={styles.note}>
        <Text variant="scriptLabel">{t('calendar.monthPractice', { month: monthName })}</Text>
        <Text variant="scriptFigure">{formatHours(practiceMinutes)}</Text>
      </StickyNote>
      <StickyNote rotationDegrees={1} style={styles.note}>
        <Text variant="scriptLabel">{t('calendar.monthRecord', { month: monthName })}</Text>
        <Text variant="scriptFigure">{formatRecord(results)}</Text>
      </StickyNote>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md, marginTop: SPACING.xs },
  note: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});
