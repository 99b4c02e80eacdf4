import type { z } from 'zod';
import type { LocalDate } from '../lib/dates';

/** One kind of personal record that is cached on the phone and kept in step by the change pull. */
export interface Collection<Schema extends z.ZodType = z.ZodType> {
  schema: Schema;
  /** The path of the batch `PUT`. Omitted when clients write another way, or not at all. */
  writePath?: string;
  /** The phone caches only records dated within this many days. Omitted means all of them. */
  retentionDays?: number;
  /** True when a deleted id can be written again, as a natural key must. Otherwise deletion is final. */
  hasReusableIds?: boolean;
  getId(record: z.output<Schema>): string;
  getDate?(record: z.output<Schema>): LocalDate;
}

export function defineCollection<Schema extends z.ZodType>(
  collection: Collection<Schema>,
): Collection<Schema> {
  return collection;
}
