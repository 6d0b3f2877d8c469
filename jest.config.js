const transformIgnorePatterns = [
  'node_modules/(?!@?react-native|@react-navigation|@notifee|@sayem314|jail-monkey|@?firebase/|immer|react-redux|(geo)?kdbush|tinyqueue|supercluster|uuid|pbf|quick-lru)',
];

const inNode = (displayName, options) => ({
  displayName,
  testEnvironment: 'node',
  testMatch: [`<rootDir>/test/${displayName}/**/*.test.ts`],
  transformIgnorePatterns: [
    'node_modules/(?!(geo)?kdbush|tinyqueue|supercluster|pbf|quick-lru|osm-pbf-parser-node)',
  ],
  modulePathIgnorePatterns: ['<rootDir>/out/'],
  ...options,
});

const onPhone = platform => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
  resolver: 'react-native-reanimated/jest/resolver',
  testMatch: ['<rootDir>/test/phone/**/*.test.ts?(x)'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/phone/failOnErrors.ts'],
  transform: {
    '\\.mjs$': 'babel-jest',
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns,
  modulePathIgnorePatterns: ['<rootDir>/out/'],
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    inNode('unit'),
    inNode('backend'),
    onPhone('ios'),
    onPhone('android'),
  ],
};
