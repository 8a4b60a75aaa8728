import { gzipSync } from 'node:zlib'
import fc from 'fast-check'
import { BAD_NAME_ENDINGS, BAD_URL_VALUES, badJsonValues } from './badValues'
import type { RequestParts } from './validRequests'

/** A request as it goes on the wire. */
export interface Wire {
  params: Record<string, string>
  query: string
  headers: Record<string, string>
  payload?: Buffer
}

/** One way to spoil a request. It takes the valid one anew each time, because an accepted request may use it up. */
export interface Spoiler {
  name: string
  spoil: (valid: RequestParts) => Partial<Wire>
}

const BOUNDARY = 'boundary-of-the-test-form'
const JSON_HEADERS = { 'Content-Type': 'application/json' }
const FORM_HEADERS = { 'Content-Type': `multipart/form-data; boundary=${BOUNDARY}` }
const FORM_END = `--${BOUNDARY}--\r\n`
const HOLE = 'the value to replace'

const bytes = (...pieces: (string | Buffer)[]) => Buffer.concat(pieces.map((piece) => Buffer.from(piece)))
const part = (disposition: string, content: string | Buffer) => bytes(`--${BOUNDARY}\r\nContent-Disposition: form-data; ${disposition}\r\n\r\n`, content, '\r\n')
const fieldParts = (fields: object) => bytes(...Object.entries(fields).map(([name, value]) => part(`name="${name}"`, String(value))))
const filePart = (file: Buffer, naming = 'filename="file"') => part(`name="file"; ${naming}`, file)
const form = ({ fields, file }: RequestParts) => bytes(fieldParts(fields), filePart(file), FORM_END)
const queryText = (query = {}) => Object.entries(query).map(([name, value]) => `${name}=${value}`).join('&')

export const toWire = (parts: RequestParts): Wire => ({
  params: parts.params ?? {},
  query: queryText(parts.query),
  headers: parts.file ? FORM_HEADERS : JSON_HEADERS,
  payload: parts.file ? form(parts) : parts.body && bytes(JSON.stringify(parts.body)),
})

const brief = (text: string) => JSON.stringify(text.slice(0, 40))
const named = (spoilers: Record<string, Spoiler['spoil']>) => Object.entries(spoilers).map(([name, spoil]) => ({ name, spoil }))

/** The path to every value within `value`, with that value. */
const placesIn = (value: unknown, path: string[] = []): [string[], unknown][] =>
  [[path, value], ...Object.entries(typeof value === 'object' ? value ?? {} : {}).flatMap(([key, inner]) => placesIn(inner, [...path, key]))]

const replaced = (value: unknown, [key, ...rest]: string[], replacement: unknown) =>
  key === undefined ? replacement : Object.assign(structuredClone(value), { [key]: replaced(value[key], rest, replacement) })

const urlSpoilers = ({ params = {}, query = {} }: RequestParts): Spoiler[] => [
  ...Object.keys(params).flatMap((name) => BAD_URL_VALUES.map((value) =>
    ({ name: `:${name} = ${brief(value)}`, spoil: (valid) => ({ params: { ...valid.params, [name]: value } }) }))),
  ...Object.keys(query).flatMap((name) => [
    ...['', `a&${name}=b`, ...BAD_URL_VALUES].map((value) =>
      ({ name: `?${name} = ${brief(value)}`, spoil: (valid) => ({ query: queryText({ ...valid.query, [name]: value }) }) })),
    ...BAD_NAME_ENDINGS.map((ending) =>
      ({ name: `?${name}${ending}`, spoil: (valid) => ({ query: queryText(valid.query).replace(`${name}=`, `${name}${ending}=`) }) })),
  ]),
]

/** Values of the field's own type, which the service may get to see, and values of any other. */
const valueSpoilers = (body: object, seed: number) => {
  const { texts, numbers, shapes } = badJsonValues(seed)
  const setting = (path: string[]) => (json?: string): Spoiler => ({
    name: `${path.join('.') || 'body'} = ${json?.slice(0, 40)}`,
    spoil: (valid) => ({ payload: bytes(JSON.stringify(replaced(valid.body, path, json && HOLE))?.replace(`"${HOLE}"`, () => json) ?? '') }),
  })
  const places = placesIn(body)
  return [
    places.flatMap(([path, value]) => ({ string: texts, number: numbers }[typeof value] ?? []).map(setting(path))),
    places.flatMap(([path]) => [undefined, '"1"', '1', ...shapes].map(setting(path))),
  ]
}

/** The payload cut short, or with a byte changed, at seeded places. */
const damageSpoilers = (seed: number, whole: (valid: RequestParts) => Buffer, wrap = (_valid: RequestParts, damaged: Buffer) => damaged) =>
  fc.sample(fc.tuple(fc.nat(999), fc.nat(255)), { seed, numRuns: 12, unbiased: true }).flatMap(([share, byte]) => {
    const place = (valid) => Math.floor(whole(valid).length * share / 1000)
    return named({
      [`cut at ${share}‰`]: (valid) => ({ payload: wrap(valid, whole(valid).subarray(0, place(valid))) }),
      [`byte ${byte} at ${share}‰`]: (valid) => ({ payload: wrap(valid, bytes(whole(valid)).fill(byte, place(valid), place(valid) + 1)) }),
    })
  })

