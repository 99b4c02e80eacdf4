import { existsSync } from 'node:fs';
import type { DestinationStream } from 'pino';
import { createAuthenticator } from './accounts/authentication';
import type { AccountPorts } from './accounts/module';
import { createApp } from './app';
import { drainHttpServer, startHttpServer } from './http-server';
import { openDatabase } from './lib/database';
import { parseEnvironment, type Environment } from './lib/environment';
import { startJobRunner } from './lib/job-runner';
import { createLogger } from './lib/logger';
import type { Dependencies } from './lib/module';
import type { Route } from './lib/route';
import { settingsSchema } from './lib/settings';
import { createModules } from './modules';
import { createSystemRoutes } from './system/routes';
import { createWebApp } from './system/web-app';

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
  const httpServer = await startHttpServer(app.fetch, settings);
  logger.info({ host: settings.HOST, port: settings.PORT }, 'Listening');

  return {
    dependencies,
    routes,
    async stop() {
      const httpClosed = drainHttpServer(httpServer);
      for (const module of modules) await module.stop?.();
      await Promise.all([httpClosed, jobRunner.stop()]);
      await db.$client.end();
    },
  };
}
