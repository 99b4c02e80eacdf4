import { expectAccessible } from '../../support/accessibility';
import { getButton, openApp, openTab, setAirplaneMode } from '../../support/browser';
import { expect, test } from '../../support/browser-test';
import { dragFinger, formatDaysAgo, getChart, putLog, putNights, tapFirstValue } from './support';

test.use({ hasTouch: true });

/** From sleep alone, the score is the percentage of 480 minutes. */
function createNights(count: number, score: number) {
  return Array(count).fill({ sleepMinutes: (480 * score) / 100 });
}

/** Newest first: 30 days with a gap of 5, then 70 days more. */
const NIGHTS_WITH_GAP = [
  ...createNights(7, 90),
  ...Array(5).fill(null),
  ...createNights(3, 25),
  ...createNights(15, 50),
  ...createNights(70, 75),
];

/** A week at 45 ms, after 30 days that alternate between 56 and 64 ms. */
const LOW_HRV_NIGHTS = [
  ...Array(7).fill(45),
  ...Array.from({ length: 30 }, (_, index) => (index % 2 ? 56 : 64)),
].map((hrvMs) => ({ hrvMs, restingHr: 50, sleepMinutes: 480 }));

test('without data, every section says what to do next', async ({ page, server, athlete }) => {
  await openApp(page, server, athlete, '/progress');

  await expect(getButton(page, 'Connect a wearable')).toBeVisible();
  await expectAccessible(page);
  await openTab(page, 'Load');
  await expect(getButton(page, 'Go to Today')).toBeVisible();
  await openTab(page, 'Lifts');
  await expect(getButton(page, 'Add a max')).toBeVisible();
  await openTab(page, 'Benchmarks');
  await expect(getButton(page, 'Add a time')).toBeVisible();
});

test('the seventh morning gives a chart with one score', async ({ page, server, athlete }) => {
  await putNights(athlete, createNights(7, 75));

  await openApp(page, server, athlete, '/progress');

  await expect(getChart(page, '1 green, 0 amber, 0 red and 29 unknown')).toBeVisible();
  await expect(page.getByTestId('readiness-trend')).toContainText(/75\s*30-day average/);
});

test.describe('with a gap in the nights', () => {
  test.beforeEach(async ({ page, server, athlete }) => {
    await putNights(athlete, NIGHTS_WITH_GAP);
    await openApp(page, server, athlete, '/progress');
  });

  test('the 30-day figures leave out the gap', async ({ page }) => {
    await expect(getChart(page, '7 green, 15 amber, 3 red and 5 unknown')).toBeVisible();
    // (7 × 90 + 3 × 25 + 15 × 50) / 25 = 58.2
    await expect(page.getByTestId('readiness-trend')).toContainText(/58\s*30-day average/);
    await expect(page.getByText('Last 7 days: 90, which is 32 higher')).toBeVisible();
  });

  test('90 days are shown after a launch without signal', async ({ page }) => {
    await page.waitForFunction(() => JSON.stringify(localStorage).includes('sleepMinutes'));
    await setAirplaneMode(page, true);
    await page.reload();

    await openTab(page, '90 days');

    await expect(getChart(page, '67 green, 15 amber, 3 red and 5 unknown')).toBeVisible();
    // (1,455 + 60 × 75) / 85 = 70.06
    await expect(page.getByTestId('readiness-trend')).toContainText(/70\s*90-day average/);
  });

  test('sleep shows the shortfall of the week', async ({ page }) => {
    // Seven nights of 432 minutes are 7 × 48 = 336 minutes short.
    await expect(page.getByTestId('sleep-week')).toContainText(/5:36 h\s*Short of 8 h/);
  });

  test('tapping a day opens why it had its score', async ({ page }) => {
    await tapFirstValue(getChart(page, 'Readiness over 30 days'));

    await expect(page.getByRole('heading', { name: 'Why 50?' })).toBeVisible();
    await expect(page).toHaveURL(new RegExp(`date=${formatDaysAgo(29)}`));
  });

  test('dragging across a chart shows the value under the finger', async ({ page }) => {
    await dragFinger(getChart(page, 'Readiness over 30 days'), { x: 160, y: 0 });

    await expect(page.getByText(`${formatDaysAgo(0, 'D MMM')}: 90, green`)).toBeVisible();
  });

  test('dragging up from a chart scrolls the page', async ({ page }) => {
    await dragFinger(getChart(page, 'Readiness over 30 days'), { x: 0, y: -200 });

    await expect(page.getByText('30-day average')).not.toBeInViewport();
    await expect(page.getByTestId('sleep-week')).toBeInViewport();
  });
});

test.describe('with a week of low HRV', () => {
  test.beforeEach(({ athlete }) => putNights(athlete, LOW_HRV_NIGHTS));

  test('each 7-day mean is compared with its range', async ({ page, server, athlete }) => {
    await openApp(page, server, athlete, '/progress');

    await expect(page.getByTestId('hrvMs-trend')).toContainText(
      /Below your range\s*45 ms\s*7-day average\s*56–64 ms/,
    );
    await openTab(page, 'Resting HR');
    await expect(page.getByTestId('restingHr-trend')).toContainText(/In your range\s*50 bpm/);
    await expectAccessible(page);
  });

  test('one sign puts no notice on Today', async ({ page, server, athlete }) => {
    await openApp(page, server, athlete, '/progress');
    await expect(page.getByText('One sign to watch')).toBeVisible();

    await openTab(page, 'Today');

    await expect(page.getByTestId('readiness-card')).toBeVisible();
    await expect(page.getByText('Fatigue is building')).toBeHidden();
  });

  test('high load as well puts a notice on Today', async ({ page, server, athlete }) => {
    await putLog(athlete, 28, { durationMin: 100, sessionRpe: 6 });
    await putLog(athlete, 2, { durationMin: 100, sessionRpe: 6 });

    await openApp(page, server, athlete);

    // 600 in the last week, against 1,200 / 4.
    const notice = getButton(page, /^Fatigue is building/);
    await expect(notice).toContainText('Your load is 2 times your usual week.');
    await expect(notice).toContainText('HRV averages 45 ms, below your usual 56–64.');
    await expect(notice).toContainText('take the next two days easy');
    await expectAccessible(page);
    await notice.click();
    await expect(page.getByTestId('fatigue-watch')).toContainText('Fatigue is building');
  });
});
