const reactNativeConfig = require('@react-native/eslint-config/flat');

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];

const toolingImports = {
  regex: '(^|/)(dev|test)/|^node:',
  message: 'src/ ships to phones and cannot import dev/, test/ or Node modules.',
};
const nativeAdapterImports = {
  regex: '^(@data|\\.\\.?)(/.*)?/native(/|$)',
  message: 'Only index.js imports native adapters. Use the injected Services.',
};
const reactImports = {
  regex: '^(react$|react-native|@react-native|react-redux)',
  message: 'This layer must run without React or React Native.',
};

/** Imports run one way: ui, state, data, domain. */
function restrictLayer(directory, forbiddenLayers, otherPatterns) {
  const layerPatterns = forbiddenLayers.map(layer => ({
    regex: `^(@|(\\.\\./)+)${layer}/`,
    message: `src/${directory} cannot import from src/${layer}.`,
  }));
  return {
    files: [`src/${directory}/**`],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [toolingImports, ...layerPatterns, ...otherPatterns] },
      ],
    },
  };
}

const MISSING_IN_HERMES = 'Hermes does not implement this API.';
const hermesRules = {
  'no-restricted-globals': [
    'error',
    ...['TextDecoder', 'structuredClone', 'crypto', 'Buffer', 'window', 'document', 'process'].map(
      name => ({ name, message: MISSING_IN_HERMES }),
    ),
  ],
  'no-restricted-properties': [
    'error',
    ...[
      { property: 'toSorted' },
      { object: 'Object', property: 'groupBy' },
      { object: 'Map', property: 'groupBy' },
      { object: 'Array', property: 'fromAsync' },
      { object: 'Intl', allowProperties: ['Collator', 'NumberFormat', 'DateTimeFormat'] },
    ].map(restriction => ({ ...restriction, message: MISSING_IN_HERMES })),
  ],
  'no-restricted-syntax': [
    'error',
    { selector: 'Literal[regex.flags=/v/]', message: MISSING_IN_HERMES },
    {
      selector:
        "CallExpression[callee.property.name='toString'][callee.object.callee.property.name='subarray']",
      message: 'On Hermes, Buffer.subarray returns a plain Uint8Array. Use decodeUtf8.',
    },
  ],
};

module.exports = [
  { ignores: ['android/', 'ios/', '**/build/', 'coverage/', '**/test-results/'] },
  ...reactNativeConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['src/**/*.ts', 'src/**/*.tsx', 'dev/**/*.ts', 'dev/**/*.tsx'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'max-lines': ['error', 300],
    },
  },
  { files: ['src/**'], ignores: TEST_FILES, rules: hermesRules },
  restrictLayer('domain', ['data', 'state', 'ui'], [reactImports]),
  restrictLayer('data', ['state', 'ui'], [reactImports, nativeAdapterImports]),
  restrictLayer('data/native', ['state', 'ui'], []),
  restrictLayer('state', ['ui'], [reactImports, nativeAdapterImports]),
  restrictLayer('ui', [], [nativeAdapterImports]),
  {
    files: ['src/ui/**/*.tsx'],
    ignores: [...TEST_FILES, 'src/ui/shared/components/{Touchable,Sheet,Typography}.tsx'],
    rules: {
      'react/forbid-elements': [
        'error',
        {
          forbid: [
            { element: 'Pressable', message: 'Use Touchable.' },
            { element: 'Modal', message: 'Use Sheet.' },
            { element: 'Text', message: 'Use Typography.' },
          ],
        },
      ],
    },
  },
];
