import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ResultSummary } from '@/domain/statistics/winLossRecord';
import { useFormatters } from '@/i18n/FormattersContext';
import { joinDetails } from '@/i18n/textFormatters';
import { SPACING } from '@/theme';

import { ResultBadge } from './ResultBadge';
import { WinRateRing } from './WinRateRing';
import { Caption } from '../display/Caption';
import { Text } from '../display/Text';
import { Card } from '../layout/Card';

/** A longer record, such as 12勝10敗, does not fit beside the ring at full size. */
const MAX_LARGE_RECORD_LENGTH = 5;

interface ResultSummaryCardProps extends PropsWithChildren {
  title: string;
  summary: ResultSummary;
  /** Replaces the latest results while there are none. */
  emptyMessage: string;
}

/** The taped card with a win-loss record, the last five results and the win rate. */
export function ResultSummaryCard({
  title,
  summary,
  emptyMessage,
  children,
}: ResultSummaryCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatRecord } = useFormatters();
  const recordText = formatRecord(summary);
  return (
    <Card hasTape>
      <View style={styles.summary}>
        <View style={styles.record}>
          <Caption>
            {joinDetails(
              title,
              summary.draws > 0 && t('matches.drawCount', { count: summary.draws }),
            )}
          </Caption>
          <Text variant={recordText.length > MAX_LARGE_RECORD_LENGTH ? 'title' : 'score'}>
            {recordText}
          </Text>
          {summary.recentResults.length === 0 ? (
            <Caption>{emptyMessage}</Caption>
          ) : (
            <View role="group" aria-label={t('matches.recentResults')} style={styles.results}>
              {summary.recentResults.map((result, index) => (
                <ResultBadge key={index} result={result} size="small" />
              ))}
            </View>
          )}
        </View>
        <WinRateRing record={summary} />
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  record: { flex: 1, gap: 2 },
  results: { flexDirection: 'row', gap: SPACING.xs },
});
