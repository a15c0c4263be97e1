import { CsvError } from 'csv-parse/sync';
import type * as z from 'zod';

import { toMatchKey } from './cells';
import { unescapeFormula } from './format-csv';
import { assertNoProblems, InputError, type RowProblem } from './input-error';
import { type Grid, HEADER_SEARCH_ROW_COUNT, MAX_ROW_COUNT, readGrids } from './read-grids';

export interface TableFormat<Schema extends z.ZodObject> {
  /**
   * Has one field a column, which receives the cell's trimmed text. The column of an `.optional()`
   * field may be absent from the file.
   */
  rowSchema: Schema;
  /** The accepted headers of a field, when they are not just its name. Errors show the first. */
  headers?: Partial<Record<keyof Schema['shape'], string[]>>;
}

export interface TableRow<Values> {
  /** As a spreadsheet numbers it. */
  rowNumber: number;
  values: Values;
  /** Every cell of the row, including those of ignored columns. */
  cells: string[];
}

export interface Table<Values> {
  rows: TableRow<Values>[];
  ignoredHeaders: string[];
}

interface Header {
  grid: Grid;
  rowIndex: number;
  cells: string[];
  /** The field of each column, or undefined for an ignored column. */
  fields: (string | undefined)[];
}

function listHeaders(format: TableFormat<z.ZodObject>, field: string): string[] {
  return format.headers?.[field] ?? [field];
}

function countFields(header: Header): number {
  return new Set(header.fields.filter(Boolean)).size;
}

/** Returns the row that names the most fields, which also settles the delimiter or the sheet. */
function findHeader(filePath: string, grids: Grid[], format: TableFormat<z.ZodObject>): Header {
  const fields = Object.entries(format.rowSchema.shape);
  const fieldsByKey = new Map(
    fields.flatMap(([field]) =>
      listHeaders(format, field).map((name) => [toMatchKey(name), field]),
    ),
  );
  const listMissingHeaders = (header?: Header): string[] =>
    fields
      .filter(
        ([field, schema]) => !header?.fields.includes(field) && schema.def.type !== 'optional',
      )
      .map(([field]) => `"${listHeaders(format, field)[0]}"`);

  const candidates = grids
    .flatMap((grid) =>
      grid.firstRows.map((cells, rowIndex): Header => {
        const rowFields = cells.map((cell) => fieldsByKey.get(toMatchKey(cell)));
        return { grid, rowIndex, cells: cells.map((cell) => cell.trim()), fields: rowFields };
      }),
    )
    .sort((first, second) => countFields(second) - countFields(first));
  const [header] = candidates;
  if (!header) throw new InputError(`${filePath} is empty`);
  if (listMissingHeaders(header).length > 0) {
    throw new InputError(
      `${filePath} has no column ${listMissingHeaders(header).join(', ')} in its first ${HEADER_SEARCH_ROW_COUNT} rows`,
    );
  }

  const otherHeader = candidates.find(
    (candidate) =>
      candidate.grid.sheetName !== header.grid.sheetName &&
      countFields(candidate) === countFields(header),
  );
  if (otherHeader) {
    throw new InputError(
      `${filePath} has the expected columns in both sheet "${header.grid.sheetName}" and sheet "${otherHeader.grid.sheetName}". Save each sheet as its own file.`,
    );
  }
  return header;
}

function findRepeatedColumns({ rowIndex, cells, fields }: Header): RowProblem[] {
  return fields.flatMap((field, index) => {
    const firstIndex = fields.indexOf(field);
    if (field === undefined || firstIndex === index) return [];
    const message = `means the same as column "${cells[firstIndex]}"; remove or rename one`;
    return [{ rowNumber: rowIndex + 1, column: cells[index], message }];
  });
}

function readDataRows(filePath: string, { grid, rowIndex }: Header): string[][] {
  try {
    return grid.readRows().slice(rowIndex + 1);
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new InputError(`${filePath} is not valid CSV: ${error.message}`);
  }
}

/** Returns why `cells` is not a data row under `header`, or null if it is one. */
function findLayoutProblem(cells: string[], header: Header): string | null {
  const columnCount = header.cells.map(Boolean).lastIndexOf(true) + 1;
  const hasOverflow = header.grid.sheetName === undefined && cells.slice(columnCount).some(Boolean);
  if (cells.length < columnCount || hasOverflow) {
    return `has ${cells.length} cells, but the header has ${columnCount}; a value that contains the separator needs quotes`;
  }
  if (header.cells.every((name, index) => name === cells[index])) return 'repeats the header';
  if (/^(grand |sub-?)?totals?:?$/i.test(cells.find(Boolean) ?? '')) {
    return 'is a totals row; remove it';
  }
  return null;
}

/**
 * Reads a CSV (UTF-8; comma, semicolon or tab) or XLSX file. Headers match in any letter case,
 * spacing and order; rows above the header and empty rows are skipped.
 * Throws an `InputError` that names the row and column of each invalid cell.
 */
export async function readTable<Schema extends z.ZodObject>(
  filePath: string,
  format: TableFormat<Schema>,
): Promise<Table<z.output<Schema>>> {
  const header = findHeader(filePath, await readGrids(filePath), format);
  assertNoProblems(filePath, findRepeatedColumns(header));
  const dataRows = readDataRows(filePath, header);
  if (dataRows.length > MAX_ROW_COUNT) {
    throw new InputError(`${filePath} has more than the limit of ${MAX_ROW_COUNT} rows`);
  }

  const rows: TableRow<z.output<Schema>>[] = [];
  const problems: RowProblem[] = [];
  dataRows.forEach((rawCells, index) => {
    const rowNumber = header.rowIndex + index + 2;
    const cells = rawCells.map((cell) => unescapeFormula(cell.normalize('NFC').trim()));
    if (!cells.some(Boolean)) return;
    const layoutProblem = findLayoutProblem(cells, header);
    if (layoutProblem) {
      problems.push({ rowNumber, message: layoutProblem });
      return;
    }
    const result = format.rowSchema.safeParse(
      Object.fromEntries(
        header.fields.flatMap((field, column) => (field ? [[field, cells[column]]] : [])),
      ),
    );
    if (result.success) rows.push({ rowNumber, values: result.data, cells });
    for (const { path, message } of result.error?.issues ?? []) {
      const columnIndex = header.fields.indexOf(String(path[0]));
      const value = cells[columnIndex] ? ` (found ${JSON.stringify(cells[columnIndex])})` : '';
      problems.push({ rowNumber, column: header.cells[columnIndex], message: message + value });
    }
  });
  assertNoProblems(filePath, problems);
  if (rows.length === 0) throw new InputError(`${filePath} has no rows below its header`);

  return {
    rows,
    ignoredHeaders: header.cells.filter((name, index) => name && !header.fields[index]),
  };
}
