import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { IconTile } from '@/components/display/IconTile';
import { ListRow } from '@/components/lists/ListRow';
import { useReminderTexts } from '@/components/plannedEvents/useReminderTexts';
import { useSetting } from '@/stores/hooks';
import { useStores } from '@/stores/stores';

export function RemindersRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { describeOffset } = useReminderTexts();
  const defaultOffsetMin = useSetting('defaultReminderOffsetMin');
  const isDenied = useStore(useStores().notificationPermission).permission === 'denied';
  return (
    <ListRow
      title={t('reminders.title')}
      subtitle={
        isDenied ? t('reminders.permission.denied.title') : describeOffset(defaultOffsetMin)
      }
      leading={<IconTile icon={isDenied ? BellOff : Bell} />}
      onPress={() => navigation.navigate('ReminderSettings')}
    />
  );
}
