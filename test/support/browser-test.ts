import { loadContent } from '@muster/server/content/load';
import { test as baseTest, expect } from '@playwright/test';
import { createAthlete, type Athlete } from './athlete';
import { DEV_WEB_DIRECTORY } from './browser';
import { startTestServer, type TestServer } from './server';

/** Chromium's own log line for a failed request, which offline and refusal tests cause on purpose. */
const NETWORK_LOG_LINE = /^(Failed to load resource|WebSocket connection to)/;

/** Playwright's `test`, with a server for each worker. Any console error fails the test. */
export const test = baseTest.extend<{ athlete: Athlete }, { server: TestServer }>({
  server: [
    async ({}, provide) => {
      const server = await startTestServer({ webDirectory: DEV_WEB_DIRECTORY });
      await loadContent(server.db);
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
  athlete: async ({ server }, provide) => provide(await createAthlete(server)),
  async page({ page }, provide) {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    page.on('console', (message) => {
      if (message.type() === 'error' && !NETWORK_LOG_LINE.test(message.text()))
        errors.push(message.text());
    });
    await provide(page);
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    expect(errors).toEqual([]);
  },
});

export { expect };
