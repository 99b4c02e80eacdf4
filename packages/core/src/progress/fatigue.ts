import { DAYS_PER_WEEK, getTrailingRange, type LocalDate } from '../lib/dates';
import type { ReadinessInputs } from '../readiness/score';
import { calculateBaselineTrend, type BaselineTrend } from './baseline-trend';
import { calculateLoadStatus, type LoadStatus } from './load-status';
import { countDaysInBand, listReadinessReports } from './readiness-history';
import { summarizeSleep, type SleepWeek } from './sleep-week';

const MIN_SLEEP_SHORTFALL_MINUTES = 10 * 60;
const MIN_RED_DAY_COUNT = 3;
const MIN_AGREEING_SIGN_COUNT = 2;

export const FATIGUE_SIGNS = ['load', 'hrv', 'restingHr', 'sleep', 'redDays'] as const;
export type FatigueSign = (typeof FATIGUE_SIGNS)[number];

/** The last 7 days. A measure is null where it has too little data. */
export interface FatigueEvidence {
  load: LoadStatus | null;
  hrv: BaselineTrend | null;
  restingHr: BaselineTrend | null;
  sleep: SleepWeek | null;
  redDayCount: number;
  scoredDayCount: number;
}

export interface FatigueAssessment {
  evidence: FatigueEvidence;
  /** The signs that passed their threshold. */
  signs: FatigueSign[];
  /** True when signs agree. It changes no score and no workout. */
  isFatigued: boolean;
}

function collectEvidence(today: LocalDate, inputs: ReadinessInputs): FatigueEvidence {
  const reports = listReadinessReports(getTrailingRange(today, DAYS_PER_WEEK), inputs);
  return {
    load: calculateLoadStatus(today, inputs),
    hrv: calculateBaselineTrend(inputs.metrics, 'hrvMs', today),
    restingHr: calculateBaselineTrend(inputs.metrics, 'restingHr', today),
    sleep: summarizeSleep(reports),
    redDayCount: countDaysInBand(reports, 'red'),
    scoredDayCount: reports.length - countDaysInBand(reports, 'unknown'),
  };
}

export function assessFatigue(today: LocalDate, inputs: ReadinessInputs): FatigueAssessment {
  const evidence = collectEvidence(today, inputs);
  const isPresent: Record<FatigueSign, boolean> = {
    load: evidence.load?.level === 'high',
    hrv: evidence.hrv?.position === 'below',
    restingHr: evidence.restingHr?.position === 'above',
    sleep: (evidence.sleep?.shortfallMinutes ?? 0) >= MIN_SLEEP_SHORTFALL_MINUTES,
    redDays: evidence.redDayCount >= MIN_RED_DAY_COUNT,
  };
  const signs = FATIGUE_SIGNS.filter((sign) => isPresent[sign]);

  // A red score already combines several factors, so red days need no second sign.
  const isFatigued = isPresent.redDays || signs.length >= MIN_AGREEING_SIGN_COUNT;
  return { evidence, signs, isFatigued };
}
