import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { onTestFinished } from 'vitest';

const SQUAT_DIRECTORY = fileURLToPath(
  new URL('../../content/movements/back-squat', import.meta.url),
);

/** A temporary content directory that holds a copy of the back squat, and nothing else. */
export async function createSquatContent() {
  const contentDirectory = await mkdtemp(path.join(tmpdir(), 'muster-movement-'));
  onTestFinished(() => rm(contentDirectory, { recursive: true }));
  const movementsDirectory = path.join(contentDirectory, 'movements');
  const squatDirectory = path.join(movementsDirectory, 'back-squat');
  await cp(SQUAT_DIRECTORY, squatDirectory, { recursive: true });
  return {
    contentDirectory,
    movementsDirectory,
    resolveFile: (name: string) => path.join(squatDirectory, name),
  };
}

export function createMp4Box(type: string, payload: string | Buffer = ''): Buffer {
  const box = Buffer.concat([Buffer.alloc(4), Buffer.from(type), Buffer.from(payload)]);
  box.writeUInt32BE(box.length);
  return box;
}

/** The container structure of a fast-start MP4. It cannot be played. */
export function createMp4(mediaData: string | Buffer, codecBoxType = 'avcC'): Buffer {
  return Buffer.concat([
    createMp4Box('ftyp', 'isom'),
    createMp4Box('moov', createMp4Box(codecBoxType)),
    createMp4Box('mdat', mediaData),
  ]);
}
