// These packages publish untranspiled source or only ES modules.
const transformedPackages = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@rnmapbox',
  '@gorhom',
  'cheap-ruler',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup', '@rnmapbox/maps/setup-jest'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    moduleNameMapper: {
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
      // Its React Native build needs XMLHttpRequest, which Jest lacks.
      '^axios$': require.resolve('axios'),
    },
    transformIgnorePatterns: [`/node_modules/(?!(${transformedPackages.join('|')}))`],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  testTimeout: 60_000,
  // A screen's test file leaves about 200 MB of garbage, and V8 lets it accumulate beyond 1 GB. A
  // worker of that size can take longer to exit than the 500 ms after which Jest kills it and warns.
  workerIdleMemoryLimit: '400MB',
};
