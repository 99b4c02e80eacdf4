import type { ImportSummary } from '@muster/core/imports/endpoints';
import type { DateRange } from '@muster/core/lib/dates';
import { dailyMetricSchema, getMetricId } from '@muster/core/readiness/metric';
import type { Database } from '@muster/db/client';
import { listRecords, putRecords } from '../sync/records';
import { runUserWrite, type UserWrite } from '../sync/user-write';
import type { MetricField } from './formats';
import { readImportFile, type FileContent } from './read-file';

function summarizeContent({ source, valuesByDate, skippedValueCount }: FileContent): ImportSummary {
  const dates = [...valuesByDate.keys()];
  const countDaysWith = (field: MetricField) =>
    [...valuesByDate.values()].filter((values) => field in values).length;
  return {
    source,
    days: dates.length,
    from: dates.reduce((earliest, date) => (date < earliest ? date : earliest)),
    to: dates.reduce((latest, date) => (date > latest ? date : latest)),
    hrvDays: countDaysWith('hrvMs'),
    restingHrDays: countDaysWith('restingHr'),
    sleepDays: countDaysWith('sleepMinutes'),
    skippedValues: skippedValueCount,
  };
}

/** Sets the values that the file carries, and keeps every other stored value. */
async function mergeMetrics(
  write: UserWrite,
  { source, valuesByDate }: FileContent,
  range: DateRange,
) {
  const stored = await listRecords(write.tx, write.userId, 'metrics', { range });
  const storedById = new Map(stored.map((metric) => [getMetricId(metric), metric]));
  const metrics = Array.from(valuesByDate, ([date, values]) =>
    dailyMetricSchema.parse({
      ...storedById.get(getMetricId({ date, source })),
      ...values,
      date,
      source,
    }),
  );
  await putRecords(write, 'metrics', metrics);
}

export async function importFile(
  db: Database,
  userId: string,
  bytes: Uint8Array,
): Promise<ImportSummary> {
  const content = readImportFile(bytes);
  const summary = summarizeContent(content);
  await runUserWrite(db, userId, (write) => mergeMetrics(write, content, summary));
  return summary;
}
