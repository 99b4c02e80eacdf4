import type { WeekMeasures } from '@muster/core/catalogue/progression/measures';
import { formatHoursMinutes, formatNumber } from '@muster/core/units/format';
import {
  DISTANCE_UNITS,
  ELEVATION_UNITS,
  WEIGHT_UNITS,
  type Unit,
  type UnitSystem,
} from '@muster/core/units/units';
import type { ReviewedProgram } from './program-content';

const MINUTES = { symbol: 'min', factor: 60 };

interface TableColumn {
  heading: string;
  formatCell: (week: WeekMeasures) => string;
}

function createQuantityColumn(
  name: string,
  { symbol, factor }: Pick<Unit, 'symbol' | 'factor'>,
  getValue: (week: WeekMeasures) => number,
  decimalPlaces = 0,
): TableColumn {
  return {
    heading: `${name} ${symbol}`,
    formatCell: (week) =>
      getValue(week) > 0 ? formatNumber(getValue(week) / factor, decimalPlaces) : '',
  };
}

function listColumns(units: UnitSystem): TableColumn[] {
  return [
    { heading: 'Week', formatCell: ({ week }) => String(week) },
    { heading: 'Phase', formatCell: ({ phase, isDeload }) => (isDeload ? 'deload' : phase) },
    { heading: 'Hours', formatCell: ({ durationSec }) => formatHoursMinutes(durationSec / 60) },
    { heading: 'Easy', formatCell: ({ easyFraction }) => `${formatNumber(easyFraction * 100)}%` },
    { heading: 'Sets', formatCell: ({ workingSetCount }) => String(workingSetCount) },
    createQuantityColumn('Long run', MINUTES, (week) => week.longestRunSec),
    createQuantityColumn('Long ruck', DISTANCE_UNITS[units], (week) => week.longestRuckM, 1),
    createQuantityColumn('Pack', WEIGHT_UNITS[units], (week) => week.heaviestPackKg),
    createQuantityColumn('Gain', ELEVATION_UNITS[units], (week) => week.gainM),
    { heading: 'Test', formatCell: ({ hasTest }) => (hasTest ? 'yes' : '') },
  ];
}

/** Right-aligns the columns, and leaves out those without a value. */
function formatTable(weeks: readonly WeekMeasures[], units: UnitSystem): string[] {
  const columns = listColumns(units)
    .filter(({ formatCell }) => weeks.some((week) => formatCell(week) !== ''))
    .map(({ heading, formatCell }) => {
      const cells = [heading, ...weeks.map(formatCell)];
      const width = Math.max(...cells.map((cell) => cell.length));
      return cells.map((cell) => cell.padStart(width + 2));
    });
  return Array.from({ length: weeks.length + 1 }, (_, rowIndex) =>
    columns
      .map((cells) => cells[rowIndex])
      .join('')
      .trimEnd(),
  );
}

/** A program's weekly totals and waivers, as `admin content check` prints them. */
export function formatProgramReport(
  { program, review }: ReviewedProgram,
  units: UnitSystem,
): string {
  const scope = program.goalEvent ? ', without the goal event' : '';
  return [
    `${program.title} (${program.id}): ${program.weeks} weeks of ${program.daysPerWeek} days${scope}`,
    ...formatTable(review.weeks, units),
    ...review.waivers.map(({ check, reason }) => `  Waives ${check}: ${reason}`),
    '',
  ].join('\n');
}
