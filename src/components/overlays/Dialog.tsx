import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, RADIUS, SPACING } from '@/theme';

import { Overlay } from './Overlay';
import type { DialogOptions } from './OverlayContext';
import { Button } from '../controls/Button';
import { Text } from '../display/Text';

interface DialogProps<Value> extends DialogOptions<Value> {
  onClose: (value: Value | undefined) => void;
}

export function Dialog<Value>({
  title,
  message,
  actions,
  dismissLabel,
  onClose,
}: DialogProps<Value>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <Overlay label={title} position="center" onDismiss={() => onClose(undefined)}>
      <ScrollView
        alwaysBounceVertical={false}
        style={[styles.dialog, { marginBottom: bottom + SPACING.lg }]}
        contentContainerStyle={styles.content}
      >
        <Text variant="header" role="heading">
          {title}
        </Text>
        {message !== undefined && <Text color="onSurfaceVariant">{message}</Text>}
        <View style={styles.actions}>
          {actions.map(({ value, label, variant }) => (
            <Button key={label} label={label} variant={variant} onPress={() => onClose(value)} />
          ))}
          <Button
            label={dismissLabel ?? t('common.cancel')}
            variant="neutral"
            onPress={() => onClose(undefined)}
          />
        </View>
      </ScrollView>
    </Overlay>
  );
}

const useStyles = createThemedStyles((colors) => ({
  dialog: {
    flexGrow: 0,
    width: '88%',
    maxWidth: 400,
    alignSelf: 'center',
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: SPACING.sm, padding: SPACING.xl },
  actions: { gap: SPACING.sm, marginTop: SPACING.md },
}));
