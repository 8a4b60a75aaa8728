import fc from 'fast-check'

const cursorOf = (...position: unknown[]) => Buffer.from(JSON.stringify(position)).toString('base64url')

const ODD_TEXTS = [
  '', ' ', '\0', 'a\0b', '\ud800', 'ab\udfff', '\ud83d'.repeat(100), '😀'.repeat(60), '\ufdfa'.repeat(120), 'İß'.repeat(60), '\u0301\u0301', '\u202e\ufeff',
  'a\r\nb: c', 'a b '.repeat(30), 'x'.repeat(64), 'x'.repeat(5000), '$where', '$$ROOT', 'a.b', '__proto__', 'constructor', '.*(?[\\', '../..', '=1+1', '%',
  '0000-01-01', '0001-01-01', '0099-12-31', '1911-12-31', '9999-12-31', '2027-02-30', '00000000-0000-0000-0000-000000000000',
  'nobody@test.example', 'data:image/png;base64,AAAA',
  cursorOf({ $gt: '' }, { $gt: '' }), cursorOf('\0\ud800', '\0'), cursorOf('0000-01-01T00:00:00Z', '$x'),
]

const ODD_NUMBERS = [
  '0', '-0', '-1', '1', '0.01', '0.005', '1e-320', '120', '10000000', '2147483648', '9007199254740991', '-9007199254740991', '1e21', '1e308', '1e999',
]

const OTHER_SHAPES = [
  'null', 'true', 'false', '[]', '{}', '[null]', '["a","a"]', `[${'0,'.repeat(20_000)}0]`,
  '{"$ne":null}', '{"$gt":""}', '{"$regex":"("}', '{"__proto__":{"active":true}}', '{"toString":1,"valueOf":1}', '{"_bsontype":"ObjectId"}', '{"length":1e9}',
  `${'['.repeat(10_000)}${']'.repeat(10_000)}`, `${'{"a":'.repeat(5000)}1${'}'.repeat(5000)}`,
]

const toJson = (value: unknown) => JSON.stringify(value)

/**
 * Values as JSON text, since some are more than `JSON.stringify` can write. `texts` and `numbers` are those likeliest to
 * get past a schema.
 */
export const badJsonValues = (seed: number) => ({
  texts: [...ODD_TEXTS, ...fc.sample(fc.string({ unit: 'binary', minLength: 1 }), { seed, numRuns: 4 })].map(toJson),
  numbers: [...ODD_NUMBERS, ...fc.sample(fc.double({ noNaN: true, noDefaultInfinity: true }), { seed, numRuns: 2 }).map(toJson)],
  shapes: [...OTHER_SHAPES, ...fc.sample(fc.json(), { seed, numRuns: 4 })],
})

/** For a path or a query, as they go on the wire. */
export const BAD_URL_VALUES = [
  '%', '%E0%A4%A', '%00', 'a%00b', '%ED%A0%80', '%C0%AF', '%2F', '%252F', '%20', '%0D%0A', '%F0%9F%98%80', '%24ne', '%7B%22%24ne%22%3Anull%7D',
  '__proto__', 'constructor', 'undefined', '-1', '.*', 'x'.repeat(5000), '00000000-0000-0000-0000-000000000000', ...ODD_TEXTS.slice(-3),
]

/** What a field's name becomes in a query or a form. */
export const BAD_NAME_ENDINGS = ['[$ne]', '[]', '[0]', '[999999999]', '[__proto__][a]', '[toString]', '[a]'.repeat(25)]
