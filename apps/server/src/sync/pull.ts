import { addDays, type LocalDate } from '@muster/core/lib/dates';
import type { Change } from '@muster/core/sync/change';
import { COLLECTION_NAMES, getRetentionStart } from '@muster/core/sync/collections';
import type { ChangePage } from '@muster/core/sync/endpoints';
import { LOG_DETAIL_RETENTION_DAYS, type LogSummary } from '@muster/core/training/log-record';
import type { Database } from '@muster/db/client';
import { sql } from 'drizzle-orm';
import type { Principal } from '../lib/route';
import { attachVersions } from '../training/log-queries';

const PAGE_SIZE = 500;

interface PullQuery {
  cursor: number;
  epoch?: string;
  today: LocalDate;
}

/**
 * Reads whole revisions in `(cursor, revision]`. A record older than the phone's cache is
 * left out of a first pull. Later it is sent as a deletion, because an edit may have moved its date.
 */
async function selectChanges(
  db: Database,
  { user, revision }: Principal,
  cursor: number,
  today: LocalDate,
) {
  const retentionStarts = Object.fromEntries(
    COLLECTION_NAMES.map((name) => [name, getRetentionStart(name, today)]),
  );
  const isExpired = sql`date < (${JSON.stringify(retentionStarts)}::jsonb ->> collection)::date`;
  const cachedData = sql`case when ${isExpired} then null else data end`;

  const { rows } = await db.execute<Change & { revision: number }>(sql`
    select collection, id, revision::float8, ${cachedData} as data
    from records
    where user_id = ${user.id} and revision > ${cursor} and revision <= ${revision}
      and (${cursor > 0} or ${cachedData} is not null)
    order by records.revision
    fetch first ${PAGE_SIZE} rows with ties`);
  return rows;
}

async function addRecentLogVersions(
  db: Database,
  userId: string,
  changes: Change[],
  today: LocalDate,
) {
  const detailStart = addDays(today, -LOG_DETAIL_RETENTION_DAYS);
  const recentLogs = changes
    .flatMap(({ collection, data }) => (collection === 'logs' && data ? (data as LogSummary) : []))
    .filter((log) => log.date >= detailStart);
  const detailedLogs = await attachVersions(db, userId, recentLogs);
  const logsById = new Map(detailedLogs.map((log) => [log.id, log]));

  return changes.map((change) => {
    const detailedLog = change.collection === 'logs' && logsById.get(change.id);
    return detailedLog ? { ...change, data: detailedLog } : change;
  });
}

export async function pullChanges(
  db: Database,
  principal: Principal,
  query: PullQuery,
): Promise<ChangePage> {
  const { user, epoch, revision } = principal;
  const cursor = query.epoch === epoch ? query.cursor : 0;
  const lastPage = {
    user,
    epoch,
    serverTime: new Date().toISOString(),
    cursor: revision,
    hasMore: false,
  };
  if (cursor >= revision) return { ...lastPage, changes: [] };

  const rows = await selectChanges(db, principal, cursor, query.today);
  const changes = await addRecentLogVersions(db, user.id, rows, query.today);
  const pageEnd = rows[PAGE_SIZE - 1];
  return { ...lastPage, changes, ...(pageEnd && { cursor: pageEnd.revision, hasMore: true }) };
}
