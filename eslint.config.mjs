import js from '@eslint/js'
import stylistic from '@stylistic/eslint-plugin'
import react from 'eslint-plugin-react'
import reactHooks from 'eslint-plugin-react-hooks'
import { defineConfig, globalIgnores } from 'eslint/config'
import globals from 'globals'
import tseslint from 'typescript-eslint'

const TESTS = ['**/__tests__/**', 'e2e/**']
const UNTYPED = [...TESTS, '**/*.{js,mjs,cjs}']

const ban = (message, ...group) => ({ group, message })
const banByRegex = (message, regex) => ({ regex, message })

const OTHER_PROGRAMS = banByRegex(
  'Share code through a package, by its name.',
  '^@credit/(backend|mobile|admin)|^@credit/[^/]+/src|^(\\.\\./)+(backend|mobile|admin|packages|credit-[a-z]+)/',
)
const PLATFORM = banByRegex('A package runs anywhere: no React, Node or Expo.', '^(node:|react|expo|@expo/)')
const DEVICE_MODULES = banByRegex(
  'Reach the network and the device through mobile/services.',
  '^(axios|expo-(camera|crypto|document-picker|file-system|image-manipulator|local-authentication|print|screen-capture|secure-store|sharing)'
  + '|@react-native-async-storage/|@react-native-community/netinfo|@sentry/)',
)
const TEST_CODE = ban('Test code stays out of a release.', '**/__tests__/**')

/** Imports run downward only: `files` may not import what `patterns` name. */
const layer = (files, ...patterns) => ({
  files,
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns: [OTHER_PROGRAMS, TEST_CODE, ...patterns] }] },
})

const above = (...folders) => ban('Imports run downward only.', ...folders.map((folder) => `**/${folder}/**`))

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '.data/', 'test-results/', 'mobile/android/', 'mobile/ios/']),
  js.configs.recommended,
  tseslint.configs.strict,
  stylistic.configs.customize({ semi: false, quotes: 'single', braceStyle: '1tbs', arrowParens: true, quoteProps: 'as-needed' }),
  {
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      '@stylistic/jsx-one-expression-per-line': 'off',
      '@stylistic/multiline-ternary': 'off',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  {
    files: ['{packages,backend,mobile,admin}/**/*.{ts,tsx}'],
    ignores: [...UNTYPED, '**/*.config.ts'],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      'no-console': 'error',
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': ['error', { considerDefaultExhaustiveForUnions: true }],
    },
  },
  {
    files: UNTYPED,
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['{mobile,admin}/**/*.{ts,tsx}'],
    plugins: { react, 'react-hooks': reactHooks },
    settings: { react: { version: '19' } },
    rules: {
      'react/function-component-definition': ['error', { namedComponents: 'arrow-function' }],
      'react/jsx-key': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },

  layer(['packages/credit-types/**'], PLATFORM, ban('Types sit below every other package.', '@credit/*')),
  layer(['packages/credit-{engine,rules}/**'], PLATFORM, ban('The engine and the rules stand side by side.', '@credit/engine', '@credit/rules')),
  {
    files: ['packages/*/src/**'],
    rules: {
      'no-restricted-syntax': ['error', {
        selector: 'NewExpression[callee.name="Date"][arguments.length=0], MemberExpression[object.name="Date"][property.name="now"]',
        message: 'A package has no clock: take the date as a parameter.',
      }],
    },
  },
  layer(['backend/**', 'admin/**', 'mobile/**']),
  layer(['backend/src/routes/**'], above('models', 'services')),
  layer(['backend/src/controllers/**'], above('routes', 'models')),
  layer(['backend/src/services/**'], above('routes', 'controllers', 'middlewares')),
  layer(['backend/src/{models,utils}/**'], above('routes', 'controllers', 'middlewares', 'services')),
  layer(['mobile/{screens,navigation}/**'], DEVICE_MODULES),
  layer(['mobile/{components,hooks,context}/**'], DEVICE_MODULES, above('screens')),
  layer(['mobile/{services,utils,config,lang}/**'], above('screens', 'components', 'hooks', 'context', 'navigation')),
  layer(['admin/src/{components,hooks}/**'], above('pages')),
  layer(['admin/src/services/**'], above('pages', 'components', 'hooks')),
)
