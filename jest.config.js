module.exports = {
  projects: [
    {
      displayName: 'db',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/src/**/*.test.js'],
      transform: { '\\.[jt]s$': ['babel-jest', { caller: { name: 'metro', platform: 'ios' } }] },
      transformIgnorePatterns: ['node_modules/(?!expo/)'],
    },
  ],
};
