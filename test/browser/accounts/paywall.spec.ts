import { randomUUID } from 'node:crypto';
import { setPaidUntil } from '@muster/server/accounts/subscriptions';
import dayjs from 'dayjs';
import { expectAccessible } from '../../support/accessibility';
import { endSubscription } from '../../support/accounts';
import { createAthlete, seedTraining } from '../../support/athlete';
import { getButton, openApp, setAirplaneMode } from '../../support/browser';
import { expect, test } from '../../support/browser-test';
import { getToggle } from '../../support/devices';
import { fetchLogs, finishWorkout, openPlayer } from '../../support/player';
import { createLogVersion } from '../../support/records';
import { linkVendor } from '../../support/vendors';
import { getHeading, openRow } from './locators';

test.describe('a lapsed subscriber', () => {
  test.beforeEach(({ server, athlete }) => endSubscription(server, athlete));

  test('who pays again keeps their profile and program', async ({ page, server, athlete }) => {
    await seedTraining(server, athlete);
    await openApp(page, server, athlete);

    await page.getByRole('radio', { name: 'Monthly' }).click();
    await getButton(page, 'Subscribe').click();

    await expect(page.getByTestId('workout-card')).toContainText('Back squat');
  });

  test("finds an administrator's grant with Restore", async ({ page, server, athlete }) => {
    await openApp(page, server, athlete);
    await getButton(page, 'Restore').click();
    await expect(page.getByRole('alert')).toContainText('No active subscription');
    await expectAccessible(page);

    await setPaidUntil(server.db, [athlete.email], new Date('2099-01-01'));
    await getButton(page, 'Restore').click();

    await expect(getHeading(page, 'Today')).toBeVisible();
  });

  test('who follows a link to a gated screen gets the paywall', async ({
    page,
    server,
    athlete,
  }) => {
    await openApp(page, server, athlete, '/readiness');

    await expect(getHeading(page, 'Subscription ended')).toBeVisible();
  });

  test('can read their logs', async ({ page, server, athlete }) => {
    const sets = [{ movementId: 'deadlift', movementName: 'Deadlift', reps: 5, loadKg: 150 }];
    await athlete.request(
      'PUT',
      `/logs/${randomUUID()}`,
      createLogVersion({ title: 'Pull day', sets }),
    );
    await openApp(page, server, athlete);

    await openRow(page, 'History');
    await page.getByRole('button', { name: 'Pull day' }).click();

    await expect(page.getByText('Deadlift')).toBeVisible();
  });

  test('can sign out from the paywall', async ({ page, server, athlete }) => {
    await openApp(page, server, athlete);

    await getButton(page, 'Sign out').click();
    await getButton(page.getByRole('dialog'), 'Sign out').click();

    await expect(getButton(page, 'Sign in')).toBeVisible();
  });
});

test.describe('a workout that is open when the subscription lapses', () => {
  test.beforeEach(async ({ page, server, athlete }) => {
    await seedTraining(server, athlete);
    await openPlayer(page, server, athlete);
    await page.getByRole('checkbox').first().click();
    await endSubscription(server, athlete);
  });

  test('can be finished and synced before the paywall shows', async ({ page, athlete }) => {
    const pull = page.waitForResponse('**/changes?*');
    await setAirplaneMode(page, true);
    await setAirplaneMode(page, false);
    await pull;

    await finishWorkout(page);
    await getButton(page, 'Done').click();

    await expect(getHeading(page, 'Subscription ended')).toBeVisible();
    await expect.poll(() => fetchLogs(athlete)).toHaveLength(1);
  });

  test('can be resumed from the paywall after a relaunch', async ({ page, server }) => {
    await page.goto(`${server.url}/app/`);
    await expect(getHeading(page, 'Subscription ended')).toBeVisible();

    await openRow(page, 'Resume');

    await expect(getButton(page, 'Finish')).toBeVisible();
  });
});

test('a lapsed subscriber can reach a connected wearable to disconnect it', async ({
  page,
  server,
  athlete,
}) => {
  await linkVendor(server, athlete, 'garmin');
  await endSubscription(server, athlete);
  await openApp(page, server, athlete, '/profile');

  await openRow(page, 'Devices');
  await getToggle(page, 'Garmin').click();
  await getButton(page, 'Disconnect and keep data').click();

  await expect(getToggle(page, 'Garmin')).not.toBeChecked();
});

test('past the offline grace, the app locks until it has connected once', async ({
  page,
  server,
}) => {
  const athlete = await createAthlete(server, { paidUntil: dayjs().add(1, 'day').toDate() });
  await seedTraining(server, athlete);
  await openApp(page, server, athlete);
  await expect(page.getByTestId('workout-card')).toBeVisible();
  await setAirplaneMode(page, true);

  await page.clock.setSystemTime(dayjs().add(40, 'day').toDate());
  await page.reload();
  await expect(getHeading(page, 'Time to check in')).toBeVisible();
  await expect(getButton(page, /^(Check now|Subscribe)$/)).toHaveText('Check now');
  await expectAccessible(page);

  await setAirplaneMode(page, false);
  await expect(getHeading(page, 'Today')).toBeVisible();
});
