import { sumBy } from '../lib/math';
import type { LoggedSet } from '../training/log';
import type { LogSummary } from '../training/log-record';

const RECORD_FIELDS = ['distanceM', 'gainM'] as const;

export interface TotalRecord {
  field: (typeof RECORD_FIELDS)[number];
  value: number;
  previousBest: number;
}

/** The totals of `log` that beat those of every other log. A first value beats nothing. */
export function listTotalRecords(log: LogSummary, logs: readonly LogSummary[]): TotalRecord[] {
  const otherLogs = logs.filter(({ id }) => id !== log.id);
  return RECORD_FIELDS.map((field) => ({
    field,
    value: log[field],
    previousBest: Math.max(0, ...otherLogs.map((other) => other[field])),
  })).filter(({ value, previousBest }) => previousBest > 0 && value > previousBest);
}

/** Load times reps, over all sets. */
export function calculateVolumeKg(sets: readonly LoggedSet[]): number {
  return sumBy(sets, ({ loadKg, reps }) => (loadKg ?? 0) * (reps ?? 0));
}
