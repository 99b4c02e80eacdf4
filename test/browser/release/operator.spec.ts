import { getTrailingRange, listDates } from '@muster/core/lib/dates';
import { getToday } from '../../support/athlete';
import { getButton, importFile } from '../../support/browser';
import { expect, test as browserTest } from '../../support/browser-test';
import { createScratchDatabase } from '../../support/database';
import { sendHttpRequest } from '../../support/http';
import { completeOnboarding } from '../../support/onboarding';
import { finishWorkout, getTick } from '../../support/player';
import { runNpmScript, startReleaseServer } from '../../support/release-server';

const BUILD_TIMEOUT_MS = 600_000;
const CREDENTIALS = { email: 'new@example.test', password: 'a long enough password' };

const test = browserTest.extend({
  release: [
    async ({}, provide) => {
      await runNpmScript('build');
      const database = await createScratchDatabase();
      const settings = { DATABASE_URL: database.url };
      const server = await startReleaseServer(settings);
      await provide({
        url: server.url,
        runAdmin: (...args) => runNpmScript('admin', args, settings),
      });
      await server.stop();
      await database.drop();
    },
    { timeout: BUILD_TIMEOUT_MS },
  ],
});

test('the release build takes a new athlete from sign-up to a logged workout', async ({
  page,
  release: { url, runAdmin },
}) => {
  await runAdmin('content', 'load');
  const response = await page.goto(url);
  expect(response.headers()['content-security-policy']).toContain("default-src 'self'");

  await page.getByRole('tab', { name: 'New account' }).click();
  await page.getByLabel('E-mail').fill(CREDENTIALS.email);
  await page.getByLabel('Password', { exact: true }).fill(CREDENTIALS.password);
  await getButton(page, 'Create account').click();
  await expect(page.getByText(/administrator/).first()).toBeVisible();

  await runAdmin('subscription', 'grant', CREDENTIALS.email, '--until', '2099-01-01');
  await getButton(page, /^Restore/).click();
  await completeOnboarding(page);

  const today = getToday();
  const rows = listDates(getTrailingRange(today, 10)).map((date) => `${date},60,50,4:00`);
  const buffer = Buffer.from(['date,hrv,resting hr,sleep hours', ...rows].join('\n'));
  await getButton(page, 'Devices').click();
  await getButton(page, /Import a file/).click();
  await importFile(page, { name: 'mornings.csv', mimeType: 'text/csv', buffer });
  await getButton(page, 'Go to Today').click();
  await expect(page.getByRole('img', { name: 'Readiness 50, amber' })).toBeVisible();

  await getButton(page, 'Start workout').click();
  await getButton(page, /^A Back squat/).click();
  await getTick(page, 'Back squat, set 1').click();
  await finishWorkout(page);

  const { body: session } = await sendHttpRequest('POST', `${url}/auth/login`, CREDENTIALS);
  const listLogs = () =>
    sendHttpRequest('GET', `${url}/logs?from=${today}&to=${today}`, undefined, session.accessToken);
  await expect.poll(listLogs).toMatchObject({
    body: { items: [{ score: 50, adjustment: 'reduced', sets: [{ movementId: 'back-squat' }] }] },
  });
});
