import { randomUUID } from 'node:crypto';
import { addDays, type LocalDate } from '@muster/core/lib/dates';
import { roundHalfUp } from '@muster/core/lib/math';
import type { Benchmark } from '@muster/core/training/benchmark';
import type { Max } from '@muster/core/training/max';
import { roundLoad } from '@muster/core/training/weights';
import { calculateDailyVariation } from '../sample-metrics';

const CURRENT_MAXES_KG = { 'back-squat': 140, 'bench-press': 100, deadlift: 180 };

const CURRENT_BENCHMARKS = [
  { name: '5 km run', kind: 'run', distanceM: 5000, packKg: null, valueSec: 1338 },
  { name: '12-mile ruck', kind: 'ruck', distanceM: 19_312.128, packKg: 16, valueSec: 11_660 },
] as const;

const LATEST_TEST_AGE_DAYS = 9;
const TEST_INTERVAL_DAYS = 24;
/** The earliest results fall short of the current ones by about this fraction. */
const INITIAL_DEFICIT = 0.14;
const VARIATION_FRACTION = 0.015;

/** Each test date in the last `dayCount` days, with how far its result fell short of the latest. */
function listTests(today: LocalDate, dayCount: number) {
  const testCount = Math.ceil((dayCount - LATEST_TEST_AGE_DAYS) / TEST_INTERVAL_DAYS);
  return Array.from({ length: testCount }, (_, index) => {
    const date = addDays(today, -LATEST_TEST_AGE_DAYS - index * TEST_INTERVAL_DAYS);
    const variation = index === 0 ? 0 : VARIATION_FRACTION * calculateDailyVariation(date);
    return { date, deficit: INITIAL_DEFICIT * (index / testCount) + variation };
  });
}

export function createSampleMaxes(today: LocalDate, dayCount: number): Max[] {
  return listTests(today, dayCount).flatMap(({ date, deficit }, index) =>
    Object.entries(CURRENT_MAXES_KG).map(([movementId, currentKg]) => ({
      id: randomUUID(),
      movementId,
      valueKg: roundLoad(currentKg * (1 - deficit), 'metric'),
      kind: index % 2 === 0 ? 'tested' : 'estimated',
      date,
      savedAt: `${date}T18:00:00Z`,
    })),
  );
}

export function createSampleBenchmarks(today: LocalDate, dayCount: number): Benchmark[] {
  return listTests(today, dayCount).flatMap(({ date, deficit }) =>
    CURRENT_BENCHMARKS.map((current) => ({
      ...current,
      id: randomUUID(),
      valueSec: roundHalfUp(current.valueSec * (1 + deficit)),
      date,
    })),
  );
}
