import { listPercentageLiftIds, type Program } from '../catalogue/program';
import { findTimedStep, type EnduranceStep } from '../catalogue/workout';
import { groupBy, sortBy } from '../lib/arrays';
import { filterByDateRange, type DateRange, type LocalDate } from '../lib/dates';
import { getSeriesKey, type Benchmark } from './benchmark';
import type { Enrollment } from './enrollment';
import { sortMaxes, type Max } from './max';
import { predictRunTime } from './pace';

interface TestResult {
  benchmark: Benchmark;
  /** The step that the test times, as the program writes it. */
  step: EnduranceStep;
}

export interface GoalProgress {
  lastTest: Benchmark;
  /** The event time that the test points to. Undefined when the two cannot be compared. */
  projectedSec: number | undefined;
  /** Positive while `projectedSec` is slower than the standard. */
  gapSec: number | undefined;
}

/** `last` is undefined until there are two values. */
export interface FirstAndLast<Value> {
  first: Value;
  last: Value | undefined;
}

/** The benchmarks that bear the name of one of the program's tests, oldest first. */
function listTestResults({ workouts }: Program, benchmarks: readonly Benchmark[]): TestResult[] {
  const testsByName = new Map(workouts.map((test) => [test.benchmarkName?.toLowerCase(), test]));
  return sortBy(benchmarks, ({ date }) => date).flatMap((benchmark) => {
    const test = testsByName.get(benchmark.name.toLowerCase());
    const step = test && findTimedStep(test);
    return step ? { benchmark, step } : [];
  });
}

/**
 * A run is projected by Riegel's formula. That formula does not hold across packs or terrain, so a
 * ruck or climb is scaled at its test pace, and only where there is a standard to hold it against.
 */
function projectEventTime({ benchmark, step }: TestResult, { goalEvent }: Program) {
  const distanceM = benchmark.distanceM ?? step.distanceM;
  if (benchmark.kind === 'run') {
    if (!distanceM || !goalEvent?.distanceM) return undefined;
    return predictRunTime({ ...benchmark, distanceM }, goalEvent.distanceM);
  }
  if (goalEvent?.standardSec === undefined) return undefined;
  if (goalEvent.gainM && step.gainM) return (benchmark.valueSec * goalEvent.gainM) / step.gainM;
  if (!distanceM || !goalEvent.distanceM) return undefined;
  return (benchmark.valueSec * goalEvent.distanceM) / distanceM;
}

/** Uses the latest test that is loaded if the event is, and unloaded if it is not. */
export function findGoalProgress(
  program: Program,
  benchmarks: readonly Benchmark[],
): GoalProgress | undefined {
  const { packKg, standardSec } = program.goalEvent ?? {};
  const lastTest = listTestResults(program, benchmarks).findLast(
    ({ step }) => (step.packKg === undefined) === (packKg === undefined),
  );
  if (!lastTest) return undefined;

  const projectedSec = projectEventTime(lastTest, program);
  const gapSec = projectedSec && standardSec ? projectedSec - standardSec : undefined;
  return { lastTest: lastTest.benchmark, projectedSec, gapSec };
}

/** An enrollment that was finished before its start date spans only the day it ended. */
export function getEnrollmentRange(
  { startDate, endDate }: Enrollment,
  today: LocalDate,
): DateRange {
  const to = endDate ?? today;
  return { from: startDate < to ? startDate : to, to };
}

function pickFirstAndLast<Value>([first, ...later]: Value[]): FirstAndLast<Value>[] {
  return first === undefined ? [] : [{ first, last: later.at(-1) }];
}

/** The first and last result of each of the program's tests within `range`, by benchmark series. */
export function compareTests(program: Program, benchmarks: readonly Benchmark[], range: DateRange) {
  const results = listTestResults(program, filterByDateRange(benchmarks, range));
  const series = groupBy(
    results.map(({ benchmark }) => benchmark),
    getSeriesKey,
  );
  return [...series.values()].flatMap(pickFirstAndLast);
}

/** For each lift of the program whose max changed within `range`, its value before and after. */
export function compareMaxes(program: Program, maxes: readonly Max[], { from, to }: DateRange) {
  const sorted = sortMaxes(maxes);
  return listPercentageLiftIds(program).flatMap((movementId) => {
    const history = sorted.filter((max) => max.movementId === movementId && max.date <= to);
    const first = history.findLast(({ date }) => date <= from) ?? history[0];
    const last = history.at(-1);
    return first && last && first !== last ? { first, last } : [];
  });
}
