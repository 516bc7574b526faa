const standIns = {
  group: ['**/dev', '**/dev/**', '**/test', '**/test/**', '**/bench/**'],
  message: 'The app never imports a stand-in. An entry point hands it in.',
};
const phoneAdapters = {
  group: ['**/phone', '**/phone/**'],
  message: 'Only index.js imports a phone adapter.',
};
const nativeLibraries = {
  group: ['@notifee/*', '@op-engineering/*', '@react-native-community/datetimepicker'],
  message: 'This library is imported by its adapter in src/device/phone alone.',
};
const userInterface = {
  group: ['react', 'react-native', 'react-native-*', '@react-navigation/*', '**/components', '**/hooks'],
  message: 'Rules, actions and storage run with no component mounted.',
};
const forbid = (...patterns) => ({
  'no-restricted-imports': [
    'error',
    { patterns, paths: [{ name: 'date-fns', message: 'Import each function from its own file: it is far smaller.' }] },
  ],
});

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['build/', 'coverage/', 'test-results/'],
  overrides: [
    { files: ['index.js'], rules: forbid(standIns, nativeLibraries) },
    { files: ['App.tsx', 'src/**'], rules: forbid(standIns, phoneAdapters, nativeLibraries) },
    {
      files: ['src/{children,doses,handover,presets,reminders,settings,storage,utils}/**', 'src/services.ts'],
      rules: forbid(standIns, phoneAdapters, nativeLibraries, userInterface),
    },
    { files: ['src/device/phone/**'], rules: forbid(standIns) },
    { files: ['dev/**', 'e2e/**', 'bench/**', 'scripts/**', '__tests__/**'], env: { browser: true, node: true } },
  ],
};
