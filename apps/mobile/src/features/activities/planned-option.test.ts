import { expect, test } from 'vitest';
import { getPlannedOption } from './planned-option';

const TODAY = '2027-01-06';
const YESTERDAY = '2027-01-05';

function createPrescription(step) {
  return { blocks: [{ role: 'main', steps: [step] }] };
}

const RUN_STEP = { kind: 'steady', movementKind: 'run' };
const AMBER_DAY = {
  enrollment: { id: 'enrollment', startDate: '2027-01-01', restartPoint: null },
  workout: { id: 'easy-run' },
  scheduledDate: TODAY,
  readiness: { date: TODAY, score: 50 },
  adjustment: 'reduced',
  suggestedAdjustment: 'reduced',
  prescriptions: {
    none: createPrescription({ ...RUN_STEP, distanceM: 10_000 }),
    reduced: createPrescription({ ...RUN_STEP, distanceM: 8000 }),
  },
};

test("today's run is preselected for today's planned run, as it was adjusted", () => {
  expect(getPlannedOption({ kind: 'run', date: TODAY }, AMBER_DAY)).toMatchObject({
    isLikely: true,
    step: { distanceM: 8000 },
    fields: { adjustment: 'reduced', score: 50 },
  });
});

test("yesterday's run does not take today's score or adjustment", () => {
  expect(getPlannedOption({ kind: 'run', date: YESTERDAY }, AMBER_DAY)).toMatchObject({
    isLikely: false,
    fields: { adjustment: 'none', score: null },
  });
});

test('a run from before the program began cannot complete its workout', () => {
  expect(getPlannedOption({ kind: 'run', date: '2026-12-31' }, AMBER_DAY)).toBeNull();
});

test('a run cannot complete a workout that has only lifts', () => {
  const prescriptions = { reduced: createPrescription({ kind: 'sets', sets: 5 }) };

  expect(
    getPlannedOption({ kind: 'run', date: TODAY }, { ...AMBER_DAY, prescriptions }),
  ).toBeNull();
});
