const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** Each layer imports only from the layers after it. Directories in one entry are peers. */
const LAYERS = [
  ['native'],
  ['screens', 'navigation'],
  ['components'],
  ['stores'],
  ['sync', 'reminders'],
  ['storage', 'api', 'i18n', 'theme'],
  ['services'],
  ['domain'],
];

const LAYER_ZONES = LAYERS.slice(1).map((directories, index) => ({
  target: directories.map((directory) => `src/${directory}`),
  from: LAYERS.slice(0, index + 1).flatMap((layer) => layer.map((directory) => `src/${directory}`)),
}));

const ICON_BARREL = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>; Metro would bundle every icon.',
};

const NATIVE_LIBRARIES = {
  group: [
    '@dr.pogodin/react-native-fs',
    '@notifee/react-native',
    '@react-native-async-storage/async-storage',
    '@react-native-community/netinfo',
    '@react-native-documents/picker',
    'expo-*',
    'react-native-keychain',
    'react-native-share',
    'react-native-view-shot',
  ],
  message: 'Only src/native imports this library; use the Services interface.',
};

module.exports = defineConfig([
  globalIgnores([
    'android',
    'ios',
    'server',
    'src/generated',
    '**/dist',
    '**/build',
    '**/.expo',
    'playwright-report',
    'test-results',
  ]),
  expoConfig,
  {
    settings: {
      'import/resolver': { typescript: true },
      // The packages of the dev workspace are hoisted to this directory.
      'import/external-module-folders': [`${__dirname}/node_modules`],
    },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'max-lines': ['error', 300],
      'no-nested-ternary': 'error',
      // tsc checks these, without parsing every library again.
      'import/default': 'off',
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...LAYER_ZONES,
            { target: 'src/App.tsx', from: 'src/native' },
            {
              target: ['index.ts', 'src'],
              from: ['dev', '__tests__', 'e2e', 'benchmarks', 'server'],
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/native/**'],
    rules: {
      'no-restricted-imports': ['error', { paths: [ICON_BARREL], patterns: [NATIVE_LIBRARIES] }],
    },
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(?!\\.|@/|dayjs|joi$)',
              message: 'The domain layer imports no React and does no I/O.',
            },
          ],
        },
      ],
    },
  },
]);
