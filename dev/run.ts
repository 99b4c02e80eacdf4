import { fileURLToPath } from 'node:url';
import { LOCAL_DATE_FORMAT } from '@muster/core/lib/dates';
import { loadContent } from '@muster/server/content/load';
import { exitOnError } from '@muster/server/lib/errors';
import dayjs from 'dayjs';
import { execa } from 'execa';
import getPort from 'get-port';
import { DEV_DATABASE_URL, ensureDatabase } from './server/database';
import { startDevServer } from './server/dev-server';
import { TEST_LOGINS, TEST_PASSWORD, seedTestLogins } from './server/seed';
import { seedTeam } from './server/seed-team';

const DEFAULT_SERVER_PORT = 4000;
const DEFAULT_APP_PORT = 8081;

async function runDevelopment(): Promise<void> {
  await ensureDatabase(DEV_DATABASE_URL);
  const appPort = await getPort({ port: DEFAULT_APP_PORT, host: '127.0.0.1' });
  const appUrl = `http://localhost:${appPort}`;
  const server = await startDevServer({
    databaseUrl: DEV_DATABASE_URL,
    port: Number(
      process.env.PORT ?? (await getPort({ port: DEFAULT_SERVER_PORT, host: '127.0.0.1' })),
    ),
    environment: { WEB_APP_URL: appUrl, ...process.env },
  });
  server.accountStandIns.mailCatcher.events.on('mail', ({ to, subject, text }) =>
    console.log(`\nMail to ${to}: ${subject}\n\n${text}`),
  );
  const { db } = server.dependencies;
  await loadContent(db);
  await seedTestLogins(db, dayjs().format(LOCAL_DATE_FORMAT));
  const joinCode = await seedTeam(db);

  console.log(`
Muster       ${appUrl}
API          ${server.url}
Test logins  ${TEST_LOGINS.map((login) => login.email).join('\n             ')}
Password     ${TEST_PASSWORD}
Team code    ${joinCode}
`);

  // Ctrl-C ends this process, and execa then ends the bundler.
  await execa(
    'expo',
    ['start', '--port', String(appPort), process.env.PUBLIC_URL ? '--lan' : '--localhost'],
    {
      cwd: fileURLToPath(new URL('.', import.meta.url)),
      preferLocal: true,
      stdio: ['ignore', 'inherit', 'inherit'],
      env: {
        EXPO_PUBLIC_API_URL: server.url,
        EXPO_NO_TELEMETRY: '1',
        EXPO_OFFLINE: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
      },
    },
  );
  await server.stop();
}

await runDevelopment().catch(exitOnError);
