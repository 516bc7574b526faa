// Libraries branch on the version, which the preset's mock leaves at 1000.0.0.
const { Platform } = require('react-native');

Object.assign(Platform.constants.reactNativeVersion, { major: 0, minor: 86 });

// React Navigation's stack draws this notice each time it is loaded.
const { warn } = console;
console.warn = (...parts) => String(parts[0]).startsWith('InteractionManager has been deprecated') || warn(...parts);
