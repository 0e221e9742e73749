import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/display/IconTile';
import { ListRow } from '@/components/lists/ListRow';

import { useLastExportText } from '../backup/useLastExportText';

export function BackupRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lastExportText = useLastExportText();
  return (
    <ListRow
      title={t('backup.title')}
      subtitle={lastExportText}
      leading={<IconTile icon={Download} />}
      onPress={() => navigation.navigate('Backup')}
    />
  );
}
