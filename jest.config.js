const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@rneui',
  '@sayem314',
  '@reduxjs',
  'immer',
  'react-redux',
];

const SHARED_OPTIONS = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  // Metro's entry point. Gesture Handler imports from src/, so the package's `main` would load a second copy.
  moduleNameMapper: { '^react-native-reanimated$': 'react-native-reanimated/src' },
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/modules', '<rootDir>/test', '<rootDir>/web'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
  testMatch: ['**/*.test.{js,jsx}'],
  transform: { '\\.(js|jsx|mjs|ts|tsx)$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
};

module.exports = {
  testTimeout: 60000,
  projects: [
    { ...SHARED_OPTIONS, displayName: 'ios' },
    {
      ...SHARED_OPTIONS,
      displayName: 'android',
      haste: { defaultPlatform: 'android', platforms: ['android', 'native'] },
      testMatch: ['<rootDir>/test/native/*.test.{js,jsx}'],
    },
  ],
};
