import { calculateChartLayout, findNearestPointIndex } from './chart-layout';

const layOutMuac = (...entries) =>
  calculateChartLayout(
    entries.map(([ageMonths, value]) => ({ ageMonths, value })),
    'muacMm',
    null,
    { width: 300, height: 280 },
  );

test.each([
  ['one point', [[20, 140]]],
  [
    'two points on one day',
    [
      [20, 140],
      [20, 112],
    ],
  ],
  [
    'both limits',
    [
      [0, 70],
      [59.9, 250],
    ],
  ],
])('with %s, every point is inside the plot', (_title, entries) => {
  const { plot, points } = layOutMuac(...entries);
  const isInside = ({ x, y }) =>
    x >= plot.left && x <= plot.right && y > plot.top && y < plot.bottom;
  expect(points.filter(isInside)).toHaveLength(entries.length);
});

test.each([70, 250, null])('all three bands are visible with a single MUAC of %s', (value) => {
  const { range } = layOutMuac([20, value]).valueAxis;
  expect([range.min < 115, range.max > 125]).toEqual([true, true]);
});

test('a touch selects the nearer of two points on one day', () => {
  const { points } = layOutMuac([20, 140], [20, 112]);
  expect(findNearestPointIndex(points, points[0].x + 20, points[0].y + 20)).toBe(0);
});
