const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// The default zone of every test. A test in the node project selects another with setTimeZone.
process.env.TZ = 'America/New_York';

const NODE_TEST_DIRECTORIES = ['src/domain', 'src/store', 'src/utils', 'plugins', 'scripts'].map(
  (directory) => `<rootDir>/${directory}/`,
);

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,test,dev}/**/*.test.js'],
    testPathIgnorePatterns: NODE_TEST_DIRECTORIES,
    setupFilesAfterEnv: ['<rootDir>/test/setup/nativeMocks.js', '<rootDir>/test/setup/propertyTests.js'],
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(.pnpm|', '(.pnpm|uuid|open-dyslexic|'),
    ),
  };
}

module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: '600MB',
  projects: [
    {
      displayName: 'node',
      testEnvironment: '<rootDir>/test/setup/TimeZoneEnvironment.js',
      testMatch: NODE_TEST_DIRECTORIES.map((directory) => `${directory}**/*.test.js`),
      setupFilesAfterEnv: ['<rootDir>/test/setup/propertyTests.js'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
