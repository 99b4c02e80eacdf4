import type { Page } from '@playwright/test';
import { expectAccessible } from '../../support/accessibility';
import { createAthlete, seedTraining } from '../../support/athlete';
import { getButton, openApp, setAirplaneMode } from '../../support/browser';
import { expect, test } from '../../support/browser-test';
import { getInput, getTick, openPlayer, seedWorkouts } from '../../support/player';
import { STEPS, createBlock, createWorkout } from '../../support/workouts';

const getVideo = (page: Page) => page.locator('video');

async function expectPlaybackToAdvance(page: Page) {
  const readTimeSec = () => getVideo(page).evaluate((video) => video.currentTime);
  const startTimeSec = await readTimeSec();
  await expect.poll(readTimeSec).toBeGreaterThan(startTimeSec + 0.2);
}

test.describe('from the player', () => {
  test.beforeEach(async ({ page, server, athlete }) => {
    await seedWorkouts(server, athlete, [createWorkout([createBlock([STEPS.squat])])]);
    await page.clock.install();
    await openPlayer(page, server, athlete);
  });

  test('watching a video leaves the workout’s sets and clock intact', async ({ page }) => {
    await getTick(page, 'Back squat, set 1').click();
    await getInput(page, 'Back squat, set 2: Load, kg').fill('97.5');
    await expect(page.getByRole('timer', { name: /^Rest, 2:/ })).toBeVisible();

    await getButton(page, 'Back squat video').click();
    await expectPlaybackToAdvance(page);
    await page.clock.fastForward('00:45');
    await getButton(page, 'Back').click();

    await expect(getTick(page, 'Back squat, set 1')).toBeChecked();
    await expect(getInput(page, 'Back squat, set 2: Load, kg')).toHaveValue('97.5');
    await expect(page.getByRole('timer', { name: /^Rest, 1:/ })).toBeVisible();
  });

  test('without signal, a missing video leaves the cues and a message', async ({ page }) => {
    await setAirplaneMode(page, true);
    await getButton(page, 'Back squat video').click();

    await expect(page.getByText('Video not available')).toBeVisible();
    await expect(page.getByRole('listitem').filter({ hasText: 'Hips below knees' })).toBeVisible();
    await expectAccessible(page);
  });

  test('a missing video plays on a retry once there is signal', async ({ page }) => {
    await setAirplaneMode(page, true);
    await getButton(page, 'Back squat video').click();
    await page.getByText('Video not available').waitFor();

    await setAirplaneMode(page, false);
    await getButton(page, 'Try again').click();

    await expectPlaybackToAdvance(page);
  });
});

test.describe('opened by a link', () => {
  test.beforeEach(({ page, server, athlete }) =>
    openApp(page, server, athlete, '/movement/deadlift'),
  );

  test('the clip plays muted and looping, as an animated demonstration', async ({ page }) => {
    await expectPlaybackToAdvance(page);

    await expect(page.getByRole('img', { name: 'Animated demonstration: Deadlift' })).toBeVisible();
    await expect(getVideo(page)).toHaveJSProperty('muted', true);
    await expect(getVideo(page)).toHaveJSProperty('loop', true);
    await expectAccessible(page);
  });

  test('the clip can be paused and resumed', async ({ page }) => {
    await getButton(page, 'Pause video').click();
    await expect(getVideo(page)).toHaveJSProperty('paused', true);

    await getButton(page, 'Play video').click();
    await expect(getVideo(page)).toHaveJSProperty('paused', false);
  });

  test('the clip can play at half speed', async ({ page }) => {
    await page.getByRole('checkbox', { name: 'Slow' }).click();

    await expect(getVideo(page)).toHaveJSProperty('playbackRate', 0.5);
  });

  test('a missing max leads to the screen that sets it', async ({ page }) => {
    await getButton(page, /^Your max Not set/i).click();

    await expect(page).toHaveURL(/\/maxes\/deadlift$/);
  });
});

test('the athlete’s own max is shown in their units', async ({ page, server }) => {
  const athlete = await createAthlete(server, { units: 'imperial' });
  await seedTraining(server, athlete);

  await openApp(page, server, athlete, '/movement/back-squat');

  await expect(getButton(page, /^Your max 308\.\d lb Tested/i)).toBeVisible();
});

test('an unknown movement is explained', async ({ page, server, athlete }) => {
  await openApp(page, server, athlete, '/movement/unknown');

  await expect(page.getByText('Movement not found')).toBeVisible();
});

test('a movement that could not be loaded offers a retry', async ({ page, server, athlete }) => {
  await page.route(`${server.url}/movements`, (route) => route.abort());
  await openApp(page, server, athlete, '/movement/deadlift');

  await expect(getButton(page, 'Try again')).toBeVisible();
  await expect(page.getByText('Movement not found')).toBeHidden();
});
