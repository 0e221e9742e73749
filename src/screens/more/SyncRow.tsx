import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/display/IconTile';
import { ListRow } from '@/components/lists/ListRow';

import { useSyncSummary } from '../sync/useSyncSummary';

export function SyncRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { state, icon, tone } = useSyncSummary();
  return (
    <ListRow
      title={t('sync.title')}
      subtitle={t(`sync.state.${state}`)}
      leading={<IconTile icon={icon} tone={tone} />}
      onPress={() => navigation.navigate('Sync')}
    />
  );
}
