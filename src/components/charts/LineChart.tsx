import { area, curveMonotoneX, line } from 'd3-shape';
import { Fragment, useId, type ReactNode } from 'react';
import { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { useTheme } from '@/theme';

import { CartesianChart } from './CartesianChart';
import { PLOT_BOTTOM, type ChartLayout, type ChartSeries } from './chartLayout';
import { ChartText } from './ChartText';

const MAX_DOT_RADIUS = 4;
const VALUE_LABEL_OFFSET = 15;

interface Dot {
  x: number;
  y: number;
  value: number;
}

const buildLinePath = line<Dot>()
  .x(({ x }) => x)
  .y(({ y }) => y)
  .curve(curveMonotoneX);

const buildAreaPath = area<Dot>()
  .x(({ x }) => x)
  .y0(PLOT_BOTTOM)
  .y1(({ y }) => y)
  .curve(curveMonotoneX);

/** A point without a value has no dot, and the line continues to the next one. */
export function LineChart(series: ChartSeries): ReactNode {
  const { colors } = useTheme();
  const gradientId = useId();

  function renderLine({ hasValueLabels, slotWidth, getX, getY }: ChartLayout): ReactNode {
    const dots = series.points.flatMap(({ value }, index) =>
      value === undefined ? [] : [{ x: getX(index), y: getY(value), value }],
    );
    return (
      <>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.success} stopOpacity={0.28} />
            <Stop offset={1} stopColor={colors.success} stopOpacity={0.02} />
          </LinearGradient>
        </Defs>
        <Path d={buildAreaPath(dots) ?? ''} fill={`url(#${gradientId})`} />
        <Path d={buildLinePath(dots) ?? ''} fill="none" stroke={colors.success} strokeWidth={2.5} />
        {dots.map(({ x, y, value }, index) => (
          <Fragment key={x}>
            <Circle
              cx={x}
              cy={y}
              r={Math.min(MAX_DOT_RADIUS, slotWidth / 4)}
              fill={index === dots.length - 1 ? colors.success : colors.surface}
              stroke={colors.success}
              strokeWidth={2}
            />
            {hasValueLabels && (
              <ChartText x={x} y={y - VALUE_LABEL_OFFSET} isValue>
                {series.formatValue(value)}
              </ChartText>
            )}
          </Fragment>
        ))}
      </>
    );
  }

  return <CartesianChart series={series} renderMarks={renderLine} />;
}
