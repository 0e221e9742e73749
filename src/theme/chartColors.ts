import { DARK_COLORS, LIGHT_COLORS } from './colors';
import { useTheme } from './themes';

/** `text` has WCAG AA contrast on `fill`. */
export interface SliceColors {
  fill: string;
  text: string;
}

interface ChartColors {
  /** For the largest slices of a pie, in order. */
  ranked: readonly SliceColors[];
  /** For the slice that groups the smaller ones. */
  grouped: SliceColors;
  unassigned: SliceColors;
}

// Dark and light fills alternate, so that adjacent slices differ in more than hue.
const LIGHT_CHART_COLORS: ChartColors = {
  ranked: [
    { fill: LIGHT_COLORS.primary, text: LIGHT_COLORS.onPrimary },
    { fill: '#F09A3E', text: LIGHT_COLORS.onSurface },
    { fill: '#27805A', text: LIGHT_COLORS.onPrimary },
    { fill: '#F6CE5B', text: LIGHT_COLORS.onSurface },
    { fill: LIGHT_COLORS.tertiary, text: LIGHT_COLORS.onPrimary },
    { fill: '#F0958A', text: LIGHT_COLORS.onSurface },
  ],
  grouped: { fill: '#B7CDE6', text: LIGHT_COLORS.onSurface },
  unassigned: { fill: '#D8CDB6', text: LIGHT_COLORS.onSurface },
};

const DARK_CHART_COLORS: ChartColors = {
  ranked: [
    DARK_COLORS.primary,
    DARK_COLORS.secondary,
    DARK_COLORS.success,
    '#F7E08A',
    DARK_COLORS.tertiary,
    DARK_COLORS.error,
  ].map((fill) => ({ fill, text: DARK_COLORS.onPrimary })),
  grouped: { fill: '#46648F', text: DARK_COLORS.onSurface },
  unassigned: { fill: '#6F6449', text: DARK_COLORS.onSurface },
};

export function useChartColors(): ChartColors {
  return useTheme().dark ? DARK_CHART_COLORS : LIGHT_CHART_COLORS;
}
