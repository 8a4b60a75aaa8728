import * as Sentry from '@sentry/react-native'
import { scrubBreadcrumb, scrubEvent } from './scrubber'

/** Starts Sentry for errors alone, and gives the function that reports one. */
export const startSentry = (dsn: string) => {
  Sentry.init({
    dsn,
    beforeSend: scrubEvent,
    // Native crashes skip `beforeSend` and carry the breadcrumbs, so those are scrubbed as they are made.
    beforeBreadcrumb: scrubBreadcrumb,
    sendDefaultPii: false,
    attachScreenshot: false,
    attachViewHierarchy: false,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    sendClientReports: false,
    // `catchFatalErrors` reports uncaught errors, and Sentry's own handler would close the app.
    integrations: (defaults) => defaults.map((integration) =>
      integration.name === 'ReactNativeErrorHandlers' ? Sentry.reactNativeErrorHandlersIntegration({ onerror: false }) : integration),
  })
  return (error: unknown) => Sentry.captureException(error)
}
