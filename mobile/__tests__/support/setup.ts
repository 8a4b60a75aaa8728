jest.mock('@react-native-async-storage/async-storage', () => require('@react-native-async-storage/async-storage/jest/async-storage-mock'))
jest.mock('@react-native-community/netinfo', () => require('./device/netInfo'))
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker')
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'))
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default)
jest.mock('expo-secure-store', () => require('./device/secureStore'))
jest.mock('expo-local-authentication', () => require('./device/localAuthentication'))
jest.mock('expo-screen-capture', () => require('./device/screenCapture'))
jest.mock('expo-file-system', () => require('./device/fileSystem'))
jest.mock('expo-print', () => require('./device/printing'))
jest.mock('expo-sharing', () => require('./device/printing'))
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => require('./device/listLayout'))
jest.mock('react-native-pdf', () => 'Pdf')
jest.mock('expo-camera', () => require('./device/imaging'))
jest.mock('expo-document-picker', () => require('./device/imaging'))
jest.mock('expo-image-manipulator', () => require('./device/imaging'))
jest.mock('expo-crypto', () => ({
  randomUUID: () => require('node:crypto').randomUUID(),
  getRandomValues: (bytes) => require('node:crypto').getRandomValues(bytes),
  getRandomBytes: (count) => new Uint8Array(require('node:crypto').randomBytes(count)),
}))
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), isLoaded: () => true, useFonts: () => [true, null] }))
jest.mock('@/services/api/httpApi', () => ({ createHttpApi: (_url, link) => require('./fakeApi').createFakeApi(link) }))

// React records a stack for every element, and Jest asks for a hundred frames of each.
Error.stackTraceLimit = 10

export {}
