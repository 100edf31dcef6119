// The production entry under jest-expo. The rest of the tests run in Node and Chromium.
const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ['<rootDir>/test/phone'],
  setupFiles: [
    'react-native-gesture-handler/jestSetup.js',
    '<rootDir>/test/phone/nativeModules.js',
  ],
  resolver: 'react-native-worklets/jest/resolver.js',
  transform: {
    '\\.m?[jt]sx?$': [
      'babel-jest',
      {
        presets: ['expo/internal/babel-preset'],
        caller: { name: 'metro', bundler: 'jest', platform },
      },
    ],
  },
  // Metro compiles every package, and many of ours ship only as ES modules.
  transformIgnorePatterns: ['/node_modules/(@babel|react|react-test-renderer|lodash)/'],
});

export default {
  projects: ['android', 'ios'].map(project),
  testTimeout: 240000,
  // After a failure, sync's retries would keep the run alive.
  forceExit: true,
};
