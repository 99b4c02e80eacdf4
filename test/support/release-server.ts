import { fileURLToPath } from 'node:url';
import { execa } from 'execa';
import { getFreePort } from './server';

const PROJECT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

export function runNpmScript(name: string, args: string[] = [], env = {}) {
  return execa('npm', ['run', '--silent', name, '--', ...args], { cwd: PROJECT_DIRECTORY, env });
}

/** Starts the built server in its own process, with no stand-in. Needs `npm run build:server`. */
export async function startReleaseServer(settings: Record<string, string>) {
  const port = settings.PORT ?? (await getFreePort());
  const url = `http://127.0.0.1:${port}`;
  const subprocess = execa(process.execPath, ['apps/server/dist/main.js'], {
    cwd: PROJECT_DIRECTORY,
    reject: false,
    // Longer than the server's own drain timeout.
    forceKillAfterDelay: 20_000,
    extendEnv: false,
    env: {
      APP_SECRET: 'a-test-secret-of-more-than-32-characters',
      PORT: String(port),
      PUBLIC_URL: url,
      // Nothing listens here: an unreachable mail server must not stop anything.
      SMTP_URL: `smtp://127.0.0.1:${await getFreePort()}`,
      MAIL_FROM: 'muster@example.test',
      ...settings,
    },
  });

  await new Promise((resolve, reject) => {
    subprocess.stdout.on('data', (chunk) => String(chunk).includes('Listening') && resolve(null));
    void subprocess.then(({ stderr }) => reject(new Error(`The server exited: ${stderr}`)));
  });
  return {
    url,
    pid: subprocess.pid,
    /** Resolves to the exit code. */
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      subprocess.kill(signal);
      return (await subprocess).exitCode;
    },
  };
}
