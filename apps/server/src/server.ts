import { once } from 'node:events';
import { existsSync } from 'node:fs';
import type { ServerResponse } from 'node:http';
import type { Server } from 'node:net';
import { promisify } from 'node:util';
import { createAdaptorServer } from '@hono/node-server';
import type { DestinationStream } from 'pino';
import { WebSocketServer } from 'ws';
import { createAuthenticator } from './accounts/authentication';
import type { AccountPorts } from './accounts/module';
import { createApp } from './app';
import { openDatabase } from './lib/database';
import { parseEnvironment, type Environment } from './lib/environment';
import { OperatorError } from './lib/errors';
import { startJobRunner } from './lib/job-runner';
import { createLogger } from './lib/logger';
import type { Dependencies } from './lib/module';
import type { Route } from './lib/route';
import { settingsSchema, type Settings } from './lib/settings';
import { createModules } from './modules';
import { createSystemRoutes } from './system/routes';
import { createWebApp } from './system/web-app';

const MAX_SOCKET_MESSAGE_BYTES = 32 * 1024;
/** A burst of webhooks overflows Node's default of 511, and a dropped connection waits a second. */
const ACCEPT_BACKLOG = 4096;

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

async function startListening(httpServer: Server, { HOST, PORT }: Settings): Promise<void> {
  httpServer.listen({ host: HOST, port: PORT, backlog: ACCEPT_BACKLOG });
  await once(httpServer, 'listening').catch(({ code }: NodeJS.ErrnoException) => {
    throw new OperatorError(`Cannot listen on ${HOST}:${PORT} (${code}): change HOST or PORT.`);
  });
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
  const httpServer = createAdaptorServer({
    fetch: app.fetch,
    hostname: settings.HOST,
    websocket: {
      server: new WebSocketServer({ noServer: true, maxPayload: MAX_SOCKET_MESSAGE_BYTES }),
    },
  });
  await startListening(httpServer, settings);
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
