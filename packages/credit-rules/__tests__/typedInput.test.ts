import fc from 'fast-check'
import { formatAmount, formatDay, formatMoney, formatPercent, LANGUAGES, parseDay, parseMoney, parsePercent } from '../src'

describe('parseMoney', () => {
  test.each([
    ...['20000', '20.000', '20,000', '20 000', '€ 20.000,00', '20,000.00 €', '20\u00a0000,00\u00a0€', '20\u202f000', ' 20000€ ', '20000 EUR', '20000 euros', '20000,', '020000']
      .map((text) => [text, 20000]),
    ...['1234,5', '1234.50', '1.234,50', '1,234.5', '1 234,50', '1 234.50'].map((text) => [text, 1234.5]),
    ['1.234.567,89', 1234567.89],
    ['0', 0],
    [',5', 0.5],
    ['20.00', 20],
  ])('reads %j as %d', (text, value) => {
    expect(parseMoney(text)).toEqual({ ok: true, value })
  })

  test.each([
    ['20.00.0', 'misplacedSeparator'],
    ['1,234,56', 'misplacedSeparator'],
    ['2 0000', 'misplacedSeparator'],
    ['1.000,000.00', 'misplacedSeparator'],
    ['12,3456', 'tooManyDecimals'],
    ['1234,567', 'tooManyDecimals'],
    ['0,500', 'tooManyDecimals'],
    ['1.000,005', 'tooManyDecimals'],
    ['-5', 'negative'],
    ['-€5', 'negative'],
    ['€ −5', 'negative'],
    ['1e5', 'notANumber'],
    ['20k', 'notANumber'],
    ['$20', 'notANumber'],
    ['.', 'notANumber'],
    ['9'.repeat(100_000), 'notANumber'],
    ['10000000,01', 'tooLarge'],
    ['', 'empty'],
    [' € ', 'empty'],
  ].map(([text, problem]) => ({ name: text.slice(0, 20), text, problem })))('refuses $name as $problem', ({ text, problem }) => {
    expect(parseMoney(text)).toEqual({ ok: false, problem })
  })

  test('reads back every amount that the app shows', () => {
    fc.assert(fc.property(fc.integer({ min: 0, max: 1e9 }), fc.constantFrom(...LANGUAGES), (cents, language) => {
      const expected = { ok: true, value: cents / 100 }
      expect(parseMoney(formatMoney(cents / 100, language))).toEqual(expected)
      expect(parseMoney(formatAmount(cents / 100, language))).toEqual(expected)
    }), { seed: 1, numRuns: 1000 })
  })
})

describe('parsePercent', () => {
  test.each(['6,125', '6.125', '6,125 %', '6.125%', '6,125000'])('reads %j as 6.125', (text) => {
    expect(parsePercent(text)).toEqual({ ok: true, value: 6.125 })
  })

  test.each([['6,12501', 'tooManyDecimals'], ['1.000,5', 'misplacedSeparator'], ['-1', 'negative'], ['6 €', 'notANumber'], ['%', 'empty']])(
    'refuses %j as %s',
    (text, problem) => {
      expect(parsePercent(text)).toEqual({ ok: false, problem })
    },
  )

  test('reads back every percentage that the app shows', () => {
    fc.assert(fc.property(fc.integer({ min: 0, max: 2e6 }), fc.constantFrom(...LANGUAGES), (units, language) => {
      expect(parsePercent(formatPercent(units / 1e4, language, 2))).toEqual({ ok: true, value: units / 1e4 })
    }), { seed: 1, numRuns: 1000 })
  })
})

describe('parseDay', () => {
  test.each(['31/01/1990', '31-1-1990', '31.01.1990', '1990-01-31', '1990/1/31', '31 01 1990', '31011990', ' 31 / 01 / 1990 ', formatDay('1990-01-31')])(
    'reads %j as 31 January 1990',
    (text) => {
      expect(parseDay(text)).toEqual({ ok: true, value: '1990-01-31' })
    },
  )

  test('takes the day first where either order would be a date', () => {
    expect(parseDay('02/01/1990')).toEqual({ ok: true, value: '1990-01-02' })
  })

  test.each([
    ['31/02/1990', 'noSuchDay'],
    ['29/02/1900', 'noSuchDay'],
    ['01/31/1990', 'noSuchDay'],
    ['31/01/0990', 'noSuchDay'],
    ['31/01/90', 'shortYear'],
    ['31/01', 'notADate'],
    ['ontem', 'notADate'],
    [' ', 'empty'],
  ])('refuses %j as %s', (text, problem) => {
    expect(parseDay(text)).toEqual({ ok: false, problem })
  })
})
