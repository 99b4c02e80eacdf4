import type { LocalDate } from '@muster/core/lib/dates';
import type { ActivityReading } from '@muster/core/wearables/sensor-values';

export interface Interval {
  startMs: number;
  endMs: number;
}

/** `asleep` is sleep of an unknown stage. Time in bed has no stage and is never passed in. */
export type SleepStage = 'awake' | 'asleep' | 'light' | 'deep' | 'rem';

export interface SleepSample extends Interval {
  /** The app or device that wrote the sample. */
  originId: string;
  stage: SleepStage;
}

export interface PointSample {
  timeMs: number;
  value: number;
}

/** What a health store holds, in terms that both stores share. */
export interface HealthSamples {
  sleep: SleepSample[];
  hrvMs: PointSample[];
  restingHr: PointSample[];
  /** Totals come from the store's own aggregation, which counts phone and watch once. */
  stepsByDate: Map<LocalDate, number>;
  activeKcalByDate: Map<LocalDate, number>;
  activities: ActivityReading[];
}
