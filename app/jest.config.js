const phone = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/test', '<rootDir>/src'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/setup.js'],
  setupFilesAfterEnv: ['<rootDir>/test/support/patience.js'],
  moduleNameMapper: {
    '^#rules/(.*)$': '<rootDir>/../rules/$1.js',
    // The build that phones get, which has faults of its own.
    '^recoil$': 'recoil/native/index.js',
  },
  transform: { '\\.(m?js|tsx?)$': ['babel-jest', { configFile: require.resolve('./babel.config.js') }] },
  transformIgnorePatterns: [
    'node_modules/(?!(@react-native[^/]*|react-native[^/]*|@react-navigation|@shopify|@notifee|@noble|@scure|recoil|uuid|standard-navigation)/)',
  ],
};

module.exports = {
  projects: [
    { ...phone, displayName: 'ios', testMatch: ['<rootDir>/test/**/*.test.js'] },
    // With the `.android.js` files, React Native's own included.
    {
      ...phone,
      displayName: 'android',
      testMatch: ['<rootDir>/test/screens.test.js'],
      haste: { defaultPlatform: 'android', platforms: ['android', 'native'] },
    },
  ],
  testTimeout: 60_000,
};
