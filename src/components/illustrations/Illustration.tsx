import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Ellipse, G } from 'react-native-svg';

import { ILLUSTRATION_COLORS, useIsNarrowScreen, useTheme } from '@/theme';

import { DRAWINGS } from './drawings';

export type IllustrationName = keyof typeof DRAWINGS;

export function Illustration({ name }: { name: IllustrationName }): ReactNode {
  const { colors } = useTheme();
  const scale = useIsNarrowScreen() ? 0.7 : 1;
  const Drawing = DRAWINGS[name];
  return (
    <View aria-hidden style={styles.container}>
      <Svg width={240 * scale} height={190 * scale} viewBox="0 0 240 190">
        <Ellipse cx={120} cy={100} rx={114} ry={86} fill={colors.illustrationBackground} />
        <G
          fill="none"
          stroke={ILLUSTRATION_COLORS.outline}
          strokeWidth={4}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Drawing />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center' },
});
