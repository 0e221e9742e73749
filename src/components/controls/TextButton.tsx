import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { SPACING } from '@/theme';

import { Touchable } from './Touchable';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';

export interface TextButtonProps {
  label: string;
  onPress: () => void;
  /** Needed when `label` is ambiguous out of context, as "See all" is. */
  accessibilityLabel?: string;
  icon?: LucideIcon;
  color?: 'primary' | 'onPrimary' | 'error';
  style?: StyleProp<ViewStyle>;
}

export function TextButton({
  label,
  onPress,
  accessibilityLabel = label,
  icon,
  color = 'primary',
  style,
}: TextButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={[styles.button, style]}
    >
      {icon && <Icon source={icon} color={color} size={16} />}
      <Text variant="labelBold" color={color} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  label: { flexShrink: 1 },
});
