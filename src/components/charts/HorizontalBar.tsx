import type { ReactNode } from 'react';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Rect } from 'react-native-svg';

import { useTheme, type ColorName } from '@/theme';

import { useAnimatedFraction } from '../display/useAnimatedFraction';

const HEIGHT = 12;

const AnimatedRect = Animated.createAnimatedComponent(Rect);

interface HorizontalBarProps {
  /** From 0 to 1. */
  fraction: number;
  color: ColorName;
}

/** Decorative: the row around it states the value. */
export function HorizontalBar({ fraction, color }: HorizontalBarProps): ReactNode {
  const { colors } = useTheme();
  const animatedFraction = useAnimatedFraction(fraction);
  const barProps = useAnimatedProps(() => ({ width: `${animatedFraction.get() * 100}%` }));
  return (
    <Svg width="100%" height={HEIGHT}>
      <Rect width="100%" height={HEIGHT} rx={HEIGHT / 2} fill={colors.outlineVariant} />
      <AnimatedRect height={HEIGHT} rx={HEIGHT / 2} fill={colors[color]} animatedProps={barProps} />
    </Svg>
  );
}
