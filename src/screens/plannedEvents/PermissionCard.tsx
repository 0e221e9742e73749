import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/controls/Button';
import { IconTile } from '@/components/display/IconTile';
import { Card } from '@/components/layout/Card';
import { ListRow } from '@/components/lists/ListRow';
import type { NotificationPermission } from '@/services/types';
import { useStores } from '@/stores/stores';
import { SPACING } from '@/theme';

const TILES = {
  granted: { icon: BellRing, tone: 'success' },
  undetermined: { icon: Bell, tone: 'primary' },
  denied: { icon: BellOff, tone: 'secondary' },
} as const;

interface PermissionCardProps {
  /** In any other state of the permission, the card renders nothing. */
  shownStates: readonly NotificationPermission[];
}

/** Explains the notification permission, with the action that grants it. */
export function PermissionCard({ shownStates }: PermissionCardProps): ReactNode {
  const { t } = useTranslation();
  const { permission, requestPermission, openSystemSettings } = useStore(
    useStores().notificationPermission,
  );
  if (!permission || !shownStates.includes(permission)) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <ListRow
        title={t(`reminders.permission.${permission}.title`)}
        subtitle={t(`reminders.permission.${permission}.message`)}
        leading={<IconTile {...TILES[permission]} />}
      />
      {permission !== 'granted' && (
        <Button
          label={t(`reminders.permission.${permission}.action`)}
          variant="outlined"
          onPress={permission === 'denied' ? openSystemSettings : requestPermission}
          style={styles.button}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 0 },
  button: { marginBottom: SPACING.lg },
});
