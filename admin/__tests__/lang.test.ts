import * as en from '@/lang/en'
import * as pt from '@/lang/pt'

const placeholdersOf = (texts) => typeof texts === 'string'
  ? (texts.match(/%\{\w+\}/g) ?? []).sort()
  : Object.fromEntries(Object.entries(texts).map(([key, value]) => [key, placeholdersOf(value)]))

test('each text takes the same values in both languages', () => {
  expect(placeholdersOf(pt)).toEqual(placeholdersOf(en))
})

test('no subject hides a text of another', () => {
  const keys = Object.values(en).flatMap(Object.keys)
  expect(keys).toEqual([...new Set(keys)])
})
