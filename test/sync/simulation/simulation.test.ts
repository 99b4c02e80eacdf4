import fc from 'fast-check';
import { expect } from 'vitest';
import { test } from '../../support/api-test';
import { runSchedule } from './run-schedule';
import { scheduleArbitrary } from './schedule';

const SCHEDULE_COUNT = Number(process.env.SCHEDULE_COUNT ?? 60);
const TIMEOUT_PER_SCHEDULE_MS = 3000;

function runSimulation(server, ports = {}) {
  const property = fc.asyncProperty(scheduleArbitrary, (schedule) =>
    runSchedule(server, schedule, ports),
  );
  return fc.assert(property, { numRuns: SCHEDULE_COUNT, endOnFailure: true });
}

test(
  'nothing that was saved is lost or doubled, and both phones agree',
  { timeout: SCHEDULE_COUNT * TIMEOUT_PER_SCHEDULE_MS },
  ({ server }) => runSimulation(server),
);

test.for([
  ['write ids', { writeId: undefined }],
  ['version parents', { replaces: [] }],
])('the simulation fails for a client that omits %s', async ([, overrides], { server }) => {
  const sendBrokenRequest = (url, init) =>
    fetch(url, {
      ...init,
      body: init.body && JSON.stringify({ ...JSON.parse(init.body), ...overrides }),
    });

  await expect(runSimulation(server, { fetch: sendBrokenRequest })).rejects.toMatchObject({
    cause: { name: 'AssertionError' },
  });
});
