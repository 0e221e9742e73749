import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Caption } from '@/components/display/Caption';
import { Icon } from '@/components/display/Icon';
import { IconTile } from '@/components/display/IconTile';
import { ProgressBar } from '@/components/display/ProgressBar';
import { Tag } from '@/components/display/Tag';
import { Text } from '@/components/display/Text';
import { Card } from '@/components/layout/Card';
import { DAYS_PER_WEEK } from '@/domain/dates';
import { isPracticeMetric } from '@/domain/goals/goalMetrics';
import { computeRequiredPace, isOnTrack } from '@/domain/goals/goalPace';
import { useFormatters } from '@/i18n/FormattersContext';
import { useToday } from '@/stores/hooks';
import { SPACING } from '@/theme';

import { getProgressColor, METRIC_ICONS } from './goalAppearance';
import type { GoalProgressProps } from './GoalSummary';
import { useGoalTexts } from './useGoalTexts';

export function GoalProgressCard({ goal, progress }: GoalProgressProps): ReactNode {
  const { formatDateRange, formatPercent } = useFormatters();
  const { describeFraction, describeTitle } = useGoalTexts();
  const paceText = usePaceText({ goal, progress });
  const title = describeTitle(goal);
  return (
    <Card hasTape>
      <View style={styles.row}>
        <IconTile
          icon={METRIC_ICONS[goal.metric]}
          tone={isPracticeMetric(goal.metric) ? 'primary' : 'secondary'}
        />
        <View style={styles.texts}>
          <Text variant="section" role="heading">
            {title}
          </Text>
          <Caption>{formatDateRange(goal)}</Caption>
        </View>
      </View>
      <View style={styles.figures}>
        <Text variant="score" style={styles.fraction}>
          {describeFraction(progress.amount, goal.target)}
        </Text>
        <StatusTag goal={goal} progress={progress} />
      </View>
      <View style={styles.row}>
        <View style={styles.texts}>
          <ProgressBar
            fraction={progress.percent / 100}
            color={getProgressColor(goal.metric, progress.status)}
            accessibilityLabel={title}
          />
        </View>
        <Text variant="section">{formatPercent(progress.percent)}</Text>
      </View>
      {paceText && (
        <View style={styles.pace}>
          <Icon source={Gauge} color="onSurfaceVariant" size={18} />
          <Text variant="label" style={styles.texts}>
            {paceText}
          </Text>
        </View>
      )}
    </Card>
  );
}

function StatusTag({ goal, progress: { amount, status } }: GoalProgressProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  if (status !== 'active') {
    return (
      <Tag
        label={t(`goals.status.${status}`)}
        tone={status === 'achieved' ? 'success' : 'neutral'}
      />
    );
  }
  if (goal.start > today) {
    return <Tag label={t('goals.notStarted')} />;
  }
  return isOnTrack(goal, amount, today) ? (
    <Tag label={t('goals.detail.onTrack')} tone="primary" />
  ) : (
    <Tag label={t('goals.detail.behindPace')} tone="secondary" />
  );
}

/** The pace that an active goal needs, or the amount that a missed goal lacked. */
function usePaceText({ goal, progress }: GoalProgressProps): string | undefined {
  const { t } = useTranslation();
  const { describeAmount } = useGoalTexts();
  const today = useToday();
  if (progress.status === 'missed') {
    const amount = describeAmount(goal.metric, goal.target - progress.amount);
    return t('goals.detail.shortfall', { amount });
  }
  const pace = computeRequiredPace(goal, progress.amount, today);
  if (!pace) {
    return undefined;
  }
  const amount = describeAmount(goal.metric, pace.amount);
  switch (pace.dayCount) {
    case 1:
      return t('goals.detail.pace.daily', { amount });
    case DAYS_PER_WEEK:
      return t('goals.detail.pace.weekly', { amount });
    default:
      return t('goals.detail.pace.interval', { amount, dayCount: pace.dayCount });
  }
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  fraction: { flexShrink: 1 },
  pace: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
