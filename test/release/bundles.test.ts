import { mkdtemp, readFile, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, test } from 'vitest';
import { exportApp } from '../support/expo';

const EXPORT_TIMEOUT_MS = 600_000;
const DEV_OR_TEST_MODULE = /^(\.\.\/|\/)*(dev|test)\//;

/** Returns the module paths of each source map under `directory`. */
async function listBundledModules(directory: string) {
  const files = (await readdir(directory, { recursive: true })).filter((file) =>
    file.endsWith('.js.map'),
  );
  return Promise.all(
    files.map(
      async (file) => JSON.parse(await readFile(path.join(directory, file), 'utf8')).sources,
    ),
  );
}

async function exportBundles(workspace, platform: string) {
  const directory = await mkdtemp(path.join(tmpdir(), 'muster-export-'));
  try {
    // The web is minified so that the browser tests' builds find its modules in Metro's cache.
    const outputFlags = platform === 'web' ? [] : ['--no-bytecode', '--no-minify'];
    await exportApp(workspace, platform, [
      '--source-maps',
      '--output-dir',
      directory,
      ...outputFlags,
    ]);
    return await listBundledModules(directory);
  } finally {
    await rm(directory, { recursive: true });
  }
}

const listStandIns = (modules: string[]) =>
  modules.filter((module) => DEV_OR_TEST_MODULE.test(module));

test.for(['web', 'ios', 'android'])(
  'the %s release bundle holds nothing from dev/ or test/',
  { timeout: EXPORT_TIMEOUT_MS },
  async (platform) => {
    const bundles = await exportBundles('apps/mobile', platform);

    expect(bundles.map(listStandIns)).toEqual([[]]);
  },
);

test(
  'the same check finds the stand-ins in the dev bundle',
  { timeout: EXPORT_TIMEOUT_MS },
  async () => {
    const [modules] = await exportBundles('dev', 'web');

    expect(listStandIns(modules)).toContain('/dev/app/index.ts');
  },
);

test("the server's build holds nothing from dev/ or test/", async () => {
  const [modules] = await listBundledModules('apps/server/dist');

  expect(modules).toContain('../../../packages/core/src/readiness/score.ts');
  expect(listStandIns(modules)).toEqual([]);
});
