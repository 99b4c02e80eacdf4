import { randomUUID } from 'node:crypto';
import { fetchCatalogue } from '@muster/mobile/features/programs/catalogue-slice';
import {
  finishProgram,
  resumeProgram,
  saveEnrollment,
  startProgram,
} from '@muster/mobile/features/programs/enrollment-actions';
import { programsFeature } from '@muster/mobile/features/programs/feature';
import {
  selectActiveEnrollment,
  selectActivePlan,
  selectEnrollments,
} from '@muster/mobile/features/programs/selectors';
import { selectLogs } from '@muster/mobile/sync/selectors';
import { saveLog } from '@muster/mobile/sync/writes';
import { loadContent } from '@muster/server/content/load';
import { expect } from 'vitest';
import { test } from '../support/phone-test';
import { createLogContent } from '../support/records';

const PHONE_OPTIONS = { features: [programsFeature] };

test.beforeAll(({ server }) => loadContent(server.db));

async function enroll(phone, programId) {
  await phone.dispatch(startProgram({ programId, trainingWeekdays: [1, 3, 5], eventDate: null }));
  return phone.select(selectActiveEnrollment);
}

function listStatuses(phone) {
  return phone
    .select(selectEnrollments)
    .map(({ programId, status }) => `${programId} ${status}`)
    .sort();
}

test('a program started on one phone downloads on another', async ({ openPhone }) => {
  const first = await openPhone(PHONE_OPTIONS);
  await enroll(first, 'half-marathon');
  await first.synchronize();

  const second = await openPhone(PHONE_OPTIONS);

  await expect.poll(() => second.select(selectActivePlan)?.program.title).toBe('Half Marathon');
});

test('choosing the active program again changes nothing', async ({ openPhone }) => {
  const phone = await openPhone(PHONE_OPTIONS);
  const enrollment = await enroll(phone, 'ruck-base');

  await enroll(phone, 'ruck-base');

  expect(phone.select(selectEnrollments)).toEqual([enrollment]);
});

test('switching, resuming and finishing offline all reach the server', async ({ openPhone }) => {
  const phone = await openPhone(PHONE_OPTIONS);
  phone.emit('offline');
  const ruck = await enroll(phone, 'ruck-base');
  const barbell = await enroll(phone, 'barbell-strength');
  await phone.dispatch(resumeProgram(ruck));
  await phone.dispatch(finishProgram(barbell));

  phone.emit('online');
  await phone.synchronize();

  expect(listStatuses(await openPhone(PHONE_OPTIONS))).toEqual([
    'barbell-strength completed',
    'ruck-base active',
  ]);
});

test('starting a paused program again ends the paused attempt', async ({ openPhone }) => {
  const phone = await openPhone(PHONE_OPTIONS);

  for (const programId of ['ruck-base', 'barbell-strength', 'ruck-base'])
    await enroll(phone, programId);

  expect(listStatuses(phone)).toEqual([
    'barbell-strength paused',
    'ruck-base active',
    'ruck-base completed',
  ]);
});

test('switching from a program with no workout left completes it', async ({ openPhone }) => {
  const phone = await openPhone(PHONE_OPTIONS);
  const enrollment = await enroll(phone, 'ruck-base');
  await phone.dispatch(fetchCatalogue(['ruck-base']));
  const skippedWorkoutIds = phone.select(selectActivePlan).program.workouts.map(({ id }) => id);
  await phone.dispatch(saveEnrollment({ ...enrollment, skippedWorkoutIds }));

  await enroll(phone, 'twelve-mile-ruck');

  expect(listStatuses(phone)).toEqual(['ruck-base completed', 'twelve-mile-ruck active']);
});

test('of two programs started offline, the last to arrive is active and every log stays', async ({
  openPhone,
}) => {
  const first = await openPhone(PHONE_OPTIONS);
  const second = await openPhone(PHONE_OPTIONS);
  for (const [phone, programId] of [
    [first, 'ruck-base'],
    [second, 'barbell-strength'],
  ]) {
    phone.emit('offline');
    const { id: enrollmentId } = await enroll(phone, programId);
    await phone.dispatch(saveLog(randomUUID(), createLogContent({ enrollmentId })));
  }

  for (const phone of [first, second, first]) {
    phone.emit('online');
    await phone.synchronize();
  }

  expect(listStatuses(first)).toEqual(['barbell-strength active', 'ruck-base paused']);
  expect(first.select(selectLogs)).toHaveLength(2);
});
