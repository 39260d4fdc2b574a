// UTC has no clock changes, so it hides date faults.
process.env.TZ = 'Europe/London';

const UNCOMPILED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'react-redux',
  'immer',
  'standard-navigation',
];
const transformIgnorePatterns = [`node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`];

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
    roots: ['<rootDir>/test'],
    testMatch: ['**/*.test.tsx', '**/test/services/*.test.ts'],
    setupFiles: ['react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpPlatform.ts'],
    transformIgnorePatterns,
  };
}

module.exports = {
  testTimeout: 60000,
  projects: [
    {
      displayName: 'logic',
      roots: ['<rootDir>/test'],
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/test/services/'],
      setupFilesAfterEnv: ['<rootDir>/test/support/seedPropertyTests.ts'],
      transformIgnorePatterns,
    },
    createPlatformProject('ios'),
    // Both platforms share one layout engine, so the layout test runs once.
    { ...createPlatformProject('android'), testPathIgnorePatterns: ['<rootDir>/test/native/'] },
  ],
};
