import { expect, test } from 'vitest';
import { indexCurrentMaxes } from './max';

function findCurrentMax(...maxes) {
  return indexCurrentMaxes(maxes.map((max) => ({ ...max, movementId: 'deadlift' }))).get(
    'deadlift',
  );
}

test('a max with an earlier date is not current, even when it was saved later', () => {
  const current = findCurrentMax(
    { valueKg: 180, date: '2026-03-02', savedAt: '2026-03-02T10:00:00Z' },
    { valueKg: 200, date: '2026-03-01', savedAt: '2026-03-09T10:00:00Z' },
  );

  expect(current.valueKg).toBe(180);
});

test('on one date the last saved max is current, whatever its UTC offset', () => {
  const current = findCurrentMax(
    { valueKg: 180, date: '2026-03-02', savedAt: '2026-03-02T09:00:00-05:00' },
    { valueKg: 200, date: '2026-03-02', savedAt: '2026-03-02T12:00:00Z' },
  );

  expect(current.valueKg).toBe(180);
});
