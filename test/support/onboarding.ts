import type { Page } from '@playwright/test';
import { getButton } from './browser';

/** Calls `inspectStep` on each filled-in step before leaving it. */
export async function completeOnboarding(page: Page, inspectStep = async () => {}) {
  const chooseOption = (name: string | RegExp) =>
    page.getByRole('radio', { name, exact: true }).click();
  async function leaveStep(buttonName = 'Continue') {
    await inspectStep();
    await getButton(page, buttonName).click();
  }

  await page.getByLabel('Name').fill('New Athlete');
  await chooseOption('Female');
  await page.getByLabel('Birth year').fill('1994');
  await page.getByLabel('Height, cm').fill('170');
  await page.getByLabel('Weight, kg').fill('64,5');
  await leaveStep();

  await chooseOption('Selection');
  await chooseOption('4');
  await leaveStep();

  await chooseOption(/^Twelve-Mile Ruck/);
  await leaveStep();
  await leaveStep('Go to Today');
}
