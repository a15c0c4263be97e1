import { appendKey } from './number-pad-input';

const LIMITS = { maxLength: 2, maxDecimalPlaces: 1 };

test.each([
  ['accepts a decimal value', '7.5', '7.5'],
  ['keeps a leading zero', '07', '07'],
  ['puts a zero before a leading decimal point', '.5', '0.5'],
  ['ignores a second decimal point', '7..5', '7.5'],
  ['ignores digits beyond maxLength', '123', '12'],
  ['ignores digits beyond maxDecimalPlaces', '12.34', '12.3'],
])('%s', (_title, keys, expected) => {
  expect([...keys].reduce((value, key) => appendKey(value, key, LIMITS), '')).toBe(expected);
});
