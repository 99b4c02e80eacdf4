import { getTrailingRange, listDates } from '@muster/core/lib/dates';
import { getToday, seedTraining } from '../../support/athlete';
import { openApp } from '../../support/browser';
import { expect, test } from '../../support/browser-test';

test.beforeEach(({ server, athlete }) => seedTraining(server, athlete));

test('1. Readiness with no wearable', async ({ page, server, athlete }) => {
  await openApp(page, server, athlete);

  await expect(page.getByRole('img', { name: 'Readiness unknown' })).toBeVisible();
  await expect(page.getByTestId('workout-card')).toContainText('As written');
  await expect(page.getByTestId('workout-card')).toContainText('Back squat5×5');
});

test('2. Amber adjustment', async ({ page, server, athlete }) => {
  const night = { source: 'whoop', hrvMs: 60, restingHr: 50, sleepMinutes: 240 };
  const items = listDates(getTrailingRange(getToday(), 10)).map((date) => ({ date, ...night }));
  await athlete.request('PUT', '/metrics', { items });

  await openApp(page, server, athlete);

  await expect(page.getByRole('img', { name: 'Readiness 50, amber' })).toBeVisible();
  await expect(page.getByTestId('workout-card')).toContainText('20% fewer sets');
  await expect(page.getByText('4×5 · 95 kg')).toBeVisible();
});

test('3. Load from max', async ({ page, server, athlete }) => {
  await openApp(page, server, athlete);

  await expect(page.getByTestId('workout-card')).toContainText('Back squat5×5 · 105 kg');
});
