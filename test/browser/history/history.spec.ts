import { randomUUID } from 'node:crypto';
import { addDays } from '@muster/core/lib/dates';
import { LOG_PAGE_SIZE } from '@muster/core/training/endpoints';
import { putRecords } from '@muster/server/sync/records';
import { runUserWrite } from '@muster/server/sync/user-write';
import { expectAccessible } from '../../support/accessibility';
import { getToday, type Athlete } from '../../support/athlete';
import { getButton, openApp, setAirplaneMode } from '../../support/browser';
import { expect, test } from '../../support/browser-test';
import { chooseSessionRpe, fetchLogs, getInput, getVisibleText } from '../../support/player';
import { createLogVersion } from '../../support/records';

const SQUAT_SET = { movementId: 'back-squat', movementName: 'Back squat', loadKg: 100, reps: 5 };

/** Stores a version as another phone would. */
async function putLog(athlete: Athlete, fields = {}, logId = randomUUID()) {
  const version = createLogVersion({ title: 'Legs', sets: [SQUAT_SET], ...fields });
  await athlete.request('PUT', `/logs/${logId}`, version);
  return { logId, versionId: version.versionId };
}

test('a quick log records a past day', async ({ page, server, athlete }) => {
  const date = addDays(getToday(), -2);
  await openApp(page, server, athlete, '/train?section=history');
  await expect(page.getByText('No workouts yet')).toBeVisible();

  await getButton(page, 'Quick log').click();
  await page.getByLabel('Date').fill(date);
  await getInput(page, 'Minutes').fill('90');
  await chooseSessionRpe(page, 6);
  await expectAccessible(page);
  await getButton(page, 'Save').click();

  await expect(getButton(page, /Unit training synced/)).toBeVisible();
  expect(await fetchLogs(athlete)).toMatchObject([{ date, kind: 'unit_training', load: 540 }]);
});

test('an offline edit of the date and a set replaces the log', async ({
  page,
  server,
  athlete,
}) => {
  const date = addDays(getToday(), -1);
  await putLog(athlete);
  await openApp(page, server, athlete, '/history');
  await getButton(page, /Legs synced/).click();
  await setAirplaneMode(page, true);

  await getButton(page, 'Edit').click();
  await page.getByLabel('Date').fill(date);
  await getButton(page, 'Add set of Back squat').click();
  await getInput(page, 'Back squat, set 2: Reps').fill('3');
  await expectAccessible(page);
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, 'pending sync')).toBeVisible();
  await setAirplaneMode(page, false);

  await expect
    .poll(() => fetchLogs(athlete))
    .toMatchObject([{ date, syncState: 'synced', sets: [{ reps: 5 }, { reps: 3 }] }]);
});

test('leaving an unsaved edit asks first', async ({ page, server, athlete }) => {
  const { logId } = await putLog(athlete);
  await openApp(page, server, athlete, `/history/${logId}`);
  await getButton(page, 'Edit').click();
  await getInput(page, 'Notes').fill('Left knee was sore.');

  await getButton(page, 'Back').click();
  await getButton(page, 'Discard changes').click();

  await expect(getButton(page, 'Delete workout')).toBeVisible();
});

test('rival edits are shown side by side until one is kept', async ({ page, server, athlete }) => {
  const { logId, versionId } = await putLog(athlete);
  await openApp(page, server, athlete, `/history/${logId}`);
  await getButton(page, 'Edit').click();
  await putLog(athlete, { replaces: [versionId], sets: [{ ...SQUAT_SET, reps: 8 }] }, logId);
  await getInput(page, 'Back squat, set 1: Reps').fill('6');
  await getButton(page, 'Save').click();
  await expect(page.getByText('conflict', { exact: true })).toBeVisible();

  await getButton(page, 'Compare versions').click();
  await expect(page.getByText('Back squat, set 1100 kg × 6100 kg × 8')).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'Keep older').click();

  await expect
    .poll(() => fetchLogs(athlete))
    .toMatchObject([{ syncState: 'synced', sets: [{ reps: 8 }] }]);
});

