// expo-secure-store, as its SecureStoreModule.swift and SecureStoreModule.kt behave.
import { Platform } from 'react-native'
import { phone, showPrompt } from './phone'

interface Options {
  keychainService?: string
  keychainAccessible?: number
  requireAuthentication?: boolean
  authenticationPrompt?: string
}

export const WHEN_UNLOCKED_THIS_DEVICE_ONLY = 6

const IOS_ERRORS: Record<string, string> = {
  cancel: 'User canceled the operation.',
  other: 'Authentication failed. Provided passphrase/PIN is incorrect or there is no user authentication method configured for this device.',
}

const ANDROID_ERRORS: Record<string, string> = {
  cancel: 'User canceled the authentication. Cancel',
  // Android's dialog stays open at a wrong finger, until it locks.
  fail: 'Lockout. Too many attempts.',
  lockedOut: 'Lockout. Too many attempts.',
  busy: 'Authentication is already in progress',
  other: 'No biometrics are currently enrolled',
}

const slot = (key: string, { keychainService = 'app' }: Options) => {
  if (!/^[\w.-]+$/.test(key)) {
    throw new Error('Invalid key provided to SecureStore.')
  }
  return `${keychainService}/${key}`
}

const authenticate = async ({ authenticationPrompt = '' }: Options) => {
  const answer = ['ready', 'lockedOut'].includes(phone.biometrics) ? await showPrompt(authenticationPrompt) : 'other'
  if (answer !== 'pass') {
    throw new Error(Platform.OS === 'ios'
      ? IOS_ERRORS[answer] ?? IOS_ERRORS.other
      : `Could not Authenticate the user: ${ANDROID_ERRORS[answer]}`)
  }
}

export const getItemAsync = async (key: string, options: Options = {}) => {
  if (!phone.keychainReadable) {
    throw new Error(Platform.OS === 'ios' ? 'User interaction is not allowed.' : `Could not decrypt the value for key '${key}'`)
  }
  const item = phone.keychain.get(slot(key, options))
  if (item?.enrolment === undefined) {
    return item?.value ?? null
  }
  if (item.enrolment !== phone.enrolment) {
    return null
  }
  await authenticate(options)
  return item.value
}

export const setItemAsync = async (key: string, value: string, options: Options = {}) => {
  if (!phone.keychainWritable) {
    throw new Error(Platform.OS === 'ios' ? 'I/O error.' : `Could not encrypt the value for key '${key}'`)
  }
  if (options.requireAuthentication && (Platform.OS === 'android' || phone.keychain.has(slot(key, options)))) {
    await authenticate(options)
  }
  const enrolment = options.requireAuthentication ? phone.enrolment : undefined
  phone.keychain.set(slot(key, options), { value, enrolment, accessible: options.keychainAccessible })
}

export const deleteItemAsync = async (key: string, options: Options = {}) => {
  phone.keychain.delete(slot(key, options))
}
