import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PieChart } from '@/components/charts/PieChart';
import { TextButton } from '@/components/controls/TextButton';
import { Caption } from '@/components/display/Caption';
import { Text } from '@/components/display/Text';
import type { PracticeStatistics } from '@/domain/statistics/practiceStatistics';
import { useFormatters } from '@/i18n/FormattersContext';
import { RADIUS, SPACING } from '@/theme';

import { ChartCard } from './ChartCard';
import { PercentRow } from './PercentRow';
import { useCategorySlices, type CategorySlice } from './useCategorySlices';

/** A longer total, such as 1.234,5 Std., does not fit inside the pie at full size. */
const MAX_LARGE_TOTAL_LENGTH = 8;

function LegendMarker({ slice: { marker, colors } }: { slice: CategorySlice }): ReactNode {
  return (
    <View style={[styles.marker, { backgroundColor: colors.fill }]}>
      <Text variant="smallBold" allowFontScaling={false} style={{ color: colors.text }}>
        {marker}
      </Text>
    </View>
  );
}

export function CategoryHoursCard({ statistics }: { statistics: PracticeStatistics }): ReactNode {
  const { t } = useTranslation();
  const { formatHours } = useFormatters();
  const { allSlices, groupedSlices } = useCategorySlices(statistics);
  const [isExpanded, setIsExpanded] = useState(false);
  const title = t('stats.categories.title');
  const totalText = formatHours(statistics.totalMinutes);
  const pieSlices = groupedSlices.map((slice) => ({
    ...slice,
    description: t('format.labeledValue', { label: slice.label, value: formatHours(slice.value) }),
  }));

  return (
    <ChartCard title={title}>
      <PieChart title={title} slices={pieSlices}>
        <Text
          variant={totalText.length > MAX_LARGE_TOTAL_LENGTH ? 'section' : 'header'}
          allowFontScaling={false}
        >
          {totalText}
        </Text>
        <Caption variant="small" allowFontScaling={false}>
          {t('stats.categories.total')}
        </Caption>
      </PieChart>
      <View style={styles.legend}>
        {(isExpanded ? allSlices : groupedSlices).map((slice) => (
          <PercentRow
            key={slice.marker}
            leading={<LegendMarker slice={slice} />}
            label={slice.label}
            amount={formatHours(slice.value)}
            percent={Math.round((100 * slice.value) / statistics.totalMinutes)}
          />
        ))}
      </View>
      {allSlices.length > groupedSlices.length && (
        <TextButton
          label={t(isExpanded ? 'stats.categories.showFewer' : 'stats.categories.showAll')}
          icon={isExpanded ? ChevronUp : ChevronDown}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  legend: { gap: SPACING.sm },
  marker: {
    width: 24,
    height: 24,
    marginRight: SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.badge,
  },
  toggle: { marginVertical: -SPACING.sm },
});
