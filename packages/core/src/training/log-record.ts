import { z } from 'zod';
import { sumBy } from '../lib/math';
import { uuidSchema } from '../lib/schemas';
import { calculateEnduranceSec } from './endurance-time';
import {
  calculateSessionLoad,
  isAdjustmentOverridden,
  logVersionSchema,
  workoutLogSchema,
  type LogVersion,
} from './log';
import { findLiveVersions } from './log-versions';

/** The phone caches a log's sets for this many days, and only its summary after that. */
export const LOG_DETAIL_RETENTION_DAYS = 45;

/** What lists, charts, readiness and the schedule need from a log's winning version. */
const logSummarySchema = workoutLogSchema
  .pick({
    id: true,
    date: true,
    title: true,
    kind: true,
    startedAt: true,
    durationMin: true,
    sessionRpe: true,
    load: true,
    adjustment: true,
    isOverridden: true,
    enrollmentId: true,
    plannedWorkoutId: true,
    activityId: true,
  })
  .extend({
    /** Working sets: neither endurance steps nor warm-ups. */
    setCount: z.int(),
    enduranceSec: z.number(),
    distanceM: z.number(),
    gainM: z.number(),
    /** The live versions, winner first. More than one is a conflict. */
    versionIds: z.array(uuidSchema),
  });
export type LogSummary = z.infer<typeof logSummarySchema>;

export const logRecordSchema = logSummarySchema.extend({
  /** In the order of `versionIds`. Absent after `LOG_DETAIL_RETENTION_DAYS`. */
  versions: z.array(logVersionSchema).optional(),
});
export type LogRecord = z.infer<typeof logRecordSchema>;
export type DetailedLogRecord = LogSummary & { versions: LogVersion[] };

/**
 * Returns null when every live version is a deletion. An edit therefore survives a concurrent
 * deletion from another phone, and no logged set is lost.
 */
export function buildLogRecord(
  id: string,
  knownVersions: readonly LogVersion[],
): DetailedLogRecord | null {
  const versions = findLiveVersions(knownVersions).filter((version) => !version.isDeleted);
  const [winner] = versions;
  if (!winner) return null;

  const enduranceSets = winner.sets.filter((set) => set.isEndurance);
  return {
    id,
    date: winner.date,
    title: winner.title,
    kind: winner.kind,
    startedAt: winner.startedAt,
    durationMin: winner.durationMin,
    sessionRpe: winner.sessionRpe,
    load: calculateSessionLoad(winner),
    adjustment: winner.adjustment,
    isOverridden: isAdjustmentOverridden(winner),
    enrollmentId: winner.enrollmentId,
    plannedWorkoutId: winner.plannedWorkoutId,
    activityId: winner.activityId,
    setCount: winner.sets.filter((set) => !set.isEndurance && !set.isPreparatory).length,
    enduranceSec: calculateEnduranceSec(winner),
    distanceM: sumBy(enduranceSets, (set) => set.distanceM ?? 0),
    gainM: sumBy(enduranceSets, (set) => set.gainM ?? 0),
    versionIds: versions.map((version) => version.versionId),
    versions,
  };
}
