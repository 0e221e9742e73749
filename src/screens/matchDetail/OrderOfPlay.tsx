import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Caption } from '@/components/display/Caption';
import { Tag } from '@/components/display/Tag';
import { Text } from '@/components/display/Text';
import { ListCard } from '@/components/layout/Card';
import { Section } from '@/components/layout/Section';
import { SubMatchNumber } from '@/components/matches/SubMatchNumber';
import { SubMatchOutcome, SubMatchSummary } from '@/components/matches/SubMatchSummary';
import { listOwnMatches } from '@/domain/matches/participants';
import type { TeamMatch } from '@/domain/records';
import { summarizeResults } from '@/domain/statistics/winLossRecord';
import { useFormatters } from '@/i18n/FormattersContext';
import { joinDetails } from '@/i18n/textFormatters';
import { SPACING } from '@/theme';

interface OrderOfPlayProps {
  teamMatch: TeamMatch;
  onPressPlayer?: (playerId: string) => void;
}

export function OrderOfPlay({ teamMatch, onPressPlayer }: OrderOfPlayProps): ReactNode {
  const { t } = useTranslation();
  const { formatRecord } = useFormatters();
  const { rubbers, unlistedWinCount = 0, unlistedLossCount = 0 } = teamMatch;
  const { wins, losses } = summarizeResults(listOwnMatches(teamMatch));
  const hasUnlistedResults = unlistedWinCount + unlistedLossCount > 0;
  if (rubbers.length === 0 && !hasUnlistedResults) {
    return null;
  }

  return (
    <Section
      title={t('matches.detail.orderOfPlay')}
      accessory={
        wins + losses > 0 && (
          <Caption variant="captionBold">{t('matches.detail.ownRecord', { wins, losses })}</Caption>
        )
      }
    >
      <ListCard>
        {rubbers.map((subMatch, index) => (
          <View key={index} style={styles.row}>
            <View accessible style={styles.line}>
              <SubMatchNumber number={index + 1} />
              <View style={styles.label}>
                {subMatch.played ? (
                  <Tag label={t(`matches.ownSubMatch.${subMatch.format}`)} tone="primary" />
                ) : (
                  <Text color="onSurfaceVariant">
                    {joinDetails(
                      t(`matches.format.${subMatch.format}`),
                      t('matches.detail.teammate'),
                    )}
                  </Text>
                )}
              </View>
              <SubMatchOutcome subMatch={subMatch} />
            </View>
            {subMatch.played && (
              <SubMatchSummary subMatch={subMatch} onPressPlayer={onPressPlayer} />
            )}
          </View>
        ))}
        {hasUnlistedResults && (
          <View accessible style={[styles.row, styles.line]}>
            <Text color="onSurfaceVariant" style={styles.label}>
              {t('matches.detail.unlistedResults')}
            </Text>
            <Text variant="rowScore">
              {formatRecord({ wins: unlistedWinCount, losses: unlistedLossCount, draws: 0 })}
            </Text>
          </View>
        )}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
  line: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1, alignItems: 'flex-start', marginRight: SPACING.sm },
});
