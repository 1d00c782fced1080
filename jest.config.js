const PUBLISHED_UNBUILT = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'react-redux',
  '@reduxjs/toolkit',
  'immer',
  '@shopify/flash-list',
];

const project = (platform, testMatch) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch,
  setupFilesAfterEnv: ['<rootDir>/tests/support/stand-ins.js'],
  transformIgnorePatterns: [`node_modules/(?!${PUBLISHED_UNBUILT.join('|')})`],
  moduleNameMapper: {
    '^lucide-react-native/icons/(.*)':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    project('ios', ['<rootDir>/{src,tests}/**/*.test.js']),
    project('android', ['<rootDir>/tests/screens/*.test.js']),
  ],
};
