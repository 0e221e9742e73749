import type { LucideIcon } from 'lucide-react-native';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, RADIUS, TONES, useTheme, type Tone } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';

const SIZES = {
  small: { diameter: 34, textVariant: 'smallBold' },
  medium: { diameter: 46, textVariant: 'bodyBold' },
  large: { diameter: 72, textVariant: 'header' },
} as const;

const NAME_TONES = ['secondary', 'tertiary', 'success', 'primary'] as const;

interface AvatarProps {
  /** Gives the initials and the color. Without a name or a label, the avatar shows `icon`. */
  name?: string;
  /** Shown instead of initials. */
  label?: string;
  icon?: LucideIcon;
  tone?: Tone;
  size?: keyof typeof SIZES;
}

function getInitials(name: string): string {
  const [first = '', ...others] = name
    .trim()
    .split(/\s+/)
    .map((word) => [...word][0] ?? '');
  // A script without letter case, such as kanji, has no initials: its first character stands alone.
  const hasLetterCase = first.toUpperCase() !== first.toLowerCase();
  return hasLetterCase ? (first + (others.at(-1) ?? '')).toUpperCase() : first;
}

function getNameTone(name: string): Tone {
  const checksum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return name ? NAME_TONES[checksum % NAME_TONES.length]! : 'neutral';
}

export function Avatar({
  name = '',
  label = getInitials(name),
  icon = User,
  tone = getNameTone(name),
  size = 'medium',
}: AvatarProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { diameter, textVariant } = SIZES[size];
  const { foreground, background } = TONES[tone];
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: diameter, height: diameter, backgroundColor: colors[background] },
      ]}
    >
      {label ? (
        <Text variant={textVariant} color={foreground} allowFontScaling={false}>
          {label}
        </Text>
      ) : (
        <Icon source={icon} color={foreground} size={diameter / 2} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    borderWidth: 2,
    borderColor: colors.surface,
  },
}));
