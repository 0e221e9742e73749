import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { computeWinRate, type WinLossRecord } from '@/domain/statistics/winLossRecord';
import { useFormatters } from '@/i18n/FormattersContext';
import { joinDetails } from '@/i18n/textFormatters';
import { useTheme } from '@/theme';

import { Text } from '../display/Text';
import { useAnimatedFraction } from '../display/useAnimatedFraction';

const SIZE = 96;
const CENTER = SIZE / 2;
const STROKE_WIDTH = 9;
const RING_RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const RING = { cx: CENTER, cy: CENTER, r: RING_RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface WinRateRingProps {
  record: WinLossRecord;
  /** Replaces "win rate" under the percentage. */
  caption?: string;
}

export function WinRateRing({ record, caption }: WinRateRingProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatPercent } = useFormatters();
  const winRate = computeWinRate(record);
  const fraction = useAnimatedFraction((winRate ?? 0) / 100);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - fraction.get()),
  }));
  const label = t('format.labeledValue', {
    label: t('matches.winRate'),
    value: formatPercent(winRate),
  });

  return (
    <View accessible role="img" aria-label={joinDetails(label, caption)} style={styles.ring}>
      <View style={styles.arcs}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...RING} stroke={colors.outlineVariant} />
          {record.wins > 0 && (
            <AnimatedCircle
              {...RING}
              stroke={colors.success}
              strokeLinecap="round"
              strokeDasharray={CIRCUMFERENCE}
              animatedProps={arcProps}
            />
          )}
        </Svg>
      </View>
      <Text variant="header" allowFontScaling={false}>
        {formatPercent(winRate)}
      </Text>
      <Text variant="small" color="onSurfaceVariant" allowFontScaling={false}>
        {caption ?? t('matches.winRate')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  arcs: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
