import { expectAccessible } from '../../support/accessibility';
import { createAthlete } from '../../support/athlete';
import { getButton, openApp, openTab, setAirplaneMode } from '../../support/browser';
import { expect, test } from '../../support/browser-test';
import { finishWorkout, getVisibleText } from '../../support/player';
import { MONDAY } from '../../support/programs';
import {
  advanceToDate,
  chooseProgramOption,
  getHeading,
  getRow,
  getWeekRows,
  startClock,
} from './plan-page';

async function continueTo(page, heading) {
  await getButton(page, 'Continue').click();
  await getHeading(page, heading).waitFor();
}

test('an athlete in miles and pounds follows the ruck program toward an event', async ({
  page,
  server,
}) => {
  const athlete = await createAthlete(server, { units: 'imperial' });
  const goalCard = page.getByTestId('goal-card');
  await startClock(page, MONDAY);
  await openApp(page, server, athlete, '/train');

  await test.step('choose the program with an event date', async () => {
    await getButton(page, 'Browse programs').click();
    await getRow(page, /Recommended Twelve-Mile Ruck/).click();
    await getButton(page, 'Start this program').click();
    await page.getByLabel('Back squat, lb').fill('315');
    await continueTo(page, 'Your days');
    await continueTo(page, 'Your event');
    await page.getByRole('switch', { name: 'Train for a date' }).click();
    await page.getByLabel('Event date').fill('2027-03-27');
    await expectAccessible(page);
    await continueTo(page, 'Review');
    await expectAccessible(page);
    await getButton(page, 'Start program').click();

    await expect(goalCard).toContainText('12 mi with 35 lb · 27 Mar82 days');
    await getRow(page, 'Legs and short ruck').click();
    await expect(getRow(page, /^Back squat/)).toContainText('5×5 · 235 lb');
    await getButton(page, 'Close').click();
  });

  await test.step('log a test', async () => {
    await getRow(page, 'Weeks ahead').click();
    await expect(getRow(page, 'Long ruck').first()).toContainText('6 mi · 30 lb · zone 2');
    await expectAccessible(page);
    await getButton(page, 'Back').click();

    await getRow(page, '4-mile ruck test').click();
    await getButton(page, 'Do this today').click();
    await getRow(page, 'Mon 4-mile ruck test').click();
    await getButton(page, 'Start workout').click();
    await getRow(page, /Ruck, zone/)
      .first()
      .click();
    await page.getByRole('textbox', { name: /time, minutes/i }).fill('56');
    await finishWorkout(page);
    await getButton(page, 'Done').click();
    await openTab(page, 'Train');
  });

  await test.step('see paces change', async () => {
    await expect(goalCard).toContainText('1:00 /miIn hand');
    await getRow(page, 'Weeks ahead').click();
    await expect(getRow(page, 'Long ruck').first()).toContainText('6 mi · 30 lb · 15:41 /mi');
    await getButton(page, 'Back').click();
  });

  await test.step('miss three training days', async () => {
    await advanceToDate(page, '2027-01-10');

    await expect(getRow(page, 'Weeks ahead')).toContainText('3 left out to reach your event');
    await expect(goalCard).toContainText('27 Mar76 days');
  });

  await test.step('pause and resume without signal', async () => {
    await setAirplaneMode(page, true);
    await chooseProgramOption(page, 'Pause');
    await expect(getVisibleText(page, 'No program running')).toBeVisible();

    await getButton(page, 'Resume Twelve-Mile Ruck').click();
    await expect(getRow(page, 'Weeks ahead')).toContainText('44 workouts to go');
    await setAirplaneMode(page, false);
  });

  await test.step('switch', async () => {
    await openTab(page, 'Programs');
    await page.getByRole('radio', { name: 'Mountain' }).click();
    await getRow(page, 'Mountain Ascent').click();
    await getButton(page, 'Switch to this program').click();
    await continueTo(page, 'Your event');
    await continueTo(page, 'Review');
    await expect(page.getByText('Twelve-Mile Ruck will be paused')).toBeVisible();
    await getButton(page, 'Start program').click();

    await expect(getWeekRows(page)).toContainText(['Strength for the trail']);
    await expect(getButton(page, 'Resume Twelve-Mile Ruck')).toBeVisible();
  });
});
