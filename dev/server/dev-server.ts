import { startServer, type ServerOptions } from '@muster/server/server';
import { startAccountStandIns } from './account-stand-ins';
import { startVendorStandIns } from './vendor-stand-ins';

export interface DevServerOptions extends Partial<ServerOptions> {
  databaseUrl: string;
  port: number;
}

/** Starts the real server with a stand-in for each outside service. */
export async function startDevServer({ databaseUrl, port, ...options }: DevServerOptions) {
  const url = options.environment?.PUBLIC_URL ?? `http://127.0.0.1:${port}`;
  const accountStandIns = await startAccountStandIns(url);
  const vendorStandIns = await startVendorStandIns(url);

  const server = await startServer({
    ...accountStandIns.ports,
    ...options,
    environment: {
      DATABASE_URL: databaseUrl,
      PORT: String(port),
      PUBLIC_URL: url,
      APP_SECRET: 'development-only-secret-that-protects-nothing',
      MAIL_FROM: 'Muster <muster@example.test>',
      LOG_LEVEL: 'warn',
      ...accountStandIns.environment,
      ...vendorStandIns.environment,
      ...options.environment,
    },
  });

  return {
    ...server,
    url,
    accountStandIns,
    vendorStandIns,
    async stop() {
      await server.stop();
      await Promise.all([accountStandIns.stop(), vendorStandIns.stop()]);
    },
  };
}