test('a possible duplicate is flagged until one of the two is deleted', async ({
  page,
  server,
  athlete,
}) => {
  const planned = { enrollmentId: randomUUID(), plannedWorkoutId: 'legs' };
  await putLog(athlete, planned);
  await putLog(athlete, planned);
  await openApp(page, server, athlete, '/history');
  await expect(getButton(page, /possible duplicate/)).toHaveCount(2);
  await expectAccessible(page);

  await getButton(page, /possible duplicate/)
    .first()
    .click();
  await expectAccessible(page);
  await getButton(page, 'Delete workout').click();
  await getButton(page, 'Delete').click();

  await expect(getButton(page, /Legs synced 60 min/)).toHaveCount(1);
  await expect.poll(() => fetchLogs(athlete)).toHaveLength(1);
});

test('a rejected log shows the reason and syncs on Retry', async ({ page, server, athlete }) => {
  const { logId } = await putLog(athlete);
  await openApp(page, server, athlete, `/history/${logId}`);
  const error = { code: 'unprocessable', message: 'This load is not allowed.' };
  await getButton(page, 'Edit').click();
  await page.route(
    `${server.url}/logs/*`,
    (route) => route.fulfill({ status: 422, json: { error } }),
    { times: 1 },
  );
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText(error.message);

  await getButton(page, 'Retry').click();

  await expect(page.getByText('synced', { exact: true })).toBeVisible();
});

test('an older log keeps its totals offline and fetches its sets on reconnection', async ({
  page,
  server,
  athlete,
}) => {
  await putLog(athlete, { date: addDays(getToday(), -100) });
  await openApp(page, server, athlete, '/history');
  await getButton(page, /Legs synced/).waitFor();
  await setAirplaneMode(page, true);

  await getButton(page, /Legs synced/).click();
  await expect(page.getByText('360Load')).toBeVisible();
  await getButton(page, 'Try again').waitFor();
  await setAirplaneMode(page, false);

  await expect(page.getByText('100 kg × 5')).toBeVisible();
});

test('logs from before the phone’s cache page in and can be deleted', async ({
  page,
  server,
  athlete,
}) => {
  await putLog(athlete);
  await putLog(athlete, { date: addDays(getToday(), -900), title: 'First ever' });
  await Promise.all(
    Array.from({ length: LOG_PAGE_SIZE }, () =>
      putLog(athlete, { date: addDays(getToday(), -500) }),
    ),
  );
  await openApp(page, server, athlete, '/history');
  await getButton(page, 'Quick log').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(getButton(page, /First ever/)).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [0] });
  await getButton(page, /First ever/).click();
  await getButton(page, 'Delete workout').click();
  await getButton(page, 'Delete').click();

  await expect(page.getByRole('heading', { name: 'History' })).toBeVisible();
  await expect(getButton(page, /First ever/)).toBeHidden();
});

test('a watch recording fills in the blanks of a logged run', async ({ page, server, athlete }) => {
  const startedAt = new Date().toISOString();
  const figures = { durationSec: 3600, distanceM: 10_000, gainM: null, averageHr: 141 };
  const activity = {
    id: 'garmin:1',
    source: 'garmin',
    kind: 'run',
    date: getToday(),
    startedAt,
    ...figures,
  };
  await runUserWrite(server.db, athlete.id, (write) => putRecords(write, 'activities', [activity]));
  const { logId } = await putLog(athlete, {
    startedAt,
    sets: [{ movementId: 'run', isEndurance: true }],
  });
  await openApp(page, server, athlete, `/history/${logId}`);

  await getButton(page, 'Use these figures').click();

  await expect(
    page.getByText('10 km · 1:00:00 · 6:00 /km · 141 bpm', { exact: true }),
  ).toBeVisible();
});
