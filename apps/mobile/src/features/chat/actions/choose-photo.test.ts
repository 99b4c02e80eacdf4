import { MAX_PHOTO_BYTES } from '@muster/core/chat/photo';
import { expect, test, vi } from 'vitest';
import { choosePhoto } from './choose-photo';

function createLibrary(picked, converted = { sizeBytes: 1000 }) {
  return { pickPhoto: async () => picked, convertToJpeg: vi.fn(async () => converted) };
}

test('an oversized photo is refused before conversion', async () => {
  const library = createLibrary({ sizeBytes: MAX_PHOTO_BYTES + 1 });
  expect(await choosePhoto(library)).toMatchObject({ status: 'tooLarge' });
  expect(library.convertToJpeg).not.toHaveBeenCalled();
});

test('a photo at the limit is converted', async () => {
  const library = createLibrary({ sizeBytes: MAX_PHOTO_BYTES });
  expect(await choosePhoto(library)).toEqual({ status: 'ready', photo: { sizeBytes: 1000 } });
});

test('a photo that conversion grows past the limit is refused', async () => {
  const library = createLibrary({ sizeBytes: 1000 }, { sizeBytes: MAX_PHOTO_BYTES + 1 });
  expect(await choosePhoto(library)).toMatchObject({ status: 'tooLarge' });
});

test('a denied permission is reported', async () => {
  expect(await choosePhoto(createLibrary('denied'))).toEqual({ status: 'denied' });
});
