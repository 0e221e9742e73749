import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StickyNote } from '@/components/display/StickyNote';
import { Text } from '@/components/display/Text';
import { countDaysLeft } from '@/domain/goals/goalPace';
import { useToday } from '@/stores/hooks';
import { SPACING } from '@/theme';

import type { GoalProgressProps } from './GoalSummary';
import { useGoalTexts } from './useGoalTexts';

export function RemainingFigures({ goal, progress }: GoalProgressProps): ReactNode {
  const { t } = useTranslation();
  const { describeAmount } = useGoalTexts();
  const dayCount = countDaysLeft(goal, useToday());
  return (
    <View style={styles.row}>
      <StickyNote rotationDegrees={-1.5} style={styles.note}>
        <Text variant="scriptLabel">{t('goals.detail.remaining')}</Text>
        <Text variant="scriptFigure">
          {describeAmount(goal.metric, goal.target - progress.amount)}
        </Text>
      </StickyNote>
      <StickyNote color="primaryContainer" rotationDegrees={1.5} style={styles.note}>
        <Text variant="scriptLabel">{t('goals.detail.timeLeft')}</Text>
        <Text variant="scriptFigure">{t('goals.detail.dayCount', { count: dayCount })}</Text>
      </StickyNote>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  note: { flexGrow: 1, maxWidth: '100%', paddingVertical: SPACING.sm },
});
