const SHARED_OPTIONS = {
  resolver: 'react-native-worklets/jest/resolver',
  testPathIgnorePatterns: ['/node_modules/', '/e2e/'],
  modulePathIgnorePatterns: ['<rootDir>/dev/package.json'],
};

/** Code without platform branches runs once; everything else runs under both phone presets. */
const LOGIC_TESTS = '<rootDir>/src/(domain|storage|store|styles|utils)/';

function createPlatformProject(platform, otherPlatform) {
  return {
    ...SHARED_OPTIONS,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.{js,ts,tsx}'],
    testPathIgnorePatterns: [
      ...SHARED_OPTIONS.testPathIgnorePatterns,
      LOGIC_TESTS,
      `\\.${otherPlatform}\\.test\\.`,
    ],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    moduleNameMapper: {
      '^react-native-gesture-handler$': '<rootDir>/node_modules/react-native-gesture-handler/src',
    },
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...SHARED_OPTIONS,
      displayName: 'logic',
      testRegex: 'src/(domain|storage|store|styles|utils)/.*\\.test\\.ts$',
      testEnvironment: 'node',
    },
    createPlatformProject('ios', 'android'),
    createPlatformProject('android', 'ios'),
  ],
};
