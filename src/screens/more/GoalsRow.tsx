import { useNavigation } from '@react-navigation/native';
import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/display/IconTile';
import { ListRow } from '@/components/lists/ListRow';

import { useCurrentGoals } from '../goals/goalHooks';

export function GoalsRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useCurrentGoals().filter(({ progress }) => progress.status === 'active').length;
  return (
    <ListRow
      title={t('goals.title')}
      subtitle={count === 0 ? t('goals.noneActive') : t('goals.activeCount', { count })}
      leading={<IconTile icon={Target} tone="success" />}
      onPress={() => navigation.navigate('Goals')}
    />
  );
}
