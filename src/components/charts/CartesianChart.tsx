import { Fragment, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Line } from 'react-native-svg';

import { useTheme } from '@/theme';

import {
  CHART_HEIGHT,
  computeChartLayout,
  LABEL_GAP,
  PLOT_BOTTOM,
  selectAxisLabels,
  type ChartLayout,
  type ChartSeries,
} from './chartLayout';
import { ChartText } from './ChartText';
import { useAnimatedFraction } from '../display/useAnimatedFraction';

const AXIS_LABEL_Y = PLOT_BOTTOM + 15;

interface CartesianChartProps {
  series: ChartSeries;
  /** The text that a screen reader speaks instead of the chart. */
  summary: string;
  renderMarks: (layout: ChartLayout) => ReactNode;
}

function Axes({ series, layout }: { series: ChartSeries; layout: ChartLayout }): ReactNode {
  const { colors } = useTheme();
  const { width, hasValueLabels, plotLeft, getY } = layout;
  return (
    <Svg width={width} height={CHART_HEIGHT}>
      {(hasValueLabels ? [0] : series.ticks).map((tick) => (
        <Fragment key={tick}>
          <Line
            x1={plotLeft}
            x2={width}
            y1={getY(tick)}
            y2={getY(tick)}
            stroke={colors.outlineVariant}
            strokeDasharray={tick === 0 ? undefined : [4, 4]}
          />
          {!hasValueLabels && (
            <ChartText x={plotLeft - LABEL_GAP} y={getY(tick)} anchor="end">
              {series.formatValue(tick)}
            </ChartText>
          )}
        </Fragment>
      ))}
      {selectAxisLabels(series.points, layout).map(({ text, x }) => (
        <ChartText key={x} x={x} y={AXIS_LABEL_Y}>
          {text}
        </ChartText>
      ))}
    </Svg>
  );
}

/** The axes of a bar or line chart, and a layer of marks that rises from the baseline on mount. */
export function CartesianChart({ series, summary, renderMarks }: CartesianChartProps): ReactNode {
  const [width, setWidth] = useState(0);
  const progress = useAnimatedFraction(width > 0 ? 1 : 0);
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scaleY: progress.get() }],
  }));
  const layout = computeChartLayout(series, width);
  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={styles.chart}
    >
      {width > 0 && (
        <>
          <Axes series={series} layout={layout} />
          <Animated.View style={[styles.marks, entranceStyle]}>
            <Svg width={width} height={CHART_HEIGHT}>
              {renderMarks(layout)}
            </Svg>
          </Animated.View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT },
  marks: { position: 'absolute', transformOrigin: `50% ${PLOT_BOTTOM}px` },
});
