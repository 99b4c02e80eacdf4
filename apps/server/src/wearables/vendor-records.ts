import { groupBy, sortBy } from '@muster/core/lib/arrays';
import {
  dailyMetricSchema,
  getMetricId,
  type DailyMetric,
  type MetricValues,
} from '@muster/core/readiness/metric';
import type { Vendor } from '@muster/core/wearables/device-link';
import { hasMetricValues } from '@muster/core/wearables/sensor-values';
import { vendorRecords } from '@muster/db/schema/wearables';
import { and, eq, gte, inArray, lte, or } from 'drizzle-orm';
import { deleteRecords, listRecords, putRecords } from '../sync/records';
import type { UserWrite } from '../sync/user-write';
import type { VendorUpdate } from './connector';

type Row = typeof vendorRecords.$inferSelect;

export function matchVendorRecords(userId: string, vendor: Vendor) {
  return and(eq(vendorRecords.userId, userId), eq(vendorRecords.vendor, vendor));
}

/** Replaces the rows that `update` covers. A row with a newer version stays. */
async function replaceRows({ tx, userId }: UserWrite, vendor: Vendor, update: VendorUpdate) {
  const { versionMs, metricRecords = [], activities = [], deletedIds = [], completeFrom } = update;
  const rows = [...metricRecords, ...activities.map(({ id, date }) => ({ id, date }))].map(
    (record) => ({ ...record, userId, vendor, versionMs }),
  );
  const isCovered = or(
    inArray(vendorRecords.id, [...rows.map((row) => row.id), ...deletedIds]),
    completeFrom ? gte(vendorRecords.date, completeFrom) : undefined,
  );

  const deletedRows = await tx
    .delete(vendorRecords)
    .where(
      and(matchVendorRecords(userId, vendor), isCovered, lte(vendorRecords.versionMs, versionMs)),
    )
    .returning();
  const insertedRows =
    rows.length > 0
      ? await tx.insert(vendorRecords).values(rows).onConflictDoNothing().returning()
      : [];
  return { deletedRows, insertedRows };
}

/** Clears the fields of `deletedRows` and applies `currentRows`. The longer of two sleeps wins. */
function mergeValues(deletedRows: Row[] = [], currentRows: Row[] = []): Partial<MetricValues> {
  const clearedFields = deletedRows.flatMap((row) => Object.keys(row.values ?? {}));
  const orderedRows = sortBy(currentRows, (row) => row.values?.sleepMinutes ?? 0);
  return Object.fromEntries([
    ...clearedFields.map((field) => [field, null]),
    ...orderedRows.flatMap((row) => Object.entries(row.values ?? {})),
  ]);
}

/** A field that no vendor record determines keeps its value, which a file import may have set. */
async function rebuildMetrics(write: UserWrite, vendor: Vendor, dates: string[], deleted: Row[]) {
  const { tx, userId } = write;
  const ids = dates.map((date) => getMetricId({ date, source: vendor }));
  const storedMetrics = await listRecords(tx, userId, 'metrics', { ids });
  const currentRows = await tx
    .select()
    .from(vendorRecords)
    .where(and(matchVendorRecords(userId, vendor), inArray(vendorRecords.date, dates)))
    .orderBy(vendorRecords.id);

  const deletedRowsByDate = groupBy(deleted, (row) => row.date);
  const currentRowsByDate = groupBy(currentRows, (row) => row.date);
  const metrics = dates.map((date): DailyMetric =>
    dailyMetricSchema.parse({
      ...storedMetrics.find((metric) => metric.date === date),
      ...mergeValues(deletedRowsByDate.get(date), currentRowsByDate.get(date)),
      date,
      source: vendor,
    }),
  );

  const emptyMetrics = metrics.filter((metric) => !hasMetricValues(metric));
  await deleteRecords(write, 'metrics', emptyMetrics.map(getMetricId));
  await putRecords(write, 'metrics', metrics.filter(hasMetricValues));
}

/** Stores `update` and rebuilds each day that it touches. Applying it twice changes nothing. */
export async function applyUpdate(write: UserWrite, vendor: Vendor, update: VendorUpdate) {
  const { deletedRows, insertedRows } = await replaceRows(write, vendor, update);
  const insertedIds = new Set(insertedRows.map((row) => row.id));

  const deletedActivityIds = deletedRows
    .filter((row) => row.values === null && !insertedIds.has(row.id))
    .map((row) => row.id);
  const activities = (update.activities ?? []).filter(({ id }) => insertedIds.has(id));
  await deleteRecords(write, 'activities', deletedActivityIds);
  await putRecords(write, 'activities', activities);

  const metricRows = [...deletedRows, ...insertedRows].filter((row) => row.values !== null);
  const dates = [...new Set(metricRows.map((row) => row.date))];
  if (dates.length > 0) await rebuildMetrics(write, vendor, dates, deletedRows);
}
