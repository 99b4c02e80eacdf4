import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '../lib/dates';
import cases from './fixtures/readiness-cases.json';
import { SOURCES, dailyMetricSchema, omitExcludedMetrics } from './metric';
import { calculateReadiness } from './score';

const DATE = '2026-03-10';

function createInputs(metrics, logs = []) {
  return {
    metrics: metrics.map((metric) => dailyMetricSchema.parse(metric)),
    logs: logs.map(({ date, durationMin, sessionRpe }) => ({
      date,
      load: durationMin * sessionRpe,
    })),
    firstLogDate: logs.reduce((first, { date }) => (first && first < date ? first : date), null),
  };
}

const metricsArbitrary = fc.uniqueArray(
  fc.record({
    date: fc.integer({ min: -11, max: 0 }).map((offset) => addDays(DATE, offset)),
    source: fc.constantFrom(...SOURCES.slice(0, 3)),
    hrvMs: fc.option(fc.integer({ min: 1, max: 400 })),
    restingHr: fc.option(fc.integer({ min: 20, max: 200 })),
    sleepMinutes: fc.option(fc.integer({ min: 1, max: 1440 })),
  }),
  { selector: ({ date, source }) => date + source, minLength: 24, maxLength: 32 },
);

test.for(cases)('$name', ({ metrics, logs, expected: [expected] }) => {
  const matchers = Object.entries(expected).map(([field, value]) => [
    field,
    typeof value === 'number' ? expect.closeTo(value, 1) : value,
  ]);

  expect(calculateReadiness(expected.date, createInputs(metrics, logs))).toMatchObject(
    Object.fromEntries(matchers),
  );
});

test('the order of the records does not change the score', () => {
  fc.assert(
    fc.property(metricsArbitrary, (metrics) => {
      const { score } = calculateReadiness(DATE, createInputs(metrics));
      expect(calculateReadiness(DATE, createInputs(metrics.toReversed())).score).toBe(score);
    }),
  );
});

test('a better night never lowers the score', () => {
  const improveNight = (metric) => ({
    ...metric,
    hrvMs: metric.hrvMs && 400,
    restingHr: metric.restingHr && 20,
    sleepMinutes: metric.sleepMinutes && 1440,
  });

  fc.assert(
    fc.property(metricsArbitrary, (metrics) => {
      const { score } = calculateReadiness(DATE, createInputs(metrics));
      fc.pre(score !== null);
      const improved = metrics.map((metric) =>
        metric.date === DATE ? improveNight(metric) : metric,
      );
      expect(calculateReadiness(DATE, createInputs(improved)).score).toBeGreaterThanOrEqual(score);
    }),
  );
});

test('a hand entry fills in for a record that was set aside', () => {
  const earlierNights = [1, 2, 3, 4, 5, 6].map((offset) => ({
    date: addDays(DATE, -offset),
    source: 'whoop',
    sleepMinutes: 450,
  }));
  const faultyNight = { date: DATE, source: 'whoop', sleepMinutes: 60 };
  const inputs = createInputs([
    ...earlierNights,
    faultyNight,
    { date: DATE, source: 'manual', sleepMinutes: 432 },
  ]);

  const metrics = omitExcludedMetrics(inputs.metrics, [faultyNight]);

  expect(calculateReadiness(DATE, { ...inputs, metrics }).score).toBe(90);
});
