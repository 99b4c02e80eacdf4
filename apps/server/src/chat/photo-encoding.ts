import { MAX_PHOTO_EDGE_PX } from '@muster/core/chat/photo';
import sharp from 'sharp';
import { ApiError } from '../lib/errors';

const MAX_MEGAPIXELS = 50;
const JPEG_QUALITY = 82;
const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];
const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];

function hasSignature(bytes: Uint8Array, signature: readonly number[]): boolean {
  return signature.every((byte, index) => bytes[index] === byte);
}

function rejectFormat(): never {
  throw new ApiError('unsupported_media_type', 'That is not a readable JPEG or PNG photo.');
}

/** Decodes an upload and encodes its pixels as a new JPEG, which drops all metadata. */
export async function encodePhoto(upload: Uint8Array) {
  // Checked first, so that no other decoder in libvips ever parses an upload.
  if (!hasSignature(upload, JPEG_SIGNATURE) && !hasSignature(upload, PNG_SIGNATURE)) rejectFormat();

  const image = sharp(upload, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  const { width, height } = await image.metadata().catch(rejectFormat);
  if (width * height > MAX_MEGAPIXELS * 1_000_000) {
    throw new ApiError(
      'payload_too_large',
      `A photo can have at most ${MAX_MEGAPIXELS} megapixels.`,
    );
  }

  const { data, info } = await image
    .resize(MAX_PHOTO_EDGE_PX, MAX_PHOTO_EDGE_PX, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer({ resolveWithObject: true })
    .catch(rejectFormat);
  return { bytes: data, widthPx: info.width, heightPx: info.height };
}
