module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['mobile', 'exercise-core', 'headset'],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
  ],
  testTimeout: 60000,
  transform: {
    '^.+\\.(js|mjs|ts|tsx)$': [
      'babel-jest',
      {configFile: require.resolve('./mobile/babel.config.js')},
    ],
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native[^/]*|@react-navigation|@shopify/flash-list|standard-navigation|uuid|d3-[^/]*|internmap)/)',
  ],
};
