const UNCOMPILED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@op-engineering',
  'd3-[^/]+',
  'lodash-es',
  'lucide-react-native',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
  testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
  testPathIgnorePatterns: ['<rootDir>/test/browser/'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${UNCOMPILED_PACKAGES.join('|')})/)`],
  // The first render in a worker compiles React Native.
  testTimeout: 60_000,
};
