const transformedPackages = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
];

module.exports = {
  testTimeout: 60_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch: ['**/*.test.ts?(x)'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@test/(.*)$': '<rootDir>/test/$1',
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${transformedPackages.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
  })),
};
