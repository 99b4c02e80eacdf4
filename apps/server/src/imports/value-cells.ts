import { roundHalfUp } from '@muster/core/lib/math';
import { metricValuesSchema } from '@muster/core/readiness/metric';
import { parseDecimal } from '@muster/core/units/parse';
import type { MetricField, ValueColumn } from './formats';

const MISSING_MARKER = /^(|none|null|nan|#?n\/?a|[-–—]+)$/i;
const UNIT_SUFFIX = /\s?(ms|bpm|min|mins|minutes|h|hrs?|hours|kcal|steps|%)$/i;
const HOURS_AND_MINUTES = /^(\d{1,2})(?::| ?h ?)([0-5]\d)(?::[0-5]\d| ?m)?$/i;
const SCIENTIFIC_NUMBER = /^\d([.,]\d+)?e[-+]?\d\d?$/i;
/** Captures the grouped integer part, its separator and any decimal part. */
const GROUPED_NUMBER = /^([1-9]\d{0,2}(?:([.,'’\s])\d{3}))([.,]\d+)?$/;

const MINUTES_PER_UNIT = { seconds: 1 / 60, hours: 60 };
const DECIMAL_FIELDS: MetricField[] = ['hrvMs', 'restingHr', 'sleepScore', 'activeKcal'];

export type CellReading =
  | { status: 'missing' }
  | { status: 'valid'; value: number }
  | { status: 'implausible'; reason: string }
  | { status: 'not_a_number' };

/** "9,120" has two readings, with a thousands separator and with a decimal comma, in that order. */
function listNumericReadings(text: string, { unit }: ValueColumn): number[] {
  const [, hours, minutes] = (unit === 'hours' && HOURS_AND_MINUTES.exec(text)) || [];
  if (hours) return [Number(hours) + Number(minutes) / 60];

  if (SCIENTIFIC_NUMBER.test(text)) return [Number(text.replace(',', '.'))];

  const [, integerPart, separator = '', decimalPart = ''] = GROUPED_NUMBER.exec(text) ?? [];
  const spellings = integerPart ? [integerPart.replace(separator, '') + decimalPart, text] : [text];
  return spellings.flatMap((spelling) => parseDecimal(spelling) ?? []).filter(Number.isFinite);
}

/** Reads a cell in the field's stored unit. Of two readings, the first plausible one is taken. */
export function readValue(cell: string, column: ValueColumn): CellReading {
  if (MISSING_MARKER.test(cell)) return { status: 'missing' };

  const { field, unit } = column;
  const scale = (cell.startsWith('-') ? -1 : 1) * (unit ? MINUTES_PER_UNIT[unit] : 1);
  const numbers = listNumericReadings(cell.replace(/^[-+']/, '').replace(UNIT_SUFFIX, ''), column);
  if (numbers.includes(0)) return { status: 'missing' };

  const results = numbers.map((number) =>
    metricValuesSchema.shape[field].safeParse(
      roundHalfUp(number * scale, DECIMAL_FIELDS.includes(field) ? 6 : 0),
    ),
  );
  const value = results.find((result) => result.success)?.data;
  if (typeof value === 'number') return { status: 'valid', value };
  const reason = results[0]?.error?.issues[0]?.message;
  return reason ? { status: 'implausible', reason } : { status: 'not_a_number' };
}
