import type { Page } from '@playwright/test';
import { expectAccessible } from '../../support/accessibility';
import { getButton } from '../../support/browser';
import { test as browserTest, expect } from '../../support/browser-test';
import {
  finishWorkout,
  getInput,
  getVisibleText,
  openPlayer,
  seedWorkouts,
} from '../../support/player';
import { STEPS, createBlock, createWorkout } from '../../support/workouts';

const test = browserTest.extend({
  startWorkout: ({ page, server, athlete }, provide) =>
    provide(async (blocks, workoutFields) => {
      await seedWorkouts(server, athlete, [createWorkout(blocks, workoutFields)]);
      await page.clock.install();
      await openPlayer(page, server, athlete);
    }),
});

function getClockFace(page: Page, name: RegExp) {
  return page.getByRole('img', { name });
}

test('guided intervals show the current and next step, and log their totals', async ({
  page,
  startWorkout,
}) => {
  await startWorkout([createBlock([STEPS.hillRepeats])]);
  await getButton(page, 'Start clock').click();
  await page.clock.fastForward('16:01');
  await expect(
    getClockFace(page, /^Uphill hike · 3 of 5, 1:\d\d, then 3:00 recovery$/),
  ).toBeVisible();
  await expect(page.getByText('Zone 4a few words')).toBeVisible();
  await expectAccessible(page);

  await page.clock.fastForward('20:00');
  await getInput(page, 'Uphill hike: Avg HR').fill('162');
  await getButton(page, 'Done').click();

  await expect(page.getByText('5 repeats · 20:00 · 225 m up · 16 kg pack · 162 bpm')).toBeVisible();
});

test('an EMOM is at the right minute after the app is killed', async ({
  page,
  server,
  startWorkout,
}) => {
  await startWorkout([
    createBlock([STEPS.pushUp, STEPS.swing], {
      format: 'circuit',
      clock: { type: 'emom', durationSec: 600 },
    }),
  ]);
  await getButton(page, 'Start EMOM 10 min').click();

  await page.goto(`${server.url}/app/favicon.ico`);
  await page.clock.fastForward('05:11');
  await page.goto(`${server.url}/app/workout`);

  await expect(getClockFace(page, /^Kettlebell swing · 6 of 10, 0:/)).toBeVisible();
});

test('an AMRAP logs its rounds', async ({ page, startWorkout }) => {
  await startWorkout([createBlock([STEPS.pushUp], { clock: { type: 'amrap', durationSec: 600 } })]);
  await getButton(page, 'Start AMRAP 10 min').click();
  await getButton(page, '+1 round').click({ clickCount: 3 });
  await expectAccessible(page);
  await page.clock.fastForward('11:00');
  await finishWorkout(page);

  await expect(page.getByText('AMRAP 10:00 · 3 rounds')).toBeVisible();
});

test('a clock of the athlete’s own holds its time while paused', async ({ page, startWorkout }) => {
  await startWorkout([createBlock([STEPS.pushUp])]);
  await getButton(page, 'Clocks').click();
  await page.getByRole('radio', { name: 'Countdown' }).click();
  await getInput(page, 'Time, minutes').fill('8');
  await expectAccessible(page);
  await getButton(page, 'Start').click();

  await page.clock.fastForward('01:01');
  await getButton(page, 'Pause').click();
  await page.clock.fastForward('30:00');
  await getButton(page, 'Show sets').click();

  await expect(page.getByRole('timer', { name: /^Countdown, 6:/ })).toBeVisible();
});

test('a test’s time shows its pace, becomes a benchmark and can be corrected', async ({
  page,
  startWorkout,
}) => {
  await startWorkout([createBlock([STEPS.ruck])], { isTest: true, benchmarkName: '4 km ruck' });
  await getInput(page, 'Ruck time, minutes').fill('38');
  await expect(page.getByText('Pace 9:30 /km')).toBeVisible();
  await expectAccessible(page);
  await finishWorkout(page);
  await expect(page.getByText('4 km ruck: 38:00')).toBeVisible();

  await getButton(page, 'Edit').click();
  await getInput(page, 'Ruck time, minutes').fill('36');
  await getButton(page, 'Save').click();

  await expect(getVisibleText(page, '4 km ruck: 36:00')).toBeVisible();
});
