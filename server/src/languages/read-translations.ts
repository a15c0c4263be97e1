import * as z from 'zod';

import { LANGUAGE_NAME_KEY, UNIT_POSITION_KEY } from '@domain/language-pack';

import {
  BUILT_IN_TEXTS,
  ENGLISH_TEXTS,
  isTranslationRequired,
  SMS_KEY_PREFIX,
  type Texts,
} from './source-texts';
import { smsTemplatesSchema } from '../sms/message-templates';
import { createCell, toMatchKey } from '../tables/cells';
import { assertNoProblems, InputError, type RowProblem } from '../tables/input-error';
import { readTable } from '../tables/read-table';

const MAX_TEXT_LENGTH = 1000;

/** Also matches what is left of a damaged placeholder, and i18next's nesting syntax. */
const PLACEHOLDER_PATTERN = /\{+[^{}]*\}*|\}+|\$t\(/g;

/** What a spreadsheet shows in place of a formula that failed, such as a machine translation. */
const FORMULA_ERROR_PATTERN = /^#(N\/A|[A-Z/0]+[!?])$/;

const KEYS_BY_LOWER_CASE = new Map(
  Object.keys(ENGLISH_TEXTS).map((key) => [key.toLowerCase(), key]),
);

const SMS_SCHEMAS = new Map(
  Object.entries(smsTemplatesSchema.shape).map(([name, schema]) => [SMS_KEY_PREFIX + name, schema]),
);

export function findKey(text: string): string | undefined {
  return KEYS_BY_LOWER_CASE.get(text.toLowerCase());
}

const rowSchema = z.object({
  key: createCell('a key of the exported prompt list', findKey),
  translation: createCell(
    `text of at most ${MAX_TEXT_LENGTH} characters, with no control character or formula error`,
    (cell) => {
      const text = cell.replace(/\s+/g, ' ');
      const isDamaged = /[\p{Cc}\uFFFD]/u.test(text) || FORMULA_ERROR_PATTERN.test(text);
      return text.length <= MAX_TEXT_LENGTH && !isDamaged ? text : undefined;
    },
  ),
});

const listPlaceholders = (text: string): string[] =>
  [...new Set(text.match(PLACEHOLDER_PATTERN))].sort();

function findPlaceholderProblem(key: string, text: string): string | undefined {
  // A singular may spell its number out.
  const isChecked = (name: string): boolean => !(key.endsWith('_one') && name === '{{count}}');
  const expected = listPlaceholders(ENGLISH_TEXTS[key]!).filter(isChecked).join(' ');
  const actual = listPlaceholders(text).filter(isChecked).join(' ');
  if (actual === expected) return undefined;
  return `must have ${expected || 'no placeholder'}, but has ${actual || 'none'}`;
}

/** A file imported under the wrong code must not replace another language. */
function findNameProblem(code: string, name: string): string | undefined {
  for (const [builtInCode, texts] of BUILT_IN_TEXTS) {
    const builtInName = texts[LANGUAGE_NAME_KEY]!;
    if ((builtInCode === code) !== (toMatchKey(name) === toMatchKey(builtInName))) {
      return `names the language "${name}" for code ${code}, but ${builtInCode} is ${builtInName}`;
    }
  }
  return undefined;
}

function findTextProblem(code: string, key: string, text: string): string | undefined {
  if (text === '') {
    const isRequired = isTranslationRequired(key) && !BUILT_IN_TEXTS.has(code);
    return isRequired ? `is empty, but ${key} must be translated` : undefined;
  }
  if (key === UNIT_POSITION_KEY) {
    return ['before', 'after'].includes(text) ? undefined : 'must be "before" or "after"';
  }
  const smsSchema = SMS_SCHEMAS.get(key);
  if (smsSchema) return smsSchema.safeParse(text).error?.issues[0]?.message;
  const nameProblem = key === LANGUAGE_NAME_KEY ? findNameProblem(code, text) : undefined;
  return nameProblem ?? findPlaceholderProblem(key, text);
}

/** Spreadsheets capitalise a cell and curl apostrophes while it is typed. */
function undoAutocorrection(key: string, text: string): string {
  if (key === UNIT_POSITION_KEY) return text.toLowerCase();
  return SMS_SCHEMAS.has(key) ? text.replace(/[‘’]/g, "'").replace(/[“”]/g, '"') : text;
}

/** Returns the translations that are not empty, in the order of the prompt list. */
export async function readTranslations(filePath: string, code: string): Promise<Texts> {
  const { rows } = await readTable(filePath, { rowSchema });
  const rowsByKey = new Map<string, { rowNumber: number; text: string }>();
  const problems: RowProblem[] = [];
  for (const { rowNumber, values } of rows) {
    const { key } = values;
    const text = undoAutocorrection(key, values.translation);
    const firstRow = rowsByKey.get(key);
    if (firstRow) {
      problems.push({ rowNumber, column: 'key', message: `repeats row ${firstRow.rowNumber}` });
      continue;
    }
    rowsByKey.set(key, { rowNumber, text });
    const message = findTextProblem(code, key, text);
    if (message) problems.push({ rowNumber, column: 'translation', message });
  }
  assertNoProblems(filePath, problems);

  const keys = Object.keys(ENGLISH_TEXTS);
  const missingKeys = keys.filter((key) => isTranslationRequired(key) && !rowsByKey.has(key));
  if (missingKeys.length > 0 && !BUILT_IN_TEXTS.has(code)) {
    throw new InputError(`${filePath} has no row for the required keys ${missingKeys.join(', ')}`);
  }
  return Object.fromEntries(
    keys.map((key) => [key, rowsByKey.get(key)?.text ?? '']).filter(([, text]) => text),
  );
}
