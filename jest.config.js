// No result depends on the machine's time zone, language or clock.
process.env.TZ = 'UTC';
process.env.LC_ALL = 'en_US.UTF-8';
const START_TIME = '2027-01-12T06:00-06:00';

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-worklets/jest/resolver',
  roots: ['<rootDir>/src'],
  testMatch: ['**/*.test.ts?(x)'],
  maxWorkers: '100%',
  fakeTimers: { enableGlobally: true, now: Date.parse(START_TIME) },
  // Modules load at their first use, so with a cold cache the first test also waits for Babel.
  testTimeout: 180_000,
  setupFiles: ['react-native-gesture-handler/jestSetup.js', '@shopify/flash-list/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/src/__tests__/support/setup.ts'],
  moduleNameMapper: {
    // Metro resolves the package to its sources too. The CommonJS build reports false worklet errors.
    '^react-native-gesture-handler$': '<rootDir>/node_modules/react-native-gesture-handler/src',
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  transformIgnorePatterns: [
    'node_modules/(?!@?react-native|@react-navigation|@gorhom|@notifee|@shopify/flash-list|uuid|standard-navigation)',
  ],
};
