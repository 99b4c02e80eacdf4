import { getTrailingRange, listDates } from '@muster/core/lib/dates';
import { calculateReadiness } from '@muster/core/readiness/score';
import { expect, test } from 'vitest';
import { describeUnknownScore } from './descriptions';

const TODAY = { isToday: true, hasExclusion: false };

/** The report for a morning without data, after a week of sleep from `source`. */
function calculateEmptyMorning(source) {
  const metrics = listDates(getTrailingRange('2027-01-07', 7)).map((date) => ({
    date,
    source,
    hrvMs: null,
    restingHr: null,
    sleepMinutes: 450,
  }));
  return calculateReadiness('2027-01-08', { metrics, logs: [], firstLogDate: null });
}

test('an athlete with a wearable is asked to let it upload', () => {
  expect(describeUnknownScore(calculateEmptyMorning('whoop'), TODAY).message).toContain('wearable');
});

test('an athlete who enters mornings by hand is not sent to a wearable', () => {
  expect(describeUnknownScore(calculateEmptyMorning('manual'), TODAY).message).toBe(
    'Enter your sleep and pulse to get a score.',
  );
});

test('an athlete who set the night aside is not told that it is missing', () => {
  const context = { ...TODAY, hasExclusion: true };

  expect(describeUnknownScore(calculateEmptyMorning('whoop'), context).title).toBe(
    'This night is set aside',
  );
});
