import { fileURLToPath } from 'node:url';
import type { Page } from '@playwright/test';
import type { Athlete } from './athlete';

export const DEV_WEB_DIRECTORY = fileURLToPath(new URL('../../dev/dist', import.meta.url));
export const RELEASE_WEB_DIRECTORY = fileURLToPath(
  new URL('../../apps/mobile/dist', import.meta.url),
);

/** Opens `route` signed in as `athlete`, by storing a new session as a sign-in would. */
export async function openApp(page: Page, server: { url: string }, athlete: Athlete, route = '/') {
  const { accessToken, refreshToken } = await athlete.startSession();
  await page.goto(`${server.url}/health`);
  await page.evaluate(
    (credentials) => {
      localStorage.setItem('muster.installed', 'true');
      localStorage.setItem('muster.credentials', JSON.stringify(credentials));
    },
    { userId: athlete.id, accessToken, refreshToken },
  );
  await page.goto(`${server.url}/app${route}`);
}

/** Runs in the page. Chromium's offline emulation can let a request through during a navigation. */
function installFetchGuard() {
  const sendRequest = window.fetch;
  window.fetch = (url, init) => {
    const isBlocked =
      sessionStorage.isAirplaneModeOn === 'true' &&
      new URL(url instanceof Request ? url.url : url, location.href).protocol === 'http:';
    return isBlocked ? Promise.reject(new TypeError('Failed to fetch')) : sendRequest(url, init);
  };
}

/** Cuts the network. The app's own files still load, as they would from a phone's disk. */
export async function setAirplaneMode(page: Page, isOn: boolean) {
  await page.evaluate((value) => sessionStorage.setItem('isAirplaneModeOn', value), String(isOn));
  if (isOn) {
    await page.evaluate(installFetchGuard);
    await page.addInitScript(installFetchGuard);
    await page.route('**/app{,/**}', async (route) =>
      route.fulfill({ response: await route.fetch() }),
    );
  } else {
    await page.unrouteAll({ behavior: 'wait' });
  }
  await page.context().setOffline(isOn);
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function openTab(page: Page, name: string | RegExp) {
  return page.getByRole('tab', { name }).click();
}

/** Picks `file` on the import screen. */
export async function importFile(page: Page, file) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, 'Choose a file').click(),
  ]);
  await chooser.setFiles(file);
}
