import { sortBy } from '../lib/arrays';
import { addDays, filterByDateRange, getTrailingRange, type LocalDate } from '../lib/dates';
import { SOURCES } from '../readiness/metric';
import type { LogKind } from '../training/log';
import type { LogSummary } from '../training/log-record';
import type { Activity, ActivityKind } from './activity';

/** Today and the two days before it, which covers a weekend without the app. */
const OFFER_DAYS = 3;
const MIN_DURATION_SEC = 5 * 60;
/** Two records are one outing when this much of the shorter lies within the longer. */
const MIN_OVERLAP_FRACTION = 0.5;
/** How far a duration that was typed from memory may be from the recorded one. */
const DURATION_TOLERANCE = 0.25;

/** A watch without a rucking mode records a ruck as a walk or a hike. */
const ON_FOOT_LOG_KINDS: LogKind[] = ['ruck', 'hike', 'other'];
const MATCHING_LOG_KINDS: Record<ActivityKind, LogKind[]> = {
  run: ['run'],
  ruck: ON_FOOT_LOG_KINDS,
  hike: ON_FOOT_LOG_KINDS,
  walk: ON_FOOT_LOG_KINDS,
  strength: ['strength', 'conditioning'],
  other: ['conditioning', 'unit_training', 'other'],
};

/** One outing, however many sources recorded it. Its own fields are those of the best record. */
export interface Outing extends Activity {
  records: Activity[];
}

type TimeSpan = Pick<Activity, 'startedAt' | 'durationSec'>;
type OutingLog = Pick<LogSummary, 'activityId' | 'date' | 'durationMin' | 'kind' | 'startedAt'>;

function isSameTimeSpan(...spans: [TimeSpan, TimeSpan]): boolean {
  const getStartSec = (span: TimeSpan) => Date.parse(span.startedAt) / 1000;
  const overlapStartSec = Math.max(...spans.map(getStartSec));
  const overlapEndSec = Math.min(...spans.map((span) => getStartSec(span) + span.durationSec));
  const shortestSec = Math.min(...spans.map((span) => span.durationSec));
  return overlapEndSec - overlapStartSec > shortestSec * MIN_OVERLAP_FRACTION;
}

function addRecord(outing: Outing, record: Activity): Outing {
  return {
    ...outing,
    kind: outing.kind === 'other' ? record.kind : outing.kind,
    gainM: outing.gainM ?? record.gainM,
    averageHr: outing.averageHr ?? record.averageHr,
    records: [...outing.records, record],
  };
}

/** A record with a distance comes first, so that an outing's time and distance belong together. */
function getRecordRank({ distanceM, source }: Activity): number {
  return (distanceM === null ? SOURCES.length : 0) + SOURCES.indexOf(source);
}

function mergeActivities(activities: readonly Activity[]): Outing[] {
  const outings: Outing[] = [];
  for (const activity of sortBy(activities, getRecordRank)) {
    const index = outings.findIndex((outing) => isSameTimeSpan(outing, activity));
    const match = outings[index];
    if (match) outings[index] = addRecord(match, activity);
    else outings.push({ ...activity, records: [activity] });
  }
  return outings;
}

function isLogOfOuting(log: OutingLog, outing: Outing): boolean {
  if (outing.records.some(({ id }) => id === log.activityId)) return true;
  const durationSec = log.durationMin * 60;
  if (log.startedAt) return isSameTimeSpan(outing, { startedAt: log.startedAt, durationSec });

  // A log that was typed in afterwards has no start time.
  return (
    log.date === outing.date &&
    MATCHING_LOG_KINDS[outing.kind].some((kind) => kind === log.kind) &&
    Math.abs(durationSec - outing.durationSec) <= outing.durationSec * DURATION_TOLERANCE
  );
}

/** The outing that `log` covers. Of several, such as a lift and a ruck, the one that went furthest. */
export function findLogOuting(log: OutingLog, activities: readonly Activity[]): Outing | undefined {
  const nearbyActivities = filterByDateRange(activities, {
    from: log.date,
    to: addDays(log.date, 1),
  });
  const outings = mergeActivities(nearbyActivities).filter((outing) => isLogOfOuting(log, outing));
  return sortBy(outings, (outing) => outing.distanceM ?? 0).at(-1);
}

interface OutingInputs {
  activities: readonly Activity[];
  logs: readonly OutingLog[];
  dismissedIds: readonly string[];
  today: LocalDate;
}

/** The recent outings that are neither logged nor dismissed, newest first. */
export function listUnloggedOutings({ activities, logs, dismissedIds, today }: OutingInputs) {
  const recentActivities = filterByDateRange(activities, getTrailingRange(today, OFFER_DAYS));
  // A log that began before midnight can cover an outing of the first day.
  const recentLogs = filterByDateRange(logs, getTrailingRange(today, OFFER_DAYS + 1));

  const outings = mergeActivities(
    recentActivities.filter(({ durationSec }) => durationSec >= MIN_DURATION_SEC),
  )
    .filter((outing) => !outing.records.some(({ id }) => dismissedIds.includes(id)))
    .filter((outing) => !recentLogs.some((log) => isLogOfOuting(log, outing)));
  return sortBy(outings, (outing) => -Date.parse(outing.startedAt));
}
