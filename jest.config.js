/** Packages that ship JSX, Flow or ES modules only. */
const UNTRANSPILED_PACKAGES = [
  '(@?react-native|@?expo|@react-navigation)',
  'standard-navigation',
  'fast-check',
  'pure-rand',
];

/** Tests that render nothing and call no native module behave the same on both presets, so they run once. */
const TEST_PATTERNS = {
  ios: ['**/*.test.{ts,tsx}'],
  android: ['**/*.test.tsx', '**/modules/**/*.test.ts'],
};

module.exports = {
  testTimeout: 60_000,
  // The default leaves a core idle, which is half of a two-core machine.
  maxWorkers: '100%',
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: TEST_PATTERNS[platform],
    testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/conformance/'],
    modulePathIgnorePatterns: ['<rootDir>/(server|output)/'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
  })),
};
