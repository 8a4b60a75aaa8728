module.exports = { ...require('../jest.node'), displayName: 'packages' }
