const UNTRANSPILED = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@shopify/flash-list',
  'nativewind',
  'd3-',
  'internmap',
];

/** Every test runs once as iOS and once as Android. */
const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED.join('|')})`],
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 120_000 };
