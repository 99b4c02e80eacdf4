import { readCatalogue } from '@muster/test/catalogue';
import { MONDAY, createEnrollment } from '@muster/test/programs';
import { expect, test } from 'vitest';
import { addDays, getWeekday, listDates } from '../lib/dates';
import { findLongDayShift } from './long-day';
import { buildSchedule } from './schedule';

const WEDNESDAY = '2027-01-06';

const { programs, getProgram } = await readCatalogue();
const ruckProgram = getProgram('twelve-mile-ruck');

function createPlan(program, startDate, fields = {}) {
  const enrollment = createEnrollment(program, { startDate, ...fields });
  const inputs = { workouts: program.workouts, enrollment, logs: [], today: startDate };
  return { program, inputs, schedule: buildSchedule(inputs) };
}

test('a Wednesday start skips one easy workout to move the long ruck from Monday to Saturday', () => {
  expect(findLongDayShift(createPlan(ruckProgram, WEDNESDAY))).toMatchObject({
    fromWeekday: 1,
    toWeekday: 6,
    skippedWorkouts: [{ title: 'Easy run' }],
  });
});

test('a Sunday start takes Monday off and skips nothing', () => {
  expect(findLongDayShift(createPlan(ruckProgram, '2027-01-10'))).toMatchObject({
    dayOffDate: '2027-01-11',
    skippedWorkouts: [],
  });
});

test.for([
  ['is on the weekend', createPlan(ruckProgram, MONDAY)],
  ['has no weekend day', createPlan(ruckProgram, WEDNESDAY, { trainingWeekdays: [1, 2, 4, 5] })],
  ['rotates', createPlan(ruckProgram, WEDNESDAY, { trainingWeekdays: [2, 4, 6] })],
  ['is absent', createPlan(getProgram('functional-fitness'), WEDNESDAY)],
])('no shift is offered when the long day %s', ([, plan]) => {
  expect(findLongDayShift(plan)).toBeNull();
});

test.for(programs.filter(({ goalEvent }) => goalEvent))(
  'from any start, the long days of $title reach the weekend by week 3',
  (program) => {
    for (const startDate of listDates({ from: MONDAY, to: addDays(MONDAY, 6) })) {
      const plan = createPlan(program, startDate);
      const { enrollment } = findLongDayShift(plan) ?? plan.inputs;
      const weekdays = buildSchedule({ ...plan.inputs, enrollment })
        .upcoming.filter(({ workout }) => workout.week >= 3 && workout.day === program.daysPerWeek)
        .map(({ date }) => getWeekday(date));
      expect(new Set(weekdays)).toEqual(new Set(program.suggestedWeekdays.slice(-1)));
    }
  },
);
