import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/display/IconTile';
import { ListRow } from '@/components/lists/ListRow';
import { countOtherPlayers } from '@/domain/players/players';
import { useJournal } from '@/stores/hooks';

export function PlayersRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = countOtherPlayers(useJournal('players'));
  return (
    <ListRow
      title={t('players.title')}
      subtitle={count > 0 ? t('players.count', { count }) : t('players.description')}
      leading={<IconTile icon={Users} tone="secondary" />}
      onPress={() => navigation.navigate('Players')}
    />
  );
}
