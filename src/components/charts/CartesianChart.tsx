import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg from 'react-native-svg';

import { createThemedStyles, RADIUS, SPACING } from '@/theme';

import { ChartAxes } from './ChartAxes';
import {
  CHART_HEIGHT,
  computeChartLayout,
  PLOT_BOTTOM,
  type ChartLayout,
  type ChartSeries,
} from './chartLayout';
import { useChartSummary } from './useChartSummary';
import { Text } from '../display/Text';
import { useAnimatedFraction } from '../display/useAnimatedFraction';

interface CartesianChartProps {
  series: ChartSeries;
  renderMarks: (layout: ChartLayout) => ReactNode;
}

/** Scales up from the baseline when it mounts. */
function MarksLayer({ width, children }: PropsWithChildren<{ width: number }>): ReactNode {
  const styles = useStyles();
  const progress = useAnimatedFraction(1);
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scaleY: progress.get() }],
  }));
  return (
    <Animated.View style={[styles.marks, entranceStyle]}>
      <Svg width={width} height={CHART_HEIGHT}>
        {children}
      </Svg>
    </Animated.View>
  );
}

/** `position` is from 0 to 1. The two spacers keep `text` inside the chart at either end. */
function Tooltip({ text, position }: { text: string; position: number }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.tooltipRow}>
      <View style={{ flexGrow: position }} />
      <View style={styles.tooltip}>
        <Text variant="smallBold" color="inverseOnSurface" allowFontScaling={false}>
          {text}
        </Text>
      </View>
      <View style={{ flexGrow: 1 - position }} />
    </View>
  );
}

/** The frame of a bar or line chart. A tap shows or hides the description of the nearest point. */
export function CartesianChart({ series, renderMarks }: CartesianChartProps): ReactNode {
  const styles = useStyles();
  const summary = useChartSummary(series.title, series.points);
  const [width, setWidth] = useState(0);
  // Unlike an index, a description selects nothing once the chart shows other data.
  const [selectedDescription, setSelectedDescription] = useState('');
  const selectedIndex = series.points.findIndex(
    ({ description }) => description === selectedDescription,
  );
  const layout = computeChartLayout(series, width);
  const selectedX = selectedIndex === -1 ? undefined : layout.getX(selectedIndex);

  function toggleSelection({ nativeEvent }: GestureResponderEvent): void {
    const description = series.points[layout.getIndex(nativeEvent.locationX)]?.description ?? '';
    setSelectedDescription(description === selectedDescription ? '' : description);
  }

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderRelease={toggleSelection}
      style={styles.chart}
    >
      {width > 0 && (
        <>
          <ChartAxes series={series} layout={layout} selectedX={selectedX} />
          <MarksLayer key={summary} width={width}>
            {renderMarks(layout)}
          </MarksLayer>
          {selectedX !== undefined && (
            <Tooltip text={selectedDescription} position={selectedX / width} />
          )}
        </>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // `locationX` is relative to the touched view, so no child may be a touch target.
  chart: { height: CHART_HEIGHT, pointerEvents: 'box-only' },
  marks: { position: 'absolute', transformOrigin: `50% ${PLOT_BOTTOM}px` },
  tooltipRow: { position: 'absolute', left: 0, right: 0, bottom: 0, flexDirection: 'row' },
  tooltip: {
    flexShrink: 1,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.badge,
    backgroundColor: colors.inverseSurface,
  },
}));
