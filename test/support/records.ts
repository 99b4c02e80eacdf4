import { randomUUID } from 'node:crypto';
import { getToday } from './athlete';

export function createLogContent(fields = {}) {
  return {
    date: getToday(),
    adjustment: 'none',
    durationMin: 60,
    sessionRpe: 6,
    sets: [],
    ...fields,
  };
}

export function createLogVersion(fields = {}) {
  return createLogContent({
    versionId: randomUUID(),
    replaces: [],
    updatedAt: new Date().toISOString(),
    ...fields,
  });
}

export function createMax(fields = {}) {
  const savedAt = new Date().toISOString();
  return {
    id: randomUUID(),
    movementId: 'back-squat',
    valueKg: 140,
    kind: 'tested',
    date: getToday(),
    savedAt,
    ...fields,
  };
}

export function createSets(setCount: number) {
  const movement = { movementId: 'romanian-deadlift', movementName: 'Romanian deadlift' };
  return Array.from({ length: setCount }, (_, index) => ({
    ...movement,
    reps: 3 + (index % 8),
    loadKg: 60 + index * 2.5,
    rpe: 7,
  }));
}
