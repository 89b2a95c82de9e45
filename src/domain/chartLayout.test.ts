import fc from 'fast-check';
import { addDays } from '../helpers/calendar';
import { calculateChartLayout, calculateTouchArea, type MarkedPlan } from './chartLayout';

const WIDTH = 300;
const HEIGHT = 160;

/** Each reading is a day offset from 1 January 2027 and a value. */
function buildLayout(readings: [number, number][], plans: MarkedPlan[] = []) {
  return calculateChartLayout({
    series: readings.map(([dayOffset, value], index) => ({
      assessmentId: String(index),
      date: addDays('2027-01-01', dayOffset),
      value,
    })),
    plans,
    width: WIDTH,
    height: HEIGHT,
    fontSize: 11,
    formatValueTick: String,
    formatDateTick: (date, unit) => (unit === 'day' ? date.slice(5) : unit),
    formatPlanLabel: version => `v${version}`,
  });
}

const buildSpan = (dayCount: number, plans?: MarkedPlan[]) =>
  buildLayout(
    [
      [0, 80],
      [dayCount, 72],
    ],
    plans,
  );
const listLabelTexts = (layout: ReturnType<typeof buildLayout>) =>
  layout.labels.map(({ text }) => text);

const arbitraryReadings = fc
  .array(fc.tuple(fc.nat(4000), fc.integer({ min: 2, max: 400 })), { minLength: 2 })
  .map(readings => readings.sort(([left], [right]) => left - right));

test('distance on the axis is proportional to time', () => {
  const [first, second, third] = buildLayout([
    [0, 80],
    [10, 78],
    [100, 72],
  ]).points;
  expect((second.x - first.x) / (third.x - first.x)).toBeCloseTo(0.1);
});

test('two values on one date are two points in the middle of a padded axis', () => {
  const { points } = buildLayout([
    [0, 73],
    [0, 72],
  ]);
  const [start, end] = buildLayout([
    [0, 73],
    [30, 72],
  ]).points;
  expect(points.map(({ x }) => x)).toEqual([(start.x + end.x) / 2, (start.x + end.x) / 2]);
  expect(points[0].y).toBeLessThan(points[1].y);
});

test('a change of 0.1 is drawn nearly flat', () => {
  const [first, second] = buildLayout([
    [0, 72],
    [30, 72.1],
  ]).points;
  expect(first.y - second.y).toBeLessThan(HEIGHT / 10);
});

test.each([
  [20, '01-03'],
  [120, 'month'],
  [800, 'monthYear'],
])('an axis of %d days has the label %s', (dayCount, expected) => {
  expect(listLabelTexts(buildSpan(dayCount))).toContain(expected);
});

test('a plan version is marked at its start date', () => {
  const { labels, points } = buildSpan(60, [{ version: 2, startDate: '2027-01-31' }]);
  expect(labels.find(({ text }) => text === 'v2')?.x).toBeCloseTo((points[0].x + points[1].x) / 2);
});

test('a plan version outside the axis is not marked', () => {
  expect(buildSpan(60, [{ version: 1, startDate: '2026-12-01' }]).paths.planMarkers).toBe('');
});

test('of two plan versions too close for both labels, the later is labelled', () => {
  const plans = [
    { version: 1, startDate: '2027-01-30' },
    { version: 2, startDate: '2027-01-31' },
  ];
  expect(listLabelTexts(buildSpan(60, plans)).filter(text => text[0] === 'v')).toEqual(['v2']);
});

test('every point and label lies inside the chart', () => {
  fc.assert(
    fc.property(arbitraryReadings, readings => {
      const { points, labels } = buildLayout(readings);
      return [...points, ...labels].every(({ x, y }) => x > 0 && x < WIDTH && y > 0 && y < HEIGHT);
    }),
    { seed: 1 },
  );
});

test('the touch areas divide the chart at the midpoints between points', () => {
  const layout = buildSpan(30);
  const midpoint = (layout.points[0].x + layout.points[1].x) / 2;
  expect(layout.points.map(point => calculateTouchArea(point, layout))).toEqual([
    { left: 0, top: 0, width: midpoint, height: HEIGHT },
    { left: midpoint, top: 0, width: WIDTH - midpoint, height: HEIGHT },
  ]);
});

test('two points on one date have a touch area each', () => {
  const layout = buildLayout([
    [0, 73],
    [0, 72],
  ]);
  const [upper, lower] = layout.points.map(point => calculateTouchArea(point, layout));
  expect(upper.top + upper.height).toBe(lower.top);
});
