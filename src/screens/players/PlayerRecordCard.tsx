import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Caption } from '@/components/display/Caption';
import { Text } from '@/components/display/Text';
import { Divider } from '@/components/layout/Divider';
import { ResultSummaryCard } from '@/components/matches/ResultSummaryCard';
import type { PlayerProfile } from '@/domain/players/playerProfile';
import { computeWinRate, type WinLossRecord } from '@/domain/statistics/winLossRecord';
import { useFormatters } from '@/i18n/FormattersContext';
import { SPACING } from '@/theme';

/** The head-to-head, or the record together for a partner who was never an opponent. */
export function PlayerRecordCard({ profile }: { profile: PlayerProfile }): ReactNode {
  const { t } = useTranslation();
  const { headToHead, headToHeadByFormat, asPartner } = profile;
  const isPartner = asPartner.recentResults.length > 0;
  const isOpponent = headToHead.recentResults.length > 0;
  const isOnlyPartner = isPartner && !isOpponent;
  return (
    <ResultSummaryCard
      title={t(isOnlyPartner ? 'players.detail.asPartner' : 'players.detail.headToHead')}
      summary={isOnlyPartner ? asPartner : headToHead}
      emptyMessage={t('players.detail.noResults')}
    >
      {isOpponent && (
        <>
          <Divider />
          <View style={styles.figures}>
            <RecordFigure label={t('matches.format.singles')} record={headToHeadByFormat.singles} />
            <RecordFigure label={t('matches.format.doubles')} record={headToHeadByFormat.doubles} />
          </View>
        </>
      )}
      {isOpponent && isPartner && (
        <>
          <Divider />
          <RecordFigure label={t('players.detail.asPartner')} record={asPartner} />
        </>
      )}
    </ResultSummaryCard>
  );
}

function RecordFigure({ label, record }: { label: string; record: WinLossRecord }): ReactNode {
  const { t } = useTranslation();
  const { formatPercent, formatRecord } = useFormatters();
  const winRate = computeWinRate(record);
  const value = t('players.record', { wins: record.wins, losses: record.losses });
  return (
    <View
      accessible
      role="group"
      aria-label={t('format.labeledValue', { label, value })}
      style={styles.figure}
    >
      <Caption>{label}</Caption>
      <View style={styles.values}>
        <Text variant="rowScore">{formatRecord(record)}</Text>
        {winRate !== undefined && <Caption>{formatPercent(winRate)}</Caption>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  figure: { flexGrow: 1, minWidth: '47%' },
  values: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm },
});
