import { STEPS, createBlock, createTestDraft } from '@muster/test/workouts';
import { describe, expect, test } from 'vitest';
import { buildLogRecord } from './log-record';

const RUCK = { movementId: 'ruck', isEndurance: true, distanceM: 8000 };
const SQUAT = { movementId: 'back-squat', reps: 5 };

function getEnduranceSec(sets, fields = {}) {
  const version = {
    versionId: 'v1',
    replaces: [],
    updatedAt: '2027-01-07T18:00:00Z',
    durationMin: 90,
    sessionRpe: 6,
    sets,
    ...fields,
  };
  return buildLogRecord('log', [version]).enduranceSec;
}

test('a timed ruck counts its own time as endurance', () => {
  expect(getEnduranceSec([{ ...RUCK, durationSec: 4800 }])).toBe(4800);
});

test('an untimed ruck counts the session’s time as endurance', () => {
  expect(getEnduranceSec([RUCK])).toBe(5400);
});

describe('an untimed ruck in a session with lifting', () => {
  test('counts at its prescribed pace', () => {
    const steps = [STEPS.squat, { ...STEPS.ruck, paceSecPerKm: 500 }];
    const { prescription } = createTestDraft([createBlock(steps)]).snapshot;
    expect(getEnduranceSec([SQUAT, RUCK], { prescription })).toBe(8 * 500);
  });

  test('counts at 10:30 a kilometre without a prescribed pace', () => {
    expect(getEnduranceSec([SQUAT, RUCK])).toBe(8 * 630);
  });

  test('counts no more time than the session has left', () => {
    const run = { movementId: 'run', isEndurance: true, durationSec: 600 };
    expect(getEnduranceSec([SQUAT, run, RUCK], { durationMin: 60 })).toBe(3600);
  });
});
