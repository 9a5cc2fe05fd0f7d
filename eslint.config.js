const reactNativeConfig = require('@react-native/eslint-config/flat');
const importPlugin = require('eslint-plugin-import');
const globals = require('globals');

// A layer of the app imports only the layers after it.
const APP_LAYERS = [
  ['navigation'],
  ['screens'],
  ['exercises'],
  ['components'],
  ['src/hooks'],
  ['src/context'],
  ['src/account', 'src/sync'],
  [
    'src/api',
    'src/schedule',
    'src/storage',
    'src/therapy',
    'src/theme',
    'src/locales',
  ],
].map(directories => directories.map(directory => `mobile/${directory}`));

const restrictedZones = [
  ...APP_LAYERS.slice(1).map((target, index) => ({
    target,
    from: APP_LAYERS.slice(0, index + 1).flat(),
  })),
  {
    target: ['mobile/screens', 'mobile/exercises', 'mobile/components'],
    from: 'mobile/src/api',
    message: 'Requests belong in a hook.',
  },
  {
    target: [...APP_LAYERS.flat(), 'mobile/App.js'],
    from: 'mobile/src/services',
    message: 'Only index.js imports native adapters. Use useServices().',
  },
  {
    target: ['mobile', 'exercise-core', 'headset'],
    from: ['dev', 'e2e'],
    message: 'Shipped code must work without dev/ and e2e/.',
  },
];

module.exports = [
  {ignores: ['**/build/', '**/dist/', '**/.venv/', '**/*.d.ts']},
  ...reactNativeConfig,
  {
    files: ['**/*.js', '**/*.mjs'],
    plugins: {import: importPlugin},
    languageOptions: {
      parserOptions: {
        requireConfigFile: false,
        babelOptions: {parserOpts: {plugins: ['jsx']}},
      },
      globals: {performance: 'readonly'},
    },
    rules: {
      'no-undef': 'error',
      'react/react-in-jsx-scope': 'off',
      'import/no-restricted-paths': ['error', {zones: restrictedZones}],
      'import/order': [
        'error',
        {
          groups: [
            'builtin',
            ['external', 'internal'],
            ['parent', 'sibling', 'index'],
          ],
          alphabetize: {order: 'asc', caseInsensitive: true},
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['**/*.mjs', '**/*.config.js'],
    languageOptions: {globals: globals.node},
  },
  {
    files: ['dev/**/*.js', 'headset/**/*.js', 'e2e/**', 'benchmarks/**/*.js'],
    languageOptions: {globals: globals.browser},
  },
  {files: ['mobile/testing/**'], languageOptions: {globals: globals.jest}},
];
