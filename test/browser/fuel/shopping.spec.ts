import { expectAccessible } from '../../support/accessibility';
import { createAthlete } from '../../support/athlete';
import { getButton, openApp, openTab, setAirplaneMode } from '../../support/browser';
import { expect, test } from '../../support/browser-test';
import { createManualItem, createPlanEntry } from '../../support/fuel';
import { getCheckbox, saveSheet } from '../../support/fuel-page';

async function openPlannedWeek(page, server, athlete) {
  await athlete.request('PUT', '/meal-plan-entries', {
    items: [createPlanEntry({ recipeId: 'chicken-fried-rice' })],
  });
  await openApp(page, server, athlete, '/fuel?section=plan');
  await getButton(page, /Chicken fried rice/).waitFor();
}

test('a list built and checked offline survives a restart', async ({ page, server, athlete }) => {
  await openPlannedWeek(page, server, athlete);
  await setAirplaneMode(page, true);

  await getButton(page, 'Build shopping list').click();
  await getCheckbox(page, 'chicken, 200 g').check();
  await page.reload();

  await expect(getCheckbox(page, 'chicken, 200 g')).toBeChecked();
  await expectAccessible(page);
});

test.describe('building again over a checked item', () => {
  test.beforeEach(async ({ page, server, athlete }) => {
    await openPlannedWeek(page, server, athlete);
    await getButton(page, 'Build shopping list').click();
    await getCheckbox(page, 'chicken, 200 g').check();
    await openTab(page, 'Plan');
    await getButton(page, 'Build shopping list').click();
  });

  test('can start fresh', async ({ page }) => {
    await expectAccessible(page);
    await getButton(page, 'Start fresh').click();

    await expect(getCheckbox(page, 'chicken, 200 g')).not.toBeChecked();
  });

  test('can keep it checked', async ({ page }) => {
    await getButton(page, 'Keep what I checked').click();

    await expect(getCheckbox(page, 'chicken, 200 g')).toBeChecked();
  });
});

test('an item added by hand reads back as typed in imperial units', async ({ page, server }) => {
  await openApp(
    page,
    server,
    await createAthlete(server, { units: 'imperial' }),
    '/fuel?section=shopping',
  );

  await getButton(page, 'Add item').click();
  await page.getByLabel('Name').fill('Coffee');
  await page.getByLabel('Quantity').fill('250');
  await page.getByLabel('Unit').fill('g');
  await expectAccessible(page);
  await saveSheet(page);

  await expect(getCheckbox(page, 'Coffee, 250 g')).toBeVisible();
});

test('clearing removes only the checked items', async ({ page, server, athlete }) => {
  await athlete.request('PUT', '/shopping-items', {
    items: [createManualItem({ name: 'Coffee', checked: true }), createManualItem({ name: 'Tea' })],
  });
  await openApp(page, server, athlete, '/fuel?section=shopping');

  await getButton(page, 'Clear checked').click();
  await expectAccessible(page);
  await getButton(page, 'Clear').click();

  await expect(page.getByRole('checkbox')).toHaveText([/Tea/]);
});

test('fast scrolling reaches the end of a long list', async ({ page, server, athlete }) => {
  await athlete.request('PUT', '/shopping-items', {
    items: Array.from({ length: 100 }, (_, index) => createManualItem({ name: `Item ${index}` })),
  });
  await openApp(page, server, athlete, '/fuel?section=shopping');
  await page.getByTestId('shopping-list').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(getCheckbox(page, /^Item 99/)).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [50] });
});
