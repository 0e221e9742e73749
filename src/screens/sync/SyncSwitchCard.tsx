import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Switch } from 'react-native-paper';

import { ListCard } from '@/components/layout/Card';
import { ListRow } from '@/components/lists/ListRow';
import { useSetting } from '@/stores/hooks';
import { useStores } from '@/stores/stores';
import { SPACING } from '@/theme';

export function SyncSwitchCard(): ReactNode {
  const { t } = useTranslation();
  const { sync } = useStores();
  const isEnabled = useSetting('syncEnabled');
  return (
    <ListCard>
      <ListRow
        title={t('sync.switch.label')}
        subtitle={t(isEnabled ? 'sync.switch.on' : 'sync.switch.off')}
        trailing={
          <Switch
            accessibilityLabel={t('sync.switch.label')}
            value={isEnabled}
            hitSlop={SPACING.md}
            onValueChange={sync.setSyncEnabled}
          />
        }
      />
    </ListCard>
  );
}
