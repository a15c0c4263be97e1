import { describe, expect, it } from 'vitest';

import { formatCsv } from './format-csv';

describe('formatCsv', () => {
  it.each(['=1+1', '+1', '-1+1', '@SUM(A1)'])('keeps %s from becoming a formula', (text) => {
    expect(formatCsv([[text]])).toBe(`'${text}\n`);
  });

  it('quotes a semicolon, which starts a new cell in some locales', () => {
    expect(formatCsv([['a;=1+1']])).toBe('"a;=1+1"\n');
  });

  it('writes a negative number as a number', () => {
    expect(formatCsv([[-1.39, null]])).toBe('-1.39,\n');
  });
});
