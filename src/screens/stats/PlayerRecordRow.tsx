import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/display/Avatar';
import { Caption } from '@/components/display/Caption';
import { Icon } from '@/components/display/Icon';
import { Text } from '@/components/display/Text';
import { ListRow } from '@/components/lists/ListRow';
import type { Player } from '@/domain/records';
import { computeWinRate, type WinLossRecord } from '@/domain/statistics/winLossRecord';
import { useFormatters } from '@/i18n/FormattersContext';
import { SPACING, type ColorName } from '@/theme';

const CHEVRON_SIZE = 18;

interface PlayerRecordRowProps {
  /** Undefined for a deleted player, whose row opens nothing. */
  player: Player | undefined;
  record: WinLossRecord;
  onPressPlayer: (playerId: string) => void;
}

function getRecordColor({ wins, losses }: WinLossRecord): ColorName {
  if (wins === losses) {
    return 'onSurface';
  }
  return wins > losses ? 'success' : 'error';
}

export function PlayerRecordRow({
  player,
  record,
  onPressPlayer,
}: PlayerRecordRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatPercent, formatRecord } = useFormatters();
  return (
    <ListRow
      title={player?.name ?? t('matches.deletedPlayer')}
      subtitle={t('stats.matchCount', { count: record.wins + record.losses })}
      leading={<Avatar name={player?.name} size="small" />}
      trailing={
        <View style={styles.trailing}>
          <View>
            <Text variant="bodyBold" color={getRecordColor(record)} align="right">
              {formatRecord(record)}
            </Text>
            <Caption align="right">{formatPercent(computeWinRate(record))}</Caption>
          </View>
          <View style={styles.chevron}>
            {player && <Icon source={ChevronRight} color="onSurfaceVariant" size={CHEVRON_SIZE} />}
          </View>
        </View>
      }
      onPress={player && (() => onPressPlayer(player.id))}
    />
  );
}

const styles = StyleSheet.create({
  trailing: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  chevron: { width: CHEVRON_SIZE, marginRight: -SPACING.xs },
});
