const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const appFiles = ['index.ts', 'src/**/*.{ts,tsx}'];

/** Directories of src/ that each layer must not import. */
const forbiddenLayers = {
  models: ['app', 'hooks', 'providers', 'services', 'storage', 'report', 'ui'],
  storage: ['app', 'hooks', 'providers', 'services', 'report', 'ui'],
  report: ['app', 'hooks', 'providers', 'services', 'storage'],
  services: ['app', 'hooks', 'providers', 'ui'],
  providers: ['app', 'storage'],
  hooks: ['app'],
  ui: ['app', 'services', 'storage'],
  app: ['storage'],
};

const hermesMessage = 'Hermes does not implement this API.';

module.exports = defineConfig([
  { ignores: ['**/.expo/', '**/dist/', 'artifacts/', 'ios/', 'android/'] },
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: appFiles,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['./src', './index.ts'], from: ['./dev', './test', './bench', './scripts'] },
            {
              target: Object.keys(forbiddenLayers).map((layer) => `./src/${layer}`),
              from: './src/platform/expo',
            },
            ...Object.entries(forbiddenLayers).map(([layer, forbidden]) => ({
              target: `./src/${layer}`,
              from: forbidden.map((name) => `./src/${name}`),
            })),
          ],
        },
      ],
      'no-restricted-imports': [
        'error',
        { name: 'date-fns', message: 'Import each function from its own module.' },
        { name: '@expo/vector-icons', message: 'Import @expo/vector-icons/Ionicons.' },
      ],
      'no-restricted-globals': [
        'error',
        ...['crypto', 'Temporal', 'Iterator', 'Buffer'].map((name) => ({
          name,
          message: hermesMessage,
        })),
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: hermesMessage },
        { object: 'Object', property: 'groupBy', message: hermesMessage },
        { object: 'Map', property: 'groupBy', message: hermesMessage },
        { object: 'Array', property: 'fromAsync', message: hermesMessage },
        { object: 'Date', property: 'now', message: 'Read the time from Clock.getTime().' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "MemberExpression[object.name='Intl'][property.name!=/^(Collator|NumberFormat|DateTimeFormat)$/]",
          message: hermesMessage,
        },
        {
          selector:
            'CallExpression[callee.object.callee.property.name=/^(keys|values|entries)$/][callee.object.arguments.length=0][callee.property.name=/^(map|filter|find|some|every|reduce|flatMap|forEach|take|drop|toArray)$/]',
          message: 'Hermes has no iterator helpers. Spread the iterator into an array first.',
        },
      ],
    },
  },
  {
    files: ['src/{models,storage,report,services}/**/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [{ name: 'date-fns', message: 'Import each function from its own module.' }],
          patterns: [
            {
              regex: '^(react|expo|@expo)',
              allowTypeImports: true,
              message: 'This layer runs without React and Expo.',
            },
          ],
        },
      ],
    },
  },
]);
