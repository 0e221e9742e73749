import { useEffect } from 'react';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import { MOTION_MS } from '@/theme';

/** Starts at 0 and follows `fraction`, clamped to the range 0 to 1. */
export function useAnimatedFraction(fraction: number): SharedValue<number> {
  const animatedFraction = useSharedValue(0);
  useEffect(() => {
    const clampedFraction = Math.min(1, Math.max(0, fraction));
    animatedFraction.set(withTiming(clampedFraction, { duration: MOTION_MS.long }));
  }, [animatedFraction, fraction]);
  return animatedFraction;
}
