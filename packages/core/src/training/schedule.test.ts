import { MONDAY, createPlanInputs, logWorkouts } from '@muster/test/programs';
import { describe, expect, test } from 'vitest';
import { buildSchedule, getCurrentWeek } from './schedule';

/** The date of the last workout when no day is missed. */
const IDEAL_DATE = '2027-01-29';

function listUpcoming(inputs, count = 2) {
  return buildSchedule(inputs)
    .upcoming.slice(0, count)
    .map(({ workout, date }) => `${workout.id} ${date}`);
}

function listDroppedIds(inputs) {
  return buildSchedule(inputs).dropped.map(({ id }) => id);
}

describe('without an event date', () => {
  test('the start date is a training day whatever its weekday', () => {
    const inputs = createPlanInputs({ startDate: '2027-01-05' }, '2027-01-05');
    expect(listUpcoming(inputs)).toEqual(['w1d1 2027-01-05', 'w1d2 2027-01-06']);
  });

  test('nothing is planned before a future start date', () => {
    expect(listUpcoming(createPlanInputs({ startDate: '2027-01-11' }), 1)).toEqual([
      'w1d1 2027-01-11',
    ]);
  });

  test('a missed day slides the plan', () => {
    expect(listUpcoming(createPlanInputs({}, '2027-01-05'))).toEqual([
      'w1d1 2027-01-06',
      'w1d2 2027-01-08',
    ]);
  });

  test('a log uses up its day', () => {
    const inputs = logWorkouts(createPlanInputs(), ['w1d1']);
    expect(listUpcoming(inputs, 1)).toEqual(['w1d2 2027-01-06']);
  });

  test('two logs of one workout advance the plan once', () => {
    const inputs = logWorkouts(createPlanInputs(), ['w1d1', 'w1d1']);
    expect(listUpcoming(inputs, 1)).toEqual(['w1d2 2027-01-06']);
  });

  test('a log of another enrollment does not count', () => {
    const inputs = logWorkouts(createPlanInputs(), ['w1d1'], { enrollmentId: 'other' });
    expect(listUpcoming(inputs, 1)).toEqual([`w1d1 ${MONDAY}`]);
  });

  test('a recovery session completes an ordinary workout, but a key workout waits', () => {
    const inputs = logWorkouts(createPlanInputs(), ['w1d1', 'w1d2', 'w1d3'], {
      adjustment: 'recovery',
    });
    expect(listUpcoming(inputs, 1)).toEqual(['w1d3 2027-01-06']);
  });

  test('a workout chosen for a rest day goes first', () => {
    const today = '2027-01-05';
    const inputs = createPlanInputs({ dayOverride: { date: today, workoutId: 'w1d3' } }, today);
    expect(listUpcoming(inputs)).toEqual([`w1d3 ${today}`, 'w1d1 2027-01-06']);
  });

  test('a choice of workout expires with its day', () => {
    const inputs = createPlanInputs(
      { dayOverride: { date: MONDAY, workoutId: 'w1d3' } },
      '2027-01-05',
    );
    expect(listUpcoming(inputs, 1)).toEqual(['w1d1 2027-01-06']);
  });

  test('a day off moves the workout to the next training day', () => {
    const inputs = createPlanInputs({ dayOverride: { date: MONDAY, workoutId: null } });
    expect(listUpcoming(inputs, 1)).toEqual(['w1d1 2027-01-06']);
  });

  test('a program shortened to the finished days is complete', () => {
    const inputs = logWorkouts(createPlanInputs(), ['w1d1', 'w1d2', 'w1d3', 'w2d1']);
    const schedule = buildSchedule({ ...inputs, workouts: inputs.workouts.slice(0, 3) });
    expect(getCurrentWeek(schedule)).toBeUndefined();
  });
});

describe('with an event date', () => {
  test.for([
    ['2027-01-03', 'passed'],
    ['2027-01-13', 'too_soon'],
    ['2027-01-14', 'compressed'],
    [IDEAL_DATE, 'fits'],
    ['2027-02-05', 'fits'],
    ['2027-02-06', 'weeks_to_spare'],
  ])('an event on %s has the status %s', ([eventDate, status]) => {
    const { eventFit } = buildSchedule(createPlanInputs({ eventDate }));
    expect(eventFit).toEqual({ status, idealDate: IDEAL_DATE });
  });

  test('the last workout lands on it, even on a rest day', () => {
    const { upcoming } = buildSchedule(createPlanInputs({ eventDate: '2027-01-31' }));
    expect(upcoming.at(-1)).toMatchObject({ workout: { id: 'w4d3' }, date: '2027-01-31' });
  });

  test('missed days drop the earliest workouts that are not key', () => {
    const inputs = createPlanInputs({ eventDate: IDEAL_DATE }, '2027-01-11');
    expect(listDroppedIds(inputs)).toEqual(['w1d1', 'w1d2', 'w2d1']);
  });

  test('nothing is dropped when dropping cannot reach the date', () => {
    expect(buildSchedule(createPlanInputs({ eventDate: '2027-01-13' })).upcoming).toHaveLength(12);
  });

  test('the workout chosen for today is not dropped', () => {
    const today = '2027-01-06';
    const dayOverride = { date: today, workoutId: 'w1d1' };
    expect(listDroppedIds(createPlanInputs({ eventDate: IDEAL_DATE, dayOverride }, today))).toEqual(
      ['w1d2'],
    );
  });

  test('logging the event completes the program despite dropped workouts', () => {
    const inputs = logWorkouts(createPlanInputs({ eventDate: IDEAL_DATE }, IDEAL_DATE), ['w4d3']);
    expect(buildSchedule(inputs).upcoming).toEqual([]);
  });

  test('workouts dropped weeks ago do not return once the date has passed', () => {
    const doneIds = ['w1d3', 'w2d3', 'w3d1', 'w3d2', 'w3d3', 'w4d1', 'w4d2'];
    const inputs = logWorkouts(createPlanInputs({ eventDate: IDEAL_DATE }, '2027-02-01'), doneIds);
    expect(listUpcoming(inputs)).toEqual(['w4d3 2027-02-01']);
  });
});
