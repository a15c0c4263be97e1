import { readFile, stat } from 'node:fs/promises';
import { extname } from 'node:path';

import { parse } from 'csv-parse/sync';
import { unzipSync } from 'fflate';
import readExcelFile from 'read-excel-file/node';

import { InputError } from './input-error';

export const MAX_ROW_COUNT = 100_000;
/** The header is looked for in this many rows, so that a title may precede it. */
export const HEADER_SEARCH_ROW_COUNT = 30;

const MAX_FILE_MB = 20;
/** XLSX is compressed XML; this bounds the memory that parsing it takes. */
const MAX_UNCOMPRESSED_MB = 100;
const BYTES_PER_MB = 1024 * 1024;
const DELIMITERS = [',', ';', '\t'];

/** One way to read a file as rows of text: a sheet of a workbook, or CSV with one delimiter. */
export interface Grid {
  sheetName?: string;
  firstRows: string[][];
  readRows: () => string[][];
}

function parseCsv(
  text: string,
  delimiter: string,
  rowCount: number,
  isLenient = false,
): string[][] {
  return parse(text, {
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    skip_records_with_error: isLenient,
    ltrim: true,
    to: rowCount,
  });
}

function readCsvGrids(bytes: Buffer): Grid[] {
  const text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  return DELIMITERS.map((delimiter) => ({
    firstRows: parseCsv(text, delimiter, HEADER_SEARCH_ROW_COUNT, true),
    readRows: () => parseCsv(text, delimiter, HEADER_SEARCH_ROW_COUNT + MAX_ROW_COUNT + 1),
  }));
}

async function readXlsxGrids(bytes: Buffer): Promise<Grid[]> {
  let uncompressedBytes = 0;
  unzipSync(bytes, {
    filter: ({ originalSize }) => {
      uncompressedBytes += originalSize;
      return false;
    },
  });
  if (uncompressedBytes > MAX_UNCOMPRESSED_MB * BYTES_PER_MB) {
    throw new Error(`it holds over ${MAX_UNCOMPRESSED_MB} MB uncompressed`);
  }
  return (await readExcelFile(bytes)).map(({ sheet, data }) => {
    const rows = data.map((row) =>
      row.map((cell) => (cell instanceof Date ? cell.toISOString() : String(cell ?? ''))),
    );
    return {
      sheetName: sheet,
      firstRows: rows.slice(0, HEADER_SEARCH_ROW_COUNT),
      readRows: () => rows,
    };
  });
}

export async function readGrids(filePath: string): Promise<Grid[]> {
  const stats = await stat(filePath).catch(() => null);
  if (!stats?.isFile()) throw new InputError(`${filePath} does not exist or is not a file`);
  if (stats.size > MAX_FILE_MB * BYTES_PER_MB) {
    throw new InputError(`${filePath} is larger than the limit of ${MAX_FILE_MB} MB`);
  }
  const bytes = await readFile(filePath);
  try {
    const isXlsx = extname(filePath).toLowerCase() === '.xlsx';
    return isXlsx ? await readXlsxGrids(bytes) : readCsvGrids(bytes);
  } catch (error) {
    throw new InputError(
      `${filePath} cannot be read: ${(error as Error).message}. Save it as "CSV UTF-8" or as XLSX.`,
    );
  }
}
