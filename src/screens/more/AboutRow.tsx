import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/display/IconTile';
import { ListRow } from '@/components/lists/ListRow';

export function AboutRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      title={t('more.about.title')}
      subtitle={t('more.about.summary')}
      leading={<IconTile icon={Info} />}
      onPress={() => navigation.navigate('About')}
    />
  );
}
