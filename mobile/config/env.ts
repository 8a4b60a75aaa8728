import Constants from 'expo-constants'
import { Platform } from 'react-native'

const settings: { apiUrl?: string, sentryDsn?: string } = Constants.expoConfig?.extra ?? {}

const ENCRYPTED_OR_LOOPBACK = /^(https:\/\/|http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?(\/|$))/i

/** The server's address, with no slash at its end. The web build talks to the server that served it. */
export const API_URL = (Platform.OS === 'web' ? window.location.origin : settings.apiUrl ?? '').trim().replace(/\/+$/, '')

/** A release sends nothing to a server that it would reach unencrypted over a network. */
export const IS_SERVER_ALLOWED = __DEV__ || ENCRYPTED_OR_LOOPBACK.test(API_URL)

/** Crash reports are off without it. */
export const SENTRY_DSN = settings.sentryDsn

export const APP_VERSION = Constants.expoConfig?.version
