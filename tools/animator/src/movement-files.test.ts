import { appendFile, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { createMp4, createSquatContent } from '@muster/test/movement-directory';
import { describe, expect, test } from 'vitest';
import { getVideoStatus, listAnimatedMovementIds, readAnimatedMovement } from './movement-files';

const MAX_CLIP_BYTES = 500_000;

const animatedMovements = listAnimatedMovementIds()
  .map((id) => readAnimatedMovement(id))
  .filter((movement) => getVideoStatus(movement) !== 'filmed');

describe.each(animatedMovements)('the committed clip of $id', (movement) => {
  test('was rendered from its current pose data and cues', () => {
    expect(getVideoStatus(movement)).toBe('current');
  });

  test('is at most 500 kB', async () => {
    expect((await stat(movement.videoFile)).size).toBeLessThanOrEqual(MAX_CLIP_BYTES);
  });
});

async function replaceText(file: string, oldText: string, newText: string) {
  await writeFile(file, (await readFile(file, 'utf8')).replace(oldText, newText));
}

test.each([
  [
    'a changed pose',
    'stale',
    'animation.yaml',
    (file) => replaceText(file, 'thigh: 99', 'thigh: 98'),
  ],
  ['a changed cue', 'stale', 'movement.yaml', (file) => replaceText(file, 'Brace', 'Breathe')],
  ['an added comment', 'current', 'animation.yaml', (file) => appendFile(file, '# A comment\n')],
  [
    'a changed form rule',
    'current',
    'animation.yaml',
    (file) => replaceText(file, 'heelsDown', 'oneHeelDown'),
  ],
  ['a replaced video', 'filmed', 'video.mp4', (file) => writeFile(file, createMp4('footage'))],
  ['a deleted video', 'missing', 'video.mp4', (file) => rm(file)],
])('after %s, the video status is %s', async (_description, expectedStatus, fileName, editFile) => {
  const { movementsDirectory, resolveFile } = await createSquatContent();
  await editFile(resolveFile(fileName));

  expect(getVideoStatus(readAnimatedMovement('back-squat', movementsDirectory))).toBe(
    expectedStatus,
  );
});

test('a misspelt channel is reported with its file and keyframe', async () => {
  const { movementsDirectory, resolveFile } = await createSquatContent();
  await replaceText(resolveFile('animation.yaml'), 'thigh: 99', 'thihg: 99');

  expect(() => readAnimatedMovement('back-squat', movementsDirectory)).toThrow(
    /animation\.yaml.*keyframes\[3\]\.body/s,
  );
});
