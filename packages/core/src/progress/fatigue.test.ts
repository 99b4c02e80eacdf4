import { expect, test } from 'vitest';
import { getTrailingRange, listDates } from '../lib/dates';
import { dailyMetricSchema } from '../readiness/metric';
import { assessFatigue } from './fatigue';

const TODAY = '2026-03-12';
const USUAL_DAY = { hrvMs: 60, restingHr: 50, sleepMinutes: 480, load: 100 };

/** Assesses 40 usual days, of which the last are overridden by `recentDays`. */
function assessDays(recentDays, usualDay = USUAL_DAY) {
  const days = listDates(getTrailingRange(TODAY, 40)).map((date, index) => ({
    date,
    ...usualDay,
    ...recentDays[index - 40 + recentDays.length],
  }));
  const metrics = days.map((day) => dailyMetricSchema.parse({ ...day, source: 'whoop' }));
  return assessFatigue(TODAY, { metrics, logs: days, firstLogDate: days[0].date });
}

function assessWeek(day) {
  return assessDays(Array(7).fill(day));
}

test('a usual week has no signs', () => {
  expect(assessWeek({})).toMatchObject({ signs: [], isFatigued: false });
});

test.each([
  ['load', { load: 200 }],
  ['hrv', { hrvMs: 50 }],
  ['restingHr', { restingHr: 56 }],
  ['sleep', { sleepMinutes: 390 }],
])('the %s sign alone is not fatigue', (sign, day) => {
  expect(assessWeek(day)).toMatchObject({ signs: [sign], isFatigued: false });
});

test('high load with low HRV is fatigue', () => {
  const assessment = assessWeek({ load: 200, hrvMs: 50 });

  expect(assessment).toMatchObject({ signs: ['load', 'hrv'], isFatigued: true });
});

test('high HRV and a low resting heart rate are not signs', () => {
  expect(assessWeek({ hrvMs: 80, restingHr: 44 }).signs).toEqual([]);
});

test.each([
  [2, { signs: [], isFatigued: false }],
  [3, { signs: ['redDays'], isFatigued: true }],
])('%i red days without another sign give %o', (dayCount, expected) => {
  const days = [...Array(4).fill({ hrvMs: 62 }), ...Array(dayCount).fill({ hrvMs: 55 })];

  expect(assessDays(days, { hrvMs: 60, load: 0 })).toMatchObject(expected);
});

test('a long night does not reduce the sleep shortfall', () => {
  const { evidence } = assessDays([{ sleepMinutes: 300 }, { sleepMinutes: 660 }]);

  expect(evidence.sleep).toMatchObject({ meanMinutes: 480, shortfallMinutes: 180 });
});

test('an unrecorded night adds nothing to the sleep shortfall', () => {
  const { evidence } = assessDays([{ sleepMinutes: null }, { sleepMinutes: null }]);

  expect(evidence.sleep).toMatchObject({ recordedNightCount: 5, shortfallMinutes: 0 });
});

test('an athlete without data has no signs', () => {
  const assessment = assessFatigue(TODAY, { metrics: [], logs: [], firstLogDate: null });

  expect(assessment).toMatchObject({ signs: [], isFatigued: false });
});
