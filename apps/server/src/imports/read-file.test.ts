import { readFileSync } from 'node:fs';
import { addDays, formatDate } from '@muster/core/lib/dates';
import fc from 'fast-check';
import { zipSync } from 'fflate';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { ApiError } from '../lib/errors';
import { readImportFile } from './read-file';

const readDays = (text) => Object.fromEntries(readImportFile(Buffer.from(text)).valuesByDate);

test('a sheet gives the same days however it was saved', () => {
  const dayArbitrary = fc.record({
    hrvMs: fc.integer({ min: 10, max: 4000 }).map((tenths) => tenths / 10),
    sleepMinutes: fc.integer({ min: 1, max: 1439 }),
    steps: fc.integer({ min: 1, max: 90_000 }),
  });
  const styleArbitrary = fc.record({
    delimiter: fc.constantFrom(',', ';', '\t'),
    newline: fc.constantFrom('\n', '\r\n', '\r'),
    prefix: fc.constantFrom('', '\uFEFF'),
    titleRows: fc.constantFrom([], [['Morning log'], ['']]),
    locale: fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH'),
    dateTemplate: fc.constantFrom(
      'YYYY-MM-DD',
      'M/D/YY',
      'DD.MM.YYYY',
      'D MMM YYYY',
      'dddd, MMMM D, YYYY',
      'YYYY/M/D H:mm',
    ),
    columnOrder: fc.shuffledSubarray([0, 1, 2, 3], { minLength: 4 }),
  });

  fc.assert(
    fc.property(fc.array(dayArbitrary, { minLength: 1 }), styleArbitrary, (days, style) => {
      const datedDays = days.map((day, index) => [addDays('2026-02-25', index), day]);
      const rows = datedDays.map(([date, day]) => [
        formatDate(date, style.dateTemplate),
        day.hrvMs.toLocaleString(style.locale),
        `${Math.floor(day.sleepMinutes / 60)}:${String(day.sleepMinutes % 60).padStart(2, '0')}`,
        day.steps.toLocaleString(style.locale),
      ]);
      const table = [['Date', ' HRV ', 'sleep_hours', 'STEPS'], ...rows].map((row) =>
        style.columnOrder.map((index) => row[index]),
      );
      const text = style.prefix + Papa.unparse([...style.titleRows, ...table, ['']], style);

      expect(readDays(text)).toEqual(Object.fromEntries(datedDays));
    }),
  );
});

test.for([
  ['date,hrv\n2026-03-01,60\n\n2026-03-02,sixty', 'Row 4: “sixty” under “hrv” is not a number.'],
  ['date,hrv\n2026-03-01,600', 'Row 2: “600” cannot be right. HRV must be from 1 to 400 ms.'],
  ['date,hrv\n2026-02-30,60', 'Row 2: “2026-02-30” is not a date.'],
  ['date,hrv\n,60', 'Row 2: it has figures but no date.'],
  ['date,hrv\n3/4/2026,60', 'Row 2: day and month cannot be told apart'],
  ['date,hrv\n13/4/2026,60\n4/14/2026,60', 'Row 3: “4/14/2026” has day and month in another order'],
  ['date,hrv\n2026-03-01,60\n2026-03-01,70', 'Row 3: an earlier row has the same date'],
  ['date,hrv\n2026-03-01,60,5', 'Row 2: it has more cells than the header.'],
  ['date,hrv\n2026-03-01,"60\n2026-03-02,61', 'Row 2: a quotation mark is not closed.'],
  ['date,hrv\n', 'no days with usable figures'],
])('%j is refused with its cause', ([text, message]) => {
  expect(() => readDays(text)).toThrow(message);
});

test('a zero is a missing value', () => {
  expect(readDays('date,hrv,resting hr\n2026-03-01,0,50')).toEqual({
    '2026-03-01': { restingHr: 50 },
  });
});

test("an implausible value in a vendor's file is left out and counted", () => {
  const content = readImportFile(
    Buffer.from('date,Average HRV,Lowest Resting Heart Rate\n2026-03-01,55,255'),
  );

  expect(content).toEqual({
    source: 'oura',
    skippedValueCount: 1,
    valuesByDate: new Map([['2026-03-01', { hrvMs: 55 }]]),
  });
});

test('of two main sleeps that end on one date, the longer counts', () => {
  const text = `Cycle start time,Sleep onset,Wake onset,Heart rate variability (ms),Asleep duration (min)
2026-03-01 15:00,2026-03-01 15:00,2026-03-01 19:00,40,220
2026-03-01 01:00,2026-03-01 01:00,2026-03-01 08:00,70,400`;

  expect(readDays(text)).toEqual({ '2026-03-01': { hrvMs: 70, sleepMinutes: 400 } });
});

test('a zip that unpacks past the limit is refused', () => {
  const archive = zipSync({ 'cycles.csv': new Uint8Array(51 * 1024 * 1024) }, { level: 1 });

  expect(() => readImportFile(archive)).toThrow('unpacks to more than 50 MB');
});

test('a file with too many rows is refused', () => {
  expect(() => readDays(`date,hrv${'\n2026-03-01,60'.repeat(50_000)}`)).toThrow(
    'more than 50,000 rows',
  );
});

test.for(['whoop-export.zip', 'whoop-cycles.csv', 'oura-trends.csv', 'sheet-american.csv'])(
  'a corrupted %s raises no unexpected error',
  (name) => {
    const original = readFileSync(new URL(`fixtures/${name}`, import.meta.url));
    const offsetArbitrary = fc.nat(original.length - 1);

    fc.assert(
      fc.property(
        fc.array(fc.tuple(offsetArbitrary, fc.nat(255))),
        fc.option(offsetArbitrary, { freq: 2 }),
        (edits, length) => {
          const bytes = Uint8Array.from(original);
          for (const [offset, byte] of edits) bytes[offset] = byte;
          try {
            return readImportFile(bytes.subarray(0, length ?? undefined)).valuesByDate.size > 0;
          } catch (error) {
            return error instanceof ApiError;
          }
        },
      ),
    );
  },
);
