import { expect, test } from 'vitest';

import { parseConfig } from './config';

const DATABASE_URL = 'postgres://kula:secret@localhost/kula';

test('listens on loopback and trusts no proxy or origin by default', () => {
  const config = parseConfig({ DATABASE_URL, PORT: '' });

  expect(config).toMatchObject({ HOST: '127.0.0.1', PORT: 3000, TRUSTED_PROXY_COUNT: 0 });
  expect(config.CORS_ORIGIN).toBeUndefined();
});

test('names each missing or invalid variable', () => {
  expect(() => parseConfig({ PORT: 'eighty' })).toThrow(/DATABASE_URL[^]*PORT/);
});
