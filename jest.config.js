const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const onPhone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/device/**/*.test.{ts,tsx}'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFilesAfterEnv: ['<rootDir>/test/device/setup.tsx'],
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', '(?!(@gorhom|@shopify|nanoid|react-error-boundary|'),
  ),
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'rules',
      preset: 'jest-expo/node',
      testMatch: ['<rootDir>/test/rules/**/*.test.ts'],
      setupFiles: ['<rootDir>/test/support/seedProperties.ts'],
    },
    onPhone('ios'),
    onPhone('android'),
  ],
};
