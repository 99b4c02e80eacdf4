import { prescribeWorkout } from '@muster/core/training/prescription';
import { ATHLETE_CONTEXT, STEPS, createBlock, createWorkout } from '@muster/test/workouts';
import { expect, test } from 'vitest';
import { explainAdjustment } from './explanation';

const ADJUSTMENTS_BY_BAND = { green: 'none', amber: 'reduced', red: 'recovery' };
const RESTED = { isFatigued: false };

/** Five sets of squats, on a day whose only factor is short sleep. */
function createDailyWorkout(band, { isDueToday = true, isKey = false } = {}) {
  const workout = createWorkout([createBlock([{ ...STEPS.squat, sets: 5 }])], {
    title: 'Legs',
    isKey,
  });
  const prescribe = (adjustment) =>
    prescribeWorkout({ workout, recoveryWorkout: workout }, adjustment, ATHLETE_CONTEXT);
  return {
    workout,
    isDueToday,
    readiness: {
      band,
      sleepComponent: 50,
      hrvComponent: null,
      rhrComponent: null,
      loadComponent: null,
    },
    adjustment: ADJUSTMENTS_BY_BAND[band],
    suggestedAdjustment: ADJUSTMENTS_BY_BAND[band],
    prescriptions: { none: prescribe('none'), reduced: prescribe('reduced') },
  };
}

test('a red day names the workout that the recovery session replaces', () => {
  expect(explainAdjustment(createDailyWorkout('red'), RESTED)).toBe(
    'You are short of sleep, so today is a recovery session. It replaces Legs.',
  );
});

test('a red day says that a key workout waits', () => {
  expect(explainAdjustment(createDailyWorkout('red', { isKey: true }), RESTED)).toContain(
    'Legs waits for your next training day.',
  );
});

test('an amber rest day applies the reduction only to training today', () => {
  expect(explainAdjustment(createDailyWorkout('amber', { isDueToday: false }), RESTED)).toBe(
    'You are short of sleep, so training today would mean 20% fewer sets and 10% less load.',
  );
});

test('a green rest day does not tell the athlete to train', () => {
  expect(explainAdjustment(createDailyWorkout('green', { isDueToday: false }), RESTED)).toBe(
    'If you train today, do it as written.',
  );
});

test('a green day does not contradict the fatigue notice', () => {
  expect(explainAdjustment(createDailyWorkout('green'), { isFatigued: true })).toContain(
    'your week shows fatigue',
  );
});
