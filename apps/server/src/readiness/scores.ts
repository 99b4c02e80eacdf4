import type { User } from '@muster/core/accounts/user';
import { addDays, listDates, type DateRange } from '@muster/core/lib/dates';
import { BASELINE_WINDOW_DAYS } from '@muster/core/readiness/baseline';
import { omitExcludedMetrics } from '@muster/core/readiness/metric';
import { calculateReadiness, readinessSchema, type Readiness } from '@muster/core/readiness/score';
import type { Database } from '@muster/db/client';
import { listRecords } from '../sync/records';

export async function listReadiness(
  db: Database,
  user: User,
  dates: DateRange,
): Promise<Readiness[]> {
  const range = { from: addDays(dates.from, -BASELINE_WINDOW_DAYS), to: dates.to };
  const [metrics, exclusions, logs] = await Promise.all([
    listRecords(db, user.id, 'metrics', { range }),
    listRecords(db, user.id, 'metricExclusions', { range }),
    listRecords(db, user.id, 'logs', { range }),
  ]);
  const inputs = {
    metrics: omitExcludedMetrics(metrics, exclusions),
    logs,
    firstLogDate: user.firstLogDate,
  };
  // Parsing strips the evidence, which is not part of the API.
  return listDates(dates).map((date) => readinessSchema.parse(calculateReadiness(date, inputs)));
}
