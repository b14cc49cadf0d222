const GESTURE_HANDLER_SOURCE = '<rootDir>/node_modules/react-native-gesture-handler/src';

const SHARED_OPTIONS = {
  resolver: 'react-native-worklets/jest/resolver',
  testEnvironment: '<rootDir>/test/environment.js',
  setupFiles: ['<rootDir>/test/pinLocale.ts'],
  modulePathIgnorePatterns: ['<rootDir>/dev/package.json'],
};

/** Code that does not import React Native runs once, on plain Node. */
const LOGIC_TESTS = '<rootDir>/src/{domain,storage,store,styles,utils}/**/*.test.ts';

/** The acceptance checks and the code with platform variants run under both phone presets. */
const PLATFORM_TESTS = '<rootDir>/{test,src/services,src/widgets}/**/*.test.{ts,tsx}';

/** The screens are the same on both platforms, so one preset covers them. */
const SCREEN_TESTS = '<rootDir>/src/{components,navigation,screens}/**/*.test.{ts,tsx}';

function createPlatformProject(platform, otherPlatform, testMatch) {
  return {
    ...SHARED_OPTIONS,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    testPathIgnorePatterns: [`\\.${otherPlatform}\\.test\\.`],
    testEnvironmentOptions: { customExportConditions: ['require', 'react-native'] },
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    // Metro resolves these to their source, which is the only form that compiles to worklets.
    moduleNameMapper: {
      '^react-native-gesture-handler$': GESTURE_HANDLER_SOURCE,
      '^react-native-gesture-handler/ReanimatedSwipeable$': `${GESTURE_HANDLER_SOURCE}/components/ReanimatedSwipeable`,
      '^react-native-gesture-handler/jest-utils$': `${GESTURE_HANDLER_SOURCE}/jestUtils`,
    },
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    { ...SHARED_OPTIONS, displayName: 'logic', testMatch: [LOGIC_TESTS] },
    createPlatformProject('ios', 'android', [PLATFORM_TESTS, SCREEN_TESTS]),
    createPlatformProject('android', 'ios', [PLATFORM_TESTS]),
  ],
};
