import { expect, test } from 'vitest';
import { addDays } from '../lib/dates';
import { calculateLoadStatus, listRollingLoads } from './load-status';

const TODAY = '2026-03-12';
const YESTERDAY = '2026-03-11';

/** A history whose usual week is 1,000. */
function createHistory(acute) {
  const logs = [
    { date: addDays(TODAY, -28), load: 4000 - acute },
    { date: addDays(TODAY, -7), load: acute },
  ];
  return { logs, firstLogDate: logs[0].date };
}

test.each([
  [790, 'light'],
  [800, 'steady'],
  [1300, 'steady'],
  [1310, 'raised'],
  [1504, 'raised'],
  [1510, 'high'],
])('a load of %i against a usual 1,000 is %s', (acute, level) => {
  const status = calculateLoadStatus(TODAY, createHistory(acute));

  expect(status).toMatchObject({ acute, chronic: 1000, level, endDate: YESTERDAY });
});

test('the week ends today once today has a log', () => {
  const history = createHistory(1000);
  history.logs.push({ date: TODAY, load: 300 });

  expect(calculateLoadStatus(TODAY, history)).toMatchObject({ acute: 300, endDate: TODAY });
});

test.each([
  [13, 'unknown'],
  [14, 'light'],
])('the level after %i days of history is %s', (dayCount, level) => {
  const date = addDays(TODAY, -dayCount);

  const status = calculateLoadStatus(TODAY, { logs: [{ date, load: 300 }], firstLogDate: date });

  expect(status.level).toBe(level);
});

test('four weeks without load give no status', () => {
  expect(calculateLoadStatus(addDays(TODAY, 22), createHistory(1000))).toBeNull();
});

test('the steady range is 0.8 to 1.3 times the usual week', () => {
  const days = listRollingLoads({ from: YESTERDAY, to: YESTERDAY }, createHistory(900));

  expect(days).toEqual([{ date: YESTERDAY, acute: 900, steadyRange: [800, 1300] }]);
});
