import type { LocalDate } from '@muster/core/lib/dates';
import { LOG_PAGE_SIZE } from '@muster/core/training/endpoints';
import {
  calculateSessionLoad,
  isAdjustmentOverridden,
  type WorkoutLog,
} from '@muster/core/training/log';
import type { DetailedLogRecord, LogSummary } from '@muster/core/training/log-record';
import type { Executor } from '@muster/db/client';
import { logVersions, records } from '@muster/db/schema/records';
import { and, desc, eq, sql } from 'drizzle-orm';
import { matchRecords } from '../sync/records';

/** Versions are immutable, so this needs no snapshot in common with the summaries. */
export async function attachVersions(
  executor: Executor,
  userId: string,
  summaries: readonly LogSummary[],
): Promise<DetailedLogRecord[]> {
  if (summaries.length === 0) return [];
  const logIds = summaries.map((summary) => summary.id);
  const rows = await executor
    .select()
    .from(logVersions)
    .where(
      and(eq(logVersions.userId, userId), sql`${logVersions.logId} = any(${sql.param(logIds)})`),
    );

  const versionsByKey = new Map(rows.map((row) => [`${row.logId}/${row.versionId}`, row.data]));
  return summaries.map((summary) => ({
    ...summary,
    versions: summary.versionIds.flatMap((id) => versionsByKey.get(`${summary.id}/${id}`) ?? []),
  }));
}

export async function listLogSummariesBefore(
  executor: Executor,
  userId: string,
  { beforeDate, beforeId = '' }: { beforeDate: LocalDate; beforeId?: string },
): Promise<LogSummary[]> {
  const isBefore = sql`(${records.date}, ${records.id}) < (${beforeDate}, ${beforeId})`;
  const rows = await executor
    .select({ data: records.data })
    .from(records)
    .where(and(matchRecords(userId, 'logs'), isBefore))
    .orderBy(desc(records.date), desc(records.id))
    .limit(LOG_PAGE_SIZE);
  return rows.map((row) => row.data as LogSummary);
}

/** The live versions as whole logs, winner first. */
export function mapWorkoutLogs({ id, versions }: DetailedLogRecord): WorkoutLog[] {
  return versions.map((version) => ({
    ...version,
    id,
    load: calculateSessionLoad(version),
    isOverridden: isAdjustmentOverridden(version),
    syncState: versions.length > 1 ? 'conflict' : 'synced',
  }));
}
