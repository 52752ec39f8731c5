const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// A layer imports only from the layers after it.
const LAYERS = [
  ['app'],
  ['components'],
  ['hooks'],
  ['stores', 'services'],
  ['utils'],
  ['constants', 'types'],
];
const SHIPPED_PATHS = ['index.tsx', ...LAYERS.flat()];
const SHIPPED_FILES = ['index.tsx', ...LAYERS.flat().map((directory) => `${directory}/**`)];
const SOURCE_FILES = ['**/*.{ts,tsx}'];
const TEST_FILES = ['__tests__/**', 'test/**'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer,
  from: LAYERS.slice(0, index + 1).flat(),
}));

const missingInHermes = { message: 'Hermes does not implement this.' };

module.exports = defineConfig([
  { ignores: ['**/dist', 'ios', 'android', '**/.expo', 'dev/ios', 'dev/android'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: SHIPPED_PATHS, from: ['dev', 'test', 'scripts'] }] },
      ],
    },
  },
  {
    files: SOURCE_FILES,
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: SHIPPED_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', ...missingInHermes },
        { object: 'Object', property: 'groupBy', ...missingInHermes },
        { object: 'Map', property: 'groupBy', ...missingInHermes },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "MemberExpression[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0][property.name!='next']",
          message: 'Hermes has no iterator helpers. Use Array.from.',
        },
        {
          selector: "ImportDeclaration[source.value='lucide-react-native'][importKind!='type']",
          message: 'The barrel bundles every icon. Import lucide-react-native/icons/<name>.',
        },
      ],
    },
  },
  {
    files: ['utils/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo*'] }] },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    // A jest.mock factory runs before the imports, and the dev entry point loads one of two modules.
    files: [...TEST_FILES, 'dev/index.tsx'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
]);
