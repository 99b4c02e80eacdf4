import type { LogVersion } from '@muster/core/training/log';
import { buildLogRecord, type DetailedLogRecord } from '@muster/core/training/log-record';
import { findLiveVersions, normalizeUpdatedAt } from '@muster/core/training/log-versions';
import { defineStatement } from '@muster/db/client';
import { logVersions } from '@muster/db/schema/records';
import { and, eq, sql } from 'drizzle-orm';
import { ApiError } from '../lib/errors';
import { deleteRecords, putRecords } from '../sync/records';
import type { UserWrite } from '../sync/user-write';

const userId = sql.placeholder('userId');
const logId = sql.placeholder('logId');

const selectVersions = defineStatement((executor) =>
  executor
    .select({ data: logVersions.data })
    .from(logVersions)
    .where(and(eq(logVersions.userId, userId), eq(logVersions.logId, logId)))
    .prepare('select_log_versions'),
);

const insertVersion = defineStatement((executor) =>
  executor
    .insert(logVersions)
    .values({
      userId,
      logId,
      versionId: sql.placeholder('versionId'),
      data: sql.placeholder('data'),
    })
    .prepare('insert_log_version'),
);

/** Stores `received` unless its id is known, and returns the log, or null if it is deleted. */
export async function saveLogVersion(
  write: UserWrite,
  id: string,
  received: LogVersion,
): Promise<DetailedLogRecord | null> {
  const logKey = { userId: write.userId, logId: id };
  const storedVersions = (await selectVersions(write.tx).execute(logKey)).map((row) => row.data);
  const { versionId } = received;
  if (storedVersions.some((stored) => stored.versionId === versionId)) {
    return buildLogRecord(id, storedVersions);
  }

  const version = {
    ...received,
    updatedAt: normalizeUpdatedAt(received, storedVersions, Date.now()),
  };
  const allVersions = [...storedVersions, version];
  if (version.replaces.includes(versionId) || findLiveVersions(allVersions).length === 0) {
    throw new ApiError('unprocessable', '`replaces` must not lead back to this version.');
  }
  await insertVersion(write.tx).execute({ ...logKey, versionId, data: version });

  const log = buildLogRecord(id, allVersions);
  if (log) await putRecords(write, 'logs', [{ ...log, versions: undefined }]);
  else await deleteRecords(write, 'logs', [id]);
  return log;
}
