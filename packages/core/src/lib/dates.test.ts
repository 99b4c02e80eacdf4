import { afterEach, expect, test, vi } from 'vitest';
import { countDaysBetween, getTrailingRange, getWeekStart, listDates } from './dates';

afterEach(() => vi.unstubAllEnvs());

test.for([
  ['America/Denver', '2026-03-20'],
  ['America/Sao_Paulo', '2018-11-04'],
  ['Pacific/Apia', '2012-01-05'],
])('a window has exactly 30 dates across the clock change in %s', ([timeZone, date]) => {
  vi.stubEnv('TZ', timeZone);
  const range = getTrailingRange(date, 30);

  expect(new Set(listDates(range)).size).toBe(30);
  expect(countDaysBetween(range.from, range.to)).toBe(29);
});

test('a Sunday belongs to the week that began on the Monday before it', () => {
  expect(getWeekStart('2027-01-10')).toBe('2027-01-04');
});
