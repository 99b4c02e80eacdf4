import { expectAccessible } from '../../support/accessibility';
import { createAthlete, seedTraining } from '../../support/athlete';
import { getButton, openApp, openTab, setAirplaneMode } from '../../support/browser';
import { expect, test } from '../../support/browser-test';
import { createMax } from '../../support/records';
import { formatDaysAgo, getChart, putItems } from './support';

const MAXES_ROUTE = '/train?section=maxes';
const SQUAT_ROUTE = '/maxes/back-squat';

test('a max added without signal changes the next workout', async ({ page, server, athlete }) => {
  await seedTraining(server, athlete);
  await openApp(page, server, athlete, MAXES_ROUTE);
  await getButton(page, /^Back squat.*140 kg/).click();
  await setAirplaneMode(page, true);

  await getButton(page, 'Add a max').click();
  await page.getByLabel('One-rep max, kg').fill('160');
  await getButton(page, 'Save').click();
  await getButton(page, 'Back').click();
  await openTab(page, 'Today');

  // 75% of 160 kg.
  await expect(page.getByTestId('workout-card')).toContainText(/Back squat\s*5×5 · 120 kg/);
});

test('a max typed in pounds reads back as typed', async ({ page, server }) => {
  await openApp(page, server, await createAthlete(server, { units: 'imperial' }), MAXES_ROUTE);

  await getButton(page, /^Deadlift/).click();
  await page.getByLabel('One-rep max, lb').fill('402,5');
  await getButton(page, 'Save').click();
  await expect(page.getByText('Max saved')).toBeVisible();
  await page.reload();

  await expect(getButton(page, /^Deadlift Tested.*402.5 lb/)).toBeVisible();
  await expectAccessible(page);
});

test('a max can be estimated from a set', async ({ page, server, athlete }) => {
  await openApp(page, server, athlete, SQUAT_ROUTE);

  await getButton(page, 'Add a max').click();
  await page.getByRole('radio', { name: 'Estimated' }).click();
  await page.getByLabel('Set load, kg').fill('120');
  await page.getByLabel('Reps').fill('3');
  await expectAccessible(page);
  await getButton(page, 'Save').click();

  await expect(getButton(page, /^132 kg Estimated/)).toBeVisible();
});

test('an implausible max is refused beside its field', async ({ page, server, athlete }) => {
  await openApp(page, server, athlete, SQUAT_ROUTE);

  await getButton(page, 'Add a max').click();
  await page.getByLabel('One-rep max, kg').fill('1400');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('alert')).toHaveText('That is too heavy. Check the number.');
  await expectAccessible(page);
});

test.describe('with two maxes', () => {
  test.beforeEach(async ({ page, server, athlete }) => {
    await putItems(athlete, '/maxes', [
      createMax({ valueKg: 130, date: formatDaysAgo(30) }),
      createMax({ valueKg: 140 }),
    ]);
    await openApp(page, server, athlete, SQUAT_ROUTE);
  });

  test('the chart describes the gain', async ({ page }) => {
    await expect(getChart(page, 'Back squat, 2 maxes. Up 10 kg')).toBeVisible();
    await expectAccessible(page);
  });

  test('Progress shows the lift’s trend', async ({ page, server }) => {
    await page.goto(`${server.url}/app/progress?section=lifts`);

    await expect(getChart(page, 'Back squat, 2 maxes. Up 10 kg')).toBeVisible();
    await expectAccessible(page);
  });

  test('editing the older max leaves the newer one current', async ({ page }) => {
    await getButton(page, /^130 kg/).click();
    await page.getByLabel('One-rep max, kg').fill('145');
    await getButton(page, 'Save').click();

    await expect(page.getByText(/^140 kg\s*Current\s*145 kg\s*Best$/)).toBeVisible();
  });

  test('deleting the current max restores the one before', async ({ page }) => {
    await getButton(page, /^140 kg/).click();
    await getButton(page, 'Delete').click();
    await getButton(page, 'Delete it').click();

    await expect(page.getByText(/^130 kg\s*Current$/)).toBeVisible();
    await expect(page.getByRole('dialog')).toBeHidden();
  });
});
