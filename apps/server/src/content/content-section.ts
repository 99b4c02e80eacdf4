import type { Transaction } from '@muster/db/client';

/** One kind of content, read from its files and validated. */
export interface ContentSection<Item> {
  items: Item[];
  /** The path of every file that belongs to the items. */
  files: string[];
  /** Writes the items and their media, and returns a line per change. */
  save(tx: Transaction): Promise<string[]>;
}
