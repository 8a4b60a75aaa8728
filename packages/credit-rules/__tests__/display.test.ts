import fc from 'fast-check'
import {
  brandColors, contrastRatio, formatFileSize, formatInstant, formatMoney, formatPercent, formatShortMoney, matchesSearch, readableOn, textOn,
} from '../src'

const withPlainSpaces = (text) => text.replace(/\s/g, ' ')

test('money and percentages take each language\'s form', () => {
  expect([formatMoney(23199.6, 'pt'), formatMoney(23199.6, 'en')].map(withPlainSpaces)).toEqual(['23 199,60 €', '€23,199.60'])
  expect([formatShortMoney(20000, 'en'), formatShortMoney(1350.5, 'en'), formatMoney(-0, 'en')]).toEqual(['€20,000', '€1,350.50', '€0.00'])
  expect([formatPercent(6, 'pt', 2), formatPercent(6.125, 'en', 2), formatPercent(8, 'en', 1)]).toEqual(['6,00%', '6.125%', '8.0%'])
})

test('a moment shows on Lisbon\'s clock', () => {
  expect(formatInstant('2027-07-06T23:05:00.000Z')).toBe('07/07/2027 00:05')
})

test('a file one byte over 10 MB does not read as 10 MB', () => {
  expect([1, 10_485_760, 10_485_761].map((bytes) => formatFileSize(bytes, 'pt'))).toEqual(['1 KB', '10 MB', '10,1 MB'])
})

test.each([
  ['joao', true], ['JOÃO', true], ['João', true], ['joa', true], ['clio conceicao', true], ['e-tech', true], ['  ', true],
  ['oao', false], ['.*', false], ['joao megane', false],
])('a search for %j finds the record: %s', (query, found) => {
  expect(matchesSearch('João Conceição Renault Clio E-Tech', query)).toBe(found)
})

test('text is readable on any brand colour, and any brand colour has a readable shade', () => {
  const color = fc.integer({ min: 0, max: 0xffffff }).map((value) => `#${value.toString(16).padStart(6, '0')}`)
  fc.assert(fc.property(color, color, (brand, ground) => {
    expect(contrastRatio(textOn(brand), brand)).toBeGreaterThanOrEqual(4.5)
    expect(contrastRatio(readableOn(brand, ground), ground)).toBeGreaterThanOrEqual(4.5)
  }), { seed: 1, numRuns: 500 })
  expect(contrastRatio('#767676', '#ffffff')).toBeCloseTo(4.54, 2)
  expect([textOn('#ffd400'), readableOn('#0b4f9e', '#ffffff')]).toEqual(['#000000', '#0b4f9e'])
})

test('a brand keeps its colours where they are readable, and is shaded where not', () => {
  expect(brandColors({ primaryColor: '#1f3a5f', secondaryColor: '#2f6690' }))
    .toEqual({ brand: '#1f3a5f', onBrand: '#ffffff', brandText: '#1f3a5f', gradient: ['#1f3a5f', '#2f6690'] })

  const { onBrand, brandText, gradient } = brandColors({ primaryColor: '#767676', secondaryColor: '#ffffff' })
  expect(contrastRatio(onBrand, gradient[1])).toBeGreaterThanOrEqual(4.5)
  expect(contrastRatio(brandText, '#e4e6e8')).toBeGreaterThanOrEqual(4.5)
})
