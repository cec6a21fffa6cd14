import { availableParallelism } from 'node:os';
import path from 'node:path';

// React Native's own fetch reaches a real server under Jest; expo/fetch needs its native module.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
// Differs from the gym's time zone, so that a screen that uses the phone's zone fails its test.
process.env.TZ = 'America/Los_Angeles';

const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@legendapp',
  'react-redux',
  '@reduxjs',
  'immer',
  'lucide',
  'standard-navigation',
  'partysocket',
];

function createProject(platform) {
  const babelOptions = { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'jest', platform } };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: path.join(import.meta.dirname, '..'),
    roots: ['<rootDir>/test/mobile', '<rootDir>/test/acceptance'],
    testMatch: ['**/*.test.ts?(x)'],
    resolver: 'react-native-reanimated/jest/resolver',
    transform: { '\\.mjs$': ['babel-jest', babelOptions] },
    transformIgnorePatterns: [
      `/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/mobile/support/setup.ts'],
  };
}

export default {
  projects: [createProject('ios'), createProject('android')],
  // Each worker runs a server with its own database connections.
  maxWorkers: Math.min(4, availableParallelism()),
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
};
