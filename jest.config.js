const ES_MODULE_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  'standard-navigation',
  '@noble',
  '@reduxjs',
  'immer',
  'nanoid',
  'react-redux',
];
const transformIgnorePatterns = [`node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`];

module.exports = {
  testTimeout: 30000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      transformIgnorePatterns,
    },
    {
      displayName: 'react-native',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/test/**/*.test.tsx'],
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      transformIgnorePatterns,
    },
  ],
};
