// No error closes a page, and Sentry hears of uncaught ones by itself.
export const catchFatalErrors = () => () => {}
