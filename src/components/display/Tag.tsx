import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COMPACT_FONT_SCALE, RADIUS, SPACING, TONES, useTheme, type Tone } from '@/theme';

import { Text } from './Text';

interface TagProps {
  label: string;
  /** Without a tone the tag is outlined. */
  tone?: Tone;
}

export function Tag({ label, tone }: TagProps): ReactNode {
  const { colors } = useTheme();
  const backgroundColor = tone && colors[TONES[tone].background];
  return (
    <View
      style={[
        styles.tag,
        { backgroundColor, borderColor: backgroundColor ?? colors.outlineVariant },
      ]}
    >
      <Text
        variant="smallBold"
        color={tone ? TONES[tone].foreground : 'onSurfaceVariant'}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    borderRadius: RADIUS.badge,
    borderWidth: 1,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 1,
  },
});
