import { groupBy } from '../../lib/arrays';
import { DAYS_PER_WEEK } from '../../lib/dates';
import { calculateMean, roundHalfUp } from '../../lib/math';
import { formatDuration } from '../../units/format';
import { phaseSchema } from '../workout';
import { createFinding, exceedsLimit, formatPercent, type Finding } from './check';
import { isLongRuck } from './load-checks';
import { findPeak, type ProgramMeasures, type WeekMeasures } from './measures';

const MAX_FIRST_WEEK_GROWTH = 1.25;
const MIN_EASY_FRACTION = 0.75;
/** Less time than this above zone 2, as in a few strides, does not make a hard day. */
const MIN_HARD_DAY_SEC = 5 * 60;
const MAX_HARD_DAYS_PER_WEEK = 2;
const MAX_CONSECUTIVE_LOADING_WEEKS = 3;
const DELOAD_CUT = { min: 0.2, max: 0.3 };
const TAPER_CUT = { min: 0.4, max: 0.6 };
const MAX_TAPER_WEEKS = 2;
const MIN_DAYS_FROM_LONG_RUCK_TO_EVENT = 10;
const MIN_REHEARSAL_FRACTION = 0.7;
/** 80% of a multiple of five is a whole number, so a first amber day cuts exactly 20%. */
const FIRST_WORKOUT_SET_MULTIPLE = 5;

/** Reports a week whose time is not between `min` and `max` below `referenceSec`. */
function* checkVolumeCut(
  { week, durationSec }: Pick<WeekMeasures, 'week' | 'durationSec'>,
  referenceSec: number,
  { min, max }: { min: number; max: number },
): Iterable<Finding> {
  const cut = roundHalfUp(1 - durationSec / referenceSec, 2);
  if (cut >= min && cut <= max) return;
  const message = `${formatDuration(durationSec)} is ${formatPercent(cut)} below the peak of ${formatDuration(referenceSec)}; expected ${formatPercent(min)} to ${formatPercent(max)}.`;
  yield { week, message };
}

export function* checkEntry({ program, weeks: [firstWeek] }: ProgramMeasures): Iterable<Finding> {
  const { weeklyDurationSec } = program.entry;
  if (firstWeek && exceedsLimit(firstWeek.durationSec, weeklyDurationSec * MAX_FIRST_WEEK_GROWTH)) {
    const message = `${formatDuration(firstWeek.durationSec)} is more than 25% over the weekly time at entry, ${formatDuration(weeklyDurationSec)}.`;
    yield { week: 1, message };
  }
}

export function* checkFirstWorkout({ workouts: [first] }: ProgramMeasures): Iterable<Finding> {
  if (!first) return;
  if (first.workout.isTest) yield createFinding(first, 'The first workout must not be a test.');
  if (first.workingSetCount === 0 || first.workingSetCount % FIRST_WORKOUT_SET_MULTIPLE !== 0) {
    yield createFinding(
      first,
      `It has ${first.workingSetCount} working sets or repeats; expected a multiple of ${FIRST_WORKOUT_SET_MULTIPLE}.`,
    );
  }
}

export function* checkWarmUp({ program }: ProgramMeasures): Iterable<Finding> {
  for (const { week, day, blocks } of program.workouts) {
    if (blocks[0]?.role !== 'warmup') yield { week, day, message: 'It starts without a warm-up.' };
  }
}

export function* checkIntensity({ program, workouts, weeks }: ProgramMeasures): Iterable<Finding> {
  if (program.daysPerWeek === DAYS_PER_WEEK) yield { week: 1, message: 'It has no rest day.' };
  for (const { week, easyFraction } of weeks) {
    if (!exceedsLimit(MIN_EASY_FRACTION, easyFraction)) continue;
    const message = `${formatPercent(easyFraction)} of its endurance time is easy; the minimum is ${formatPercent(MIN_EASY_FRACTION)}.`;
    yield { week, message };
  }

  const hardDays = workouts.filter(({ hardSec }) => hardSec >= MIN_HARD_DAY_SEC);
  for (const [week, { length }] of groupBy(hardDays, ({ workout }) => workout.week)) {
    if (length > MAX_HARD_DAYS_PER_WEEK) {
      yield {
        week,
        message: `It has ${length} hard days; the limit is ${MAX_HARD_DAYS_PER_WEEK}.`,
      };
    }
  }
  for (const [index, current] of hardDays.entries()) {
    if (hardDays[index - 1]?.dayNumber === current.dayNumber - 1) {
      yield createFinding(current, 'It is the second hard endurance day in a row.');
    }
  }
}

