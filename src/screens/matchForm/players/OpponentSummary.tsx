import { memo, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Caption } from '@/components/display/Caption';
import { StickyNote } from '@/components/display/StickyNote';
import { Text } from '@/components/display/Text';
import { listOwnMatchesOfPlayer } from '@/domain/matches/participants';
import { summarizeResults } from '@/domain/statistics/winLossRecord';
import { useFormatters } from '@/i18n/FormattersContext';
import { joinDetails } from '@/i18n/textFormatters';
import { useJournal } from '@/stores/hooks';
import { SPACING } from '@/theme';

const MAX_NOTE_LINE_COUNT = 4;

interface OpponentSummaryProps {
  playerId: string;
  showsName: boolean;
}

/** The head-to-head record against a chosen opponent, and the user's notes on them. */
export const OpponentSummary = memo(function OpponentSummary({
  playerId,
  showsName,
}: OpponentSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { formatRecord } = useFormatters();
  const matches = useJournal('matches');
  const player = useJournal('players').get(playerId);
  const record = useMemo(
    () => summarizeResults(listOwnMatchesOfPlayer(matches, playerId, 'opponent')),
    [matches, playerId],
  );
  if (!player) {
    return null;
  }

  const summary = joinDetails(
    showsName && player.name,
    record.recentResults.length > 0
      ? t('matchForm.players.headToHead', { record: formatRecord(record) })
      : t('matchForm.players.firstMeeting'),
    player.style !== 'unknown' && t(`players.style.${player.style}`),
  );
  return player.notes ? (
    <StickyNote rotationDegrees={-0.5} style={styles.note}>
      <Text variant="captionBold">{summary}</Text>
      <Text variant="scriptLabel" numberOfLines={MAX_NOTE_LINE_COUNT}>
        {player.notes}
      </Text>
    </StickyNote>
  ) : (
    <Caption>{summary}</Caption>
  );
});

const styles = StyleSheet.create({
  note: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
});
