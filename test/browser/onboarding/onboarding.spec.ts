import { expectAccessible } from '../../support/accessibility';
import { createAthlete } from '../../support/athlete';
import { getButton, openApp } from '../../support/browser';
import { expect, test } from '../../support/browser-test';
import { completeOnboarding } from '../../support/onboarding';

test('onboarding saves the profile and ends on the first workout of the chosen program', async ({
  page,
  server,
}) => {
  const athlete = await createAthlete(server, { goal: null });
  await openApp(page, server, athlete);

  await completeOnboarding(page, () => expectAccessible(page));

  await expect(page.getByTestId('workout-card')).toContainText('Twelve-Mile Ruck · Week 1, day 1');
  await expect
    .poll(async () => (await athlete.request('GET', '/me')).body)
    .toMatchObject({
      sex: 'female',
      birthYear: 1994,
      heightCm: 170,
      weightKg: 64.5,
      goal: 'selection',
      daysPerWeek: 4,
    });
});

test('a missing field shows an error until it is filled in', async ({ page, server }) => {
  await openApp(page, server, await createAthlete(server, { goal: null }));

  const error = page.getByText('Enter the year you were born, such as 1994.');
  await getButton(page, 'Continue').click();
  await expect(error).toBeVisible();

  await page.getByLabel('Birth year').fill('1994');

  await expect(error).toBeHidden();
});
