import { sortBy } from '@muster/core/lib/arrays';
import { sumBy } from '@muster/core/lib/math';
import type { Source } from '@muster/core/readiness/metric';
import { ApiError } from '../lib/errors';
import { isZipArchive, unpackArchive } from './archive';
import { FILE_FORMATS } from './formats';
import { readTable, type TableContent } from './read-table';
import { identifyTable, type Table } from './table';

const UNRECOGNIZED_FILE_MESSAGE =
  'That is not a WHOOP export, an Oura trends file or a sheet that Muster can read. Save a sheet as CSV (UTF-8) with a “date” column and any of “hrv”, “resting hr”, “sleep hours”, “sleep minutes” and “steps”.';

export interface FileContent extends TableContent {
  source: Source;
}

/** In the order of `FILE_FORMATS`. */
function listTables(bytes: Uint8Array): Table[] {
  const files = isZipArchive(bytes) ? unpackArchive(bytes) : [bytes];
  const tables = files.flatMap((file) => identifyTable(file) ?? []);

  const formats = tables.map((table) => table.format);
  const sources = new Set(formats.map((format) => format.source));
  if (sources.size > 1 || new Set(formats).size < formats.length) {
    throw new ApiError(
      'unprocessable',
      'That zip holds more than one export. Import them one at a time.',
    );
  }
  return sortBy(tables, (table) => FILE_FORMATS.indexOf(table.format));
}

/** Throws an `ApiError` that names the cause, and the row where there is one. */
export function readImportFile(bytes: Uint8Array): FileContent {
  const tables = listTables(bytes);
  if (!tables[0]) throw new ApiError('unprocessable', UNRECOGNIZED_FILE_MESSAGE);

  const contents = tables.map(readTable);
  const valuesByDate: FileContent['valuesByDate'] = new Map();
  // A later table supplies the sleep only for dates that the earlier ones left without any.
  for (const [date, values] of contents.flatMap((content) => [...content.valuesByDate])) {
    const earlier = valuesByDate.get(date);
    if (earlier?.sleepMinutes === undefined) valuesByDate.set(date, { ...earlier, ...values });
  }
  if (valuesByDate.size === 0) {
    throw new ApiError('unprocessable', 'That file has a header but no days with usable figures.');
  }

  const skippedValueCount = sumBy(contents, (content) => content.skippedValueCount);
  return { source: tables[0].format.source, valuesByDate, skippedValueCount };
}
