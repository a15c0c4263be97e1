const { readdirSync } = require('node:fs');

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'server/test/**'];

/** Each directory may import only the ones after it. */
const LAYERS = ['app', 'components', 'hooks', 'providers', 'stores', 'services'];

const FEATURES = readdirSync(`${__dirname}/src/components`).filter((name) => name !== 'common');

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `./src/${layer}`,
    from: LAYERS.slice(0, index + 1).map((upperLayer) => `./src/${upperLayer}`),
  })),
  ...[...FEATURES, 'common'].map((feature) => ({
    target: `./src/components/${feature}`,
    from: './src/components',
    except: [...new Set([`./${feature}`, './common'])],
    message: 'Move shared components to components/common.',
  })),
  { target: './src/design-system', from: './src', except: ['./design-system'] },
  { target: './src/design-system', from: './domain' },
  { target: ['./domain', './server'], from: './src' },
  { target: ['./domain', './src', './index.ts'], from: './server' },
  {
    target: ['./index.ts', './src', './domain', './server/src'],
    from: ['./dev', './test', './scripts', './benchmarks'],
    message: 'Shipped code imports no tooling.',
  },
];

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '**/*generated*', '**/android/', '**/ios/']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'import/order': [
        'error',
        {
          'newlines-between': 'always',
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '{@,@domain}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
        },
      ],
      // TypeScript already checks these, and they parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: TEST_FILES,
    rules: {
      'import/no-restricted-paths': 'off',
      '@typescript-eslint/explicit-function-return-type': 'off',
    },
  },
]);
