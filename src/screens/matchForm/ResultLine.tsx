import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { Caption } from '@/components/display/Caption';
import { Text } from '@/components/display/Text';
import { RESULT_TONES, ResultBadge } from '@/components/matches/ResultBadge';
import { joinDetails } from '@/i18n/textFormatters';
import { COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, MOTION_MS, SPACING, TONES } from '@/theme';

import type { LiveResult } from './useLiveResults';

const STATUS_COLORS = { empty: 'onSurfaceVariant', invalid: 'error' } as const;

interface ResultLineProps extends PropsWithChildren {
  liveResult: LiveResult;
  showsDetail?: boolean;
}

/** The result so far, centered, or at the start of the line when `children` add a button. */
export function ResultLine({
  liveResult: { text, detail, result, status },
  showsDetail = false,
  children,
}: ResultLineProps): ReactNode {
  useEffect(() => {
    if (result) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [result, text]);

  return (
    <View style={[styles.line, Boolean(children) && styles.lineWithButton]}>
      {result ? (
        <Animated.View
          key={result}
          entering={ZoomIn.duration(MOTION_MS.medium)}
          style={styles.result}
        >
          <ResultBadge result={result} size="medium" />
          <View style={styles.text}>
            <Text
              variant="section"
              color={TONES[RESULT_TONES[result]].foreground}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {text}
            </Text>
            <Caption maxFontSizeMultiplier={COMPACT_FONT_SCALE}>{detail}</Caption>
          </View>
        </Animated.View>
      ) : (
        <Text
          variant={status === 'empty' ? 'label' : 'bodyBold'}
          color={status && STATUS_COLORS[status]}
          align={children ? 'left' : 'center'}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.standing}
        >
          {joinDetails(text, showsDetail && detail)}
        </Text>
      )}
      {Boolean(children) && <View style={styles.button}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
  },
  lineWithButton: { justifyContent: 'space-between' },
  result: { maxWidth: '60%', flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flexShrink: 1 },
  standing: { flex: 1 },
  button: { flexShrink: 1, flexDirection: 'row', gap: SPACING.sm },
});
