import { groupBy } from '../lib/arrays';
import { formatDate } from '../lib/dates';
import type { LogContent } from '../training/log';
import { formatDuration } from '../units/format';
import type { UnitSystem } from '../units/units';
import { formatSet, getLogTitle } from './log-format';
import { getMovementName } from './set-groups';

export interface ComparisonRow {
  label: string;
  /** One for each version. Undefined where that version has no such field or set. */
  values: (string | undefined)[];
  isDifferent: boolean;
}

function describeVersion(version: LogContent, units: UnitSystem): Map<string, string> {
  const description = new Map([
    ['Name', getLogTitle(version)],
    ['Date', formatDate(version.date, 'ddd D MMM YYYY')],
    ['Duration', formatDuration(version.durationMin * 60)],
    ['Session RPE', String(version.sessionRpe)],
    ['Notes', version.notes || 'None'],
  ]);
  for (const [movementName, sets] of groupBy(version.sets, getMovementName)) {
    for (const [index, set] of sets.entries()) {
      description.set(`${movementName}, set ${index + 1}`, formatSet(set, units));
    }
  }
  return description;
}

/** Lines up rival versions of a log, field by field and set by set. */
export function compareVersions(
  versions: readonly LogContent[],
  units: UnitSystem,
): ComparisonRow[] {
  const descriptions = versions.map((version) => describeVersion(version, units));
  const labels = new Set(descriptions.flatMap((description) => [...description.keys()]));
  return [...labels].map((label) => {
    const values = descriptions.map((description) => description.get(label));
    return { label, values, isDifferent: new Set(values).size > 1 };
  });
}
