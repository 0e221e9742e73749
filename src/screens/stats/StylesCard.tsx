import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HorizontalBar } from '@/components/charts/HorizontalBar';
import { Caption } from '@/components/display/Caption';
import { Text } from '@/components/display/Text';
import {
  findWeakestStyle,
  hasKnownStyle,
  type StyleRecord,
} from '@/domain/statistics/styleRecords';
import { computeWinRate } from '@/domain/statistics/winLossRecord';
import { SPACING, type ColorName } from '@/theme';

import { ChartCard } from './ChartCard';
import { WinRateRow } from './PercentRow';

export function StylesCard({ records }: { records: readonly StyleRecord[] }): ReactNode {
  const { t } = useTranslation();
  if (records.length === 0) {
    return null;
  }
  const weakestStyle = findWeakestStyle(records);

  function getBarColor(record: StyleRecord): ColorName {
    if (!hasKnownStyle(record)) {
      return 'outline';
    }
    return record.style === weakestStyle ? 'secondary' : 'primary';
  }

  return (
    <ChartCard title={t('stats.styles.title')}>
      {records.map((record) => (
        <View key={record.style} style={styles.bar}>
          <WinRateRow label={t(`players.style.${record.style}`)} record={record} />
          <HorizontalBar
            fraction={(computeWinRate(record) ?? 0) / 100}
            color={getBarColor(record)}
          />
        </View>
      ))}
      {weakestStyle ? (
        <Text variant="script" color="onSecondaryContainer">
          {t(`stats.styles.weakest.${weakestStyle}`)}
        </Text>
      ) : (
        <Caption>
          {t(records.some(hasKnownStyle) ? 'stats.styles.noWeakest' : 'stats.styles.noKnownStyle')}
        </Caption>
      )}
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  bar: { gap: SPACING.xs },
});
