const packagesToTransform = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
  'standard-navigation',
];

module.exports = {
  // The first test of a file also pays for transforming React Native.
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'app',
      preset: '@react-native/jest-preset',
      roots: ['<rootDir>/src'],
      setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
      transform: { '\\.mjs$': 'babel-jest' },
      transformIgnorePatterns: [
        `node_modules/(?!(${packagesToTransform.join('|')})/)`,
      ],
    },
    {
      displayName: 'tools',
      roots: ['<rootDir>/dev', '<rootDir>/scripts'],
    },
  ],
};
