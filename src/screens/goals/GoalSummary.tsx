import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Caption } from '@/components/display/Caption';
import { Icon } from '@/components/display/Icon';
import { ProgressBar } from '@/components/display/ProgressBar';
import { Text } from '@/components/display/Text';
import type { GoalFields, GoalProgress } from '@/domain/goals/goalProgress';
import { useFormatters } from '@/i18n/FormattersContext';
import { joinDetails } from '@/i18n/textFormatters';
import { SPACING } from '@/theme';

import { getProgressColor } from './goalAppearance';
import { useGoalTexts } from './useGoalTexts';

export interface GoalProgressProps {
  goal: GoalFields;
  progress: GoalProgress;
}

/** A goal's title, amount, progress bar and days left. */
export function GoalSummary({ goal, progress }: GoalProgressProps): ReactNode {
  const { formatPercent } = useFormatters();
  const { describeFraction, describeTiming, describeTitle } = useGoalTexts();
  const { amount, percent, status } = progress;
  const title = describeTitle(goal);
  return (
    <View style={styles.summary}>
      <View style={styles.heading}>
        <Text style={styles.text}>{title}</Text>
        <Text variant="bodyBold">
          {joinDetails(describeFraction(amount, goal.target), formatPercent(percent))}
        </Text>
      </View>
      {/* The text above already gives screen readers the percentage. */}
      <View aria-hidden>
        <ProgressBar
          fraction={percent / 100}
          color={getProgressColor(goal.metric, status)}
          accessibilityLabel={title}
        />
      </View>
      <View style={styles.timing}>
        {status === 'achieved' && <Icon source={CircleCheck} color="success" size={16} />}
        <Caption style={styles.text}>{describeTiming(goal, status)}</Caption>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 6 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  timing: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  text: { flexShrink: 1 },
});
