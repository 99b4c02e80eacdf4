import type { MovementKind } from '../catalogue/movement';
import type { EnduranceStep } from '../catalogue/workout';
import { sortBy } from '../lib/arrays';
import { roundToIncrement } from '../lib/math';
import type { Benchmark } from './benchmark';

const RIEGEL_EXPONENT = 1.06;
const REFERENCE_RUN_DISTANCE_M = 5000;
/** Riegel's formula is unreliable outside this range. */
const RIEGEL_RANGE_M = { min: 1500, max: 21_200 };
const MAX_PACK_DIFFERENCE_KG = 5;
const PACE_INCREMENT_SEC = 5;

/** Multiples of the reference pace for zones 1 to 5. */
const PACE_FACTORS = {
  run: [1.45, 1.3, 1.16, 1.07, 0.99],
  ruck: [1.22, 1.12, 1.05, 1, 0.96],
};

type TimedDistance = Benchmark & { distanceM: number };

export function calculatePace(durationSec: number, distanceM: number): number {
  return durationSec / (distanceM / 1000);
}

export function predictRunTime({ valueSec, distanceM }: TimedDistance, targetM: number): number {
  return valueSec * (targetM / distanceM) ** RIEGEL_EXPONENT;
}

/** The latest run benchmark in Riegel's range, or the latest ruck benchmark with a similar pack. */
export function findReferenceBenchmark(
  benchmarks: readonly Benchmark[],
  kind: 'run' | 'ruck',
  packKg = 0,
): TimedDistance | undefined {
  const candidates = benchmarks.filter((benchmark): benchmark is TimedDistance => {
    if (benchmark.kind !== kind || benchmark.distanceM === null) return false;
    return kind === 'run'
      ? benchmark.distanceM >= RIEGEL_RANGE_M.min && benchmark.distanceM <= RIEGEL_RANGE_M.max
      : Math.abs((benchmark.packKg ?? 0) - packKg) <= MAX_PACK_DIFFERENCE_KG;
  });
  return sortBy(candidates, (benchmark) => benchmark.date).at(-1);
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

  const referencePace =
    kind === 'run'
      ? calculatePace(predictRunTime(benchmark, REFERENCE_RUN_DISTANCE_M), REFERENCE_RUN_DISTANCE_M)
      : calculatePace(benchmark.valueSec, benchmark.distanceM);
  return Math.max(PACE_INCREMENT_SEC, roundToIncrement(referencePace * factor, PACE_INCREMENT_SEC));
}
