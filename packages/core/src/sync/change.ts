import { z } from 'zod';

/** The current state of one record. */
export const changeSchema = z.object({
  /** Any string, so that an older app can skip the collections of a newer server. */
  collection: z.string(),
  id: z.string(),
  /** Null when the record is deleted, or is too old for the phone's cache. */
  data: z.unknown(),
});
export type Change = z.infer<typeof changeSchema>;

export const changeListSchema = z.object({ changes: z.array(changeSchema) });
