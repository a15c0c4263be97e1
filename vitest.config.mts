import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

const resolvePath = (path: string): string => fileURLToPath(new URL(path, import.meta.url));

export default defineConfig({
  resolve: { alias: { '@': resolvePath('src'), '@domain': resolvePath('domain') } },
  test: {
    testTimeout: 120_000,
    hookTimeout: 120_000,
    maxWorkers: 2,
    projects: [
      {
        extends: true,
        test: {
          name: 'system',
          include: ['test/**/*.test.ts'],
          exclude: ['test/acceptance', 'test/screenshots'],
        },
      },
      ...['acceptance', 'screenshots'].map((name) => ({
        extends: true as const,
        test: {
          name,
          include: [`test/${name}/**/*.test.ts`],
          globalSetup: 'test/browser/export-preview.ts',
          expect: { poll: { timeout: 20_000 } },
          // One screenshot test captures a whole flow in every variant.
          ...(name === 'screenshots' && { testTimeout: 600_000 }),
        },
      })),
    ],
  },
});
