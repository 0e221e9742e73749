import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Caption } from '@/components/display/Caption';
import { Text } from '@/components/display/Text';
import { WinRateRing } from '@/components/matches/WinRateRing';
import type { OwnMatchStatistics } from '@/domain/statistics/ownMatchStatistics';
import { computeWinRate, type WinLossRecord } from '@/domain/statistics/winLossRecord';
import { useFormatters } from '@/i18n/FormattersContext';
import { joinDetails } from '@/i18n/textFormatters';
import { scaleWithFont, SPACING } from '@/theme';

import { ChartCard } from './ChartCard';

/** With less room for each, the two figures stack. */
const MIN_FIGURE_WIDTH = 120;

function GameFigure({ label, record }: { label: string; record: WinLossRecord }): ReactNode {
  const { t } = useTranslation();
  const { formatPercent, formatRecord } = useFormatters();
  const winRate = computeWinRate(record);
  const recordText = winRate === undefined ? t('stats.closeGames.none') : formatRecord(record);
  return (
    <View
      accessible
      role="img"
      aria-label={joinDetails(label, recordText, winRate !== undefined && formatPercent(winRate))}
      style={[styles.figure, { minWidth: scaleWithFont(MIN_FIGURE_WIDTH) }]}
    >
      <View aria-hidden style={styles.ring}>
        <WinRateRing record={record} />
      </View>
      <Text variant="captionBold" align="center">
        {label}
      </Text>
      <Caption align="center">{recordText}</Caption>
    </View>
  );
}

export function CloseGamesCard({ statistics }: { statistics: OwnMatchStatistics }): ReactNode {
  const { t } = useTranslation();
  const { decidingGames, deuceGames } = statistics;
  if ([decidingGames, deuceGames].every((record) => computeWinRate(record) === undefined)) {
    return null;
  }
  return (
    <ChartCard title={t('stats.closeGames.title')}>
      <View style={styles.figures}>
        <GameFigure label={t('stats.closeGames.deciding')} record={decidingGames} />
        <GameFigure label={t('stats.closeGames.deuce')} record={deuceGames} />
      </View>
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.md,
    marginHorizontal: -SPACING.sm,
  },
  figure: { flexGrow: 1, flexShrink: 1, alignItems: 'center' },
  ring: { marginBottom: SPACING.sm },
});
