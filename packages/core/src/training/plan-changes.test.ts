import { MONDAY, createPlanInputs, logWorkouts } from '@muster/test/programs';
import { describe, expect, test } from 'vitest';
import {
  canMoveToToday,
  canSkipWorkout,
  changeSchedule,
  findAlignedStartDate,
  findStepBack,
  listRestorableWorkouts,
  previewSchedule,
  restartFromWeek,
  restoreWorkout,
  skipWorkout,
} from './plan-changes';
import { buildSchedule } from './schedule';

const FIRST_TWO_WEEKS = ['w1d1', 'w1d2', 'w1d3', 'w2d1', 'w2d2', 'w2d3'];

function getNextId(inputs, enrollment) {
  return buildSchedule({ ...inputs, enrollment }).upcoming[0].workout.id;
}

function listMovableIds(inputs) {
  const schedule = buildSchedule(inputs);
  return schedule.upcoming
    .filter((scheduled) => canMoveToToday(scheduled, schedule, inputs))
    .map(({ workout }) => workout.id);
}

describe('skipping', () => {
  test('brings the next workout forward', () => {
    const inputs = createPlanInputs();
    expect(getNextId(inputs, skipWorkout(inputs.enrollment, 'w1d1'))).toBe('w1d2');
  });

  test('can be undone', () => {
    const { enrollment } = createPlanInputs();
    expect(restoreWorkout(skipWorkout(enrollment, 'w1d1'), 'w1d1')).toEqual(enrollment);
  });

  test('cannot be undone two weeks later', () => {
    const inputs = createPlanInputs({ skippedWorkoutIds: FIRST_TWO_WEEKS });
    const restorable = listRestorableWorkouts(buildSchedule(inputs), inputs);
    expect(restorable.map(({ id }) => id)).toEqual(['w2d1', 'w2d2', 'w2d3']);
  });

  test('is refused for the event', () => {
    expect(canSkipWorkout('w4d3', createPlanInputs({ eventDate: '2027-01-29' }))).toBe(false);
  });
});

describe('doing another workout today', () => {
  test('is open to the rest of the week', () => {
    expect(listMovableIds(createPlanInputs())).toEqual(['w1d2', 'w1d3']);
  });

  test('is closed once today has a log', () => {
    expect(listMovableIds(logWorkouts(createPlanInputs(), ['w1d1']))).toEqual([]);
  });

  test('is open to an event whose date has come before the plan reached it', () => {
    expect(listMovableIds(createPlanInputs({ eventDate: MONDAY }))).toContain('w4d3');
  });
});

describe('stepping back', () => {
  /** Two weeks are done, and the last log is dated 15 January. */
  function createBreakInputs(today, fields = {}) {
    return logWorkouts(createPlanInputs(fields, today), FIRST_TWO_WEEKS, { date: '2027-01-15' });
  }

  function findOffer(inputs) {
    return findStepBack(buildSchedule(inputs), inputs);
  }

  test('is not offered after 6 days without training', () => {
    expect(findOffer(createBreakInputs('2027-01-22'))).toBeNull();
  });

  test('is offered after 7 days without training', () => {
    expect(findOffer(createBreakInputs('2027-01-23'))).toEqual({ breakDayCount: 7, week: 2 });
  });

  test('is not offered to someone who trained outside the program', () => {
    const inputs = logWorkouts(createBreakInputs('2027-01-23'), [null], {
      date: '2027-01-20',
      enrollmentId: null,
    });
    expect(findOffer(inputs)).toBeNull();
  });

  test('is not offered before the first workout', () => {
    expect(findOffer(createPlanInputs({}, '2027-02-01'))).toBeNull();
  });

  test('is not offered again within a week of being declined', () => {
    expect(
      findOffer(createBreakInputs('2027-01-29', { stepBackDeclinedDate: '2027-01-23' })),
    ).toBeNull();
  });

  test('counts from where the athlete stopped, not from what the event date left', () => {
    const inputs = logWorkouts(createPlanInputs({ eventDate: '2027-01-29' }, '2027-01-18'), [
      'w1d1',
      'w1d2',
      'w1d3',
      'w2d3',
    ]);
    expect(findOffer(inputs).week).toBe(1);
  });

  test('makes logged and skipped workouts due again', () => {
    const inputs = createBreakInputs('2027-01-23', { skippedWorkoutIds: ['w2d1'] });
    expect(getNextId(inputs, restartFromWeek(inputs, 2))).toBe('w2d1');
  });
});

test('removing the event date does not rewind to workouts dropped weeks ago', () => {
  const inputs = logWorkouts(createPlanInputs({ eventDate: '2027-01-29' }), [
    ...FIRST_TWO_WEEKS.slice(2),
    'w3d1',
  ]);
  const enrollment = changeSchedule(inputs, { ...inputs.enrollment, eventDate: null });
  expect(getNextId(inputs, enrollment)).toBe('w3d2');
});

test('a form with no weekday chosen has no preview', () => {
  const choices = { startDate: MONDAY, trainingWeekdays: [], eventDate: null };
  expect(previewSchedule(createPlanInputs(), choices)).toBeNull();
});

test('the aligned start is the next occurrence of the first training weekday', () => {
  expect(findAlignedStartDate('2027-01-08', [6, 2, 4])).toBe('2027-01-12');
});
