import { arc, pie, type PieArcDatum } from 'd3-shape';
import { Fragment, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import type { SliceColors } from '@/theme/chartColors';

import { ChartText } from './ChartText';
import { useChartSummary } from './useChartSummary';
import { useAnimatedFraction } from '../display/useAnimatedFraction';

const OUTER_RADIUS = 96;
const INNER_RADIUS = 60;
const SIZE = 2 * OUTER_RADIUS;
/** In radians. A narrower slice has no room for its marker. */
const MIN_MARKER_ANGLE = 0.24;

export interface PieSlice {
  value: number;
  /** Names the slice and its value in the chart's summary. */
  description: string;
  /** One or two characters that tie the slice to its legend row without color. */
  marker: string;
  colors: SliceColors;
}

interface PieChartProps extends PropsWithChildren {
  /** Drawn clockwise from the top. */
  slices: readonly PieSlice[];
  /** Starts the summary for screen readers. */
  title: string;
}

const computeArcs = pie<PieSlice>()
  .value(({ value }) => value)
  .sort(null)
  .padAngle(0.025);

const buildArcPath = arc<PieArcDatum<PieSlice>>()
  .innerRadius(INNER_RADIUS)
  .outerRadius(OUTER_RADIUS)
  .cornerRadius(5);

/** A pie with a hole, which holds `children`. */
export function PieChart({ slices, title, children }: PieChartProps): ReactNode {
  const summary = useChartSummary(title, slices);
  const progress = useAnimatedFraction(1);
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ rotate: `${interpolate(progress.get(), [0, 1], [-40, 0])}deg` }],
  }));
  return (
    <View accessible role="img" aria-label={summary} style={styles.chart}>
      <Animated.View style={[StyleSheet.absoluteFill, entranceStyle]}>
        <Svg
          width={SIZE}
          height={SIZE}
          viewBox={`${-OUTER_RADIUS} ${-OUTER_RADIUS} ${SIZE} ${SIZE}`}
        >
          {computeArcs([...slices]).map((sliceArc) => {
            const { marker, colors } = sliceArc.data;
            const [x, y] = buildArcPath.centroid(sliceArc);
            return (
              <Fragment key={marker}>
                <Path d={buildArcPath(sliceArc) ?? ''} fill={colors.fill} />
                {sliceArc.endAngle - sliceArc.startAngle >= MIN_MARKER_ANGLE && (
                  <ChartText x={x} y={y} fill={colors.text} isValue>
                    {marker}
                  </ChartText>
                )}
              </Fragment>
            );
          })}
        </Svg>
      </Animated.View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {
    width: SIZE,
    height: SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
