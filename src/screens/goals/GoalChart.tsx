import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polygon, Polyline } from 'react-native-svg';

import { Text } from '@/components/display/Text';
import { Card } from '@/components/layout/Card';
import { countRangeDays } from '@/domain/dates';
import type { RunningTotal } from '@/domain/goals/goalMetrics';
import { listProgressPoints } from '@/domain/goals/goalPace';
import { useFormatters } from '@/i18n/FormattersContext';
import { useToday } from '@/stores/hooks';
import { SPACING, TEXT_VARIANTS, useTheme } from '@/theme';

import { getProgressColor } from './goalAppearance';
import type { GoalProgressProps } from './GoalSummary';
import { useGoalTexts } from './useGoalTexts';

const PLOT_HEIGHT = 160;
const MARKER_RADIUS = 5;
const TARGET_LABEL_HEIGHT = TEXT_VARIANTS.smallBold.lineHeight + 2;
const EVEN_PACE_LINE = { strokeWidth: 2, strokeDasharray: '1 6', strokeLinecap: 'round' } as const;

interface GoalChartProps extends GoalProgressProps {
  totals: readonly RunningTotal[];
}

/** The running total over the goal's period, beside the even pace that reaches the target. */
export function GoalChart({ goal, progress, totals }: GoalChartProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate } = useFormatters();
  const { describeAmount } = useGoalTexts();
  const [width, setWidth] = useState(0);
  const summary = t('goals.chart.summary', {
    amount: describeAmount(goal.metric, progress.amount),
    date: formatDate(goal.start, 'long'),
    target: describeAmount(goal.metric, goal.target),
  });

  return (
    <Card>
      <View style={styles.row}>
        <Text variant="section" role="heading">
          {t('goals.chart.title')}
        </Text>
        <View aria-hidden style={styles.legend}>
          <Svg width={24} height={4}>
            <Line x1={1} y1={2} x2={24} y2={2} stroke={colors.outline} {...EVEN_PACE_LINE} />
          </Svg>
          <Text variant="small" color="onSurfaceVariant">
            {t('goals.chart.evenPace')}
          </Text>
        </View>
      </View>
      <View accessible role="img" aria-label={summary}>
        <View
          style={styles.plot}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          {width > 0 && <Plot goal={goal} progress={progress} totals={totals} width={width} />}
        </View>
        <View style={styles.row}>
          {(['start', 'end'] as const).map((field) => (
            <Text key={field} variant="small" color="onSurfaceVariant">
              {formatDate(goal[field], 'short')}
            </Text>
          ))}
        </View>
      </View>
    </Card>
  );
}

function Plot({ goal, progress, totals, width }: GoalChartProps & { width: number }): ReactNode {
  const { colors } = useTheme();
  const { describeAmount } = useGoalTexts();
  const points = listProgressPoints(goal, totals, useToday());
  const dayCount = Math.max(1, countRangeDays(goal));
  const maxAmount = Math.max(goal.target, progress.amount) || 1;
  const color = colors[getProgressColor(goal.metric, progress.status)];
  const baselineY = PLOT_HEIGHT - MARKER_RADIUS;

  const toX = (dayOffset: number): number =>
    MARKER_RADIUS + (dayOffset / dayCount) * (width - 2 * MARKER_RADIUS);
  const toY = (amount: number): number =>
    baselineY - (amount / maxAmount) * (baselineY - TARGET_LABEL_HEIGHT);

  const linePoints = points.map(({ dayOffset, amount }) => `${toX(dayOffset)},${toY(amount)}`);
  const lastX = toX(points.at(-1)!.dayOffset);
  const targetY = toY(goal.target);
  // A line that far exceeds the target crosses it early, where the label would be.
  const labelSide = progress.amount > 2 * goal.target ? 'right' : 'left';

  return (
    <>
      <Svg width={width} height={PLOT_HEIGHT}>
        <Line x1={0} y1={targetY} x2={width} y2={targetY} stroke={colors.outline} />
        <Line x1={0} y1={baselineY} x2={width} y2={baselineY} stroke={colors.outlineVariant} />
        <Line
          x1={toX(0)}
          y1={baselineY}
          x2={toX(dayCount)}
          y2={targetY}
          stroke={colors.outline}
          {...EVEN_PACE_LINE}
        />
        <Polygon
          points={[...linePoints, `${lastX},${baselineY}`].join(' ')}
          fill={color}
          fillOpacity={0.14}
        />
        <Polyline
          points={linePoints.join(' ')}
          fill="none"
          stroke={color}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle cx={lastX} cy={toY(progress.amount)} r={MARKER_RADIUS} fill={color} />
      </Svg>
      <Text
        variant="smallBold"
        color="onSurfaceVariant"
        allowFontScaling={false}
        style={[styles.targetLabel, { top: targetY - TARGET_LABEL_HEIGHT, [labelSide]: 0 }]}
      >
        {describeAmount(goal.metric, goal.target)}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  legend: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  plot: { height: PLOT_HEIGHT },
  targetLabel: { position: 'absolute' },
});
