import { listMovements } from '@muster/server/catalogue/queries';
import { loadContent } from '@muster/server/content/load';
import { test as phoneTest } from '@muster/test/phone-test';
import { seedWorkouts } from '@muster/test/player';
import { STEPS, createBlock, createWorkout } from '@muster/test/workouts';
import { expect, vi } from 'vitest';
import { programsFeature } from '../programs/feature';
import { movementsFeature } from './feature';
import { resolveVideoUri } from './offline-videos';
import { selectActiveProgramVideoUrls } from './selectors';

function createMemoryVideoFiles() {
  const names = new Set<string>();
  return {
    names,
    listNames: () => [...names],
    findUri: (name: string) => (names.has(name) ? `file:///videos/${name}` : null),
    download: vi.fn(async (name: string, url: string, signal: AbortSignal) => {
      const response = await fetch(url, { signal });
      if (!response.ok) throw new Error(`Status ${response.status} for ${url}.`);
      await response.arrayBuffer();
      names.add(name);
    }),
    remove: (name: string) => names.delete(name),
  };
}

const test = phoneTest.extend({
  videoUrls: [
    async ({ server }, provide) => {
      await loadContent(server.db);
      const movements = await listMovements(server.db);
      await provide(Object.fromEntries(movements.map(({ id, videoUrl }) => [id, videoUrl])));
    },
    { scope: 'file', auto: true },
  ],
  videoFiles: ({}, provide) => provide(createMemoryVideoFiles()),
  async openEnrolledPhone({ server, athlete, openPhone, videoFiles }, provide) {
    await seedWorkouts(server, athlete, [
      createWorkout([createBlock([STEPS.squat, STEPS.pushUp])]),
    ]);
    await provide(() =>
      openPhone({ features: [programsFeature, movementsFeature], ports: { videoFiles } }),
    );
  },
});

/** Waits until each of the program's videos has been attempted once. */
async function waitForDownloads(phone) {
  const { settledResults } = phone.ports.videoFiles.download.mock;
  await vi.waitFor(
    () => {
      const finishedCount = settledResults.filter(({ type }) => type !== 'incomplete').length;
      expect(finishedCount).toBeGreaterThanOrEqual(
        phone.select(selectActiveProgramVideoUrls).length,
      );
    },
    { timeout: 20_000 },
  );
}

test('a video of the enrolled program plays from a stored file', async ({
  openEnrolledPhone,
  videoUrls,
}) => {
  const phone = await openEnrolledPhone();
  await waitForDownloads(phone);

  expect(resolveVideoUri(phone.ports, videoUrls['back-squat'])).toMatch(/^file:/);
});

test('any other video plays from the server', async ({ server, openEnrolledPhone, videoUrls }) => {
  const phone = await openEnrolledPhone();
  await waitForDownloads(phone);

  expect(resolveVideoUri(phone.ports, videoUrls['bench-press'])).toBe(
    server.url + videoUrls['bench-press'],
  );
});

test('a stored video is not downloaded again', async ({ openEnrolledPhone, videoFiles }) => {
  const phone = await openEnrolledPhone();
  await waitForDownloads(phone);

  await phone.relaunch();
  await phone.synchronize();

  expect(videoFiles.download).toHaveBeenCalledTimes(videoFiles.names.size);
});

test('a file that the program does not use is removed', async ({
  openEnrolledPhone,
  videoFiles,
}) => {
  videoFiles.names.add('replaced.mp4');

  await waitForDownloads(await openEnrolledPhone());

  expect(videoFiles.listNames()).not.toContain('replaced.mp4');
});

test('a failed download does not stop the others', async ({
  openEnrolledPhone,
  videoFiles,
  videoUrls,
}) => {
  videoFiles.download.mockRejectedValueOnce(new Error('Connection reset.'));
  const phone = await openEnrolledPhone();
  await waitForDownloads(phone);

  expect(resolveVideoUri(phone.ports, videoUrls['push-up'])).toMatch(/^file:/);
});

test('a failed download is retried after the next sync', async ({
  openEnrolledPhone,
  videoFiles,
  videoUrls,
}) => {
  videoFiles.download.mockRejectedValueOnce(new Error('Connection reset.'));
  const phone = await openEnrolledPhone();
  await waitForDownloads(phone);

  await phone.synchronize();

  await expect
    .poll(() => resolveVideoUri(phone.ports, videoUrls['back-squat']), { timeout: 20_000 })
    .toMatch(/^file:/);
});

test('signing out removes the stored videos', async ({ openEnrolledPhone, videoFiles }) => {
  const phone = await openEnrolledPhone();
  await waitForDownloads(phone);

  await phone.session.services.endSession('signed_out');

  expect(videoFiles.listNames()).toEqual([]);
});
