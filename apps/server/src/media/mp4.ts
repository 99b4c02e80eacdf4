const BOX_HEADER_BYTES = 8;
const EXTENDED_BOX_HEADER_BYTES = 16;

interface Box {
  type: string;
  bytes: Buffer;
}

/** A size of 0 means "to the end of the file", and 1 that a 64-bit size follows the type. */
function readBoxSize(bytes: Buffer): number {
  const size = bytes.readUInt32BE();
  if (size === 0) return bytes.length;
  const hasExtendedSize = size === 1 && bytes.length >= EXTENDED_BOX_HEADER_BYTES;
  return hasExtendedSize ? Number(bytes.readBigUInt64BE(BOX_HEADER_BYTES)) : size;
}

/** Returns null unless `bytes` is a sequence of complete boxes. */
function parseTopLevelBoxes(bytes: Buffer): Box[] | null {
  const boxes: Box[] = [];
  let remainder = bytes;
  while (remainder.length > 0) {
    if (remainder.length < BOX_HEADER_BYTES) return null;
    const size = readBoxSize(remainder);
    if (size < BOX_HEADER_BYTES || size > remainder.length) return null;
    const type = remainder.toString('latin1', 4, BOX_HEADER_BYTES);
    boxes.push({ type, bytes: remainder.subarray(0, size) });
    remainder = remainder.subarray(size);
  }
  return boxes;
}

/** Returns why a phone could not stream `bytes`, or null. It reads the container, not the frames. */
export function findMp4Error(bytes: Buffer): string | null {
  const boxes = parseTopLevelBoxes(bytes) ?? [];
  const types = boxes.map((box) => box.type);
  const movieBox = boxes.find((box) => box.type === 'moov');
  if (types[0] !== 'ftyp' || !movieBox || !types.includes('mdat')) {
    return 'This file is not a complete MP4.';
  }
  if (!movieBox.bytes.includes('avcC')) return 'The video codec must be H.264.';
  if (types.indexOf('moov') > types.indexOf('mdat')) {
    return 'The moov box must precede the media data (ffmpeg option: -movflags +faststart).';
  }
  return null;
}
