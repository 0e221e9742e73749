import { Fragment, type ReactNode } from 'react';
import Svg, { Line, Rect } from 'react-native-svg';

import { RADIUS, useTheme } from '@/theme';

import {
  CHART_HEIGHT,
  LABEL_GAP,
  PLOT_BOTTOM,
  selectAxisLabels,
  type ChartLayout,
  type ChartSeries,
} from './chartLayout';
import { ChartText } from './ChartText';

const AXIS_LABEL_Y = PLOT_BOTTOM + 15;

interface ChartAxesProps {
  series: ChartSeries;
  layout: ChartLayout;
  /** Highlights the slot at this position, and clears the label row for a tooltip. */
  selectedX: number | undefined;
}

export function ChartAxes({ series, layout, selectedX }: ChartAxesProps): ReactNode {
  const { colors } = useTheme();
  const { width, hasValueLabels, plotLeft, slotWidth, getY } = layout;
  return (
    <Svg width={width} height={CHART_HEIGHT}>
      {selectedX === undefined ? (
        selectAxisLabels(series.points, layout).map(({ text, x }) => (
          <ChartText key={x} x={x} y={AXIS_LABEL_Y}>
            {text}
          </ChartText>
        ))
      ) : (
        <Rect
          x={selectedX - slotWidth / 2}
          width={slotWidth}
          height={AXIS_LABEL_Y}
          rx={RADIUS.badge}
          fill={colors.secondary}
          fillOpacity={0.3}
        />
      )}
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
    </Svg>
  );
}
