import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';
import { execa } from 'execa';

/** Runs the Expo CLI in a workspace directory, without network access or telemetry. */
export function runExpo(workspace: 'dev' | 'apps/mobile', args: string[], env = {}) {
  return execa('expo', args, {
    cwd: fileURLToPath(new URL(`../../${workspace}`, import.meta.url)),
    preferLocal: true,
    env: { EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', NODE_ENV: 'production', ...env },
  });
}

export function exportApp(workspace, platform: string, flags: string[] = []) {
  // On two cores, Metro's default is a single worker.
  const maxWorkers = String(availableParallelism());
  return runExpo(workspace, [
    'export',
    '--platform',
    platform,
    '--max-workers',
    maxWorkers,
    ...flags,
  ]);
}
