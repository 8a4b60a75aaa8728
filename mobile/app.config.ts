import type { ExpoConfig } from 'expo/config'
import { withGradleProperties } from 'expo/config-plugins'
import { version } from './package.json'

const { API_URL = 'http://localhost:4000', APP_ID = 'pt.creditsales.app', BUILD_NUMBER = '1', SENTRY_DSN, SENTRY_AUTH_TOKEN } = process.env

const BRAND_COLOR = '#1f3a5f'

const PERMISSION_TEXTS = {
  pt: {
    NSCameraUsageDescription: 'A câmara serve para fotografar os documentos de uma proposta de financiamento.',
    NSFaceIDUsageDescription: 'O Face ID serve para desbloquear a aplicação e para sair do modo cliente.',
  },
  en: {
    NSCameraUsageDescription: 'The camera is used to photograph the documents of a finance proposal.',
    NSFaceIDUsageDescription: 'Face ID is used to unlock the app and to leave customer mode.',
  },
}

// Libraries and the template ask for these. DETECT_SCREEN_CAPTURE has to stay: expo-screen-capture uses it as it loads.
const UNUSED_PERMISSIONS = [
  'ACCESS_WIFI_STATE',
  'DOWNLOAD_WITHOUT_NOTIFICATION',
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'VIBRATE',
  'WAKE_LOCK',
  'WRITE_EXTERNAL_STORAGE',
]

const config: ExpoConfig = {
  name: 'Crédito Auto',
  slug: 'credit-sales',
  version,
  icon: './assets/icon.png',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  locales: { pt: { ios: PERMISSION_TEXTS.pt }, en: { ios: PERMISSION_TEXTS.en } },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: BUILD_NUMBER,
    supportsTablet: true,
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      RCTAsyncStorageExcludeFromBackup: true,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: API_URL.startsWith('http:') },
    },
  },
  android: {
    package: APP_ID,
    versionCode: Number(BUILD_NUMBER),
    allowBackup: false,
    blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
    adaptiveIcon: { foregroundImage: './assets/icon-mark.png', monochromeImage: './assets/icon-mark.png', backgroundColor: BRAND_COLOR },
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/icon.png', themeColor: BRAND_COLOR, lang: 'pt' },
  experiments: { baseUrl: '/app' },
  updates: { enabled: false },
  plugins: [
    ['expo-build-properties', { android: { usesCleartextTraffic: false } }],
    ['expo-camera', {
      cameraPermission: PERMISSION_TEXTS.pt.NSCameraUsageDescription,
      microphonePermission: false,
      recordAudioAndroid: false,
      barcodeScannerEnabled: false,
    }],
    ['expo-local-authentication', { faceIDPermission: PERMISSION_TEXTS.pt.NSFaceIDUsageDescription }],
    ['expo-secure-store', { faceIDPermission: PERMISSION_TEXTS.pt.NSFaceIDUsageDescription }],
    ['expo-localization', { supportedLocales: ['pt', 'en'] }],
    'expo-font',
    '@react-native-community/datetimepicker',
    // The plugin only uploads source maps, and fails a build that has no token.
    ...(SENTRY_AUTH_TOKEN ? ['@sentry/react-native'] : []),
  ],
  extra: { apiUrl: API_URL, sentryDsn: SENTRY_DSN },
}

// AsyncStorage holds 6 MB in all on Android by default, and large rate books would leave no room for unsent work.
export default withGradleProperties(config, (gradle) => {
  const key = 'AsyncStorage_db_size_in_MB'
  const others = gradle.modResults.filter((line) => line.type !== 'property' || line.key !== key)
  return { ...gradle, modResults: [...others, { type: 'property', key, value: '200' }] }
})
