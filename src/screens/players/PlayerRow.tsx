import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/display/Avatar';
import { Text } from '@/components/display/Text';
import { ListRow } from '@/components/lists/ListRow';
import type { Player } from '@/domain/records';
import type { WinLossRecord } from '@/domain/statistics/winLossRecord';
import { useFormatters } from '@/i18n/FormattersContext';
import { joinDetails } from '@/i18n/textFormatters';

interface PlayerRowProps {
  player: Player;
  headToHead: WinLossRecord | undefined;
}

export function PlayerRow({ player, headToHead }: PlayerRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRecord } = useFormatters();
  const { id, name, club, style } = player;
  return (
    <ListRow
      title={name}
      subtitle={joinDetails(club, style !== 'unknown' && t(`players.style.${style}`))}
      leading={<Avatar name={name} />}
      trailing={
        headToHead && (
          <Text variant="section" aria-label={t('players.record', { ...headToHead })}>
            {formatRecord(headToHead)}
          </Text>
        )
      }
      onPress={() => navigation.navigate('PlayerDetail', { playerId: id })}
    />
  );
}
