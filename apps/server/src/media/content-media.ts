import { existsSync } from 'node:fs';
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { BYTES_PER_MEGABYTE } from '@muster/core/api/endpoint';
import { getContentMediaEndpoint } from '@muster/core/media/endpoints';
import type { Transaction } from '@muster/db/client';
import { hashSha256 } from '../lib/crypto';
import { OperatorError } from '../lib/errors';
import { insertMedia, listMediaNames } from './media-store';
import { findMp4Error } from './mp4';

const MAX_VIDEO_MEGABYTES = 50;
const MAX_IMAGE_MEGABYTES = 5;
const SIGNATURE_BYTES = 12;
const HASH_LENGTH = 32;

type MediaKind = 'video' | 'image';

interface MediaFormat {
  contentType: string;
  maxMegabytes: number;
  findError: (bytes: Buffer) => string | null;
}

function defineImageFormat(contentType: string, signature: RegExp): MediaFormat {
  return {
    contentType,
    maxMegabytes: MAX_IMAGE_MEGABYTES,
    findError: (bytes) =>
      signature.test(bytes.toString('latin1', 0, SIGNATURE_BYTES))
        ? null
        : `This file is not ${contentType}.`,
  };
}

const JPEG_FORMAT = defineImageFormat('image/jpeg', /^\xff\xd8\xff/);

/** The accepted formats of each kind, by lower-case extension. */
const FORMATS: Record<MediaKind, Record<string, MediaFormat>> = {
  video: {
    '.mp4': {
      contentType: 'video/mp4',
      maxMegabytes: MAX_VIDEO_MEGABYTES,
      findError: findMp4Error,
    },
  },
  image: {
    '.jpg': JPEG_FORMAT,
    '.jpeg': JPEG_FORMAT,
    '.png': defineImageFormat('image/png', /^\x89PNG/),
    '.webp': defineImageFormat('image/webp', /^RIFF.{4}WEBP/s),
  },
};

/** A validated media file. It holds no bytes, because a catalogue of footage may exceed memory. */
export interface ContentMedia {
  file: string;
  name: string;
  contentType: string;
  /** Relative to the API's base URL. It changes only when the bytes do. */
  url: string;
}

function getExtension(file: string): string {
  return path.extname(file).toLowerCase();
}

function createMediaName(file: string, bytes: Buffer): string {
  return hashSha256(bytes).slice(0, HASH_LENGTH) + getExtension(file);
}

/** Throws an `OperatorError` that names `file` if it is missing, too large or malformed. */
export async function readContentMedia(file: string, kind: MediaKind): Promise<ContentMedia> {
  const format = FORMATS[kind][getExtension(file)];
  if (!format) {
    const extensions = Object.keys(FORMATS[kind]).join(', ');
    throw new OperatorError(`${file}: The extension must be one of ${extensions}.`);
  }
  if (!existsSync(file)) throw new OperatorError(`${file}: This file is missing.`);
  if ((await stat(file)).size > format.maxMegabytes * BYTES_PER_MEGABYTE) {
    throw new OperatorError(`${file}: This file is larger than ${format.maxMegabytes} MB.`);
  }

  const bytes = await readFile(file);
  const error = format.findError(bytes);
  if (error) throw new OperatorError(`${file}: ${error}`);
  const name = createMediaName(file, bytes);
  const url = getContentMediaEndpoint.path.replace(':name', name);
  return { file, name, contentType: format.contentType, url };
}

/** Stores the new files. Replaced ones stay, because phones and archived content hold their URLs. */
export async function saveContentMedia(
  tx: Transaction,
  mediaFiles: readonly ContentMedia[],
): Promise<void> {
  const storedNames = new Set(await listMediaNames(tx));
  for (const media of mediaFiles.filter(({ name }) => !storedNames.has(name))) {
    const bytes = await readFile(media.file);
    if (createMediaName(media.file, bytes) !== media.name) {
      throw new OperatorError(`${media.file}: This file changed during the load.`);
    }
    await insertMedia(tx, media, bytes);
  }
}
