import { expect, test } from 'vitest';
import { getPullStart } from './health-source';

const TODAY = '2027-03-30';

test('a first pull reads 30 days', () => {
  expect(getPullStart(null, TODAY)).toBe('2027-03-01');
});

test('a later pull starts at least a week before the last success, in any time zone', () => {
  expect(getPullStart('2027-03-28T03:00:00.000Z', TODAY)).toBe('2027-03-20');
});

test('a pull after a long break reads no more than 30 days', () => {
  expect(getPullStart('2026-10-01T06:00:00.000Z', TODAY)).toBe('2027-03-01');
});

test('a last sync time in the future does not skip the past week', () => {
  expect(getPullStart('2028-01-01T06:00:00.000Z', TODAY)).toBe('2027-03-23');
});
