import { expectAccessible } from '../../support/accessibility';
import { getToday, seedTraining } from '../../support/athlete';
import { getButton, openApp } from '../../support/browser';
import { expect, test } from '../../support/browser-test';

const FIGURES = { durationSec: 3900, distanceM: 6100, gainM: 85, averageHr: 128 };

function createHike(source: string) {
  const date = getToday();
  const startedAt = new Date(`${date}T06:00`).toISOString();
  return { id: `${source}:1`, source, kind: 'hike', date, startedAt, ...FIGURES };
}

async function listLogs(athlete) {
  const { body } = await athlete.request('GET', `/logs?from=${getToday()}&to=${getToday()}`);
  return body.items;
}

async function saveWithRpe(page, sessionRpe: number) {
  await page.getByRole('radio', { name: `RPE ${sessionRpe}` }).click();
  await getButton(page, 'Save').click();
}

test.beforeEach(async ({ page, server, athlete }) => {
  await seedTraining(server, athlete);
  const items = [createHike('garmin'), createHike('apple_health')];
  await athlete.request('PUT', '/activities', { items });
  await openApp(page, server, athlete);
});

test('an outing from two sources becomes one log', async ({ page, athlete }) => {
  await getButton(page, /^Log: Hike · 6.1 km/).click();
  await expectAccessible(page);

  await saveWithRpe(page, 5);

  await expect(page.getByTestId('recorded-activities')).toBeHidden();
  await expect
    .poll(() => listLogs(athlete))
    .toMatchObject([
      { activityId: 'garmin:1', load: 325, sets: [{ isEndurance: true, ...FIGURES }] },
    ]);
});

test('an outing can fill in the planned workout', async ({ page, athlete }) => {
  await getButton(page, /^Log: Hike/).click();

  await page.getByRole('radio', { name: /Marks your planned workout as done/ }).click();
  await saveWithRpe(page, 6);

  const expectedSet = { movementId: 'ruck', packKg: expect.any(Number), ...FIGURES };
  await expect
    .poll(() => listLogs(athlete))
    .toMatchObject([{ plannedWorkoutId: expect.any(String), sets: [expectedSet] }]);
});

test('an outing is not saved without an RPE', async ({ page }) => {
  await getButton(page, /^Log: Hike/).click();

  await getButton(page, 'Save').click();

  await expect(page.getByRole('alert')).toHaveText('Choose how hard it felt, from 1 to 10.');
});

test('a hidden outing stays hidden after a restart', async ({ page }) => {
  await getButton(page, /^Hide: Hike/).click();
  await expectAccessible(page);
  const savePromise = page.waitForResponse('**/activity-dismissals');
  await getButton(page, 'Hide it').click();
  await savePromise;

  await page.reload();

  await expect(page.getByTestId('workout-card')).toBeVisible();
  await expect(page.getByTestId('recorded-activities')).toBeHidden();
});
