const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const globals = require('globals');

/** Highest first. A module may import from its own layer and from the layers after it. */
const LAYERS = [
  ['app.tsx'],
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks', 'stores'],
  ['lib'],
  ['db', 'api'],
  ['content', 'constants'],
  ['types'],
];
const APP_PATHS = LAYERS.flat();
const TEST_FILES = ['front-end/test/**', '**/__tests__/**'];

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: LAYERS.slice(0, index + 1).flat(),
    message: `Imports point one way: ${LAYERS.map((paths) => paths.join(', ')).join(' > ')}.`,
  })),
  {
    target: [...APP_PATHS, 'services', 'index.ts', 'app.config.ts'],
    from: ['dev', 'test'],
    message: 'Only dev/ and tests may import from dev/ or test/.',
  },
  {
    target: APP_PATHS,
    from: 'services',
    message: 'Only an entry point may import from services/. Use the Services object.',
  },
  {
    target: 'services',
    from: ['app.tsx', 'navigation', 'screens', 'hooks', 'stores', 'db', 'api'],
    message: 'services/ may import only components/base, lib, content, constants and types.',
  },
  {
    target: 'services',
    from: 'components',
    except: ['base'],
    message: 'services/ may import only the components in components/base.',
  },
];

module.exports = defineConfig([
  globalIgnores([
    'artifacts/',
    'back-end/',
    '**/.expo/',
    '**/dist/',
    'front-end/{,dev/}{android,ios}/',
    'front-end/api/schema.d.ts',
  ]),
  expoConfig,
  prettierConfig,
  {
    linterOptions: { noInlineConfig: true },
    settings: {
      'import/resolver': { typescript: { project: `${__dirname}/front-end/tsconfig.json` } },
    },
    rules: {
      // This rule parses every imported package, and TypeScript makes the same check.
      'import/namespace': 'off',
      // `axios.create` and `fc.assert` are the documented forms of those libraries.
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    // React Navigation types its routes by declaration merging into an empty interface.
    files: ['front-end/types/navigation.ts'],
    rules: {
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
    },
  },
  {
    files: ['front-end/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: `${__dirname}/front-end`, zones: importZones },
      ],
    },
  },
  {
    files: ['front-end/**/*.tsx'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "JSXElement[openingElement.name.name!='AppText'] > JSXExpressionContainer > Literal[value=' ']",
          message:
            'A string outside AppText is an error on a phone, although a browser accepts it.',
        },
      ],
    },
  },
  {
    files: ['front-end/{lib,db,api}/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['react', 'react-*', '@react-*/*', '@tanstack/*', 'zustand'],
              message: 'lib/, db/ and api/ must not depend on React.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['scripts/**', 'e2e/**', '**/*.config.js', ...TEST_FILES],
    languageOptions: { globals: globals.node },
  },
  {
    files: TEST_FILES,
    languageOptions: { globals: globals.jest },
  },
  {
    // A `jest.mock` factory is hoisted above the imports, so it can load modules only by `require`.
    files: ['front-end/test/**/*.{ts,tsx}', '**/__tests__/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
]);
