import { stringify } from 'csv-stringify/sync';

export type CsvRow = (string | number | null)[];

/**
 * Returns one line for each row. Text that a spreadsheet would run as a formula gets a leading
 * apostrophe; numbers are written as they are.
 */
export function formatCsv(rows: CsvRow[]): string {
  return stringify(rows, {
    escape_formulas: true,
    quoted_match: /[;\t\r]/,
    cast: { number: (value) => ({ value: String(value), escape_formulas: false }) },
  });
}

/** Removes the apostrophe that `formatCsv` adds, so that an exported file can be imported again. */
export function unescapeFormula(text: string): string {
  return text.replace(/^'(?=[=+\-@])/, '');
}
