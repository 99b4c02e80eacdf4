import type { LocalDate } from '@muster/core/lib/dates';
import { readDates } from './date-cells';
import type { FileFormat, MetricField } from './formats';
import { createRowError, quoteCell, type Table, type TableRow } from './table';
import { readValue } from './value-cells';

const SUMMARY_ROW_LABEL = /^(grand total|totals?|sum|average|avg|mean)\b/i;

/** Holds only the values that a file carries. */
export type DayValues = Partial<Record<MetricField, number>>;

export interface TableContent {
  valuesByDate: Map<LocalDate, DayValues>;
  skippedValueCount: number;
}

/** False for naps, totals, and rows with neither a date nor a number, such as a row of units. */
function isDataRow({ getCell }: TableRow, format: FileFormat): boolean {
  if (format.isNap?.(getCell) || SUMMARY_ROW_LABEL.test(getCell(format.date))) return false;
  const columns = [format.date, ...format.values.map(({ names }) => names)];
  return columns.some((names) => /\d/.test(getCell(names)));
}

/** An implausible value is a typing mistake in a plain sheet, and a sensor's mistake elsewhere. */
function readRowValues({ getCell, rowNumber }: TableRow, format: FileFormat) {
  const values: DayValues = {};
  let skippedValueCount = 0;

  for (const column of format.values) {
    const cell = getCell(column.names);
    const reading = readValue(cell, column);
    if (reading.status === 'valid') values[column.field] ??= reading.value;
    if (reading.status === 'not_a_number') {
      throw createRowError(
        rowNumber,
        `${quoteCell(cell)} under “${column.names[0]}” is not a number.`,
      );
    }
    if (reading.status === 'implausible') {
      if (format.source === 'manual') {
        throw createRowError(rowNumber, `${quoteCell(cell)} cannot be right. ${reading.reason}`);
      }
      skippedValueCount += 1;
    }
  }
  return { values, skippedValueCount };
}

/** Of two sleeps that a vendor ends on one date, the longer counts. Typed rows must agree. */
function combineRows(
  earlier: DayValues,
  later: DayValues,
  format: FileFormat,
  rowNumber: number,
): DayValues {
  if (format.source !== 'manual') {
    return (later.sleepMinutes ?? 0) > (earlier.sleepMinutes ?? 0) ? later : earlier;
  }
  const combined = { ...later, ...earlier };
  if (format.values.some(({ field }) => field in later && later[field] !== combined[field])) {
    throw createRowError(rowNumber, 'an earlier row has the same date with other figures.');
  }
  return combined;
}

export function readTable(table: Table): TableContent {
  const { format } = table;
  const rows = table.readRows().filter((row) => isDataRow(row, format));
  const content: TableContent = { valuesByDate: new Map(), skippedValueCount: 0 };

  for (const { row, date } of readDates(rows, format.date)) {
    const { values, skippedValueCount } = readRowValues(row, format);
    content.skippedValueCount += skippedValueCount;
    if (Object.keys(values).length === 0) continue;

    const earlier = content.valuesByDate.get(date);
    content.valuesByDate.set(
      date,
      earlier ? combineRows(earlier, values, format, row.rowNumber) : values,
    );
  }
  return content;
}
