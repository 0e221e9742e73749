import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/display/Text';
import { Divider } from '@/components/layout/Divider';
import { ResultSummaryCard } from '@/components/matches/ResultSummaryCard';
import { listOwnMatches } from '@/domain/matches/participants';
import { isTeamMatch, type MatchRecord } from '@/domain/records';
import { summarizeResults } from '@/domain/statistics/winLossRecord';
import { useFormatters } from '@/i18n/FormattersContext';
import { SPACING } from '@/theme';

/** A team match counts once, so with team matches the user's own record is a second figure. */
export const TournamentResults = memo(function TournamentResults({
  matches,
}: {
  matches: readonly MatchRecord[];
}): ReactNode {
  const { t } = useTranslation();
  const { formatRecord } = useFormatters();
  return (
    <ResultSummaryCard
      title={t('tournaments.detail.record')}
      summary={summarizeResults(matches)}
      emptyMessage={t('tournaments.detail.noResult')}
    >
      {matches.some(isTeamMatch) && (
        <>
          <Divider />
          <View accessible style={styles.ownRecord}>
            <Text style={styles.label}>{t('tournaments.detail.ownRecord')}</Text>
            <Text variant="rowScore">
              {formatRecord(summarizeResults(matches.flatMap(listOwnMatches)))}
            </Text>
          </View>
        </>
      )}
    </ResultSummaryCard>
  );
});

const styles = StyleSheet.create({
  ownRecord: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flex: 1 },
});
