import { seedTraining } from '../../support/athlete';
import { getButton, setAirplaneMode } from '../../support/browser';
import { expect, test } from '../../support/browser-test';
import { fetchLogs, finishWorkout, getInput, getTick, openPlayer } from '../../support/player';

test.beforeEach(async ({ page, server, athlete }) => {
  await seedTraining(server, athlete);
  await openPlayer(page, server, athlete);
  await getButton(page, /^A Back squat/).click();
});

test('3. Load from max, in the player', async ({ page }) => {
  await expect(page.getByText('75% of 140 kg')).toBeVisible();
  await expect(getInput(page, 'Back squat, set 1: Load, kg')).toHaveValue('105');
});

test('4. Offline logging', async ({ page, athlete }) => {
  await setAirplaneMode(page, true);
  await getTick(page, 'Back squat, set 1').click();
  await finishWorkout(page);
  await getButton(page, 'Done').click();
  await expect(getButton(page, /Legs and short ruck pending sync/)).toBeVisible();

  await setAirplaneMode(page, false);

  await expect(getButton(page, /Legs and short ruck synced/)).toBeVisible();
  expect(await fetchLogs(athlete)).toMatchObject([{ sets: [{ loadKg: 105, reps: 5 }] }]);
});

test('5. Estimated max', async ({ page }) => {
  await getInput(page, 'Back squat, set 1: Load, kg').fill('100');
  await getInput(page, 'Back squat, set 1: Reps').fill('5');
  await getTick(page, 'Back squat, set 1').click();

  await expect(page.getByText('Estimated max 116.7 kg')).toBeVisible();
  await expect(getButton(page, 'Save 116.7 kg as your Back squat max')).toBeVisible();
});
