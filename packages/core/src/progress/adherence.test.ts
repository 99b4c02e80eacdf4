import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { enrollmentSchema } from '../training/enrollment';
import { listWeeklyAdherence } from './adherence';

const TUESDAY = '2026-03-10';
const WEDNESDAY = '2026-03-11';
const FRIDAY = '2026-03-13';

const enrollment = enrollmentSchema.parse({
  id: randomUUID(),
  programId: 'twelve-mile-ruck',
  status: 'active',
  startDate: TUESDAY,
  trainingWeekdays: [1, 3, 5],
});

function createLog(date) {
  return { date, enrollmentId: enrollment.id };
}

function countWeek(logs, isProgramComplete = false) {
  const week = { from: '2026-03-09', to: FRIDAY };
  return listWeeklyAdherence([week], { enrollment, isProgramComplete, logs, today: FRIDAY })[0];
}

test('the start date and the training days before today are planned', () => {
  expect(countWeek([createLog(WEDNESDAY)])).toMatchObject({ doneCount: 1, plannedCount: 2 });
});

test('today is planned once it has a log', () => {
  expect(countWeek([createLog(FRIDAY)]).plannedCount).toBe(3);
});

test('a log from outside the program is not counted as done', () => {
  expect(countWeek([{ date: WEDNESDAY, enrollmentId: null }]).doneCount).toBe(0);
});

test('a complete program plans nothing after its last log', () => {
  expect(countWeek([createLog(TUESDAY)], true).plannedCount).toBe(1);
});
