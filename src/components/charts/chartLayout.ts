export const CHART_FONT_SIZE = 12;
export const CHART_HEIGHT = 148;
/** Leaves room above the plot for the label of the highest value. */
const PLOT_TOP = 22;
export const PLOT_BOTTOM = CHART_HEIGHT - 24;
export const LABEL_GAP = 6;

/** The advance width of a digit, which is close to that of an average Latin letter. */
const NARROW_CHARACTER_WIDTH = 0.62 * CHART_FONT_SIZE;
const PUNCTUATION_WIDTH = 0.3 * CHART_FONT_SIZE;
const MAX_TICK_INTERVAL_COUNT = 4;

export interface ChartPoint {
  /** Undefined leaves the point's slot empty. */
  value?: number;
  axisLabel?: string;
  /** Names the point and its value, for its tooltip and the chart's summary. Unique in a series. */
  description?: string;
}

export interface ChartSeries {
  /** Starts the summary for screen readers. */
  title: string;
  points: readonly ChartPoint[];
  /** The values of the grid lines, ascending from 0. The last is the top of the value axis. */
  ticks: readonly number[];
  formatValue: (value: number) => string;
}

export interface ChartLayout {
  width: number;
  /** True when every value fits above its point. Otherwise the chart has a value axis. */
  hasValueLabels: boolean;
  plotLeft: number;
  slotWidth: number;
  getX: (index: number) => number;
  getY: (value: number) => number;
  /** The inverse of `getX`. */
  getIndex: (x: number) => number;
}

function estimateCharacterWidth(character: string): number {
  if (/[\s.,]/.test(character)) {
    return PUNCTUATION_WIDTH;
  }
  return /[%\u3000-\uffef]/.test(character) ? CHART_FONT_SIZE : NARROW_CHARACTER_WIDTH;
}

/** SVG text cannot be measured before it is drawn. */
function estimateTextWidth(text: string): number {
  return [...text].reduce((width, character) => width + estimateCharacterWidth(character), 0);
}

function estimateMaxTextWidth(texts: readonly string[]): number {
  return Math.max(0, ...texts.map(estimateTextWidth));
}

/** From 0 to at least `maxValue`, in whole steps of 1, 2 or 5 times a power of ten. */
export function listTicks(maxValue: number): number[] {
  const minStep = Math.max(1, maxValue / MAX_TICK_INTERVAL_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= minStep) ?? 10);
  const intervalCount = Math.max(1, Math.ceil(maxValue / step));
  return Array.from({ length: intervalCount + 1 }, (_, index) => index * step);
}

export function computeChartLayout(
  { points, ticks, formatValue }: ChartSeries,
  width: number,
): ChartLayout {
  const valueLabels = points.map(({ value }) => (value === undefined ? '' : formatValue(value)));
  const hasValueLabels = estimateMaxTextWidth(valueLabels) + LABEL_GAP <= width / points.length;
  const plotLeft = hasValueLabels ? 0 : estimateMaxTextWidth(ticks.map(formatValue)) + LABEL_GAP;
  const slotWidth = (width - plotLeft) / points.length;
  const maxValue = Math.max(...ticks);
  return {
    width,
    hasValueLabels,
    plotLeft,
    slotWidth,
    getX: (index) => plotLeft + (index + 0.5) * slotWidth,
    getY: (value) => PLOT_BOTTOM - (value / maxValue) * (PLOT_BOTTOM - PLOT_TOP),
    getIndex: (x) => Math.floor((x - plotLeft) / slotWidth),
  };
}

/** Keeps every nth axis label, with the smallest n at which none overlaps or is clipped. */
export function selectAxisLabels(
  points: readonly ChartPoint[],
  { width, getX }: ChartLayout,
): { text: string; x: number }[] {
  const labels = points
    .flatMap(({ axisLabel }, index) => (axisLabel ? [{ text: axisLabel, x: getX(index) }] : []))
    .filter(({ text, x }) => estimateTextWidth(text) / 2 <= Math.min(x, width - x));
  const minDistance = Math.min(
    width,
    ...labels.slice(1).map(({ x }, index) => x - labels[index]!.x),
  );
  const requiredDistance = estimateMaxTextWidth(labels.map(({ text }) => text)) + LABEL_GAP / 2;
  const stride = Math.ceil(requiredDistance / minDistance);
  return labels.filter((_, index) => index % stride === 0);
}
