module.exports = {
  // The first render in a test file loads React Native's lazily required modules.
  testTimeout: 60_000,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    displayName: platform,
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/testing/setup.js'],
    modulePathIgnorePatterns: ['<rootDir>/dist', '<rootDir>/dev/dist'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/$1',
      // The CommonJS build of ReanimatedSwipeable mixes worklet and non-worklet callbacks.
      '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
  })),
};
