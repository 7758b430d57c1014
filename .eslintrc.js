const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.fixtures.{ts,tsx}'];

const BARRELS = [
  {
    name: 'lucide-react-native',
    allowTypeImports: true,
    message: "Import one icon from 'lucide-react-native/icons/NAME'.",
  },
  { name: 'date-fns', allowTypeImports: true, message: "Import from 'date-fns/NAME'." },
];

const DEVELOPMENT_MODULES = {
  group: ['**/dev/*', '**/testing/*', '@testing', '*.fixtures', 'react-dom', 'react-native-web'],
  message: 'The release must work without development and test code.',
};

const NATIVE_LIBRARIES = {
  group: [
    '@notifee/*',
    '@react-native-async-storage/*',
    '@react-native-clipboard/*',
    '@react-native-community/*',
    '@react-native-firebase/*',
    'expo-file-system',
    'expo-image-manipulator',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-maps',
    'react-native-permissions',
    'react-native-share',
    'react-native-vision-camera',
    '**/services/device',
  ],
  message: 'Use DeviceServices. Only src/services/device imports this module.',
};

const FEATURE_MODULES = {
  group: ['@/hooks', '@/navigation', '@/view', '@/shared/*', '!@/shared/i18n', '!@/shared/utils'],
  message: 'The design system imports no feature code.',
};

const ENVIRONMENT_CHECKS = [
  {
    selector: "BinaryExpression > Literal[value='web'], Property[key.name='web']",
    message: 'src/ has no check for the web. Pass a stand-in through DeviceServices.',
  },
  {
    selector: 'MemberExpression[property.name=/^(NODE_ENV|JEST_WORKER_ID)$/]',
    message: 'src/ has no check for a test environment.',
  },
];

const COLOR_LITERALS = {
  selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|(rgb|hsl)a?\\()/i]',
  message: 'Use a colour token from the theme.',
};

function restrictImports(...patterns) {
  return { '@typescript-eslint/no-restricted-imports': ['error', { paths: BARRELS, patterns }] };
}

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: [
    '/android',
    '/ios',
    '/server',
    '/build',
    '/coverage',
    '/dev/dist',
    '/playwright-report',
    '/src/shared/api/generated.ts',
  ],
  reportUnusedDisableDirectives: true,
  rules: { 'max-lines': ['error', 300] },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: {
        '@typescript-eslint/ban-ts-comment': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    {
      files: ['src/**/*.{ts,tsx}'],
      excludedFiles: TEST_FILES,
      rules: {
        ...restrictImports(DEVELOPMENT_MODULES, NATIVE_LIBRARIES),
        'no-console': 'error',
        'no-restricted-globals': [
          'error',
          'Buffer',
          'document',
          'localStorage',
          'navigator',
          'sessionStorage',
          'window',
        ],
        'no-restricted-syntax': ['error', ...ENVIRONMENT_CHECKS],
      },
    },
    {
      files: ['src/{view,navigation}/**/*.{ts,tsx}'],
      excludedFiles: TEST_FILES,
      rules: { 'no-restricted-syntax': ['error', ...ENVIRONMENT_CHECKS, COLOR_LITERALS] },
    },
    {
      files: ['src/design-system/**/*.{ts,tsx}'],
      excludedFiles: TEST_FILES,
      rules: restrictImports(DEVELOPMENT_MODULES, NATIVE_LIBRARIES, FEATURE_MODULES),
    },
    {
      files: ['src/services/device/**/*.{ts,tsx}'],
      excludedFiles: TEST_FILES,
      rules: restrictImports(DEVELOPMENT_MODULES),
    },
    {
      files: ['src/**/*.web.{js,ts,tsx}'],
      rules: {
        'no-restricted-syntax': [
          'error',
          { selector: 'Program', message: 'src/ has no web variants. Put a stand-in in dev/.' },
        ],
      },
    },
  ],
};
