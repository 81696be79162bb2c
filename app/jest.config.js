module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/test', '<rootDir>/src'],
  testMatch: ['<rootDir>/test/**/*.test.js'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/setup.js'],
  moduleNameMapper: {
    '^#rules/(.*)$': '<rootDir>/../rules/$1.js',
    // The build that phones get, which has faults of its own.
    '^recoil$': 'recoil/native/index.js',
  },
  transform: { '\\.(m?js|tsx?)$': ['babel-jest', { configFile: require.resolve('./babel.config.js') }] },
  transformIgnorePatterns: [
    'node_modules/(?!(@react-native[^/]*|react-native[^/]*|@react-navigation|@shopify|@notifee|@noble|@scure|recoil|uuid|canonicalize|standard-navigation)/)',
  ],
  testTimeout: 60_000,
};
