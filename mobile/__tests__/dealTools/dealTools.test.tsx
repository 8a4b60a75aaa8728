import { act, screen, within } from '@testing-library/react-native'
import { queryClient } from '@/services/queryClient'
import { fakeBackend, publishFakeRates } from '../support/fakeApi'
import { renderApp, setOffline } from '../support/renderApp'
import { offerOf, press, simulate, type } from '../support/simulate'

const paymentOf = (financier) => offerOf(financier).getByTestId('monthly-payment')
const isSelected = (financier) => screen.queryByRole('radio', { name: new RegExp(financier), checked: true }) !== null
const inside = (testID) => within(screen.getByTestId(testID))

test('adjusting reprices every offer, and keeps the toggles and the selection', async () => {
  await renderApp()
  await simulate({ 'Term in months': '48' })
  await press(/Extended warranty/, 'switch')
  await press('Short Finance', 'radio')
  await press('Adjust')

  await type('Down payment', '5.000')
  expect(paymentOf('Plain Credit')).toHaveTextContent('€367.28 +€10.40')
  expect(paymentOf('Short Finance')).toHaveTextContent('€356.88 Lowest')
  expect(offerOf('Plain Credit').getByTestId('total-due')).toHaveTextContent(/^€17,629.44 \+€/)
  expect(offerOf('Plain Credit').getByText('APR (TAEG) 6.2%')).toBeVisible()
  expect(offerOf('Plain Credit').getByText('Includes Extended warranty')).toBeVisible()

  await press('Longer term')
  expect(inside('not-eligible').getByText('Term too long: up to 48 months')).toBeVisible()
  await press('Shorter term')
  expect(isSelected('Short Finance')).toBe(true)

  await type('Down payment', '19600')
  expect(await screen.findByText('At most €19,500.', {}, { timeout: 5000 })).toBeVisible()
  expect(screen.getByText('The offers keep the last valid amounts')).toBeVisible()
  expect(paymentOf('Plain Credit')).toHaveTextContent(/^€367.28/)

  await press('Done')
  expect(offerOf('Short Finance').getByText('Lowest payment')).toBeVisible()
  expect(offerOf('Plain Credit').getByText('€10.40 more a month')).toBeVisible()
  expect(screen.getByRole('switch', { name: /Extended warranty/ })).toBeChecked()
  await press('Save')
  await screen.findByRole('button', { name: 'Saved' })
  expect(fakeBackend.simulations).toMatchObject([{ downPayment: 5000, termMonths: 48, addOnIds: ['warranty'], selectedFinancierId: 'short' }])
})

test('a row selects its offer, and the cards come back with that selection and in the chosen order', async () => {
  await renderApp()
  await simulate()
  await press('Total due', 'radio')
  await press('Adjust')
  await press(/Shared Bank/, 'radio')
  await press('Done')

  expect(isSelected('Shared Bank')).toBe(true)
  expect(screen.getByRole('radio', { name: 'Total due' })).toBeChecked()
})

test('while an amount is typed the rows show its figures in their old places, and are sorted at the pause', async () => {
  publishFakeRates((book) => {
    const shared = book.rateTables.find((table) => table.id === 'shared-loan')
    book.rateTables.push({ ...shared, id: 'shared-small', maxAmount: 12000, tanPercent: 0, openingFee: 0, monthlyFee: 0, validFrom: '2021-01-01' })
    book.rateTables.find((table) => table.id === 'plain-loan').tanPercent = 0.5
  })
  const order = () => screen.getAllByTestId('offer').map((row) => within(row).getByText(/Credit|Bank/).props.children)
  await renderApp()
  await simulate()
  await press('Adjust')
  expect(order()).toEqual(['Plain Credit', 'Shared Bank'])

  jest.useFakeTimers()
  await type('Down payment', '8000')
  expect(paymentOf('Shared Bank')).toHaveTextContent('€200.00 Lowest')
  expect(order()).toEqual(['Plain Credit', 'Shared Bank'])

  await act(async () => jest.advanceTimersByTime(1000))
  jest.useRealTimers()
  expect(order()).toEqual(['Shared Bank', 'Plain Credit'])
})

test('offline, a budget is answered with the add-ons counted, and one tap applies it', async () => {
  await renderApp()
  await setOffline(true)
  await simulate()
  await press(/Extended warranty/, 'switch')
  await press('Budget')

  await type('Most per month', '5')
  expect(screen.getByText('Nothing fits €5 a month')).toBeVisible()

  await type('Most per month', '315')
  expect(inside('shortestTerm').getByText('€307.17/month')).toBeVisible()
  expect(inside('shortestTerm').getByText('Does not fit: Short Finance')).toBeVisible()
  await press(/€4,482.08 down/)
  expect(paymentOf('Plain Credit')).toHaveTextContent('€315.00')
  expect(isSelected('Plain Credit')).toBe(true)

  await press('Budget')
  expect(screen.getByLabelText('Most per month')).toHaveDisplayValue('315')
})

test('a cell of the grid gives the figure that it showed, also after the rates have changed', async () => {
  await renderApp()
  await simulate()
  publishFakeRates((book) => {
    book.rateTables.find((table) => table.id === 'plain-loan').tanPercent = 0
  })
  await act(() => queryClient.refetchQueries())
  await screen.findByText('Requote with today’s rates')

  await press('Term grid')
  await press('72 months, €2,000 down: monthly payment €250.00, Plain Credit')
  expect(paymentOf('Plain Credit')).toHaveTextContent('€250.00')
})

test('a budget that only today’s lower rate fits gets that rate, though the deal stays the same', async () => {
  await renderApp()
  await simulate()
  publishFakeRates((book) => Object.assign(book.rateTables[0], { tanPercent: 5, version: 2 }))
  await act(() => queryClient.refetchQueries())
  await press('Budget')
  await type('Most per month', '380')
  await press(/No down payment/)

  expect(paymentOf('Plain Credit')).toHaveTextContent('€377.42')
  expect(screen.getByText('Now 60 months with €0 down, on today’s rates')).toBeOnTheScreen()
})

test('a way to yes makes the financier eligible, and the open panel follows', async () => {
  publishFakeRates((book) => {
    book.rateTables.find((table) => table.id === 'shared-loan').maxFinancedPercent = 94.5
  })
  await renderApp()
  await simulate()
  await press('Adjust')

  await press('Shared Bank: Put down €1,350 more')
  expect(paymentOf('Shared Bank')).toBeVisible()
  expect(screen.getByLabelText('Down payment')).toHaveDisplayValue('1,350')

  await press('Short Finance: Change to 48 months')
  expect(screen.queryByTestId('not-eligible')).toBeNull()
  await press('Done')
  expect(offerOf('Shared Bank').getByText('€18,900.00')).toBeVisible()
})

test('the breakdown shows the parts of the total and each month', async () => {
  await renderApp()
  await simulate()
  await press('Breakdown and schedule', 'button', offerOf('Plain Credit'))

  expect(screen.getByTestId('breakdown')).toHaveTextContent('Capital€20,000.00Interest€3,199.35Rounding+€0.25')
  expect(screen.getByRole('img', { name: 'The total due, in parts: Capital 86.2%, Interest 13.8%' })).toBeVisible()
  expect(screen.getByLabelText('Month 1, Capital €286.66, Interest €100.00, Still owed €19,713.34')).toBeOnTheScreen()
  await press(/Year 5/)
  expect(screen.getByLabelText(/^Month 60, .*Still owed €0.00$/)).toBeOnTheScreen()
  expect(screen.getByText('Rounding in month 60: +€0.25')).toBeOnTheScreen()
})
