const { sandboxInjectedGlobals } = require('../jest.node')

/** Dependencies that ship source or ES modules, which Jest must transform. Each is the start of a name. */
const TRANSFORMED = ['react-native', '@react-native', 'expo', '@expo', '@react-navigation', 'standard-navigation', '@sentry/', 'mime/', '@noble/']

/** Those that need nothing of Expo's Babel preset, and so go through SWC, which is many times faster. */
const IN_FLOW = ['react-native/', '@react-native/']
const PLAIN = ['react-native-(paper|reanimated|worklets|svg|screens)/', '@react-navigation', 'standard-navigation', '@sentry/', 'mime/', '@noble/']

const swc = (names, parser) => ({
  [`/node_modules/(${names.join('|')}).*\\.[jt]sx?$`]: ['@swc/jest', { jsc: { target: 'es2022', parser, transform: { react: { runtime: 'automatic' } } } }],
})

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ['<rootDir>/__tests__/**/*.test.ts?(x)'],
  // The contract suite needs no phone, and runs on plain Node.
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/__tests__/contract/'],
  modulePathIgnorePatterns: ['<rootDir>/dist/'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.ts'],
  sandboxInjectedGlobals,
  transform: { ...swc(IN_FLOW, { syntax: 'flow', jsx: true, all: true, enums: true, components: true, patternMatching: true }), ...swc(PLAIN) },
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSFORMED.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
})

module.exports = {
  projects: [project('ios'), project('android')],
  testTimeout: 60_000,
}
