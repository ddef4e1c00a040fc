const preset = require('jest-expo/jest-preset');

// These ship only as ES modules.
const ALSO_TRANSFORMED = ['supercluster', 'kdbush', '@gorhom', 'emoji-regex'];
const [untransformed, ...otherUntransformed] = preset.transformIgnorePatterns;

module.exports = {
  preset: 'jest-expo',
  testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/nativeModules.ts'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    '^@waterspot/core/(.*)$': '<rootDir>/../core/src/$1',
    '\\.css$': '<rootDir>/test/support/stylesheet.ts',
  },
  // The preset leaves .mjs files out.
  transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: [untransformed.replace('(?!(', `(?!(${ALSO_TRANSFORMED.join('|')}|`), ...otherUntransformed],
  // A test that is first to load a screen also pays for compiling it.
  testTimeout: 120_000,
  // The query cache keeps timers that outlive a test by days.
  forceExit: true,
};
