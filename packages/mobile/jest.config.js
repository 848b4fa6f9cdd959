// Runs each *.native.test file twice: as an iPhone and as an Android phone.
const preset = require('@react-native/jest-preset');

// These ship as ES modules or with JSX, so Babel has to read them.
const UNCOMPILED = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@gorhom',
  '@notifee',
  '@formatjs',
  'intl-messageformat',
  '@reduxjs',
  'react-redux',
  'immer',
  'lucide',
  'uuid',
  'd3-',
  'internmap',
];

// Parts of those that Node can read as they are.
const COMPILED = [
  '/lib/commonjs/',
  '/locale-data/',
  '/add-all-tz',
  '/Renderer/implementations/',
];

const project = platform => ({
  ...preset,
  displayName: platform,
  haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
  roots: ['<rootDir>/src'],
  testMatch: ['**/*.native.test.ts?(x)'],
  resolver: 'react-native-reanimated/jest/resolver',
  moduleNameMapper: {
    ...preset.moduleNameMapper,
    // Gesture Handler asks for Reanimated's source, which would load a second copy.
    '^(react-native-reanimated)/src/(.*)': '$1/lib/module/$2',
  },
  setupFiles: [
    ...preset.setupFiles,
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/jest/setup.ts',
  ],
  transform: {
    '\\.(m?js|tsx?)$': '<rootDir>/jest/babelOnce.js',
    ...preset.transform,
  },
  transformIgnorePatterns: [
    `node_modules/(?!${UNCOMPILED.join('|')})`,
    ...COMPILED,
  ],
  clearMocks: true,
});

module.exports = {
  projects: ['ios', 'android'].map(project),
  // One process, so that the platforms share what it has compiled.
  maxWorkers: 1,
  // A first run compiles React Native inside the first test.
  testTimeout: 180_000,
};
