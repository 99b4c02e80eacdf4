import type { LocalDate } from '@muster/core/lib/dates';
import {
  aggregateGroupByPeriod,
  aggregateRecord,
  readRecords,
  type AggregateResult,
  type AggregateResultRecordType,
  type RecordResult,
  type RecordType,
} from 'react-native-health-connect';
import { getLocalDate } from '../samples/local-time';

/** Reads from `midnight` until now. A type that is not granted reads as empty instead of throwing. */
export function createReader(grantedTypes: ReadonlySet<string>, midnight: Date) {
  const timeRangeFilter = {
    operator: 'between',
    startTime: midnight.toISOString(),
    endTime: new Date().toISOString(),
  } as const;

  async function listRecords<Type extends RecordType>(recordType: Type) {
    const records: RecordResult<Type>[] = [];
    if (!grantedTypes.has(recordType)) return records;

    let pageToken: string | undefined;
    do {
      const page = await readRecords(recordType, { timeRangeFilter, pageToken });
      records.push(...page.records);
      // Before Android 14, the last page's token is an empty string.
      pageToken = page.pageToken;
    } while (pageToken);
    return records;
  }

  async function readDailyTotals<Type extends AggregateResultRecordType>(
    recordType: Type,
    getTotal: (result: AggregateResult<Type>) => number,
  ): Promise<Map<LocalDate, number>> {
    if (!grantedTypes.has(recordType)) return new Map();
    const timeRangeSlicer = { period: 'DAYS', length: 1 } as const;
    const days = await aggregateGroupByPeriod({ recordType, timeRangeFilter, timeRangeSlicer });
    const totals = days.map((day) => [getLocalDate(day.startTime), getTotal(day.result)] as const);
    // The library reports a day without data as 0.
    return new Map(totals.filter(([, total]) => total > 0));
  }

  /** Aggregates what the session's own app recorded during the session. */
  async function aggregateSession<Type extends AggregateResultRecordType>(
    recordType: Type,
    { startTime, endTime, metadata }: RecordResult<'ExerciseSession'>,
  ) {
    if (!grantedTypes.has(recordType)) return undefined;
    return aggregateRecord({
      recordType,
      timeRangeFilter: { operator: 'between', startTime, endTime },
      dataOriginFilter: metadata?.dataOrigin ? [metadata.dataOrigin] : [],
    });
  }

  return { listRecords, readDailyTotals, aggregateSession };
}

export type Reader = ReturnType<typeof createReader>;
