import Info from 'lucide-react-native/icons/info';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import { Icon } from '@/components/display/Icon';
import { Text } from '@/components/display/Text';
import type { Player } from '@/domain/records';
import { createThemedStyles, RADIUS, SPACING } from '@/theme';

/** Not an error, because two people can have the same name. */
export function DuplicateNameNotice({ player: { name, club } }: { player: Player }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const message = t('players.form.duplicateName', { name: club ? `${name} (${club})` : name });

  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);

  return (
    <View accessible role="alert" style={styles.notice}>
      <Icon source={Info} color="onSecondaryContainer" size={18} />
      <Text variant="caption" color="onSecondaryContainer" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  notice: {
    flexDirection: 'row',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.input,
    backgroundColor: colors.secondaryContainer,
  },
  message: { flex: 1 },
}));
