const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@sentry/react-native',
  '@shopify',
  'standard-navigation',
  'nativewind',
  'sonner-native',
  'pngjs',
  'three',
];

const sharedOptions = {
  moduleNameMapper: {
    // three's CommonJS entry point only re-exports this ES module through require(esm).
    '^three$': '<rootDir>/node_modules/three/build/three.module.js',
    '^@/(.*)$': '<rootDir>/$1',
  },
  modulePathIgnorePatterns: ['<rootDir>/server', '<rootDir>/.data', '<rootDir>/dist'],
  transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
};

function createPlatformProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-reanimated/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setupScreens.ts'],
    testMatch: ['<rootDir>/**/*.test.tsx'],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
