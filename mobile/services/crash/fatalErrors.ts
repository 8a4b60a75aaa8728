import { reportCrash } from './crashReports'

/** Until the returned function is called, an error that would close the app is reported and passed to `onFatal`. */
export const catchFatalErrors = (onFatal: () => void) => {
  const standard = ErrorUtils.getGlobalHandler()
  ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
    reportCrash(error)
    if (isFatal) {
      onFatal()
    }
    if (__DEV__ || !isFatal) {
      standard(error, isFatal)
    }
  })
  return () => ErrorUtils.setGlobalHandler(standard)
}
