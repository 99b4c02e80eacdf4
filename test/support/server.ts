import { randomInt } from 'node:crypto';
import { startDevServer, type DevServerOptions } from '@muster/dev/server/dev-server';
import getPort, { portNumbers } from 'get-port';
import { createScratchDatabase } from './database';

/** Stays below the ephemeral range, where an outgoing connection could take the port first. */
export function getFreePort() {
  return getPort({ host: '127.0.0.1', port: portNumbers(randomInt(16_000, 32_000), 32_767) });
}

/** Starts the real server, with the dev stand-ins, on a scratch database without content. */
export async function startTestServer(options: Partial<DevServerOptions> = {}) {
  const database = await createScratchDatabase();
  const server = await startDevServer({
    ...options,
    databaseUrl: database.url,
    port: await getFreePort(),
  });
  return {
    ...server,
    db: server.dependencies.db,
    databaseUrl: database.url,
    async stop() {
      await server.stop();
      // The pool's connections may still be closing, and the drop would log each one as lost.
      server.dependencies.logger.level = 'silent';
      await database.drop();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
