module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  testMatch: ['<rootDir>/test/**/*.test.ts?(x)'],
  modulePathIgnorePatterns: ['<rootDir>/out'],
  setupFiles: ['react-native-gesture-handler/jestSetup', './test/setup.ts'],
  // Looking up a global is slow in Jest's sandbox, and property tests do it a lot.
  sandboxInjectedGlobals: [
    'Math',
    'JSON',
    'Number',
    'Array',
    'Object',
    'String',
    'Uint8Array',
  ],
  testTimeout: 180_000,
  transform: {'^.+\\.mjs$': 'babel-jest'},
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|lucide-react-native|uuid))',
  ],
};
