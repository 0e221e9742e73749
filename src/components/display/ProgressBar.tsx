import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { createThemedStyles, RADIUS, useTheme, type ColorName } from '@/theme';

import { useAnimatedFraction } from './useAnimatedFraction';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  accessibilityLabel: string;
  color?: ColorName;
}

export function ProgressBar({
  fraction,
  accessibilityLabel,
  color = 'primary',
}: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const animatedFraction = useAnimatedFraction(fraction);
  const widthStyle = useAnimatedStyle(() => ({ width: `${animatedFraction.get() * 100}%` }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.min(100, Math.round(fraction * 100))}
      style={styles.track}
    >
      <Animated.View style={[styles.fill, { backgroundColor: colors[color] }, widthStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    height: 8,
    borderRadius: RADIUS.round,
    backgroundColor: colors.outlineVariant,
    overflow: 'hidden',
  },
  fill: { height: '100%', borderRadius: RADIUS.round },
}));
