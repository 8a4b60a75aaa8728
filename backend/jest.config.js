module.exports = {
  ...require('../jest.node'),
  displayName: 'backend',
  globalSetup: '<rootDir>/__tests__/support/jest/startMongo.ts',
  globalTeardown: '<rootDir>/__tests__/support/jest/stopMongo.ts',
  testEnvironment: '<rootDir>/__tests__/support/jest/DatabaseEnvironment.ts',
  // A failed test may leave a server running, which would keep Jest waiting. It ends when Jest does.
  forceExit: true,
  testTimeout: 60_000,
}
