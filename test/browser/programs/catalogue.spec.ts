import { expectAccessible } from '../../support/accessibility';
import { getButton, openApp, setAirplaneMode } from '../../support/browser';
import { expect, test } from '../../support/browser-test';
import { MONDAY } from '../../support/programs';
import { getHeading, getRow, getWeekRows, startClock } from './plan-page';

test('the catalogue filters by category', async ({ page, server, athlete }) => {
  await openApp(page, server, athlete, '/train?section=programs');

  await page.getByRole('radio', { name: 'Mountain' }).click();

  await expect(getRow(page, 'days a week')).toHaveText([/Mountain Ascent/, /Backcountry Hunt/]);
  await expectAccessible(page);
});

test('any workout can be read before starting', async ({ page, server, athlete }) => {
  await openApp(page, server, athlete, '/programs/mountain-ascent');
  await getButton(page, 'Next week').click();
  await expectAccessible(page);

  await getRow(page, 'Long climb').click();

  await expect(getRow(page, 'Uphill hike')).toContainText(
    '450 m up · 8 kg · zone 2, full sentences',
  );
  await expect(getRow(page, 'Uphill hike')).toContainText('1,125 step-ups');
  await expectAccessible(page);
});

test('a program that is not on the phone loads once signal returns', async ({
  page,
  server,
  athlete,
}) => {
  await openApp(page, server, athlete, '/train?section=programs');
  await getRow(page, /Recommended/).waitFor();
  await setAirplaneMode(page, true);
  await getRow(page, /Recommended/).click();
  await expect(page.getByText('Could not load this')).toBeVisible();

  await setAirplaneMode(page, false);

  await expect(getButton(page, 'Start this program')).toBeVisible();
});

test('a program that was opened can be started without signal', async ({
  page,
  server,
  athlete,
}) => {
  await startClock(page, MONDAY);
  await openApp(page, server, athlete, '/programs/ruck-base');
  await getButton(page, 'Start this program').waitFor();
  await setAirplaneMode(page, true);

  await getButton(page, 'Start this program').click();
  await getButton(page, 'Continue').click();
  await getHeading(page, 'Your event').waitFor();
  await getButton(page, 'Continue').click();
  await getButton(page, 'Start program').click();

  await expect(getWeekRows(page).first()).toContainText('Strength for the pack');
});

test('set-up says how much longer fewer days will take', async ({ page, server, athlete }) => {
  await openApp(page, server, athlete, '/programs/ruck-base/setup');

  await page.getByRole('checkbox', { name: 'Thursday' }).click();

  await expect(page.getByText('about 12 weeks instead of 8')).toBeVisible();
  await expectAccessible(page);
});

test('set-up starts an event program on its first weekday, or else today', async ({
  page,
  server,
  athlete,
}) => {
  await startClock(page, '2027-01-07');
  await openApp(page, server, athlete, '/programs/ruck-base/setup');
  await expect(page.getByLabel('First workout')).toHaveValue('2027-01-12');

  await getButton(page, 'Start today').click();

  await expect(page.getByLabel('First workout')).toHaveValue('2027-01-07');
});

test('set-up refuses more days than the program has', async ({ page, server, athlete }) => {
  await openApp(page, server, athlete, '/programs/ruck-base/setup');

  await page.getByRole('checkbox', { name: 'Monday' }).click();
  await getButton(page, 'Continue').click();

  await expect(page.getByRole('alert')).toContainText('Choose at most 3 days');
});

test('set-up refuses a max that is not a weight', async ({ page, server, athlete }) => {
  await openApp(page, server, athlete, '/programs/barbell-strength/setup');

  await page.getByLabel('Back squat, kg').fill('1o0');
  await getButton(page, 'Continue').click();

  await expect(page.getByRole('alert')).toHaveText('Enter the most you can lift once.');
  await expectAccessible(page);
});

test('the catalogue lists every program', async ({ page, server, athlete }) => {
  const { body } = await athlete.request('GET', '/programs');

  await openApp(page, server, athlete, '/train?section=programs');
  await getRow(page, /Recommended/).hover();
  await page.mouse.wheel(0, 200);

  await expect(getRow(page, 'days a week')).toHaveCount(body.items.length);
});

test('set-up asks before it drops a typed max', async ({ page, server, athlete }) => {
  await openApp(page, server, athlete, '/programs/barbell-strength');
  await getButton(page, 'Start this program').click();
  await page.getByLabel('Back squat, kg').fill('140');

  await getButton(page, 'Back').click();

  await expect(getButton(page, 'Discard changes')).toBeVisible();
  await expectAccessible(page);
});

test('a catalogue that failed to download arrives on a retry', async ({
  page,
  server,
  athlete,
}) => {
  await page.route(`${server.url}/programs`, (route) => route.abort());
  await openApp(page, server, athlete, '/train?section=programs');
  await expect(page.getByText('Connect to download the programs')).toBeVisible();
  await expectAccessible(page);

  await page.unrouteAll();
  await getButton(page, 'Try again').click();

  await expect(getRow(page, /Recommended/)).toBeVisible();
});
