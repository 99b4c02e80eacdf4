import { profileChangesSchema } from '@muster/core/accounts/user';
import { instantSchema, uuidSchema } from '@muster/core/lib/schemas';
import { COLLECTION_NAMES } from '@muster/core/sync/collections';
import { logVersionSchema } from '@muster/core/training/log';
import { z } from 'zod';

const writeSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('profile'), changes: profileChangesSchema }),
  z.object({ kind: z.literal('log'), logId: uuidSchema, version: logVersionSchema }),
  z.object({
    kind: z.literal('records'),
    collection: z.enum(COLLECTION_NAMES),
    /** Whole records by id. Null deletes the record. */
    changes: z.record(z.string(), z.unknown()),
  }),
]);
export type Write = z.infer<typeof writeSchema>;

export const queueEntrySchema = z.object({
  id: uuidSchema,
  queuedAt: instantSchema,
  write: writeSchema,
  /** The server's reason for refusing the write. Such an entry waits for the user. */
  rejection: z.string().nullable(),
});
export type QueueEntry = z.infer<typeof queueEntrySchema>;

/** Writes that share a key must reach the server in order. */
export function listRecordKeys(write: Write): string[] {
  if (write.kind === 'log') return [`logs/${write.logId}`];
  const prefix = write.kind === 'profile' ? 'profile' : write.collection;
  return Object.keys(write.changes).map((id) => `${prefix}/${id}`);
}

/** Combines a write that never applied with the later `correction` of the same record. */
function mergeWrites(unapplied: Write, correction: Write): Write {
  if (unapplied.kind !== 'log' && correction.kind !== 'log') {
    return { ...correction, changes: { ...unapplied.changes, ...correction.changes } };
  }
  if (unapplied.kind !== 'log' || correction.kind !== 'log') return correction;

  const parentIds = new Set([...unapplied.version.replaces, ...correction.version.replaces]);
  return { ...correction, version: { ...correction.version, replaces: [...parentIds] } };
}

/** The rejected entries that `write` corrects, and every entry that waits behind one of them. */
function listAbsorbedEntries(queue: readonly QueueEntry[], write: Write): QueueEntry[] {
  const keys = new Set(listRecordKeys(write));
  const absorbed: QueueEntry[] = [];
  for (const entry of queue) {
    if (absorbed.length === 0 && entry.rejection === null) continue;
    const entryKeys = listRecordKeys(entry.write);
    if (!entryKeys.some((key) => keys.has(key))) continue;
    absorbed.push(entry);
    // The merged write is sent last, so it must include later changes to all of its records.
    for (const key of entryKeys) keys.add(key);
  }
  return absorbed;
}

/**
 * Appends `entry`. If it corrects a rejected write, it absorbs that write and the ones waiting
 * behind it, so that the correction is not blocked by what it corrects.
 */
export function appendEntry(queue: readonly QueueEntry[], entry: QueueEntry): QueueEntry[] {
  const absorbed = listAbsorbedEntries(queue, entry.write);
  const write = absorbed.reduceRight(
    (merged, earlier) => mergeWrites(earlier.write, merged),
    entry.write,
  );
  return [...queue.filter((queued) => !absorbed.includes(queued)), { ...entry, write }];
}
