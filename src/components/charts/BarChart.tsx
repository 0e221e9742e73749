import { Fragment, type ReactNode } from 'react';
import { Path } from 'react-native-svg';

import { RADIUS, useTheme } from '@/theme';

import { CartesianChart } from './CartesianChart';
import { listTicks, PLOT_BOTTOM, type ChartLayout, type ChartSeries } from './chartLayout';
import { ChartText } from './ChartText';

const MAX_BAR_WIDTH = 36;
const BAR_TO_SLOT_RATIO = 0.66;
/** Keeps a value close to 0 visible. */
const MIN_BAR_HEIGHT = 2;
const VALUE_LABEL_OFFSET = 10;

/** A bar that stands on the baseline, with only its top corners rounded. */
function buildBarPath(centerX: number, valueY: number, width: number): string {
  const top = Math.min(valueY, PLOT_BOTTOM - MIN_BAR_HEIGHT);
  const radius = Math.min(RADIUS.badge, width / 3, PLOT_BOTTOM - top);
  const left = centerX - width / 2;
  const right = centerX + width / 2;
  return [
    `M${left},${PLOT_BOTTOM}`,
    `V${top + radius}Q${left},${top} ${left + radius},${top}`,
    `H${right - radius}Q${right},${top} ${right},${top + radius}`,
    `V${PLOT_BOTTOM}Z`,
  ].join('');
}

export function BarChart({ title, points, formatValue }: Omit<ChartSeries, 'ticks'>): ReactNode {
  const { colors } = useTheme();
  const ticks = listTicks(Math.max(...points.map(({ value }) => value ?? 0)));

  function renderBars({ hasValueLabels, slotWidth, getX, getY }: ChartLayout): ReactNode {
    const barWidth = Math.min(MAX_BAR_WIDTH, slotWidth * BAR_TO_SLOT_RATIO);
    return points.map(
      ({ value }, index) =>
        value !== undefined && (
          <Fragment key={index}>
            {value > 0 && (
              <Path d={buildBarPath(getX(index), getY(value), barWidth)} fill={colors.primary} />
            )}
            {hasValueLabels && (
              <ChartText x={getX(index)} y={getY(value) - VALUE_LABEL_OFFSET} isValue>
                {formatValue(value)}
              </ChartText>
            )}
          </Fragment>
        ),
    );
  }

  return (
    <CartesianChart
      series={{ title, points, ticks, formatValue }}

      renderMarks={renderBars}
    />
  );
}
