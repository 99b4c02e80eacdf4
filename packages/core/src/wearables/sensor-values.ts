import { roundHalfUp } from '../lib/math';
import { metricValuesSchema, type MetricValues, type Source } from '../readiness/metric';
import { activitySchema, type Activity } from './activity';

type SensorValue = number | null | undefined;
type MetricField = keyof MetricValues;
type ActivityFigure = 'distanceM' | 'gainM' | 'averageHr';

/** Rounds each given field. A missing or implausible value becomes null, and the rest are kept. */
export function normalizeMetricValues(
  values: Partial<Record<MetricField, SensorValue>>,
): Partial<MetricValues> {
  const fields = Object.keys(values) as MetricField[];
  return Object.fromEntries(
    fields.map((field) => {
      const value = roundHalfUp(values[field] ?? Number.NaN, field === 'hrvMs' ? 1 : 0);
      return [field, metricValuesSchema.shape[field].safeParse(value).data ?? null];
    }),
  );
}

export function hasMetricValues(values: MetricValues): boolean {
  return Object.values(values).some((value) => typeof value === 'number');
}

export function getActivityId(source: Source, sourceId: string): string {
  return `${source}:${sourceId}`;
}

export interface ActivityReading
  extends
    Pick<Activity, 'kind' | 'date' | 'durationSec'>,
    Partial<Record<ActivityFigure, SensorValue>> {
  sourceId: string;
  startMs: number;
}

/** A figure that is 0 or implausible becomes null. Returns null if the rest is not a valid activity. */
export function normalizeActivity(source: Source, reading: ActivityReading): Activity | null {
  const parseFigure = (name: ActivityFigure) =>
    activitySchema.shape[name].safeParse(roundHalfUp(reading[name] ?? 0)).data || null;

  const activity = activitySchema.safeParse({
    id: getActivityId(source, reading.sourceId),
    source,
    kind: reading.kind,
    date: reading.date,
    startedAt: new Date(reading.startMs).toISOString(),
    durationSec: roundHalfUp(reading.durationSec),
    distanceM: parseFigure('distanceM'),
    gainM: parseFigure('gainM'),
    averageHr: parseFigure('averageHr'),
  });
  return activity.data ?? null;
}
