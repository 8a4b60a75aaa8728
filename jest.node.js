/** Dependencies that ship only ES modules, which Jest must transform. */
const ES_MODULES = ['jose', 'file-type', 'strtok3', 'token-types', '@tokenizer', '@borewit', 'uint8array-extras', 'mime', '@noble', 'client-zip']

/** The MongoDB driver loads `os` with import(), which works inside Jest only once transformed. */
const DYNAMIC_IMPORTS = '(mongoose/node_modules/)?mongodb/lib/runtime_adapters'

/** What every Jest project that runs on plain Node shares. */
module.exports = {
  testEnvironment: 'node',
  // A global is slow to reach from Jest's sandbox, and these are reached millions of times.
  sandboxInjectedGlobals: ['Object', 'Array', 'Error', 'Math', 'String', 'Reflect'],
  testMatch: ['<rootDir>/**/__tests__/**/*.test.ts'],
  transform: { '\\.[jt]s$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULES.join('|')})/|${DYNAMIC_IMPORTS})`],
  // It exports nothing under the conditions that Jest resolves with.
  moduleNameMapper: { '^file-type$': require.resolve('file-type') },
}
