const SCREENS_AND_ADAPTERS = '<rootDir>/__tests__/(app|phone)/';

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'rules',
      sandboxInjectedGlobals: ['Array', 'Date', 'JSON', 'Math', 'Number', 'Object', 'String', 'Symbol'],
      testMatch: ['<rootDir>/__tests__/**/*.test.ts'],
      testPathIgnorePatterns: [SCREENS_AND_ADAPTERS],
    },
    {
      displayName: 'native',
      preset: '@react-native/jest-preset',
      testMatch: [`${SCREENS_AND_ADAPTERS}**/*.test.ts?(x)`],
      setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup', './test/jestSetup.js'],
      transform: { '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js' },
      transformIgnorePatterns: ['node_modules/(?!(@?react-native|@react-navigation|@shopify/flash-list|@notifee))'],
    },
  ],
};
