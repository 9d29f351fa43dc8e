const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

/** A layer imports only the layers after it. */
const LAYERS = ['app', 'components', 'hooks', 'services', 'db', 'domain'];

const PHONE_ONLY_PACKAGES = [
  '@react-native-async-storage/*',
  '@react-native-community/*',
  '@react-native-picker/*',
  '@sentry/*',
  'expo-background-task',
  'expo-camera',
  'expo-crypto',
  'expo-document-picker',
  'expo-file-system',
  'expo-gl',
  'expo-haptics',
  'expo-image-manipulator',
  'expo-image-picker',
  'expo-keep-awake',
  'expo-location',
  'expo-print',
  'expo-secure-store',
  'expo-sharing',
  'expo-sqlite',
  'expo-task-manager',
  'react-native-blob-util',
  'react-native-maps',
  'react-native-pdf',
  'react-native-view-shot',
  '@/modules/*',
];

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];
const devRestriction = { group: ['@/dev/*'], message: 'Production code must not import dev/.' };
const phoneRestriction = {
  group: PHONE_ONLY_PACKAGES,
  message: 'Only device/ imports phone libraries; use the Device adapter.',
};

const HERMES_MESSAGE = 'Hermes lacks this API, although the preview and Jest have it.';
const MISSING_INTL_MEMBERS = [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
];
const hermesRules = {
  files: ['*.ts', '*.tsx', `{${LAYERS.join(',')},device,modules,constants,i18n}/**`],
  ignores: TEST_FILES,
  rules: {
    'no-restricted-globals': [
      'error',
      ...['crypto', 'WebAssembly'].map((name) => ({ name, message: HERMES_MESSAGE })),
    ],
    'no-restricted-properties': [
      'error',
      ...[
        { property: 'toSorted' },
        { object: 'Array', property: 'fromAsync' },
        ...MISSING_INTL_MEMBERS.map((property) => ({ object: 'Intl', property })),
      ].map((member) => ({ ...member, message: HERMES_MESSAGE })),
    ],
  },
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

const layerRules = LAYERS.map((layer, index) =>
  restrictImports(
    [`${layer}/**`],
    [
      devRestriction,
      phoneRestriction,
      ...LAYERS.slice(0, index).map((upperLayer) => ({
        group: [`@/${upperLayer}/*`],
        message: `${layer}/ must not import ${upperLayer}/.`,
      })),
    ],
  ),
);

module.exports = defineConfig([
  globalIgnores([
    'server',
    '**/dist',
    'dev/public',
    'ios',
    'android',
    '.data',
    '**/.expo',
    'test-results',
    'playwright-report',
    'services/api/generated',
    'db/migrations',
  ]),
  expoConfig,
  prettierConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      // tsc checks these, and much faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    // Playwright reads a fixture's dependencies from its destructured first parameter.
    files: ['e2e/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  restrictImports(['*.ts', '*.tsx', '{device,modules,constants,i18n}/**'], [devRestriction]),
  ...layerRules,
  hermesRules,
]);
