import fc from 'fast-check'
import { addDays, ageOn, assertQuoteDay, lisbonDay, lisbonDayStart } from '../src'

test.each([
  ['2027-01-06T23:59:59Z', '2027-01-06'],
  ['2027-07-06T22:59:59Z', '2027-07-06'],
  ['2027-07-06T23:00:00Z', '2027-07-07'],
  ['2027-10-30T23:30:00Z', '2027-10-31'],
  ['2027-10-31T23:30:00Z', '2027-10-31'],
])('%s is %s in Lisbon', (instant, day) => {
  expect(lisbonDay(instant)).toBe(day)
})

test('each day starts where the time-zone database says, on the days that the clocks change too', () => {
  const reference = new Intl.DateTimeFormat('sv', { timeZone: 'Europe/Lisbon' })
  for (let day = '2026-01-01'; day < '2029-01-01'; day = addDays(day, 1)) {
    const start = lisbonDayStart(day).getTime()
    expect([reference.format(start - 1), reference.format(start)]).toEqual([addDays(day, -1), day])
  }
  fc.assert(fc.property(fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2037, 0) }), (time) => {
    expect(lisbonDay(new Date(time))).toBe(reference.format(time))
  }), { seed: 1, numRuns: 1000 })
})

test.each([
  ['2009-01-06', '2027-01-06', 18],
  ['2009-01-07', '2027-01-06', 17],
  ['2008-02-29', '2026-02-28', 17],
  ['2008-02-29', '2026-03-01', 18],
])('someone born on %s is, on %s, %d', (birthDate, on, age) => {
  expect(ageOn(birthDate, on)).toBe(age)
})

test('a quote may be dated up to 30 days back, and never ahead', () => {
  expect(() => assertQuoteDay('2026-12-07', '2027-01-06')).not.toThrow()
  expect(() => assertQuoteDay('2026-12-06', '2027-01-06')).toThrow(expect.objectContaining({ code: 'quoteTooOld' }))
  expect(() => assertQuoteDay('2027-01-07', '2027-01-06')).toThrow(expect.objectContaining({ code: 'invalidInput' }))
})
