import { expect, test } from 'vitest';
import { addDays, getTrailingRange } from '../lib/dates';
import { dailyMetricSchema } from '../readiness/metric';
import { calculateBaselineTrend, listRollingMeans } from './baseline-trend';

const TODAY = '2026-03-12';
/** Mean 60 and sample standard deviation 4. */
const BASELINE = [56, 64, 56, 64, 56, 64, 60];

/** One HRV value a day, the last on `TODAY`. */
function createMetrics(values, source = 'whoop') {
  return values.map((hrvMs, index) =>
    dailyMetricSchema.parse({ date: addDays(TODAY, index + 1 - values.length), source, hrvMs }),
  );
}

function createWeek(value) {
  return Array(7).fill(value);
}

function calculateHrvTrend(metrics) {
  return calculateBaselineTrend(metrics, 'hrvMs', TODAY);
}

test.each([
  [55, 'below'],
  [56, 'within'],
  [64, 'within'],
  [65, 'above'],
])('a week at %i ms is %s a range of 56 to 64', (weekMean, position) => {
  const trend = calculateHrvTrend(createMetrics([...BASELINE, ...createWeek(weekMean)]));

  expect(trend).toEqual({ source: 'whoop', weekMean, usualRange: [56, 64], position });
});

test('identical baseline readings still give a range with a width', () => {
  const trend = calculateHrvTrend(createMetrics([...createWeek(60), ...createWeek(59)]));

  expect(trend).toMatchObject({ usualRange: [58, 62], position: 'within' });
});

test('the range ignores readings more than 30 days before the week', () => {
  const metrics = createMetrics([200, ...BASELINE, ...Array(23).fill(null), ...createWeek(60)]);

  expect(calculateHrvTrend(metrics).usualRange).toEqual([56, 64]);
});

test('six earlier readings give a mean without a range', () => {
  const trend = calculateHrvTrend(createMetrics([...BASELINE.slice(1), ...createWeek(40)]));

  expect(trend).toMatchObject({ weekMean: 40, usualRange: null, position: 'unknown' });
});

test('two readings in the week give no trend', () => {
  expect(calculateHrvTrend(createMetrics([60, 60]))).toBeNull();
});

test('a source with a range is preferred to a higher-priority source without one', () => {
  const metrics = [
    ...createMetrics([...BASELINE, ...createWeek(60)], 'apple_health'),
    ...createMetrics(createWeek(30), 'whoop'),
  ];

  expect(calculateHrvTrend(metrics)).toMatchObject({ source: 'apple_health', weekMean: 60 });
});

test('the rolling mean has a gap where a week has fewer than three readings', () => {
  const metrics = createMetrics([50, 60, null, null, null, null, 70, null]);

  const days = listRollingMeans(
    metrics,
    { field: 'hrvMs', source: 'whoop' },
    getTrailingRange(TODAY, 2),
  );

  expect(days).toEqual([
    { date: '2026-03-11', reading: 70, weekMean: 60 },
    { date: '2026-03-12', reading: null, weekMean: null },
  ]);
});
