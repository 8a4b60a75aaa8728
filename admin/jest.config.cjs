module.exports = { ...require('../jest.node'), displayName: 'admin', moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' } }
