import type { AthleteContext } from '../../training/prescription';
import type { Program } from '../program';
import type { Finding, ProgressionCheck } from './check';
import {
  checkClimb,
  checkHeavyPack,
  checkLongestRuck,
  checkLongestRun,
  checkOneChange,
  checkPackStep,
  checkRuckFrequency,
} from './load-checks';
import { measureProgram, type WeekMeasures } from './measures';
import {
  checkDeload,
  checkEntry,
  checkFirstWorkout,
  checkHonestLength,
  checkIntensity,
  checkPhases,
  checkTaper,
  checkTests,
  checkWarmUp,
} from './structure-checks';

const CHECKS = {
  entry: checkEntry,
  'first-workout': checkFirstWorkout,
  'warm-up': checkWarmUp,
  intensity: checkIntensity,
  'longest-run': checkLongestRun,
  'longest-ruck': checkLongestRuck,
  'pack-step': checkPackStep,
  'heavy-pack': checkHeavyPack,
  'one-change': checkOneChange,
  'ruck-frequency': checkRuckFrequency,
  climb: checkClimb,
  deload: checkDeload,
  phases: checkPhases,
  taper: checkTaper,
  tests: checkTests,
  'honest-length': checkHonestLength,
} satisfies Record<string, ProgressionCheck>;

type CheckName = keyof typeof CHECKS;
export const CHECK_NAMES = Object.keys(CHECKS) as CheckName[];

export interface Waiver {
  check: CheckName;
  /** Omitted means every week. */
  weeks?: number[];
  reason: string;
}

type Failure = Finding & { check: CheckName };

export interface Review {
  weeks: WeekMeasures[];
  /** The findings that no waiver covers. */
  failures: Failure[];
  waivers: (Waiver & { isUsed: boolean })[];
}

function isWaivedBy({ check, week }: Failure, waiver: Waiver): boolean {
  return waiver.check === check && (waiver.weeks?.includes(week) ?? true);
}

export function reviewProgression(
  program: Program,
  waivers: readonly Waiver[],
  movementsById: AthleteContext['movementsById'],
): Review {
  const measures = measureProgram(program, movementsById);
  const failures = CHECK_NAMES.flatMap((check) =>
    Array.from(CHECKS[check](measures), (finding) => ({ ...finding, check })),
  );
  return {
    weeks: measures.weeks,
    failures: failures.filter((failure) => !waivers.some((waiver) => isWaivedBy(failure, waiver))),
    waivers: waivers.map((waiver) => ({
      ...waiver,
      isUsed: failures.some((failure) => isWaivedBy(failure, waiver)),
    })),
  };
}
