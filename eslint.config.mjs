import reactNative from '@react-native/eslint-config/flat';

const barrelImports = [
  {
    name: 'lucide-react-native',
    message:
      "Metro does not tree-shake: import 'lucide-react-native/icons/<name>'.",
    allowTypeImports: true,
  },
  {
    name: 'lucide-react-native/icons',
    message:
      "Metro does not tree-shake: import 'lucide-react-native/icons/<name>'.",
  },
  {
    name: 'date-fns',
    message: "Metro does not tree-shake: import 'date-fns/<function>'.",
    allowTypeImports: true,
  },
  {
    name: 'date-fns/locale',
    message: "Metro does not tree-shake: import 'date-fns/locale/<code>'.",
    allowTypeImports: true,
  },
];

export default [
  {
    ignores: [
      '.dev/',
      'android/',
      'build/',
      'coverage/',
      'dist/',
      'ios/',
      'playwright-report/',
      'server/',
      'test-results/',
      'vendor/',
      'src/types/api.gen.ts',
    ],
  },
  ...reactNative,
  {
    rules: {
      'react/react-in-jsx-scope': 'off',
      'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
      'no-void': ['error', { allowAsStatement: true }],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
    },
  },
  {
    files: ['src/**/*.ts', 'src/**/*.tsx'],
    rules: {
      'no-console': 'error',
      'react-native/no-color-literals': 'error',
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: barrelImports,
          patterns: [
            {
              regex: '^(\\.\\./)+(dev|e2e)/',
              message: 'The app must build with dev/ and e2e/ deleted.',
            },
          ],
        },
      ],
    },
  },
  {
    // Playwright's test() and expect() are not Jest's.
    files: ['e2e/**'],
    rules: {
      'jest/valid-expect': 'off',
      'no-empty-pattern': 'off',
      'react-hooks/rules-of-hooks': 'off',
    },
  },
];
