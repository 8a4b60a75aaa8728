const { globalSetup, globalTeardown, testTimeout } = require('../../../backend/jest.config')

const inBackend = (path) => path.replace('<rootDir>', '<rootDir>/../../../backend')

module.exports = {
  ...require('../../../jest.node'),
  displayName: 'contract',
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/../../$1' },
  testMatch: ['<rootDir>/*.test.ts'],
  globalSetup: inBackend(globalSetup),
  globalTeardown: inBackend(globalTeardown),
  testTimeout,
}
