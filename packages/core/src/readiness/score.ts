import { z } from 'zod';
import { filterByDateRange, getTrailingRange, type LocalDate } from '../lib/dates';
import { clamp, roundHalfUp, sumBy } from '../lib/math';
import { localDateSchema } from '../lib/schemas';
import {
  BASELINE_WINDOW_DAYS,
  MIN_BASELINE_DAYS,
  hasBaseline,
  listBaselineReadings,
  type BaselineReading,
} from './baseline';
import { listDayMetrics, type DailyMetric } from './metric';
import { calculateWorkload, type TrainingHistory, type Workload } from './workload';

export const SLEEP_TARGET_MINUTES = 480;
export const MIN_GREEN_SCORE = 67;
export const MIN_AMBER_SCORE = 34;

export const FACTORS = ['hrv', 'rhr', 'sleep', 'load'] as const;
export type Factor = (typeof FACTORS)[number];

const FACTOR_WEIGHTS: Record<Factor, number> = { hrv: 0.35, rhr: 0.2, sleep: 0.3, load: 0.15 };

const ORDINARY_COMPONENTS: Record<Factor, number> = { hrv: 50, rhr: 50, sleep: 100, load: 100 };

export const bandSchema = z.enum(['green', 'amber', 'red', 'unknown']);
export type Band = z.infer<typeof bandSchema>;

export const readinessSchema = z.object({
  date: localDateSchema,
  score: z.int().nullable(),
  band: bandSchema,
  hrvComponent: z.number().nullable(),
  rhrComponent: z.number().nullable(),
  sleepComponent: z.number().nullable(),
  loadComponent: z.number().nullable(),
});
export type Readiness = z.infer<typeof readinessSchema>;

type Components = Pick<Readiness, `${Factor}Component`>;
export type SleepMetric = DailyMetric & { sleepMinutes: number };

/** The inputs that a score was calculated from. */
export interface ReadinessEvidence {
  /** Days in the baseline window with HRV, resting heart rate or sleep. */
  dataDayCount: number;
  /** True when the baseline window has a record whose source is not `manual`. */
  hasWearableData: boolean;
  /** Every source's record for the date, in priority order. */
  dayMetrics: DailyMetric[];
  hrv: BaselineReading | null;
  restingHr: BaselineReading | null;
  /** The highest-priority HRV reading, when its source has no baseline yet. */
  calibratingHrv: BaselineReading | null;
  sleep: SleepMetric | null;
  workload: Workload | null;
}

export interface ReadinessReport extends Readiness {
  evidence: ReadinessEvidence;
}

export interface ReadinessInputs extends TrainingHistory {
  /** Must not contain excluded records. */
  metrics: readonly DailyMetric[];
}

export function getBand(score: number | null): Band {
  if (score === null) return 'unknown';
  if (score >= MIN_GREEN_SCORE) return 'green';
  return score >= MIN_AMBER_SCORE ? 'amber' : 'red';
}

export function hasRecoveryData(metric: DailyMetric): boolean {
  return metric.hrvMs !== null || metric.restingHr !== null || metric.sleepMinutes !== null;
}

function hasSleep(metric: DailyMetric): metric is SleepMetric {
  return metric.sleepMinutes !== null;
}

function collectEvidence(date: LocalDate, inputs: ReadinessInputs): ReadinessEvidence {
  const windowRange = getTrailingRange(date, BASELINE_WINDOW_DAYS);
  const windowMetrics = filterByDateRange(inputs.metrics, windowRange);
  const dayMetrics = listDayMetrics(windowMetrics, date);
  const hrvReadings = listBaselineReadings(windowMetrics, 'hrvMs', date);
  const [preferredHrv] = hrvReadings;

  return {
    dataDayCount: new Set(windowMetrics.filter(hasRecoveryData).map((metric) => metric.date)).size,
    hasWearableData: windowMetrics.some(({ source }) => source !== 'manual'),
    dayMetrics,
    hrv: hrvReadings.find(hasBaseline) ?? null,
    restingHr: listBaselineReadings(windowMetrics, 'restingHr', date).find(hasBaseline) ?? null,
    calibratingHrv: preferredHrv && !hasBaseline(preferredHrv) ? preferredHrv : null,
    sleep: dayMetrics.find(hasSleep) ?? null,
    workload: calculateWorkload(date, inputs),
  };
}

function scaleZScore(zScore: number): number {
  return clamp(50 + 25 * zScore, 0, 100);
}

function calculateComponents({ hrv, restingHr, sleep, workload }: ReadinessEvidence): Components {
  return {
    hrvComponent: hrv && scaleZScore(hrv.zScore),
    rhrComponent: restingHr && scaleZScore(-restingHr.zScore),
    sleepComponent: sleep && Math.min(100, (sleep.sleepMinutes / SLEEP_TARGET_MINUTES) * 100),
    loadComponent: workload && 100 - clamp((workload.ratio - 1) * 100, 0, 100),
  };
}

export interface FactorComponent {
  factor: Factor;
  value: number;
}

type WeightedComponent = FactorComponent & { weight: number };

/** How far a component is below its value on an ordinary day. Negative when it is above. */
export function calculateShortfall({ factor, value }: FactorComponent): number {
  return ORDINARY_COMPONENTS[factor] - value;
}

/** Returns the components that are present, with weights normalised to a sum of 1. */
export function listWeightedComponents(components: Components): WeightedComponent[] {
  const present = FACTORS.flatMap((factor) => {
    const value = components[`${factor}Component`];
    return value === null ? [] : { factor, value };
  });
  const totalWeight = sumBy(present, ({ factor }) => FACTOR_WEIGHTS[factor]);
  return present.map(({ factor, value }) => ({
    factor,
    value,
    weight: FACTOR_WEIGHTS[factor] / totalWeight,
  }));
}

export function calculateReadiness(date: LocalDate, inputs: ReadinessInputs): ReadinessReport {
  const evidence = collectEvidence(date, inputs);
  const components = calculateComponents(evidence);
  const weightedComponents = listWeightedComponents(components);

  const isScorable =
    evidence.dataDayCount >= MIN_BASELINE_DAYS &&
    weightedComponents.some(({ factor }) => factor !== 'load');
  const score = isScorable
    ? roundHalfUp(sumBy(weightedComponents, ({ value, weight }) => value * weight))
    : null;

  return { date, score, band: getBand(score), ...components, evidence };
}
