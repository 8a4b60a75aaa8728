import { contrastRatio, mixColors } from '@credit/rules'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, screen, waitFor } from '@testing-library/react-native'
import { createTheme } from '@/config/theme'
import * as en from '@/lang/en'
import { localeFor } from '@/lang/i18n'
import * as pt from '@/lang/pt'
import { useBrand } from '@/services/brand'
import { setLanguage, useLanguage } from '@/services/language'
import { queryClient } from '@/services/queryClient'
import { fakeBackend } from '../support/fakeApi'
import { goTo, renderApp, restartApp } from '../support/renderApp'
import { press, simulate } from '../support/simulate'

const entriesOf = (subjects) => Object.values(subjects).flatMap(Object.entries)

test('no two subjects share a text key, and both languages fill the same blanks', () => {
  const keys = entriesOf(en).map(([key]) => key)
  expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([])

  const blanksOf = (subjects) => Object.fromEntries(entriesOf(subjects).map(([key, text]) => [key, new Set(JSON.stringify(text).match(/%\{\w+\}/g))]))
  expect(blanksOf(pt)).toEqual(blanksOf(en))
})

test('in Portuguese, a lease is never paid in a loan’s words', () => {
  const { t } = localeFor('pt', 'leasing')
  const said = entriesOf(pt).map(([key]) => t(key, { count: 48 }))
  expect(said.filter((text) => /prestaç/i.test(text))).toEqual([])
  expect(said).toEqual(expect.arrayContaining(['Renda mensal', '48 rendas de']))
  expect(localeFor('pt', 'balloon').t('OFFER_MONTHLY_PAYMENT')).toBe('Prestação mensal')
})

test('text is readable on any pair of brand colours, in light and dark', () => {
  const samples = ['#ffff00', '#ffffff', '#000000', '#777777', '#f37022', '#0b4f9e', '#00a651', '#e60012', '#00b0f0']
  const faults = samples.flatMap((primaryColor) => samples.flatMap((secondaryColor) => [false, true].flatMap((dark) => {
    const { colors } = createTheme({ primaryColor, secondaryColor }, dark)
    return [
      ...[0, 0.25, 0.5, 0.75, 1].map((share) => [colors.onGradient, mixColors(...colors.gradient, share)]),
      [colors.onBrand, colors.brand],
      [colors.onPrimary, colors.primary],
      ...[colors.page, colors.card].flatMap((ground) => [[colors.brandText, ground], [colors.brandText, mixColors(ground, colors.brandText, 0.08)]]),
    ].filter(([text, ground]) => contrastRatio(text, ground) < 4.5).map((pair) => `${pair.join(' on ')} for ${primaryColor}, ${secondaryColor}`)
  })))
  expect(faults).toEqual([])
})

test('the company and the language hold for the next launch', async () => {
  await renderApp()
  await goTo('CompanyPicker')
  await press('Red Autos')
  await act(async () => setLanguage('pt'))
  await act(async () => useLanguage.setState({ language: 'en' }))
  await restartApp()

  expect(screen.getByRole('button', { name: 'Nova simulação' })).toBeOnTheScreen()
  expect(screen.getByLabelText('Logótipo de Red Autos')).toBeOnTheScreen()
  expect(useBrand.getState().primaryColor).toBe('#a31621')
})

test('losing the current company closes its screens and erases its cache, and having none says what to do', async () => {
  await renderApp()
  await simulate()
  const stored = async () => JSON.stringify(JSON.parse(await AsyncStorage.getItem('queryCache')).clientState.queries.map(({ queryKey }) => queryKey))
  await waitFor(async () => expect(await stored()).toContain('["rateBook","blue"]'))
  fakeBackend.users[0].companyIds = ['red']
  await act(() => queryClient.invalidateQueries())
  expect(await screen.findByLabelText('Red Autos logo')).toBeOnTheScreen()
  expect(screen.queryByTestId('comparison')).toBeNull()
  await waitFor(async () => expect(await stored()).not.toContain('blue'))
  expect(await stored()).toContain('["rateBook","red"]')

  fakeBackend.users[0].companyIds = []
  await act(() => queryClient.invalidateQueries())
  expect(await screen.findByText('Ask your administrator to add you to a company.')).toBeOnTheScreen()
})
