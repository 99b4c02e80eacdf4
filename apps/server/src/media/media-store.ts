import { defineStatement, type Executor, type Transaction } from '@muster/db/client';
import { contentMedia, contentMediaChunks } from '@muster/db/schema/content-media';
import { and, eq, sql } from 'drizzle-orm';
import type { ByteRange } from './byte-range';

/** Stored rows depend on this value: changing it requires a data migration. */
const CHUNK_BYTES = 256 * 1024;

const getMediaStatement = defineStatement((executor) =>
  executor
    .select()
    .from(contentMedia)
    .where(eq(contentMedia.name, sql.placeholder('name')))
    .prepare('select_content_media'),
);

const getChunkStatement = defineStatement((executor) =>
  executor
    .select({
      bytes: sql<Buffer>`substr(${contentMediaChunks.bytes}, ${sql.placeholder('offset')} + 1, ${sql.placeholder('length')})`,
    })
    .from(contentMediaChunks)
    .where(
      and(
        eq(contentMediaChunks.mediaName, sql.placeholder('name')),
        eq(contentMediaChunks.chunkIndex, sql.placeholder('chunkIndex')),
      ),
    )
    .prepare('select_content_media_chunk'),
);

export async function findMedia(executor: Executor, name: string) {
  const [row] = await getMediaStatement(executor).execute({ name });
  return row;
}

export async function listMediaNames(executor: Executor): Promise<string[]> {
  const rows = await executor.select({ name: contentMedia.name }).from(contentMedia);
  return rows.map((row) => row.name);
}

/** Does nothing if `name` is already stored. */
export async function insertMedia(
  tx: Transaction,
  { name, contentType }: { name: string; contentType: string },
  bytes: Buffer,
): Promise<void> {
  const { rowCount } = await tx
    .insert(contentMedia)
    .values({ name, contentType, byteLength: bytes.length })
    .onConflictDoNothing();
  if (rowCount === 0) return;

  const chunkCount = Math.ceil(bytes.length / CHUNK_BYTES);
  await tx.insert(contentMediaChunks).values(
    Array.from({ length: chunkCount }, (_, chunkIndex) => ({
      mediaName: name,
      chunkIndex,
      bytes: bytes.subarray(chunkIndex * CHUNK_BYTES, (chunkIndex + 1) * CHUNK_BYTES),
    })),
  );
}

/** Runs one query for each chunk, so a slow client holds neither a connection nor the whole file. */
export async function* readMediaRange(executor: Executor, name: string, { start, end }: ByteRange) {
  let position = start;
  while (position <= end) {
    const chunkIndex = Math.floor(position / CHUNK_BYTES);
    const [chunk] = await getChunkStatement(executor).execute({
      name,
      chunkIndex,
      offset: position % CHUNK_BYTES,
      length: end - position + 1,
    });
    if (!chunk) throw new Error(`Chunk ${chunkIndex} of media ${name} is missing.`);
    yield chunk.bytes;
    position = (chunkIndex + 1) * CHUNK_BYTES;
  }
}
