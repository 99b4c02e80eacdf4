import { addDays, formatLongDate, getTrailingRange, listDates } from '@muster/core/lib/dates';
import { expectAccessible } from '../../support/accessibility';
import { getToday, seedTraining } from '../../support/athlete';
import { getButton, openApp, setAirplaneMode } from '../../support/browser';
import { expect, test } from '../../support/browser-test';

test('an amber day shows planned and adjusted figures, and why', async ({
  page,
  server,
  athlete,
}) => {
  await seedTraining(server, athlete, { band: 'amber' });

  await openApp(page, server, athlete);

  await expect(
    page.getByText('Your HRV is lower than usual, so today has 20% fewer sets and 10% less load.'),
  ).toBeVisible();
  await expect(page.getByLabel('Planned: 5×5 · 105 kg')).toBeVisible();
  await expect(page.getByText(/WHOOP · synced \d\d:\d\d/)).toBeVisible();
  await expectAccessible(page);
});

test('a red day swaps in the recovery workout', async ({ page, server, athlete }) => {
  await seedTraining(server, athlete, { band: 'red' });

  await openApp(page, server, athlete);

  await expect(page.getByTestId('workout-card')).toContainText('today is a recovery session');
  await expect(page.getByTestId('workout-card')).not.toContainText('Back squat');
});

test('an override of the adjustment survives a restart', async ({ page, server, athlete }) => {
  await seedTraining(server, athlete, { band: 'red' });
  await openApp(page, server, athlete);
  await getButton(page, 'Change').click();
  await expectAccessible(page);

  await page.getByRole('radio', { name: /As written/ }).click();
  await expect(page.getByText('You chose “As written” in place of “Recovery”.')).toBeVisible();
  await page.reload();

  await expect(page.getByText('5×5 · 105 kg')).toBeVisible();
});

test('offline, the seventh morning entered by hand gives a score and adjusts the workout', async ({
  page,
  server,
  athlete,
}) => {
  await seedTraining(server, athlete);
  const dates = listDates(getTrailingRange(addDays(getToday(), -1), 6));
  await athlete.request('PUT', '/metrics', {
    items: dates.map((date) => ({ date, source: 'manual', sleepMinutes: 450 })),
  });
  await openApp(page, server, athlete);
  await expect(page.getByTestId('workout-card')).toBeVisible();
  await setAirplaneMode(page, true);
  await page.reload();
  await expect(page.getByText('Day 6 of 7')).toBeVisible();

  await getButton(page, 'Enter this morning').click();
  await page.getByLabel('Sleep, hours').fill('4,5');
  await expectAccessible(page);
  await getButton(page, 'Save').click();

  await expect(page.getByRole('img', { name: 'Readiness 56, amber' })).toBeVisible();
  await expect(page.getByText('Scored from sleep only.')).toBeVisible();
  await expect(page.getByText('4×5 · 95 kg')).toBeVisible();
});

test('a morning entry names the value that cannot be right', async ({ page, server, athlete }) => {
  await openApp(page, server, athlete, '/morning');

  await page.getByLabel('Resting pulse').fill('520');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('alert')).toHaveText('Resting heart rate must be from 20 to 200.');
});

test('an empty morning entry is refused until it has any value', async ({
  page,
  server,
  athlete,
}) => {
  await openApp(page, server, athlete, '/morning');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Enter your sleep, resting pulse or HRV.');

  await page.getByLabel('Resting pulse').fill('52');

  await expect(page.getByRole('alert')).toBeHidden();
});

test("at midnight, yesterday's score gives way to the new day", async ({
  page,
  server,
  athlete,
}) => {
  const today = getToday();
  await seedTraining(server, athlete, { today, band: 'green' });
  await page.clock.install({ time: new Date(`${today}T23:50`) });
  await openApp(page, server, athlete);
  await expect(page.getByRole('img', { name: /green/ })).toBeVisible();

  await page.clock.fastForward('11:00');

  await expect(page.getByText(formatLongDate(addDays(today, 1)))).toBeVisible();
  await expect(page.getByText('Nothing yet from last night')).toBeVisible();
});
