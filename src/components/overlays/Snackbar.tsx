import { useEffect, useState, type ReactNode } from 'react';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, MOTION_MS, RADIUS, SPACING } from '@/theme';

import { Text } from '../display/Text';

const MIN_DURATION_MS = 2500;
const READING_MS_PER_CHARACTER = 80;
/** Clears the tab bar and a one-row footer. */
const BOTTOM_OFFSET = 78;

/** Hides itself after a time, and never intercepts a touch. */
export function Snackbar({ message }: { message: string }): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const [isVisible, setIsVisible] = useState(true);

  useEffect(() => {
    const durationMs = Math.max(MIN_DURATION_MS, message.length * READING_MS_PER_CHARACTER);
    const timer = setTimeout(() => setIsVisible(false), durationMs);
    return () => clearTimeout(timer);
  }, [message]);

  return (
    isVisible && (
      <Animated.View
        role="status"
        entering={FadeIn.duration(MOTION_MS.short)}
        exiting={FadeOut.duration(MOTION_MS.short)}
        style={[styles.snackbar, { bottom: bottom + BOTTOM_OFFSET }]}
      >
        <Text variant="labelBold" color="inverseOnSurface" align="center">
          {message}
        </Text>
      </Animated.View>
    )
  );
}

const useStyles = createThemedStyles((colors) => ({
  snackbar: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: '92%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.button,
    backgroundColor: colors.inverseSurface,
    pointerEvents: 'none',
  },
}));
