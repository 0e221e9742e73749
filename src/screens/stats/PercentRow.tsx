import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Caption } from '@/components/display/Caption';
import { Text } from '@/components/display/Text';
import { computeWinRate, type WinLossRecord } from '@/domain/statistics/winLossRecord';
import { useFormatters } from '@/i18n/FormattersContext';
import { joinDetails } from '@/i18n/textFormatters';
import { SPACING } from '@/theme';

interface PercentRowProps {
  label: string;
  /** The amount behind `percent`, such as a record or hours. */
  amount: string;
  percent: number | undefined;
  leading?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Screen readers speak the row as one element. */
export function PercentRow({ label, amount, percent, leading, style }: PercentRowProps): ReactNode {
  const { formatPercent } = useFormatters();
  return (
    <View
      accessible
      role="group"
      aria-label={joinDetails(label, amount, formatPercent(percent))}
      style={[styles.row, style]}
    >
      {leading}
      <View style={styles.texts}>
        <Text variant="label" style={styles.label}>
          {label}
        </Text>
        <Caption>{amount}</Caption>
      </View>
      <Text variant="bodyBold" align="right" style={styles.percent}>
        {formatPercent(percent)}
      </Text>
    </View>
  );
}

interface WinRateRowProps extends Pick<PercentRowProps, 'label' | 'style'> {
  record: WinLossRecord;
}

export function WinRateRow({ record, ...rowProps }: WinRateRowProps): ReactNode {
  const { formatRecord } = useFormatters();
  return (
    <PercentRow {...rowProps} amount={formatRecord(record)} percent={computeWinRate(record)} />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.xs,
  },
  label: { flexShrink: 1 },
  percent: { minWidth: 50, paddingLeft: 2 },
});
