import { groupBy } from '../../lib/arrays';
import { DAYS_PER_WEEK } from '../../lib/dates';
import { formatList } from '../../lib/text';
import { formatDistance, formatDuration, formatElevation, formatWeight } from '../../units/format';
import { DISTANCE_UNITS, WEIGHT_UNITS, type UnitSystem } from '../../units/units';
import { createFinding, exceedsLimit, type Finding } from './check';
import { findPeak, type ProgramMeasures, type WorkoutMeasures } from './measures';

const LOOKBACK_DAYS = 30;
const MAX_OUTING_GROWTH = 1.1;
const MAX_RUCK_STEP_M = DISTANCE_UNITS.imperial.factor;
const MAX_WEEKLY_GAIN_GROWTH = 1.15;

/** Programs state absolute pack weights, so limits by body weight assume this athlete. */
const REFERENCE_BODY_WEIGHT_KG = 80;
const MAX_FIRST_PACK_KG = 0.15 * REFERENCE_BODY_WEIGHT_KG;
const MAX_PACK_KG = REFERENCE_BODY_WEIGHT_KG / 3;
const MAX_PACK_STEP_KG = 5 * WEIGHT_UNITS.imperial.factor;

/** A day pack below this weight does not make an outing a ruck. */
const MIN_RUCK_PACK_KG = 0.1 * REFERENCE_BODY_WEIGHT_KG;
const MAX_LIGHT_PACK_KG = 0.25 * REFERENCE_BODY_WEIGHT_KG;
const MAX_SHORT_RUCK_SEC = 90 * 60;
const MAX_RUCKS_PER_WEEK = 2;

const RUCK_VARIABLES: Record<string, (measures: WorkoutMeasures) => number> = {
  pack: ({ packKg }) => packKg,
  distance: ({ ruckM }) => ruckM,
  climb: ({ gainM }) => gainM,
  zone: ({ ruckZone }) => ruckZone,
};

function formatBothUnits(format: (value: number, units: UnitSystem) => string, value: number) {
  return `${format(value, 'metric')} (${format(value, 'imperial')})`;
}

function isRuck({ packKg }: WorkoutMeasures): boolean {
  return packKg >= MIN_RUCK_PACK_KG;
}

export function isLongRuck(measures: WorkoutMeasures): boolean {
  return isRuck(measures) && measures.ruckSec > MAX_SHORT_RUCK_SEC;
}

/** The peak of the 30 days before `current`. `entryValue` counts as done on the day before week 1. */
function findRecentPeak(
  workouts: readonly WorkoutMeasures[],
  current: WorkoutMeasures,
  getValue: (measures: WorkoutMeasures) => number,
  entryValue = 0,
): number {
  const firstDayNumber = current.dayNumber - LOOKBACK_DAYS;
  const recent = workouts.filter(
    ({ dayNumber }) => dayNumber >= firstDayNumber && dayNumber < current.dayNumber,
  );
  return Math.max(findPeak(recent, getValue), firstDayNumber <= 0 ? entryValue : 0);
}

export function* checkLongestRun({ program, workouts }: ProgramMeasures): Iterable<Finding> {
  for (const current of workouts) {
    const peakSec = findRecentPeak(
      workouts,
      current,
      ({ runSec }) => runSec,
      program.entry.longestRunSec,
    );
    if (!exceedsLimit(current.runSec, peakSec * MAX_OUTING_GROWTH)) continue;
    yield createFinding(
      current,
      `${formatDuration(current.runSec)} of running is more than 10% over the longest run of the last ${LOOKBACK_DAYS} days, ${formatDuration(peakSec)}.`,
    );
  }
}

export function* checkLongestRuck({ program, workouts }: ProgramMeasures): Iterable<Finding> {
  for (const current of workouts) {
    const peakM = findRecentPeak(
      workouts,
      current,
      ({ ruckM }) => ruckM,
      program.entry.longestWalkM,
    );
    const limitM = Math.max(peakM * MAX_OUTING_GROWTH, peakM + MAX_RUCK_STEP_M);
    if (!exceedsLimit(current.ruckM, limitM)) continue;
    yield createFinding(
      current,
      `${formatBothUnits(formatDistance, current.ruckM)} is over the limit of ${formatBothUnits(formatDistance, limitM)} that the last ${LOOKBACK_DAYS} days set.`,
    );
  }
}

export function* checkPackStep({ program, workouts }: ProgramMeasures): Iterable<Finding> {
  let peakKg = program.entry.packKg ?? 0;
  for (const current of workouts) {
    const limitKg = peakKg === 0 ? MAX_FIRST_PACK_KG : peakKg + MAX_PACK_STEP_KG;
    if (exceedsLimit(current.packKg, limitKg)) {
      yield createFinding(
        current,
        `The pack rises to ${formatBothUnits(formatWeight, current.packKg)}; the limit is ${formatBothUnits(formatWeight, limitKg)}.`,
      );
    }
    peakKg = Math.max(peakKg, current.packKg);
  }
}

export function* checkHeavyPack({ workouts, goalEvent }: ProgramMeasures): Iterable<Finding> {
  for (const current of goalEvent ? [...workouts, goalEvent] : workouts) {
    if (!exceedsLimit(current.packKg, MAX_PACK_KG)) continue;
    yield createFinding(
      current,
      `${formatBothUnits(formatWeight, current.packKg)} is over a third of the weight of an ${REFERENCE_BODY_WEIGHT_KG} kg athlete.`,
    );
  }
}

/** Compares each loaded workout with the peaks of the earlier workouts that have its title. */
export function* checkOneChange({ workouts }: ProgramMeasures): Iterable<Finding> {
  const loaded = workouts.filter(({ packKg }) => packKg > 0);
  for (const series of groupBy(loaded, ({ workout }) => workout.title).values()) {
    for (const [index, current] of series.entries()) {
      const earlier = series.slice(0, index);
      const raisedNames = Object.entries(RUCK_VARIABLES)
        .filter(([, getValue]) => exceedsLimit(getValue(current), findPeak(earlier, getValue)))
        .map(([name]) => name);
      if (index > 0 && raisedNames.length > 1) {
        yield createFinding(current, `It raises ${formatList(raisedNames)} together.`);
      }
    }
  }
}

export function* checkRuckFrequency({ workouts }: ProgramMeasures): Iterable<Finding> {
  const rucks = workouts.filter(isRuck);
  for (const [week, { length }] of groupBy(rucks, ({ workout }) => workout.week)) {
    if (length > MAX_RUCKS_PER_WEEK) {
      yield { week, message: `It has ${length} rucks; the limit is ${MAX_RUCKS_PER_WEEK}.` };
    }
  }

  const demanding = rucks.filter((ruck) => isLongRuck(ruck) || ruck.packKg > MAX_LIGHT_PACK_KG);
  for (const [index, current] of demanding.entries()) {
    const previous = demanding[index - 1];
    if (previous && current.dayNumber - previous.dayNumber < DAYS_PER_WEEK) {
      yield createFinding(current, 'It is the second long or heavy ruck within 7 days.');
    }
  }
}

export function* checkClimb({ program, weeks }: ProgramMeasures): Iterable<Finding> {
  let peakM = program.entry.weeklyGainM ?? 0;
  for (const { week, gainM } of weeks) {
    if (exceedsLimit(gainM, peakM * MAX_WEEKLY_GAIN_GROWTH)) {
      const message = `A gain of ${formatBothUnits(formatElevation, gainM)} is more than 15% over the earlier peak, ${formatBothUnits(formatElevation, peakM)}.`;
      yield { week, message };
    }
    peakM = Math.max(peakM, gainM);
  }
}
