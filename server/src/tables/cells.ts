import * as z from 'zod';

import { isInRange, MAX_NAME_LENGTH, type Range } from '@domain/limits';

export type CellSchema<Value> = z.ZodType<Value, string>;

const MISSING_VALUE_PATTERN = /^(|-|n\/?a|null|unknown)$/i;
const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;

/** Reduces a header, keyword or name to lower-case letters and digits, for comparison. */
export function toMatchKey(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{M}\p{N}]/gu, '');
}

/** `parseText` returns undefined for invalid text, which is reported as "must be `expectation`". */
export function createCell<Value>(
  expectation: string,
  parseText: (text: string) => Value | undefined,
): CellSchema<Value> {
  return z.string().transform((text, context) => {
    const value = parseText(text);
    if (value !== undefined) return value;
    context.addIssue(`must be ${expectation}`);
    return z.NEVER;
  });
}

/** Reads an empty cell, or a marker such as `n/a`, as null. */
export function allowEmpty<Value>(cell: CellSchema<Value>): CellSchema<Value | null> {
  return z
    .string()
    .transform((text) => (MISSING_VALUE_PATTERN.test(text) ? null : text))
    .pipe(cell.nullable());
}

/** Accepts a decimal comma, unless the text could also be a number with a thousands separator. */
export function createNumberCell(range: Range): CellSchema<number> {
  return createCell(`a number from ${range.min} to ${range.max}`, (text) => {
    const plainText = text.normalize('NFKC').replace('−', '-');
    const decimalText = plainText.replace(',', '.');
    const isAmbiguous =
      /^[1-9]\d{0,2},\d{3}$/.test(plainText) && Number(plainText.replace(',', '')) <= range.max;
    const isValid = DECIMAL_PATTERN.test(decimalText) && isInRange(Number(decimalText), range);
    return isValid && !isAmbiguous ? Number(decimalText) : undefined;
  });
}

/** `valuesByKeyword` lists every accepted spelling; letter case and punctuation are ignored. */
export function createKeywordCell<const Value>(
  valuesByKeyword: Record<string, Value>,
): CellSchema<Value> {
  const entries = Object.entries(valuesByKeyword);
  const valuesByKey = new Map(entries.map(([keyword, value]) => [toMatchKey(keyword), value]));
  return createCell(`one of ${Object.keys(valuesByKeyword).join(', ')}`, (text) =>
    valuesByKey.get(toMatchKey(text)),
  );
}

export function splitList(text: string): string[] {
  return text
    .split(/[,;|\n]/)
    .map((item) => item.trim())
    .filter(Boolean);
}

export const nameCell = createCell(
  `a name of 1 to ${MAX_NAME_LENGTH} characters, with no control characters`,
  (text) => {
    const name = text.replace(/\s+/g, ' ').trim();
    const isValid = toMatchKey(name) && name.length <= MAX_NAME_LENGTH && !/\p{Cc}/u.test(name);
    return isValid ? name : undefined;
  },
);
