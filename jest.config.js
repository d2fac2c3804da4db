// West of Greenwich, so that code which confuses UTC and local dates fails.
process.env.TZ = 'America/Los_Angeles';

const untranspiledPackages = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  'standard-navigation',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['apps', 'libs', 'dev', 'test'],
  testMatch: ['**/*.spec.ts?(x)'],
  testPathIgnorePatterns: [
    '/node_modules/',
    '<rootDir>/test/(e2e|benchmark|screenshots)/',
  ],
  transform: {
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer',
  },
  transformIgnorePatterns: [
    `node_modules/(?!(${untranspiledPackages.join('|')})/)`,
  ],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/test/setup/hermes.ts',
    '<rootDir>/test/setup/locale.ts',
  ],
  setupFilesAfterEnv: [
    '<rootDir>/test/setup/nativeModules.tsx',
    '<rootDir>/test/setup/sqlJs.ts',
    '<rootDir>/test/setup/fakeTimers.ts',
    '<rootDir>/test/setup/fastCheck.ts',
    '<rootDir>/test/setup/failOnConsole.ts',
  ],
  // React Native loads modules lazily, so with a cold cache the first render waits for Babel.
  testTimeout: 300_000,
};
