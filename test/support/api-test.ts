import { test as baseTest } from 'vitest';
import { createAthlete, type Athlete } from './athlete';
import { startTestServer, type TestServer } from './server';

/** Vitest's `test`, with one server for the file and a new athlete for each test. */
export const test = baseTest.extend<{ server: TestServer; athlete: Athlete }>({
  server: [
    async ({}, provide) => {
      const server = await startTestServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'file' },
  ],
  athlete: async ({ server }, provide) => provide(await createAthlete(server)),
});
