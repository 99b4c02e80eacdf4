import { formatNumber } from '@muster/core/units/format';
import Papa from 'papaparse';
import { ApiError } from '../lib/errors';
import { FILE_FORMATS, type FileFormat, type HeaderNames } from './formats';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_ROW_NUMBER = 30;
const HEADER_SEARCH_LENGTH = 32 * 1024;
const MAX_ROW_COUNT = 50_000;
const MAX_QUOTED_CELL_LENGTH = 40;

export interface TableRow {
  /** As a spreadsheet numbers it. */
  rowNumber: number;
  /** The trimmed cell, or '' when the file has no such column. */
  getCell: (names: HeaderNames) => string;
}

export interface Table {
  format: FileFormat;
  /** Parses the whole file. Omits blank rows and repeats of the header. */
  readRows(): TableRow[];
}

interface Header {
  cells: string[];
  rowIndex: number;
  delimiter: string;
}

export function createRowError(rowNumber: number, cause: string): ApiError {
  return new ApiError('unprocessable', `Row ${rowNumber}: ${cause} Nothing was imported.`);
}

export function quoteCell(cell: string): string {
  return `“${cell.slice(0, MAX_QUOTED_CELL_LENGTH)}”`;
}

function normalizeHeader(name: string): string {
  return name
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '');
}

/** The returned function gives -1 for a column that is absent. */
function createColumnFinder(headerCells: readonly string[]): (names: HeaderNames) => number {
  const headers = headerCells.map(normalizeHeader);
  const indexesByNames = new Map<HeaderNames, number>();
  return (names) => {
    const index =
      indexesByNames.get(names) ??
      names.map((name) => headers.indexOf(normalizeHeader(name))).find((found) => found >= 0) ??
      -1;
    indexesByNames.set(names, index);
    return index;
  };
}

function identifyFormat(headerCells: readonly string[]): FileFormat | undefined {
  const findColumn = createColumnFinder(headerCells);
  const hasColumn = (names: HeaderNames) => findColumn(names) >= 0;
  return FILE_FORMATS.find(
    ({ date, required, values }) =>
      [date, ...required].every(hasColumn) && values.some(({ names }) => hasColumn(names)),
  );
}

function parseRows(text: string, header: Header): TableRow[] {
  const { data, errors } = Papa.parse<string[]>(text, {
    delimiter: header.delimiter,
    preview: MAX_ROW_COUNT + 1,
  });
  if (data.length > MAX_ROW_COUNT) {
    throw new ApiError(
      'payload_too_large',
      `That file has more than ${formatNumber(MAX_ROW_COUNT)} rows.`,
    );
  }
  if (errors[0]) throw createRowError((errors[0].row ?? 0) + 1, 'a quotation mark is not closed.');

  const findColumn = createColumnFinder(header.cells);
  const hasText = (cell: string) => cell.trim() !== '';
  return data.flatMap((cells, rowIndex): TableRow[] => {
    const isHeader = cells.every((cell, index) => cell === header.cells[index]);
    if (rowIndex < header.rowIndex || isHeader || !cells.some(hasText)) return [];

    const rowNumber = rowIndex + 1;
    if (cells.slice(header.cells.length).some(hasText)) {
      throw createRowError(rowNumber, 'it has more cells than the header.');
    }
    return [{ rowNumber, getCell: (names) => cells[findColumn(names)]?.trim() ?? '' }];
  });
}

/** Recognises a file by its header, which may follow a title. Returns null for any other file. */
export function identifyTable(bytes: Uint8Array): Table | null {
  const text = new TextDecoder().decode(bytes).replace(/\r\n?/g, '\n');
  const opening = text.slice(0, HEADER_SEARCH_LENGTH);

  for (const delimiter of DELIMITERS) {
    const { data } = Papa.parse<string[]>(opening, { delimiter, preview: MAX_HEADER_ROW_NUMBER });
    for (const [rowIndex, cells] of data.entries()) {
      const format = identifyFormat(cells);
      if (format)
        return { format, readRows: () => parseRows(text, { cells, rowIndex, delimiter }) };
    }
  }
  return null;
}
