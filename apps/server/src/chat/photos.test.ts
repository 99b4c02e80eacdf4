import { randomUUID } from 'node:crypto';
import { MAX_PHOTO_BYTES } from '@muster/core/chat/photo';
import { photos } from '@muster/db/schema/chat';
import { createImage, startSecondInstance } from '@muster/test/chat';
import { test as chatTest } from '@muster/test/chat-test';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { expect, onTestFinished } from 'vitest';
import { createPhotoSweepHandler } from './photos';

const JPEG = await createImage(640, 480).jpeg().toBuffer();

const test = chatTest.extend({
  photo: async ({ athlete }, provide) =>
    provide((await athlete.request('POST', '/media', JPEG)).body),
});

function fetchAsUser(server, user, path, init = {}) {
  const headers = { Authorization: `Bearer ${user.session.accessToken}` };
  return fetch(server.url + path, { ...init, headers });
}

async function getStoredMetadata(server, user, image) {
  const { body } = await user.request('POST', '/media', await image.jpeg().toBuffer());
  const response = await fetchAsUser(server, user, body.url);
  return sharp(await response.arrayBuffer()).metadata();
}

test('EXIF data, GPS position included, is stripped', async ({ server, athlete }) => {
  const image = createImage().withExif({
    IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '1/1 2/1 3/1' },
  });
  expect((await getStoredMetadata(server, athlete, image)).exif).toBeUndefined();
});

test('the EXIF orientation is applied to the pixels', async ({ server, athlete }) => {
  const image = createImage(64, 48).withMetadata({ orientation: 6 });
  expect(await getStoredMetadata(server, athlete, image)).toMatchObject({ width: 48, height: 64 });
});

test.for([
  ['a HEIF file', await createImage().avif().toBuffer()],
  ['a truncated JPEG', JPEG.subarray(0, JPEG.length / 2)],
  ['an empty body', Buffer.alloc(0)],
])('%s is refused with 415', async ([, bytes], { athlete }) => {
  expect((await athlete.request('POST', '/media', bytes)).status).toBe(415);
});

test('a small file with too many pixels is refused with 413', async ({ athlete }) => {
  const bytes = await createImage(8000, 7000).jpeg({ optimiseCoding: false }).toBuffer();
  expect(bytes.length).toBeLessThan(MAX_PHOTO_BYTES);
  expect((await athlete.request('POST', '/media', bytes)).status).toBe(413);
});

test('an oversized upload without a length header is refused with 413', async ({
  server,
  athlete,
}) => {
  const body = new Blob([JPEG, Buffer.alloc(MAX_PHOTO_BYTES)]).stream();
  const response = await fetchAsUser(server, athlete, '/media', {
    method: 'POST',
    body,
    duplex: 'half',
  });
  expect(response.status).toBe(413);
});

test('a photo is kept out of HTTP caches', async ({ server, athlete, photo }) => {
  const { headers } = await fetchAsUser(server, athlete, photo.url);

  expect(headers.get('Cache-Control')).toBe('no-store');
});

test('a repeated upload stores one photo', async ({ server, athlete, photo }) => {
  const repeat = await athlete.request('POST', `/media?id=${photo.id}`, JPEG);

  expect(repeat.body).toEqual(photo);
  expect(await server.db.$count(photos, eq(photos.uploaderId, athlete.id))).toBe(1);
});

test("an upload cannot reuse another user's photo id", async ({ team, photo }) => {
  expect((await team.coach.request('POST', `/media?id=${photo.id}`, JPEG)).status).toBe(422);
});

test('a teammate can fetch a photo only once it is sent', async ({
  server,
  athlete,
  team,
  photo,
}) => {
  expect((await fetchAsUser(server, team.coach, photo.url)).status).toBe(404);
  await team.postMessage(athlete, '', { photoId: photo.id });
  expect((await fetchAsUser(server, team.coach, photo.url)).status).toBe(200);
});

test('a photo uploaded through one instance is readable through another', async ({
  server,
  athlete,
  team,
  photo,
}) => {
  const secondInstance = await startSecondInstance(server);
  onTestFinished(() => secondInstance.stop());
  await team.postMessage(athlete, '', { photoId: photo.id });

  const response = await fetchAsUser(secondInstance, team.coach, photo.url);

  expect(await sharp(await response.arrayBuffer()).metadata()).toMatchObject({
    width: 640,
    height: 480,
  });
});

test('a former member cannot fetch a photo', async ({ server, athlete, team, photo }) => {
  await team.postMessage(athlete, '', { photoId: photo.id });
  await team.coach.request('DELETE', `/rooms/${team.id}/membership`);
  expect((await fetchAsUser(server, team.coach, photo.url)).status).toBe(404);
});

test("a message cannot attach another user's photo", async ({ team, coachSocket, photo }) => {
  expect(await coachSocket.sendMessage(team.id, { photoId: photo.id })).toMatchObject({
    status: 422,
  });
});

test('a message with a missing photo asks for it again', async ({ team, athleteSocket }) => {
  const reply = await athleteSocket.sendMessage(team.id, { photoId: randomUUID() });
  expect(reply.message).toContain('Choose it again');
});

test('the sweep deletes an unsent photo', async ({ server, athlete, photo }) => {
  await createPhotoSweepHandler(server.db).run({ photoId: photo.id });
  expect((await fetchAsUser(server, athlete, photo.url)).status).toBe(404);
});

test('the sweep keeps a sent photo', async ({ server, athlete, team, photo }) => {
  await team.postMessage(athlete, '', { photoId: photo.id });
  await createPhotoSweepHandler(server.db).run({ photoId: photo.id });
  expect((await fetchAsUser(server, athlete, photo.url)).status).toBe(200);
});
