import { once } from 'node:events';
import { existsSync } from 'node:fs';
import type { ServerResponse } from 'node:http';
import { promisify } from 'node:util';
import { serve } from '@hono/node-server';
import type { DestinationStream } from 'pino';
import { WebSocketServer } from 'ws';
import { createAuthenticator } from './accounts/authentication';
import type { AccountPorts } from './accounts/module';
import { createApp } from './app';
import { openDatabase } from './lib/database';
import { parseEnvironment, type Environment } from './lib/environment';
import { startJobRunner } from './lib/jobs';
import { createLogger } from './lib/logger';
import type { Dependencies } from './lib/module';
import type { Route } from './lib/route';
import { settingsSchema } from './lib/settings';
import { createModules } from './modules';
import { createSystemRoutes } from './system/routes';
import { createWebApp } from './system/web-app';

const MAX_SOCKET_MESSAGE_BYTES = 32 * 1024;

export interface ServerOptions extends AccountPorts {
  environment: Environment;
  /** The exported web app. It is served under `/app` if the directory exists. */
  webDirectory?: string;
  /** Defaults to standard output. */
  logDestination?: DestinationStream;
}

export interface RunningServer {
  dependencies: Dependencies;
  routes: Route[];
  /** Finishes the requests and jobs in progress, then closes every connection. */
  stop(): Promise<void>;
}

async function createDependencies(options: ServerOptions): Promise<Dependencies> {
  const { environment } = options;
  const settings = parseEnvironment(settingsSchema, environment);
  const logger = createLogger(settings.LOG_LEVEL, options.logDestination);
  const db = await openDatabase(settings.DATABASE_URL, logger);
  return { db, logger, settings, environment, authenticate: createAuthenticator(db, settings) };
}

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const dependencies = await createDependencies(options);
  const { db, logger, settings } = dependencies;
  const modules = createModules(dependencies, options);
  const featureRoutes = modules.flatMap((module) => module.routes);
  const routes = [...featureRoutes, ...createSystemRoutes(dependencies, featureRoutes)];

  const app = createApp(dependencies, routes);
  if (options.webDirectory && existsSync(options.webDirectory)) {
    app.route('/', createWebApp(options.webDirectory));
  }

  for (const module of modules) await module.start?.();
  const jobHandlers = modules.flatMap((module) => module.jobs ?? []);
  const jobRunner = await startJobRunner(db, jobHandlers, logger);
  const httpServer = serve({
    fetch: app.fetch,
    hostname: settings.HOST,
    port: settings.PORT,
    websocket: {
      server: new WebSocketServer({ noServer: true, maxPayload: MAX_SOCKET_MESSAGE_BYTES }),
    },
  });
  await once(httpServer, 'listening');
  logger.info({ host: settings.HOST, port: settings.PORT }, 'Listening');

  return {
    dependencies,
    routes,
    async stop() {
      // `close` ends only idle connections, and a busy client could keep its own open indefinitely.
      httpServer.prependListener('request', (_request, response: ServerResponse) => {
        response.setHeader('Connection', 'close');
      });
      const httpClosed = promisify(httpServer.close.bind(httpServer))();
      for (const module of modules) await module.stop?.();
      await Promise.all([httpClosed, jobRunner.stop()]);
      await db.$client.end();
    },
  };
}
