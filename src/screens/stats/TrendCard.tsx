import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LineChart } from '@/components/charts/LineChart';
import type { WinRateTrend } from '@/domain/statistics/matchStatistics';
import { computeWinRate } from '@/domain/statistics/winLossRecord';
import { useFormatters } from '@/i18n/FormattersContext';

import { ChartCard } from './ChartCard';
import { useChartTexts } from './useChartTexts';

const PERCENT_TICKS = [0, 25, 50, 75, 100];

export function TrendCard({ trend: { unit, buckets } }: { trend: WinRateTrend }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatPercent } = useFormatters();
  const { formatBucket, listAxisLabels, summarizeChart } = useChartTexts();
  const axisLabels = listAxisLabels(buckets, unit);
  const points = buckets.map(({ range, record }, index) => ({
    range,
    value: computeWinRate(record),
    axisLabel: axisLabels[index],
  }));
  const entries = points
    .filter(({ value }) => value !== undefined)
    .map(({ range, value }) => ({ label: formatBucket(range, unit), value: formatPercent(value) }));
  if (entries.length === 0) {
    return null;
  }
  const title = t(`stats.trend.${unit}`);
  const subtitle = t('format.range', {
    start: formatDate(buckets[0]!.range.start, 'shortMonth', 'always'),
    end: formatDate(buckets.at(-1)!.range.end, 'shortMonth', 'always'),
  });

  return (
    <ChartCard title={title} subtitle={subtitle}>
      <LineChart
        points={points}
        ticks={PERCENT_TICKS}
        formatValue={formatPercent}
        summary={summarizeChart(title, entries)}
      />
    </ChartCard>
  );
}
