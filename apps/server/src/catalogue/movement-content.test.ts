import { cp, rm, truncate, writeFile } from 'node:fs/promises';
import { BYTES_PER_MEGABYTE } from '@muster/core/api/endpoint';
import { createMp4, createMp4Box, createSquatContent } from '@muster/test/movement-directory';
import { expect, test } from 'vitest';
import { readMovements } from './movement-content';

async function readSquat(contentDirectory: string) {
  return (await readMovements(contentDirectory)).items[0];
}

test('a movement without a video is refused', async () => {
  const { contentDirectory, resolveFile } = await createSquatContent();
  await rm(resolveFile('video.mp4'));

  await expect(readSquat(contentDirectory)).rejects.toThrow(
    `${resolveFile('video.mp4')}: This file is missing.`,
  );
});

test.each([
  ['is empty', Buffer.alloc(0), 'not a complete MP4'],
  [
    'is not an MP4',
    Buffer.from('version https://git-lfs.github.com/spec/v1'),
    'not a complete MP4',
  ],
  ['is truncated', createMp4('frames').subarray(0, -1), 'not a complete MP4'],
  ['is HEVC', createMp4('frames', 'hvcC'), 'must be H.264'],
  [
    'has its index last',
    Buffer.concat([createMp4Box('ftyp'), createMp4Box('mdat'), createMp4Box('moov', 'avcC')]),
    '+faststart',
  ],
])('a video that %s is refused', async (_description, bytes, expectedMessage) => {
  const { contentDirectory, resolveFile } = await createSquatContent();
  await writeFile(resolveFile('video.mp4'), bytes);

  await expect(readSquat(contentDirectory)).rejects.toThrow(expectedMessage);
});

test('a video over 50 MB is refused', async () => {
  const { contentDirectory, resolveFile } = await createSquatContent();
  await truncate(resolveFile('video.mp4'), 50 * BYTES_PER_MEGABYTE + 1);

  await expect(readSquat(contentDirectory)).rejects.toThrow('larger than 50 MB');
});

test('a poster whose bytes do not match its extension is refused', async () => {
  const { contentDirectory, resolveFile } = await createSquatContent();
  await writeFile(resolveFile('poster.webp'), '<svg/>');

  await expect(readSquat(contentDirectory)).rejects.toThrow('not image/webp');
});

test('a poster is optional', async () => {
  const { contentDirectory, resolveFile } = await createSquatContent();
  await rm(resolveFile('poster.webp'));

  expect(await readSquat(contentDirectory)).toMatchObject({ posterUrl: null });
});

test('two movements with one id are refused', async () => {
  const { contentDirectory, resolveFile } = await createSquatContent();
  await cp(resolveFile('.'), resolveFile('../copy'), { recursive: true });

  await expect(readSquat(contentDirectory)).rejects.toThrow(
    `copy/movement.yaml:1: id: Duplicate id: ${resolveFile('movement.yaml')}`,
  );
});

test('a video keeps its URL when only the movement’s text changes', async () => {
  const { contentDirectory, resolveFile } = await createSquatContent();
  const { videoUrl } = await readSquat(contentDirectory);
  await writeFile(
    resolveFile('movement.yaml'),
    '{ id: squat, name: Squat, kind: barbell, cues: [Brace] }',
  );

  expect(await readSquat(contentDirectory)).toMatchObject({ name: 'Squat', videoUrl });
});

test('a replaced video gets a new URL', async () => {
  const { contentDirectory, resolveFile } = await createSquatContent();
  const { videoUrl } = await readSquat(contentDirectory);
  await writeFile(resolveFile('video.mp4'), createMp4('footage'));

  expect((await readSquat(contentDirectory)).videoUrl).not.toBe(videoUrl);
});

test('only the animator’s clips are marked as animated', async () => {
  const { contentDirectory, resolveFile } = await createSquatContent();
  expect(await readSquat(contentDirectory)).toMatchObject({ isAnimated: true });

  await writeFile(resolveFile('video.mp4'), createMp4('footage'));
  expect(await readSquat(contentDirectory)).toMatchObject({ isAnimated: false });
});
