import { setPaidUntil } from '@muster/server/accounts/subscriptions';
import { expectAccessible } from '../../support/accessibility';
import { createAthlete } from '../../support/athlete';
import { getButton, setAirplaneMode } from '../../support/browser';
import { expect, test } from '../../support/browser-test';
import {
  chooseSessionRpe,
  fetchLogs,
  finishWorkout,
  getInput,
  getTick,
  getVisibleText,
  openPlayer,
  seedWorkouts,
} from '../../support/player';
import { STEPS, createBlock, createWorkout } from '../../support/workouts';

const WORKOUT = createWorkout([createBlock([STEPS.squat, STEPS.pushUp])]);

test.describe('in kilograms', () => {
  test.beforeEach(async ({ page, server, athlete }) => {
    await seedWorkouts(server, athlete, [WORKOUT], { dayCount: 8 });
    await page.clock.install();
    await openPlayer(page, server, athlete);
  });

  test('a tick logs the set, starts the rest and can be undone', async ({ page }) => {
    await getTick(page, 'Back squat, set 1').click();
    await expect(page.getByRole('timer', { name: /^Rest, 2:[23]/ })).toBeVisible();
    await expect(getVisibleText(page, '1 of 5 sets')).toBeVisible();
    await expectAccessible(page);

    await getTick(page, 'Back squat, set 1').click();
    await expect(page.getByRole('timer')).toBeHidden();
  });

  test('last time’s figures are copied by a tap, and the plates follow', async ({ page }) => {
    await getButton(page, 'Use last time’s 102.5 × 5').first().click();

    await expect(getInput(page, 'Back squat, set 3: Load, kg')).toHaveValue('102.5');
    await expect(page.getByText('Each side: 25 + 15 + 1.25')).toBeVisible();
  });

  test('an invalid figure is explained, blocks the tick and does not block a relaunch', async ({
    page,
  }) => {
    await getInput(page, 'Back squat, set 1: Reps').fill('5x');
    await getTick(page, 'Back squat, set 1').click();
    await expect(page.getByRole('alert')).toHaveText('Reps must be a whole number up to 1,000.');

    await page.reload();
    await expect(getTick(page, 'Back squat, set 1')).not.toBeChecked();
  });

  test('swapped, added and skipped work is logged as it was done', async ({ page, athlete }) => {
    await getTick(page, 'Back squat, set 1').click();
    await getButton(page, 'Back squat options').click();
    await expectAccessible(page);
    await getButton(page, /^Swap movement/).click();
    await getInput(page, 'Search movements').fill('front');
    await expectAccessible(page);
    await getButton(page, 'Front squat').click();
    await page.getByPlaceholder('choose load').first().fill('62,5');
    await getTick(page, 'Front squat, set 1').click();
    await getButton(page, 'Front squat options').click();
    await getButton(page, /^Skip movement/).click();
    await getButton(page, 'Add set of Push-up').click();
    await getTick(page, 'Push-up, set 3').click();
    await finishWorkout(page);

    await expect
      .poll(async () => (await fetchLogs(athlete)).at(-1).sets)
      .toMatchObject([
        { movementId: 'back-squat', loadKg: 105 },
        { movementId: 'front-squat', loadKg: 62.5 },
        { movementId: 'push-up', reps: 10 },
      ]);
  });

  test('an estimate that would lower the max asks first and leaves the open sets alone', async ({
    page,
  }) => {
    await getTick(page, 'Back squat, set 1').click();
    await getButton(page, 'Save 122.5 kg as your Back squat max').click();
    await expectAccessible(page);
    await getButton(page, 'Lower it to 122.5 kg').click();

    await expect(page.getByText('Your max', { exact: true })).toBeVisible();
    await expect(getInput(page, 'Back squat, set 2: Load, kg')).toHaveValue('105');
  });

  test('a lowered workout is resumed from its bar', async ({ page }) => {
    await getTick(page, 'Back squat, set 1').click();
    await getButton(page, 'Lower the workout').click();
    await expectAccessible(page);
    await getButton(page, 'Resume Test workout').click();

    await expect(getTick(page, 'Back squat, set 1')).toBeChecked();
  });

  test('discarding asks first and leaves the workout in the plan', async ({ page }) => {
    await getButton(page, 'Finish').click();
    await expectAccessible(page);
    await getButton(page, 'Discard workout').click();
    await getButton(page, 'Discard').click();

    await expect(getButton(page, 'Start workout')).toBeVisible();
  });

  test('a Finish on the next morning offers the time up to the last set', async ({ page }) => {
    await page.clock.fastForward('40:00');
    await getTick(page, 'Back squat, set 1').click();
    await page.clock.fastForward('15:00:00');
    await getButton(page, 'Finish').click();

    await expect(getInput(page, 'Minutes')).toHaveValue('40');
  });

  test('logging the unticked sets adds their planned time', async ({ page }) => {
    await getButton(page, 'Finish').click();

    await page.getByRole('switch', { name: /^Also log/ }).click();

    await expect(getInput(page, 'Minutes')).toHaveValue('15');
  });

  test('a long duration is queried and then saved in full', async ({ page }) => {
    await getButton(page, 'Finish').click();
    await chooseSessionRpe(page, 4);
    await getInput(page, 'Minutes').fill('900');
    await getButton(page, 'Save workout').click();
    await expect(page.getByRole('heading', { name: 'Was it really 15 h?' })).toBeVisible();
    await getButton(page, 'Yes, save it').click();

    await expect(page.getByText('3,600Load')).toBeVisible();
  });

  test('a workout is finished and synced after the subscription lapses', async ({
    page,
    server,
    athlete,
  }) => {
    await getTick(page, 'Back squat, set 1').click();
    await setPaidUntil(server.db, [athlete.email], new Date(0));
    await setAirplaneMode(page, true);
    await Promise.all([page.waitForResponse('**/changes?*'), setAirplaneMode(page, false)]);

    await getTick(page, 'Back squat, set 2').click();
    await getButton(page, 'Lower the workout').click();
    await expect(getButton(page, /^Restore/)).toBeVisible();
    await getButton(page, 'Resume Test workout').click();
    await finishWorkout(page);

    await page.goto(`${server.url}/app/history`);
    await getButton(page, /Test workout synced/).click();
    await expect(page.getByText('2 sets of 105 kg × 5')).toBeVisible();
  });
});

test('a record in pounds is highlighted and reads back as typed', async ({ page, server }) => {
  const athlete = await createAthlete(server, { units: 'imperial' });
  await seedWorkouts(server, athlete, [WORKOUT]);
  await openPlayer(page, server, athlete);

  await getInput(page, 'Back squat, set 1: Load, lb').fill('277.5');
  await getTick(page, 'Back squat, set 1').click();
  await finishWorkout(page);
  await expect(page.getByText('RecordEstimated max 323.8 lb from 277.5 × 5')).toBeVisible();
  await expectAccessible(page);

  await getButton(page, 'Edit').click();
  await getButton(page, 'Save').click();
  await getButton(page, 'Edit').click();
  await expect(getInput(page, 'Back squat, set 1: Load, lb')).toHaveValue('277.5');
});
