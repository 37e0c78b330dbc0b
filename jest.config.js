// Workers inherit the zone, so dates format identically on every machine.
process.env.TZ = 'UTC';

const ES_MODULE_PACKAGES = [
  '@?react-native',
  '@gorhom',
  '@hookform',
  '@react-navigation',
  '@reduxjs',
  'd3-',
  'gifted-charts-core',
  'immer',
  'internmap',
  'lodash-es',
  'react-redux',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  // Selects the non-native implementation of worklets.
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/testing/mockNodeHandle.js'],
  fakeTimers: { enableGlobally: true, doNotFake: ['queueMicrotask'] },
  setupFilesAfterEnv: ['<rootDir>/testing/resetTimers.js'],
  // With an empty cache, a file's first test also transforms the modules that load lazily.
  testTimeout: 600_000,
  moduleNameMapper: {
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`],
};
