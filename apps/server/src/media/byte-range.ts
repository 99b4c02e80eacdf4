/** Both offsets are inclusive, as in HTTP. */
export interface ByteRange {
  start: number;
  end: number;
}

/**
 * Resolves a `Range` header against `byteLength`. Returns null if the header is absent, malformed
 * or lists several ranges: HTTP lets a server ignore it and send the whole body.
 */
export function parseByteRange(
  header: string | undefined,
  byteLength: number,
): ByteRange | 'unsatisfiable' | null {
  const [, first, last] = header?.match(/^bytes=(\d*)-(\d*)$/i) ?? [];
  if (!first && !last) return null;
  if (first && last && Number(last) < Number(first)) return null;

  const lastOffset = byteLength - 1;
  const start = first ? Number(first) : Math.max(0, byteLength - Number(last));
  const end = first && last ? Math.min(Number(last), lastOffset) : lastOffset;
  return start > lastOffset ? 'unsatisfiable' : { start, end };
}
