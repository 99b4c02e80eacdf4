import type { Page } from '@playwright/test';

/** Longer than the interval at which the app looks for a new date. */
const DATE_CHECK_MS = 11_000;

export function startClock(page: Page, date: string) {
  return page.clock.install({ time: new Date(`${date}T08:00`) });
}

export async function advanceToDate(page: Page, date: string) {
  await page.clock.setSystemTime(new Date(`${date}T08:00`));
  await page.clock.fastForward(DATE_CHECK_MS);
}

/** A row or card whose name contains `name`. */
export function getRow(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name });
}

export function getHeading(page: Page, name: string) {
  return page.getByRole('heading', { name, exact: true });
}

/** The rows of the first week that the plan shows. */
export function getWeekRows(page: Page) {
  return page.getByTestId('calendar-week').filter({ visible: true }).first().getByRole('button');
}

export async function chooseProgramOption(page: Page, name: string) {
  await getRow(page, 'Program options').click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
}
