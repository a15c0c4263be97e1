import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: {
    alias: { '@domain': fileURLToPath(new URL('../domain', import.meta.url)) },
    // Imports in ../domain and ../test resolve to the server's copies.
    dedupe: ['postal-mime', 'smtp-server', 'date-fns', 'libphonenumber-js', 'zod'],
  },
  test: { testTimeout: 60_000, hookTimeout: 60_000 },
});
