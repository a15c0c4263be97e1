const MAX_COMPOSED_NUMBER = 999;
const MAX_DECIMAL_COUNT = 2;

const toNumberKey = (word: string | number): string => `numbers.voice.${word}`;

/** 0 to 19, the tens and the hundreds have a word each. */
function listWholeNumberWords(value: number): (string | number)[] {
  if (value < 20) return [value];
  const [base, conjunction] = value < 100 ? [10, 'afterTens'] : [100, 'afterHundreds'];
  const remainder = value % base;
  if (remainder === 0) return [value];
  return [value - remainder, conjunction, ...listWholeNumberWords(remainder)];
}

export function roundForSpeech(value: number): number {
  return Number(value.toFixed(MAX_DECIMAL_COUNT));
}

export function listDigitKeys(digits: string): string[] {
  return [...digits].map(toNumberKey);
}

/** The keys of the words that say `value`. A number above 999 is read digit by digit. */
export function listNumberKeys(value: number): string[] {
  const [whole = '', decimals] = String(Math.abs(roundForSpeech(value))).split('.');
  return [
    ...(roundForSpeech(value) < 0 ? ['minus'] : []),
    ...(Number(whole) > MAX_COMPOSED_NUMBER ? whole : listWholeNumberWords(Number(whole))),
    ...(decimals ? ['point', ...decimals] : []),
  ].map(toNumberKey);
}

/** The form that a number word takes when it counts months, such as Swahili "miwili" for "mbili". */
export function toMonthCountKey(numberKey: string): string {
  return numberKey.replace(toNumberKey(''), toNumberKey('monthCount.'));
}
