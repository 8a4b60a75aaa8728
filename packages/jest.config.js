module.exports = {
  ...require('../jest.node'),
  displayName: 'packages',
  // A global is slow to reach from Jest's sandbox, and the engine's brute-force tests use this one millions of times.
  sandboxInjectedGlobals: ['Math'],
}
