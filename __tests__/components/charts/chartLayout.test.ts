import {
  computeChartLayout,
  listTicks,
  selectAxisLabels,
  type ChartSeries,
} from '@/components/charts/chartLayout';

const NARROW_CHART_WIDTH = 254;

function buildYearSeries(pointCount: number): ChartSeries {
  const points = Array.from({ length: pointCount }, (_, index) => ({
    value: 4.5,
    axisLabel: String(2017 + index),
  }));
  return { title: 'Hours', points, ticks: [0, 2, 4, 6], formatValue: String };
}

test.each([
  [0, [0, 1]],
  [1.5, [0, 1, 2]],
  [6.5, [0, 2, 4, 6, 8]],
  [14, [0, 5, 10, 15]],
  [25, [0, 10, 20, 30]],
])('the ticks for a maximum of %d are %j', (maxValue, expectedTicks) => {
  expect(listTicks(maxValue)).toEqual(expectedTicks);
});

test.each([
  [6, true],
  [53, false],
])('%d points on a narrow chart have value labels: %s', (pointCount, expected) => {
  const layout = computeChartLayout(buildYearSeries(pointCount), NARROW_CHART_WIDTH);

  expect(layout.hasValueLabels).toBe(expected);
});

test.each([
  [1, ['2017']],
  [4, ['2017', '2018', '2019', '2020']],
  [11, ['2017', '2019', '2021', '2023', '2025']],
])('of %d axis labels, a narrow chart keeps those that fit', (pointCount, expectedLabels) => {
  const series = buildYearSeries(pointCount);

  const labels = selectAxisLabels(series.points, computeChartLayout(series, NARROW_CHART_WIDTH));

  expect(labels.map(({ text }) => text)).toEqual(expectedLabels);
});
