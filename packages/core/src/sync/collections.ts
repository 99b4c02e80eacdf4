import type { z } from 'zod';
import { fuelCollections } from '../fuel/collections';
import { addDays, type LocalDate } from '../lib/dates';
import { readinessCollections } from '../readiness/collections';
import { trainingCollections } from '../training/collections';
import { wearableCollections } from '../wearables/collections';
import type { Collection } from './collection';

const collections = {
  ...readinessCollections,
  ...trainingCollections,
  ...wearableCollections,
  ...fuelCollections,
};

export type CollectionName = keyof typeof collections;
type SchemaOf<Name extends CollectionName> = (typeof collections)[Name]['schema'];
export type RecordOf<Name extends CollectionName> = z.output<SchemaOf<Name>>;
export type RecordInput<Name extends CollectionName> = z.input<SchemaOf<Name>>;

export const COLLECTION_NAMES = Object.keys(collections) as CollectionName[];

export function getCollection<Name extends CollectionName>(name: Name) {
  // TypeScript cannot relate an indexed union member to the type parameter that indexed it.
  return collections[name] as unknown as Collection<z.ZodType<RecordOf<Name>>>;
}

/** The earliest date that a phone caches on `today`, or null when it caches every record. */
export function getRetentionStart(name: CollectionName, today: LocalDate): LocalDate | null {
  const { retentionDays } = collections[name];
  return retentionDays === undefined ? null : addDays(today, -retentionDays);
}
