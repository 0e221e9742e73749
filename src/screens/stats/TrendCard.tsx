import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChartPoint } from '@/components/charts/chartLayout';
import { LineChart } from '@/components/charts/LineChart';
import type { WinRateTrend } from '@/domain/statistics/matchStatistics';
import { computeWinRate } from '@/domain/statistics/winLossRecord';
import { useFormatters } from '@/i18n/FormattersContext';
import { joinDetails } from '@/i18n/textFormatters';

import { ChartCard } from './ChartCard';
import { useBucketLabels } from './useBucketLabels';

const PERCENT_TICKS = [0, 25, 50, 75, 100];

export function TrendCard({ trend: { unit, buckets } }: { trend: WinRateTrend }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatPercent, formatRecord } = useFormatters();
  const { formatBucket, listAxisLabels } = useBucketLabels();
  const axisLabels = listAxisLabels(buckets, unit);
  const points = buckets.map(({ range, record }, index): ChartPoint => {
    const winRate = computeWinRate(record);
    if (winRate === undefined) {
      return { axisLabel: axisLabels[index] };
    }
    const description = t('format.labeledValue', {
      label: formatBucket(range, unit),
      value: joinDetails(formatPercent(winRate), formatRecord(record)),
    });
    return { value: winRate, axisLabel: axisLabels[index], description };
  });
  if (points.every(({ value }) => value === undefined)) {
    return null;
  }
  const title = t(`stats.trend.${unit}`);
  const subtitle = t('format.range', {
    start: formatDate(buckets[0]!.range.start, 'shortMonth', 'always'),
    end: formatDate(buckets.at(-1)!.range.end, 'shortMonth', 'always'),
  });

  return (
    <ChartCard title={title} subtitle={subtitle}>
      <LineChart title={title} points={points} ticks={PERCENT_TICKS} formatValue={formatPercent} />
    </ChartCard>
  );
}
