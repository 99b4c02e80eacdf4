import { randomBytes } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { runTransaction } from '@muster/db/client';
import { test as apiTest } from '@muster/test/api-test';
import { createMp4, createSquatContent } from '@muster/test/movement-directory';
import { expect } from 'vitest';
import { hashSha256 } from '../lib/crypto';
import { readContentMedia, saveContentMedia } from './content-media';

/** Spans three chunks. */
const VIDEO = createMp4(randomBytes(600_000));
const LAST_OFFSET = VIDEO.length - 1;

async function createVideoMedia(bytes: Buffer) {
  const file = (await createSquatContent()).resolveFile('video.mp4');
  await writeFile(file, bytes);
  return readContentMedia(file, 'video');
}

async function hashBody(response: Response) {
  return hashSha256(new Uint8Array(await response.arrayBuffer()));
}

const test = apiTest.extend({
  async videoUrl({ server }, provide) {
    const media = await createVideoMedia(VIDEO);
    await runTransaction(server.db, (tx) => saveContentMedia(tx, [media]));
    await provide(server.url + media.url);
  },
});

test('a video is served whole without a token', async ({ videoUrl }) => {
  const response = await fetch(videoUrl);

  expect(response.status).toBe(200);
  expect(await hashBody(response)).toBe(hashSha256(VIDEO));
});

test('the headers let a player seek and cache', async ({ videoUrl }) => {
  const { headers } = await fetch(videoUrl, { method: 'HEAD' });

  expect(Object.fromEntries(headers)).toMatchObject({
    'accept-ranges': 'bytes',
    'cache-control': 'public, max-age=31536000, immutable',
    'content-length': String(VIDEO.length),
    'content-type': 'video/mp4',
  });
});

test.for([
  ['bytes=0-1', 0, 1],
  ['bytes=262143-262144', 262_143, 262_144],
  ['bytes=262144-524287', 262_144, 524_287],
  ['bytes=100-', 100, LAST_OFFSET],
  ['bytes=-10', LAST_OFFSET - 9, LAST_OFFSET],
  ['bytes=-9999999', 0, LAST_OFFSET],
  ['bytes=5-99999999999999999999', 5, LAST_OFFSET],
])('Range %s returns those bytes', async ([range, start, end], { videoUrl }) => {
  const response = await fetch(videoUrl, { headers: { Range: range } });

  expect(response.status).toBe(206);
  expect(response.headers.get('Content-Range')).toBe(`bytes ${start}-${end}/${VIDEO.length}`);
  expect(response.headers.get('Content-Length')).toBe(String(end - start + 1));
  expect(await hashBody(response)).toBe(hashSha256(VIDEO.subarray(start, end + 1)));
});

test.for([`bytes=${VIDEO.length}-`, 'bytes=-0'])(
  'Range %s is not satisfiable',
  async (range, { videoUrl }) => {
    const response = await fetch(videoUrl, { headers: { Range: range } });

    expect(response.status).toBe(416);
    expect(response.headers.get('Content-Range')).toBe(`bytes */${VIDEO.length}`);
  },
);

test.for(['bytes=9-3', 'bytes=-', 'bytes=0-1,5-6', 'frames=0-1'])(
  'Range %s is ignored',
  async (range, { videoUrl }) => {
    const response = await fetch(videoUrl, { headers: { Range: range } });

    expect(response.status).toBe(200);
    expect(await hashBody(response)).toBe(hashSha256(VIDEO));
  },
);

test('a matching ETag returns 304', async ({ videoUrl }) => {
  const { headers } = await fetch(videoUrl, { method: 'HEAD' });
  const response = await fetch(videoUrl, { headers: { 'If-None-Match': headers.get('ETag') } });

  expect(response.status).toBe(304);
});

test('an unknown name returns 404', async ({ server }) => {
  const response = await fetch(`${server.url}/content/${'0'.repeat(32)}.mp4`);

  expect(response.status).toBe(404);
});

test('two files with the same bytes can be saved together', async ({ server }) => {
  const bytes = createMp4('shared footage');
  const mediaFiles = [await createVideoMedia(bytes), await createVideoMedia(bytes)];
  await runTransaction(server.db, (tx) => saveContentMedia(tx, mediaFiles));

  expect(await hashBody(await fetch(server.url + mediaFiles[1].url))).toBe(hashSha256(bytes));
});

test('a file that changes between validation and saving is refused', async ({ server }) => {
  const media = await createVideoMedia(createMp4('first take'));
  await writeFile(media.file, createMp4('second take'));

  await expect(runTransaction(server.db, (tx) => saveContentMedia(tx, [media]))).rejects.toThrow(
    'changed during the load',
  );
});
