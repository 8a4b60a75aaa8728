module.exports = {
  ...require('../jest.node'),
  displayName: 'backend',
  globalSetup: '<rootDir>/__tests__/support/jest/startMongo.ts',
  globalTeardown: '<rootDir>/__tests__/support/jest/stopMongo.ts',
  testEnvironment: '<rootDir>/__tests__/support/jest/DatabaseEnvironment.ts',
  testTimeout: 60_000,
}
