import { expect, test } from 'vitest';
import { buildLogRecord } from './log-record';

const RUCK = { movementId: 'ruck', isEndurance: true, distanceM: 8000 };

function getEnduranceSec(sets) {
  const version = {
    versionId: 'v1',
    replaces: [],
    updatedAt: '2027-01-07T18:00:00Z',
    durationMin: 90,
    sessionRpe: 6,
    sets,
  };
  return buildLogRecord('log', [version]).enduranceSec;
}

test('a timed ruck counts its own time as endurance', () => {
  expect(getEnduranceSec([{ ...RUCK, durationSec: 4800 }])).toBe(4800);
});

test('an untimed ruck counts the session’s time as endurance', () => {
  expect(getEnduranceSec([RUCK])).toBe(5400);
});

test('an untimed ruck does not take the time of a session with lifting', () => {
  expect(getEnduranceSec([{ movementId: 'back-squat', reps: 5 }, RUCK])).toBe(0);
});
