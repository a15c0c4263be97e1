import { fileURLToPath, URL } from 'node:url';

// This file and the bundles in dist/ are both one level below the package directory.
export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));
export const CONTENT_DIRECTORY = fileURLToPath(new URL('../content', import.meta.url));
