import path from 'node:path';
import expoPreset from 'jest-expo/jest-preset.js';

// The same zone as the mock of expo-localization, so that dates do not depend on the machine.
process.env.TZ = 'Europe/Warsaw';

// These packages resolve to ES modules, which Jest can load only after Babel has transformed them.
const ES_MODULE_PACKAGES = [
  '@reduxjs',
  'immer',
  'p-limit',
  'react-error-boundary',
  'react-redux',
  'temporal-polyfill',
  'temporal-utils',
  'yocto-queue',
];
const [packagePattern, ...otherPatterns] = expoPreset.transformIgnorePatterns;

const BABEL_OPTIONS = {
  babelrc: false,
  configFile: path.join(import.meta.dirname, 'tests/babel.config.cjs'),
  // As in a phone's bundle, `engine` keeps the syntax that Hermes supports.
  caller: { name: 'metro', bundler: 'jest', platform: 'ios', engine: 'hermes' },
};

export default {
  preset: 'jest-expo',
  maxWorkers: '100%',
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup', './tests/helpers/nativeMocks.js'],
  setupFilesAfterEnv: ['./tests/helpers/testLifecycle.js'],
  transform: { '\\.[jt]sx?$': ['babel-jest', BABEL_OPTIONS] },
  transformIgnorePatterns: [`${packagePattern}(?!${ES_MODULE_PACKAGES.join('|')})`, ...otherPatterns],
  fakeTimers: { enableGlobally: true, now: Date.parse('2027-01-12T10:00:00Z') },
  // The first test of a file also pays for the transform of the modules that React Native loads lazily.
  testTimeout: 120_000,
};
