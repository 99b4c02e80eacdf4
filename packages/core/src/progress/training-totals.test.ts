import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '../lib/dates';
import { sumBy } from '../lib/math';
import { calculateMeanWeeklyLoad, summarizeTraining } from './training-totals';

const THURSDAY = '2026-01-01';

function summarizeLoads(loadsByDate, weekCount) {
  const logs = Object.entries(loadsByDate).map(([date, load]) => ({ date, load }));
  return summarizeTraining(logs, THURSDAY, weekCount);
}

test('a week runs from Monday to Sunday, across a new year', () => {
  const { weeks } = summarizeLoads({ '2025-12-28': 100, '2025-12-29': 20, '2026-01-01': 3 }, 2);

  expect(weeks).toMatchObject([
    { from: '2025-12-22', to: '2025-12-28', load: 100 },
    { from: '2025-12-29', to: THURSDAY, load: 23 },
  ]);
});

test('logs before the period or after today are not counted', () => {
  expect(summarizeLoads({ '2025-12-21': 100, '2026-01-02': 100 }, 2).totals.load).toBe(0);
});

test('every log of the period is in exactly one week', () => {
  const dateArbitrary = fc.nat(120).map((dayCount) => addDays(THURSDAY, dayCount));

  fc.assert(
    fc.property(fc.array(fc.record({ date: dateArbitrary })), dateArbitrary, (logs, today) => {
      const { weeks, totals } = summarizeTraining(logs, today, 12);
      expect(sumBy(weeks, (week) => week.workoutCount)).toBe(totals.workoutCount);
    }),
  );
});

test('the mean weekly load covers the finished weeks since the first log', () => {
  const { weeks } = summarizeLoads({ '2025-12-17': 600, [THURSDAY]: 5000 }, 12);

  expect(calculateMeanWeeklyLoad(weeks, '2025-12-17')).toBe(300);
});

test('there is no mean weekly load in the first week', () => {
  const { weeks } = summarizeLoads({ [THURSDAY]: 500 }, 12);

  expect(calculateMeanWeeklyLoad(weeks, THURSDAY)).toBeNull();
});
