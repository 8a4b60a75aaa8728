import { ApiError } from '@credit/types'
import type { Breadcrumb, ErrorEvent, Exception, StackFrame } from '@sentry/react-native'

// No pattern can tell a name or an address from other text. So nothing is searched for and removed:
// a report is built anew from the few parts that cannot hold what anyone typed.

const WITHHELD = '[withheld]'

/** Messages that engines and libraries write from the code alone. Only the matching part is kept. */
const CODE_MESSAGES = [
  /^Cannot (read|set) propert(y '[a-z_$][a-z_$]*' of|ies of) (undefined|null)/i,
  /^[a-z_$][\w$.]* is not (a function|defined|iterable)/i,
  /^Minified React error #\d+/,
  /^Maximum (call stack size|update depth) exceeded/,
  /^Rendered (more|fewer) hooks/,
  /^Request failed with status code \d{3}/,
]

const ROUTE_WORDS = new Set([
  'auth', 'sign-in', 'sign-out', 'refresh', 'me', 'password', 'device-credential', 'companies', 'rate-tables', 'privacy-notice',
  'simulations', 'proposals', 'submit', 'cancel', 'documents', 'file', 'history', 'search', 'home', 'health',
])

const CODE_FILE = /\.(jsbundle|bundle|[cm]?js|tsx?|java|kt|swift|mm?)$/

const SAFE_CONTEXTS: Record<string, string[]> = {
  app: ['app_identifier', 'app_version', 'app_build', 'in_foreground'],
  // Not its name, which is often its owner's.
  device: ['family', 'model', 'manufacturer', 'arch', 'memory_size', 'free_memory', 'low_memory', 'free_storage', 'orientation', 'online'],
  os: ['name', 'version'],
  react_native_context: ['js_engine', 'hermes_version', 'react_native_version'],
}

const pick = <Source extends object, Key extends keyof Source>(source: Source, keys: readonly Key[]) =>
  Object.fromEntries(keys.filter((key) => source[key] !== undefined).map((key) => [key, source[key]])) as Pick<Source, Key>

const scrubMessage = (message = '') => CODE_MESSAGES.map((pattern) => pattern.exec(message)?.[0]).find(Boolean) ?? WITHHELD

/** A line of a long message can be mistaken for a frame, but names no code file. */
const isCodeFrame = ({ filename = '' }: StackFrame) => CODE_FILE.test(filename)

const scrubException = ({ type, value, mechanism, stacktrace }: Exception): Exception => ({
  type: /^[\w$.]*(Error|Exception|Rejection)$/.test(type ?? '') ? type : 'Error',
  value: scrubMessage(value),
  mechanism: mechanism && pick(mechanism, ['type', 'handled']),
  stacktrace: stacktrace?.frames && {
    frames: stacktrace.frames.filter(isCodeFrame).map((frame) => pick(frame, ['filename', 'function', 'module', 'lineno', 'colno', 'in_app', 'platform'])),
  },
})

const scrubUrl = (url: string) => url
  .replace(/^\w+:\/\/[^/]*|[?#].*/g, '')
  .replace(/[^/]+/g, (segment) => ROUTE_WORDS.has(segment) ? segment : ':id')

/** Keeps calls to the server, as method, route and status. Console output and taps quote what is on screen, so they go. */
export const scrubBreadcrumb = ({ type, category, timestamp, data }: Breadcrumb): Breadcrumb | null => type === 'http' && data
  ? { type, category, timestamp, data: { ...pick(data, ['method', 'status_code']), url: scrubUrl(String(data.url)) } }
  : null

/** What may leave the phone: where the code failed, in which release, and on what kind of device. */
export const scrubEvent = (event: ErrorEvent, { originalException }: { originalException?: unknown } = {}): ErrorEvent => ({
  ...pick(event, ['event_id', 'timestamp', 'level', 'platform', 'release', 'dist', 'environment', 'sdk', 'debug_meta']),
  type: undefined,
  message: event.message && scrubMessage(event.message),
  exception: event.exception?.values && { values: event.exception.values.map(scrubException) },
  breadcrumbs: event.breadcrumbs?.flatMap((breadcrumb) => scrubBreadcrumb(breadcrumb) ?? []),
  contexts: Object.fromEntries(Object.entries(SAFE_CONTEXTS).map(([name, keys]) => [name, pick(event.contexts?.[name] ?? {}, keys)])),
  tags: originalException instanceof ApiError ? { 'api.code': originalException.code } : undefined,
})
