import { execFileSync } from 'node:child_process'
import { cpSync, mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { Platform } from 'react-native'

const APP = join(__dirname, '../..')
const MODULES = join(APP, '../node_modules')

describe('the native project that prebuild writes', () => {
  const folder = mkdtempSync(join(tmpdir(), 'credit-prebuild-'))
  const project = join(folder, 'mobile')
  const read = (root, ending) => readFileSync(join(root, readdirSync(root, { recursive: true }).find((file) => file.endsWith(ending))), 'utf8')

  beforeAll(() => {
    mkdirSync(project)
    symlinkSync(MODULES, join(folder, 'node_modules'), 'junction')
    for (const name of ['package.json', 'app.config.ts', 'assets']) {
      cpSync(join(APP, name), join(project, name), { recursive: true })
    }
    execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install', '--platform', Platform.OS], {
      cwd: project,
      env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', NODE_ENV: 'production', API_URL: 'https://credit.example' },
      stdio: 'pipe',
    })
  }, 180_000)

  afterAll(() => rmSync(folder, { recursive: true }))

  const checkAndroid = () => {
    const manifest = readFileSync(join(project, 'android/app/src/main/AndroidManifest.xml'), 'utf8')
    // Gradle merges each library's manifest in, but for what the app's own marks for removal.
    const libraries = Object.keys(require('../../package.json').dependencies).map((name) => {
      try {
        return readFileSync(join(MODULES, name, 'android/src/main/AndroidManifest.xml'), 'utf8')
      } catch {
        return ''
      }
    })
    const tags = [manifest, ...libraries].join().match(/<uses-permission\s[^>]*>/g)
    const nameOf = (tag) => /android:name="[\w.]*?(\w+)"/.exec(tag)[1]
    const removed = tags.filter((tag) => tag.includes('tools:node="remove"')).map(nameOf)

    expect([...new Set(tags.map(nameOf))].filter((name) => !removed.includes(name)).sort())
      .toEqual(['ACCESS_NETWORK_STATE', 'CAMERA', 'DETECT_SCREEN_CAPTURE', 'INTERNET', 'USE_BIOMETRIC', 'USE_FINGERPRINT'])
    expect(manifest).toContain('android:allowBackup="false"')
    expect(manifest).toContain('android:usesCleartextTraffic="false"')
    expect(readFileSync(join(project, 'android/gradle.properties'), 'utf8')).toContain('AsyncStorage_db_size_in_MB=200')
  }

  const checkIos = () => {
    const plist = require('@expo/plist').default.parse(read(join(project, 'ios'), 'Info.plist'))

    expect(Object.keys(plist).filter((key) => key.endsWith('UsageDescription')).sort()).toEqual(['NSCameraUsageDescription', 'NSFaceIDUsageDescription'])
    expect({ ...plist.NSAppTransportSecurity }).toEqual({ NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: false })
    expect([plist.UIFileSharingEnabled, plist.UIBackgroundModes, plist.RCTAsyncStorageExcludeFromBackup]).toEqual([undefined, undefined, true])
    expect(read(join(project, 'ios'), join('pt.lproj', 'InfoPlist.strings'))).toContain('fotografar')
    expect(read(join(project, 'ios'), join('en.lproj', 'InfoPlist.strings'))).toContain('photograph')
  }

  it('asks only for the permissions in use, with backups and cleartext off', Platform.OS === 'ios' ? checkIos : checkAndroid)
})

it.each([
  ['https://credit.example/', true],
  ['http://localhost:4000', true],
  ['http://127.0.0.1', true],
  ['http://[::1]:4000/', true],
  ['http://credit.example', false],
  ['http://localhost.credit.example', false],
  ['http://localhost:80@credit.example', false],
  [undefined, false],
])('a release given the server %s sends a password: %s', async (apiUrl, allowed) => {
  jest.resetModules()
  jest.doMock('expo-constants', () => ({ expoConfig: { extra: { apiUrl } } }))
  globalThis.__DEV__ = false
  require('@/config/env')
  globalThis.__DEV__ = true
  const { fakeBackend, resetFakeBackend } = require('../support/fakeApi')
  resetFakeBackend()

  await require('@/services/session/account').signIn('seller@demo.example', 'mistyped').catch(() => {})
  expect(fakeBackend.calls).toEqual(allowed ? ['signIn'] : [])
})
