import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BarChart } from '@/components/charts/BarChart';
import type { ChartPoint } from '@/components/charts/chartLayout';
import { Caption } from '@/components/display/Caption';
import { MINUTES_PER_HOUR } from '@/domain/dates';
import type { PracticeStatistics } from '@/domain/statistics/practiceStatistics';
import { useFormatters } from '@/i18n/FormattersContext';
import { joinDetails } from '@/i18n/textFormatters';

import { ChartCard } from './ChartCard';
import { useBucketLabels } from './useBucketLabels';

export function WeeklyHoursCard({ statistics }: { statistics: PracticeStatistics }): ReactNode {
  const { t } = useTranslation();
  const { formatHours, formatNumber } = useFormatters();
  const { formatBucket, listAxisLabels } = useBucketLabels();
  const { buckets, bucketUnit } = statistics;
  const axisLabels = listAxisLabels(buckets, bucketUnit);
  const points = buckets.map(({ range, minutesPerWeek }, index): ChartPoint => {
    if (minutesPerWeek === undefined) {
      return { axisLabel: axisLabels[index] };
    }
    const description = t('format.labeledValue', {
      label: formatBucket(range, bucketUnit),
      value: formatHours(minutesPerWeek),
    });
    return { value: minutesPerWeek / MINUTES_PER_HOUR, axisLabel: axisLabels[index], description };
  });
  const title = t('stats.weeklyHours.title');
  const subtitle = joinDetails(
    t('stats.weeklyHours.sessionCount', { count: statistics.practiceCount }),
    t('stats.weeklyHours.average', { hours: formatHours(statistics.averageMinutesPerWeek) }),
  );

  return (
    <ChartCard title={title} subtitle={subtitle} total={formatHours(statistics.totalMinutes)}>
      <BarChart title={title} points={points} formatValue={formatNumber} />
      {bucketUnit !== 'week' && (
        <Caption align="center">{t(`stats.weeklyHours.barMeaning.${bucketUnit}`)}</Caption>
      )}
    </ChartCard>
  );
}
