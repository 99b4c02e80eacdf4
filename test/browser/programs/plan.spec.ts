import { expectAccessible } from '../../support/accessibility';
import { getButton, openApp } from '../../support/browser';
import { expect, test as browserTest } from '../../support/browser-test';
import { MONDAY, createBenchmark, seedProgress } from '../../support/programs';
import { chooseProgramOption, getHeading, getRow, getWeekRows, startClock } from './plan-page';

/** `openPlan` enrolls the athlete in the ruck program from `MONDAY`, and opens the app on `today`. */
const test = browserTest.extend({
  async openPlan({ page, server, athlete }, provide) {
    await provide(async ({ today = MONDAY, route = '/train', ...progress } = {}) => {
      await seedProgress(athlete, 'twelve-mile-ruck', progress);
      await startClock(page, today);
      await openApp(page, server, athlete, route);
    });
  },
});

test('the plan shows what is done and what is left of the week', async ({ page, openPlan }) => {
  await openPlan({ today: '2027-01-07', doneCount: 2 });

  await expect(getWeekRows(page)).toHaveText([
    /MonLegs and short ruckDone/,
    /TueEasy runDone/,
    /ThuUpper body and trunk/,
    /Sat4-mile ruck testTest/,
  ]);
  await expectAccessible(page);
});

test('a skipped workout can be restored', async ({ page, openPlan }) => {
  await openPlan({ route: '/weeks-ahead' });
  await getWeekRows(page).first().click();
  await getButton(page, 'Skip').click();
  await expect(getWeekRows(page).first()).toContainText('MonEasy run');
  await expectAccessible(page);

  await getButton(page, 'Restore Legs and short ruck').click();

  await expect(getWeekRows(page).first()).toContainText('MonLegs and short ruck');
});

test('skipping a test asks first', async ({ page, openPlan }) => {
  await openPlan();
  await getRow(page, '4-mile ruck test').click();

  await getButton(page, 'Skip').click();

  await expect(getButton(page, 'Skip anyway')).toBeVisible();
  await expectAccessible(page);
});

test('changing the training days lays the week out again', async ({ page, openPlan }) => {
  await openPlan();
  await chooseProgramOption(page, 'Days and event date');
  await page.getByRole('checkbox', { name: 'Tuesday' }).click();
  await page.getByRole('checkbox', { name: 'Sunday' }).click();
  await expectAccessible(page);

  await getButton(page, 'Save').click();

  await expect(getWeekRows(page)).toHaveText([/^Mon/, /^Thu/, /^Sat/, /^Sun/]);
});

test('after a midweek start, the long day can be moved to the weekend', async ({
  page,
  openPlan,
}) => {
  await openPlan({ today: '2027-01-06', startDate: '2027-01-06' });
  await expect(page.getByText('Your long day now falls on Mondays')).toBeVisible();

  await getButton(page, 'Move it to Saturdays').click();

  await expect(getWeekRows(page).last()).toContainText('Sat4-mile ruck test');
});

test('an event that is too soon is explained and can be moved', async ({ page, openPlan }) => {
  await openPlan({ eventDate: '2027-01-16' });
  await expect(page.getByText('Not enough days')).toBeVisible();

  await getButton(page, 'Move the event to Sat 27 Mar').click();

  await expect(page.getByTestId('goal-card')).toContainText('27 Mar');
});

test('an event date is set from the goal card', async ({ page, openPlan }) => {
  await openPlan();
  await getButton(page, 'Set your days and event').click();
  await page.getByRole('switch', { name: 'Train for a date' }).click();
  await page.getByLabel('Event date', { exact: true }).fill('2027-03-25');

  await getButton(page, 'Save').click();

  await expect(page.getByTestId('goal-card')).toContainText('25 Mar');
});

test('Today warns when the event is too soon', async ({ page, openPlan }) => {
  await openPlan({ eventDate: '2027-01-16', route: '/' });

  await expect(page.getByText('Not enough days')).toBeVisible();
});

test('Today leads to the max that a load is waiting for', async ({ page, openPlan }) => {
  await openPlan({ route: '/' });

  await getRow(page, 'Add your Back squat max').click();

  await expect(getHeading(page, 'Back squat')).toBeVisible();
});

test('Today shows the pace that a test has set', async ({ page, athlete, openPlan }) => {
  const items = [
    createBenchmark({ kind: 'ruck', distanceM: 6437, packKg: 12, valueSec: 3600, date: MONDAY }),
  ];
  await athlete.request('PUT', '/benchmarks', { items });

  await openPlan({ route: '/' });

  await expect(page.getByTestId('workout-card')).toContainText(/kg · \d+:\d\d \/km/);
});

test('after a week without training, Today offers to step back', async ({ page, openPlan }) => {
  await openPlan({ today: '2027-02-01', doneCount: 12, route: '/' });
  await expect(page.getByTestId('workout-card')).toContainText('Week 4, day 1');

  await getButton(page, 'Step back').click();

  await expect(page.getByTestId('workout-card')).toContainText('Week 3, day 1');
  await expect(getButton(page, 'Step back')).toBeHidden();
});

test('a finished program ends with first test against last', async ({
  page,
  athlete,
  openPlan,
}) => {
  const items = [
    createBenchmark({ name: '4-mile ruck', date: '2027-01-09', valueSec: 3780 }),
    createBenchmark({ name: '4-mile ruck', date: '2027-03-20', valueSec: 3450 }),
    createBenchmark({ name: '12-mile ruck', date: '2027-03-27', valueSec: 10_620 }),
  ];
  await athlete.request('PUT', '/benchmarks', { items });

  await openPlan({ today: '2027-03-28', doneCount: 48 });

  const comparison = page.getByTestId('comparison-card');
  await expect(comparison).toContainText('From 1:03:00 · 5:30 faster');
  await expect(comparison).toContainText('3:00 inside the standard of 3:00:00');
  await expect(getRow(page, /Recommended/)).toBeVisible();
});

test('finishing early keeps the results within reach', async ({ page, openPlan }) => {
  await openPlan({ today: '2027-01-07', doneCount: 2 });
  await chooseProgramOption(page, 'Finish early');
  await getButton(page, 'Finish program').click();
  await getHeading(page, 'Your results').waitFor();
  await expectAccessible(page);

  await getButton(page, 'Back').click();

  await expect(getRow(page, 'Twelve-Mile Ruck 7 Jan 2027')).toBeVisible();
});
