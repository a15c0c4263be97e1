export const DECIMAL_KEY = '.';

export interface NumberPadLimits {
  /** Maximum count of digits before the decimal point. */
  maxLength: number;
  /** Maximum count of digits after the decimal point. */
  maxDecimalPlaces: number;
}

/** Returns `value` with `key` appended, or `value` itself when the result would exceed `limits`. */
export function appendKey(value: string, key: string, limits: NumberPadLimits): string {
  const [integerDigits = '', decimalDigits] = value.split(DECIMAL_KEY);
  if (key === DECIMAL_KEY) {
    return decimalDigits === undefined ? `${integerDigits || '0'}${DECIMAL_KEY}` : value;
  }
  const isFull =
    decimalDigits === undefined
      ? integerDigits.length >= limits.maxLength
      : decimalDigits.length >= limits.maxDecimalPlaces;
  return isFull ? value : value + key;
}
