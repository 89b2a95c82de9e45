module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/tests/setup.js'],
  testTimeout: 180_000,
  // The preset transforms no .mjs file, which is how d3-scale ships.
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    'node_modules/(?!(@react-native|react-native|@react-navigation|@shopify|uuid|d3-|internmap|standard-navigation))',
  ],
};
