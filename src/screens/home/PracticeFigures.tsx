import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StickyNote } from '@/components/display/StickyNote';
import { Text } from '@/components/display/Text';
import type { MonthSummary } from '@/domain/statistics/monthSummary';
import { useFormatters } from '@/i18n/FormattersContext';
import { SPACING } from '@/theme';

export function PracticeFigures({ summary }: { summary: MonthSummary }): ReactNode {
  const { t } = useTranslation();
  const { formatHours } = useFormatters();
  return (
    <View style={styles.row}>
      <StickyNote rotationDegrees={-1.5} style={styles.note}>
        <Text variant="scriptLabel">{t('home.practiceTime')}</Text>
        <Text variant="scriptFigure">{formatHours(summary.practiceMinutes)}</Text>
      </StickyNote>
      <StickyNote color="primaryContainer" rotationDegrees={1.5} style={styles.note}>
        <Text variant="scriptLabel">{t('home.sessions')}</Text>
        <Text variant="scriptFigure">
          {t('home.sessionCount', { sessionCount: summary.practiceCount })}
        </Text>
      </StickyNote>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  note: { flexGrow: 1, minWidth: '47%', paddingVertical: SPACING.sm },
});
