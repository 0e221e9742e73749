import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, useTheme, type ColorName } from '@/theme';

import { Touchable } from './Touchable';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';

const VARIANTS = {
  plain: { content: 'onSurface', background: 'surface', border: 'outlineVariant' },
  filled: { content: 'onPrimary', background: 'primary', border: 'primary' },
  tonal: { content: 'primary', background: 'primaryContainer', border: 'primaryContainer' },
  success: { content: 'success', background: 'successContainer', border: 'success' },
  error: { content: 'error', background: 'errorContainer', border: 'error' },
} as const satisfies Record<string, Record<string, ColorName>>;

interface ChipProps {
  label: string;
  onPress: () => void;
  /** A radio or checkbox chip is plain until it is selected. */
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected,
  variant = role === 'button' ? 'plain' : 'filled',
  icon,
  trailingIcon,
  accessibilityLabel = label,
}: ChipProps): ReactNode {
  const { colors } = useTheme();
  const shownVariant = role === 'button' || isSelected ? variant : 'plain';
  const { content, background, border } = VARIANTS[shownVariant];
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View
        style={[styles.chip, { backgroundColor: colors[background], borderColor: colors[border] }]}
      >
        {icon && <Icon source={icon} color={content} size={16} />}
        <Text
          variant={shownVariant === 'plain' ? 'label' : 'labelBold'}
          color={content}
          style={styles.label}
        >
          {label}
        </Text>
        {trailingIcon && <Icon source={trailingIcon} color={content} size={16} />}
      </View>
    </Touchable>
  );
}

interface ChipRowProps extends PropsWithChildren {
  /** Set when the chips are radio buttons, to name their group. */
  radioGroupLabel?: string;
}

export function ChipRow({ radioGroupLabel, children }: ChipRowProps): ReactNode {
  return (
    <View
      role={radioGroupLabel ? 'radiogroup' : undefined}
      aria-label={radioGroupLabel}
      style={styles.row}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  target: { maxWidth: '100%', paddingVertical: SPACING.xs },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
