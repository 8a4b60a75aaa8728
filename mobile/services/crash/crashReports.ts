import { SENTRY_DSN } from '@/config/env'

let capture: Promise<((error: unknown) => unknown) | undefined> | undefined

/** Without a DSN, Sentry is never even loaded. Whatever goes wrong with it, the app carries on. */
export const startCrashReports = () => {
  const dsn = SENTRY_DSN
  if (dsn) {
    capture = import('./sentry').then(({ startSentry }) => startSentry(dsn)).catch(() => undefined)
  }
}

export const reportCrash = (error: unknown) => {
  capture?.then((send) => send?.(error)).catch(() => {})
}
