import { addDays } from '@muster/core/lib/dates';
import { getToday } from '../../support/athlete';
import { getButton, openApp, setAirplaneMode } from '../../support/browser';
import { expect, test } from '../../support/browser-test';
import { fetchLogs, finishWorkout, getInput, getTick, seedWorkouts } from '../../support/player';
import { STEPS, createBlock, createWorkout } from '../../support/workouts';

const DAY_COUNT = 14;
const POWER_LOSS_DAYS = [3, 9];

test('two weeks in the field end with every set on the server, once', async ({
  page,
  server,
  athlete,
}) => {
  test.slow();
  const firstDate = addDays(getToday(), -DAY_COUNT);
  const days = Array.from({ length: DAY_COUNT }, (_, index) => ({
    date: addDays(firstDate, index),
    loadKg: 80 + index,
  }));
  const workouts = days.map(() => createWorkout([createBlock([{ ...STEPS.squat, sets: 2 }])]));
  await seedWorkouts(server, athlete, workouts, { today: firstDate });
  await page.clock.install({ time: `${firstDate}T06:00` });
  await openApp(page, server, athlete);
  await getButton(page, 'Start workout').waitFor();
  await setAirplaneMode(page, true);

  for (const [dayIndex, { date, loadKg }] of days.entries()) {
    await page.clock.setSystemTime(`${date}T07:00`);
    await page.clock.fastForward('01:00');
    await getButton(page, 'Start workout').click();
    await getInput(page, 'Back squat, set 1: Load, kg').fill(String(loadKg));
    await getTick(page, 'Back squat, set 1').click();
    if (POWER_LOSS_DAYS.includes(dayIndex)) {
      await page.goto(`${server.url}/app/`);
      await getButton(page, 'Resume workout').click();
    }
    await getTick(page, 'Back squat, set 2').click();
    await finishWorkout(page);
    await getButton(page, 'Done').click();
  }
  await page.reload();
  await expect(getButton(page, /Test workout pending sync/)).toBeVisible();
  expect(await fetchLogs(athlete)).toEqual([]);

  await setAirplaneMode(page, false);

  await expect(getButton(page, /Test workout synced/)).toBeVisible();
  expect(await fetchLogs(athlete)).toMatchObject(
    days.map(({ date, loadKg }) => ({ date, sets: [{ loadKg }, { loadKg }] })),
  );
});