export function* checkDeload({ weeks }: ProgramMeasures): Iterable<Finding> {
  let loadingDurationsSec: number[] = [];
  for (const { week, phase, isDeload, durationSec } of weeks) {
    if (phase === 'taper') continue;
    if (!isDeload) {
      loadingDurationsSec.push(durationSec);
      if (loadingDurationsSec.length > MAX_CONSECUTIVE_LOADING_WEEKS) {
        yield { week, message: `It makes ${loadingDurationsSec.length} weeks without a deload.` };
      }
    } else if (loadingDurationsSec.length > 0) {
      yield* checkVolumeCut({ week, durationSec }, Math.max(...loadingDurationsSec), DELOAD_CUT);
      loadingDurationsSec = [];
    }
  }
}

export function* checkPhases({ program }: ProgramMeasures): Iterable<Finding> {
  const actual = program.phases.map(({ name }) => name).join(', ');
  const expected = phaseSchema.options.join(', ');
  if (program.goalEvent && actual !== expected) {
    yield { week: 1, message: `A goal event needs the phases ${expected}; found ${actual}.` };
  }
}

export function* checkTaper({ workouts, weeks, goalEvent }: ProgramMeasures): Iterable<Finding> {
  const taperWeeks = weeks.filter(({ phase }) => phase === 'taper');
  const week = taperWeeks[0]?.week;
  if (!goalEvent || week === undefined) return;

  if (taperWeeks.length > MAX_TAPER_WEEKS) {
    yield { week, message: `The taper is longer than ${MAX_TAPER_WEEKS} weeks.` };
  }
  const meanSec = calculateMean(taperWeeks.map(({ durationSec }) => durationSec));
  const peakSec = findPeak(weeks, ({ durationSec }) => durationSec);
  yield* checkVolumeCut({ week, durationSec: meanSec }, peakSec, TAPER_CUT);

  for (const ruck of workouts.filter(isLongRuck)) {
    const dayCount = goalEvent.dayNumber - ruck.dayNumber;
    if (dayCount >= MIN_DAYS_FROM_LONG_RUCK_TO_EVENT) continue;
    yield createFinding(
      ruck,
      `It is a long ruck ${dayCount} days before the event; the minimum is ${MIN_DAYS_FROM_LONG_RUCK_TO_EVENT}.`,
    );
  }
}

export function* checkTests({ weeks }: ProgramMeasures): Iterable<Finding> {
  if (!weeks[0]?.hasTest) yield { week: 1, message: 'The first week has no test.' };
  if (!weeks.at(-1)?.hasTest) yield { week: weeks.length, message: 'The last week has no test.' };

  const middleWeeks = weeks.slice(1, -1);
  const hasMiddleTest = middleWeeks.some(
    ({ hasTest, isDeload }, index) => hasTest && (isDeload || middleWeeks[index - 1]?.isDeload),
  );
  if (!hasMiddleTest) {
    const message = 'No test ends a deload week or follows one.';
    yield { week: Math.ceil(weeks.length / 2), message };
  }
}

/** The goal event is exempt from the step limits, so the training must come near it. */
export function* checkHonestLength({ workouts, goalEvent }: ProgramMeasures): Iterable<Finding> {
  if (!goalEvent) return;
  const fraction = findPeak(workouts, ({ enduranceSec }) => enduranceSec) / goalEvent.enduranceSec;
  if (exceedsLimit(MIN_REHEARSAL_FRACTION, fraction)) {
    yield createFinding(
      goalEvent,
      `The longest outing is ${formatPercent(fraction)} of the event; the minimum is ${formatPercent(MIN_REHEARSAL_FRACTION)}.`,
    );
  }
}
