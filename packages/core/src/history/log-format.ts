import { formatCount, joinDetails } from '../lib/text';
import type { ClockResult, LogKind, SetValues } from '../training/log';
import type { LogSummary } from '../training/log-record';
import { calculatePace } from '../training/pace';
import { CLOCK_NAMES } from '../training/step-format';
import {
  formatClock,
  formatDistance,
  formatDuration,
  formatElevation,
  formatInUnit,
  formatNumber,
  formatPace,
  formatWeight,
} from '../units/format';
import { WEIGHT_UNITS, type UnitSystem } from '../units/units';

export const LOG_KIND_LABELS: Record<LogKind, string> = {
  strength: 'Strength',
  conditioning: 'Conditioning',
  run: 'Run',
  ruck: 'Ruck',
  hike: 'Hike',
  unit_training: 'Unit training',
  duty: 'Duty',
  other: 'Other',
};

export function getLogTitle({ title, kind }: Pick<LogSummary, 'title' | 'kind'>): string {
  return title || (kind && kind !== 'other' ? LOG_KIND_LABELS[kind] : 'Workout');
}

/** "55 min · 12 sets · 4.8 km". */
export function formatLogTotals(log: LogSummary, units: UnitSystem): string {
  return joinDetails(
    formatDuration(log.durationMin * 60),
    log.setCount > 0 && formatCount(log.setCount, 'set'),
    log.distanceM > 0 && formatDistance(log.distanceM, units),
    log.setCount === 0 && log.distanceM === 0 && `RPE ${log.sessionRpe}`,
  );
}

export function formatSetPace({ durationSec, distanceM }: SetValues, units: UnitSystem) {
  if (!durationSec || !distanceM) return undefined;
  return formatPace(calculatePace(durationSec, distanceM), units);
}

function formatEnduranceSet(set: SetValues, units: UnitSystem): string {
  return joinDetails(
    set.reps ? formatCount(set.reps, 'repeat') : undefined,
    set.distanceM ? formatDistance(set.distanceM, units) : undefined,
    set.durationSec ? formatClock(set.durationSec) : undefined,
    formatSetPace(set, units),
    set.gainM ? `${formatElevation(set.gainM, units)} up` : undefined,
    set.packKg ? `${formatWeight(set.packKg, units)} pack` : undefined,
    set.averageHr ? `${formatNumber(set.averageHr)} bpm` : undefined,
  );
}

function formatSetAmount({ reps, distanceM, durationSec, loadKg }: SetValues, units: UnitSystem) {
  if (typeof reps === 'number') return loadKg ? String(reps) : formatCount(reps, 'rep');
  if (distanceM) return formatDistance(distanceM, units);
  return durationSec ? formatDuration(durationSec) : undefined;
}

function formatLoadAndAmount(set: SetValues, units: UnitSystem, loadSuffix: string): string {
  const load = set.loadKg && formatInUnit(set.loadKg, WEIGHT_UNITS[units]) + loadSuffix;
  return [load, formatSetAmount(set, units)].filter(Boolean).join(' × ');
}

/** "102.5 × 5", without the unit, for a table column. */
export function formatCompactSet(set: SetValues, units: UnitSystem): string {
  return formatLoadAndAmount(set, units, '');
}

/** "102.5 kg × 5 · RPE 7" or "4 km · 42:00 · 10:30 /km · 12 kg pack". */
export function formatSet(
  set: SetValues & { isEndurance?: boolean | null },
  units: UnitSystem,
  emptyText = 'no figures',
) {
  const figures = set.isEndurance
    ? formatEnduranceSet(set, units)
    : formatLoadAndAmount(set, units, ` ${WEIGHT_UNITS[units].symbol}`);
  return joinDetails(figures, set.rpe ? `RPE ${set.rpe}` : undefined) || emptyText;
}

/** "AMRAP 10:00 · 7 rounds". */
export function formatClockResult({ type, durationSec, roundCount }: ClockResult): string {
  return joinDetails(
    `${CLOCK_NAMES[type]} ${formatClock(durationSec)}`,
    type === 'amrap' && formatCount(roundCount, 'round'),
  );
}

/** Joins equal neighbours: three lines of "95 kg × 5" become "3 sets of 95 kg × 5". */
export function collapseEqualSets(lines: readonly string[]): string[] {
  const runs: { line: string; count: number }[] = [];
  for (const line of lines) {
    const run = runs.at(-1);
    if (run?.line === line) run.count += 1;
    else runs.push({ line, count: 1 });
  }
  return runs.map(({ line, count }) => (count > 1 ? `${count} sets of ${line}` : line));
}
