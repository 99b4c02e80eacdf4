import { addDays, type LocalDate } from '@muster/core/lib/dates';
import { localDateSchema } from '@muster/core/lib/schemas';
import type { HeaderNames } from './formats';
import { createRowError, quoteCell, type TableRow } from './table';

type DateOrder = 'dayFirst' | 'monthFirst';

const MONTH_PREFIXES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const LEADING_WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const TIME_OF_DAY = /[t\s]\d{1,2}:\d\d.*/;
const ORDINAL_SUFFIX = /(?<=\d)(st|nd|rd|th)/;
const SPREADSHEET_EPOCH = '1899-12-30';
const MAX_DATE_LENGTH = 60;

function buildDate(year: string, month: string, day: string): string {
  const monthNumber = String(MONTH_PREFIXES.indexOf(month.slice(0, 3)) + 1 || month);
  return [
    year.length === 2 ? `20${year}` : year,
    monthNumber.padStart(2, '0'),
    day.padStart(2, '0'),
  ].join('-');
}

/** Rewrites `text` as `YYYY-MM-DD` without checking that the result is a real date. */
function normalizeDate(text: string, order: DateOrder): string {
  if (/^\d{5}([.,]\d+)?$/.test(text)) return addDays(SPREADSHEET_EPOCH, Number.parseInt(text));
  if (/^\d{8}$/.test(text)) return buildDate(text.slice(0, 4), text.slice(4, 6), text.slice(6));

  const datePart = text
    .toLowerCase()
    .replace(LEADING_WEEKDAY, '')
    .replace(TIME_OF_DAY, '')
    .replace(ORDINAL_SUFFIX, '');
  const [first = '', second = '', third = '', ...extra] = datePart.match(/\d+|[a-z]+/g) ?? [];
  if (extra.length > 0) return text;
  if (/^\d{4}$/.test(first)) return buildDate(first, second, third);

  const isMonthFirst = /[a-z]/.test(first + second) ? /[a-z]/.test(first) : order === 'monthFirst';
  return isMonthFirst ? buildDate(third, first, second) : buildDate(third, second, first);
}

function parseDate(text: string, order: DateOrder): LocalDate | undefined {
  if (text.length > MAX_DATE_LENGTH) return undefined;
  return localDateSchema.safeParse(normalizeDate(text, order)).data;
}

/** Dates every row. The whole file decides whether the day or the month comes first. */
export function readDates(
  rows: readonly TableRow[],
  column: HeaderNames,
): { row: TableRow; date: LocalDate }[] {
  const readings = rows.map((row) => {
    const text = row.getCell(column);
    return {
      row,
      text,
      dayFirst: parseDate(text, 'dayFirst'),
      monthFirst: parseDate(text, 'monthFirst'),
    };
  });

  const decisive = readings.find(
    ({ dayFirst, monthFirst }) => Boolean(dayFirst) !== Boolean(monthFirst),
  );
  const ambiguous = readings.find(({ dayFirst, monthFirst }) => dayFirst !== monthFirst);
  if (ambiguous && !decisive) {
    const cause = `day and month cannot be told apart in ${quoteCell(ambiguous.text)}.`;
    throw createRowError(ambiguous.row.rowNumber, `${cause} Write dates as YYYY-MM-DD.`);
  }

  const order: DateOrder = decisive?.monthFirst ? 'monthFirst' : 'dayFirst';
  return readings.map(({ row, text, ...dates }) => {
    const date = dates[order];
    if (date) return { row, date };
    if (text === '') throw createRowError(row.rowNumber, 'it has figures but no date.');
    const cause =
      dates.dayFirst || dates.monthFirst
        ? 'has day and month in another order than earlier rows'
        : 'is not a date';
    throw createRowError(row.rowNumber, `${quoteCell(text)} ${cause}.`);
  });
}
