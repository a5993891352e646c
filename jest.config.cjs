// Far from every camp in the tests, so that a time in the phone's own zone shows up as a fault.
process.env.TZ = 'Asia/Tokyo';

const projectFor = (platform) => ({
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/tests/phone/**/*.test.tsx'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFilesAfterEnv: ['<rootDir>/tests/phone/support/devices.ts'],
  moduleNameMapper: {
    '\\.(css|wav)$': '<rootDir>/tests/phone/support/asset.cjs',
    '^@/(.*)$': '<rootDir>/$1',
    // Node's build, so that the screens talk to the real server.
    '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs',
  },
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@?expo|@react-navigation|@shopify|color|nativewind|standard-navigation|react-error-boundary))',
  ],
});

module.exports = {
  projects: [projectFor('ios'), projectFor('android')],
  testTimeout: 120_000,
};
