import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { RADIUS, SPACING, useTheme, type ColorName } from '@/theme';

import { Touchable } from './Touchable';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';

const VARIANTS = {
  filled: { content: 'onPrimary', background: 'primary', border: 'primary' },
  outlined: { content: 'primary', background: 'surface', border: 'primary' },
  neutral: { content: 'onSurface', background: 'surface', border: 'outlineVariant' },
  destructive: { content: 'error', background: 'surface', border: 'error' },
} as const satisfies Record<string, Record<string, ColorName>>;

export type ButtonVariant = keyof typeof VARIANTS;

interface ButtonProps {
  /** The visible text, which is also the accessibility label. */
  label: string;
  /** Replaces only the visible text. */
  shortLabel?: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  isDisabled?: boolean;
  /** Shows a spinner in place of the icon and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  shortLabel,
  onPress,
  variant = 'filled',
  icon,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { content, background, border } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={isBusy ? undefined : () => onPress()}
      style={[
        styles.button,
        { backgroundColor: colors[background], borderColor: colors[border] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[content]} />}
      {icon && !isBusy && <Icon source={icon} color={content} />}
      <Text variant="section" color={content} align="center" style={styles.label}>
        {shortLabel ?? label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.button,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
