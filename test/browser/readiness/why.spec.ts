import { addDays } from '@muster/core/lib/dates';
import { expectAccessible } from '../../support/accessibility';
import { getToday, seedTraining } from '../../support/athlete';
import { getButton, openApp } from '../../support/browser';
import { expect, test } from '../../support/browser-test';

test.beforeEach(({ server, athlete }) =>
  seedTraining(server, athlete, { band: 'amber', dayCount: 250 }),
);

for (const ageDays of [0, 200]) {
  test(`the points of ${ageDays} days ago add up to the server's score`, async ({
    page,
    server,
    athlete,
  }) => {
    const date = addDays(getToday(), -ageDays);
    const [{ score }] = (await athlete.request('GET', `/readiness?from=${date}&to=${date}`)).body
      .items;

    await openApp(page, server, athlete, `/readiness?date=${date}`);

    await expect(page.getByRole('heading', { name: `Why ${score}?` })).toBeVisible();
    const points = await page
      .getByTestId('factor-points')
      .getByText(/^\d+ \/ \d+$/)
      .allTextContents();
    expect(points.reduce((sum, text) => sum + Number.parseInt(text), 0)).toBe(score);
    await expectAccessible(page);
  });
}

test('a record that is set aside counts as missing until it is used again', async ({
  page,
  server,
  athlete,
}) => {
  await openApp(page, server, athlete, '/readiness');

  await getButton(page, 'Set aside: WHOOP').click();
  await expect(page.getByRole('heading', { name: 'No score' })).toBeVisible();
  await expect(page.getByText('This night is set aside').last()).toBeVisible();

  await getButton(page, 'Use again: WHOOP').click();
  await expect(page.getByRole('heading', { name: /^Why \d+/ })).toBeVisible();
});
