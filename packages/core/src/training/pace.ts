import type { MovementKind } from '../catalogue/movement';
import type { EnduranceStep } from '../catalogue/workout';
import { roundHalfUp } from '../lib/math';
import type { Benchmark } from './benchmark';

const RIEGEL_EXPONENT = 1.06;
const REFERENCE_RUN_DISTANCE_M = 5000;
/** Riegel's formula is unreliable outside this range. */
const RIEGEL_RANGE_M = { min: 1500, max: 21_200 };
const MAX_PACK_DIFFERENCE_KG = 5;
/** A pace outside this range comes from a typing mistake or an abandoned test. */
const PLAUSIBLE_PACE_SEC_PER_KM = { min: 130, max: 1200 };
const MIN_RACE_ZONE = 4;
/** Fine enough that a pace per mile is also right to the second. */
const PACE_DECIMAL_PLACES = 2;

/** Multiples of the reference pace for zones 1 to 5. */
const PACE_FACTORS = {
  run: [1.45, 1.3, 1.16, 1.07, 0.99],
  ruck: [1.22, 1.12, 1.05, 1, 0.96],
};

type TimedDistance = Benchmark & { distanceM: number };

export function calculatePace(durationSec: number, distanceM: number): number {
  return durationSec / (distanceM / 1000);
}

function isInRiegelRange(distanceM: number): boolean {
  return distanceM >= RIEGEL_RANGE_M.min && distanceM <= RIEGEL_RANGE_M.max;
}

/** Riegel's formula. */
export function predictRunTime({ valueSec, distanceM }: TimedDistance, targetM: number): number {
  return valueSec * (targetM / distanceM) ** RIEGEL_EXPONENT;
}

function isUsableReference(benchmark: Benchmark): benchmark is TimedDistance {
  const { kind, distanceM, valueSec } = benchmark;
  if (distanceM === null || distanceM < RIEGEL_RANGE_M.min) return false;
  if (kind === 'run' && !isInRiegelRange(distanceM)) return false;
  const pace = calculatePace(valueSec, distanceM);
  return pace >= PLAUSIBLE_PACE_SEC_PER_KM.min && pace <= PLAUSIBLE_PACE_SEC_PER_KM.max;
}

/** The id breaks a tie between dates, so that every phone picks the same benchmark. */
function isLater(benchmark: Benchmark, other: Benchmark): boolean {
  return benchmark.date === other.date ? benchmark.id > other.id : benchmark.date > other.date;
}

/** The latest run benchmark in Riegel's range, or the latest ruck benchmark with a similar pack. */
export function findReferenceBenchmark(
  benchmarks: readonly Benchmark[],
  kind: 'run' | 'ruck',
  packKg = 0,
): TimedDistance | undefined {
  // One pass without sorting, because this runs for every step of a program.
  let latest: TimedDistance | undefined;
  for (const benchmark of benchmarks) {
    if (benchmark.kind !== kind || (latest && !isLater(benchmark, latest))) continue;
    const hasSimilarPack = Math.abs((benchmark.packKg ?? 0) - packKg) <= MAX_PACK_DIFFERENCE_KG;
    if (hasSimilarPack && isUsableReference(benchmark)) latest = benchmark;
  }
  return latest;
}

/** A hard, steady run over a set distance is a race, and takes the pace predicted for it. */
function calculateRunPace(step: EnduranceStep, benchmark: TimedDistance, factor: number): number {
  const predictPace = (targetM: number) =>
    calculatePace(predictRunTime(benchmark, targetM), targetM);
  const { kind, zone, distanceM = 0 } = step;
  const isRace = kind === 'steady' && zone >= MIN_RACE_ZONE && isInRiegelRange(distanceM);
  return isRace ? predictPace(distanceM) : predictPace(REFERENCE_RUN_DISTANCE_M) * factor;
}

/** Seconds per km for a flat run or ruck, or undefined without a comparable benchmark. */
export function calculatePersonalPace(
  step: EnduranceStep,
  kind: MovementKind,
  benchmarks: readonly Benchmark[],
): number | undefined {
  if ((kind !== 'run' && kind !== 'ruck') || step.gainM !== undefined) return undefined;
  const benchmark = findReferenceBenchmark(benchmarks, kind, step.packKg);
  const factor = PACE_FACTORS[kind][step.zone - 1];
  if (!benchmark || !factor) return undefined;

  const pace =
    kind === 'run'
      ? calculateRunPace(step, benchmark, factor)
      : calculatePace(benchmark.valueSec, benchmark.distanceM) * factor;
  return roundHalfUp(pace, PACE_DECIMAL_PLACES);
}