const headerSpoilers = (...headerSets: Record<string, string>[]): Spoiler[] =>
  headerSets.map((headers) => ({ name: JSON.stringify(headers), spoil: (valid) => ({ headers: { ...toWire(valid).headers, ...headers } }) }))

const BROKEN_JSON = [
  ...headerSpoilers(
    { 'Content-Type': 'text/plain' }, { 'Content-Type': 'application/json; charset=utf-16' }, { 'Content-Type': 'application/json; charset=utf-99' },
    { 'Content-Type': 'application/json; =;' }, FORM_HEADERS, ...['gzip', 'br', 'deflate', 'unknown'].map((coding) => ({ 'Content-Encoding': coding })),
  ),
  ...named({
    'too large': () => ({ payload: bytes(JSON.stringify({ text: 'x'.repeat(300_000) })) }),
    'too large once inflated': () => ({ headers: { ...JSON_HEADERS, 'Content-Encoding': 'gzip' }, payload: gzipSync(Buffer.alloc(1_000_000, ' ')) }),
  }),
]

const FILE_NAMINGS = [
  'filename=""', 'filename="', 'filename="../../a"', 'filename="%"', 'filename="%00%0D%0A"', 'filename="\0"', `filename="${'a😀'.repeat(500)}"`,
  `filename="${'x'.repeat(20_000)}"`, 'filename*=utf-8\'\'%ED%A0%80%00', 'filename*=utf-16le\'\'%00%D8', 'filename*=unknown\'\'a', 'other="a"',
]

const BROKEN_FORMS = [
  ...headerSpoilers(...['multipart/form-data', 'multipart/form-data; boundary=', 'multipart/form-data; boundary=other', 'multipart/mixed; boundary=a', 'text/plain']
    .map((type) => ({ 'Content-Type': type })), JSON_HEADERS),
  ...FILE_NAMINGS.map((naming): Spoiler =>
    ({ name: brief(naming), spoil: ({ fields, file }) => ({ payload: bytes(fieldParts(fields), filePart(file, naming), FORM_END) }) })),
  ...Object.entries({
    'no body': () => [],
    'no parts': () => [FORM_END],
    'no file': (fields) => [fields, FORM_END],
    'an empty file': (fields) => [fields, filePart(bytes()), FORM_END],
    'no closing boundary': (fields, file) => [fields, file],
    'two files': (fields, file) => [fields, file, file, FORM_END],
    'the file first': (fields, file) => [file, fields, FORM_END],
    'each field twice': (fields, file) => [fields, fields, file, FORM_END],
    'a file under another name': (fields) => [fields, part('name="other"; filename="a"', 'a'), FORM_END],
    'a part with no name': (fields, file) => [fields, part('other="a"', 'a'), file, FORM_END],
    'a field in an unknown charset': (fields, file) => [fields, part('name="a"\r\nContent-Type: text/plain; charset=unknown', 'a'), file, FORM_END],
    'a broken part after the file': (fields, file) => [fields, file, `--${BOUNDARY}\r\n \0:\r\n\r\n`, FORM_END],
    'a thousand fields': (fields, file) => [fields, ...Array(1000).fill(part('name="a"', 'a')), file, FORM_END],
  }).map(([name, arrange]): Spoiler => ({ name, spoil: ({ fields, file }) => ({ payload: bytes(...arrange(fieldParts(fields), filePart(file))) }) })),
]

const fieldSpoilers = (fields: object, seed: number): Spoiler[] => Object.keys(fields).flatMap((name) => {
  const { texts, numbers } = badJsonValues(seed)
  const sending = (field: string, value?: string) => ({ fields: { [name]: usual, ...others }, file }) =>
    ({ payload: form({ fields: { ...others, [field]: value ?? usual }, file }) })
  return [
    ...[...texts.map((json) => JSON.parse(json)), ...numbers].map((value) => ({ name: `${name} = ${brief(value)}`, spoil: sending(name, value) })),
    ...BAD_NAME_ENDINGS.map((ending) => ({ name: name + ending, spoil: sending(name + ending) })),
  ]
})

/** Every way to spoil a request like `valid`, in groups of one kind. */
export const spoilersFor = (valid: RequestParts, seed: number): Spoiler[][] => {
  const damagedPayloads = damageSpoilers(seed, (parts) => toWire(parts).payload)
  const damagedFiles = damageSpoilers(seed, ({ file }) => file, ({ fields }, file) => form({ fields, file }))
  return [
    urlSpoilers(valid),
    ...valid.body ? [...valueSpoilers(valid.body, seed), [...BROKEN_JSON, ...damagedPayloads]] : [],
    ...valid.file ? [fieldSpoilers(valid.fields, seed), BROKEN_FORMS, damagedPayloads, damagedFiles] : [],
  ]
}
