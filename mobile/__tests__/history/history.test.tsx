import { addDays, formatDay, lisbonDay } from '@credit/rules'
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native'
import { Platform } from 'react-native'
import { api } from '@/services/api'
import { queryClient } from '@/services/queryClient'
import { unlock } from '@/services/session/lock'
import { useSessionStore } from '@/services/session/sessionStore'
import { fakeBackend, publishFakeRates } from '../support/fakeApi'
import { goTo, reachHome, renderApp, restartApp, setOffline } from '../support/renderApp'
import { signInForTest } from '../support/session'
import { offerOf, press, type } from '../support/simulate'

const DEAL = { companyId: 'blue', price: 20000, downPayment: 0, termMonths: 60, customerType: 'private', productType: 'loan', selectedFinancierId: 'plain' }

const addSimulation = (fields = {}) => api.createSimulation({ ...DEAL, vehicleDescription: 'Renault Clio', ...fields })

const list = () => screen.UNSAFE_getByProps({ testID: 'history-list' })

const expectRows = (count: number) => waitFor(() => expect(list().props.data).toHaveLength(count), { timeout: 5000 })

beforeEach(() => signInForTest())

test('History pages as it scrolls, filters, and refreshes at a pull', async () => {
  await addSimulation({ customerName: 'João Conceição', vehicleDescription: 'Citroën C3', selectedFinancierId: 'shared' })
  fakeBackend.simulations[0].createdAt = new Date(Date.now() - 3 * 24 * 60 * 60 * 1000).toISOString()
  for (let count = 0; count < 21; count++) {
    await addSimulation()
  }
  await api.createProposal({ simulationId: fakeBackend.simulations[1].id })
  await renderApp()
  expect(screen.getAllByTestId('record')).toHaveLength(5)

  await press('Draft: 1')
  await expectRows(1)
  await press(/^Filters/)
  await press('Simulations')
  await expectRows(20)
  await waitFor(() => expect(queryClient.isFetching()).toBe(0))
  await act(async () => fireEvent(list(), 'endReached'))
  await expectRows(22)

  await press('Shared Bank')
  await expectRows(1)
  await press('Clear filters')
  await type('Search customer or vehicle', 'JOAO citro')
  await expectRows(1)
  await type('Search customer or vehicle', '.*')
  await screen.findByText('Nothing matches', {}, { timeout: 5000 })
  await press('Clear filters')

  const thatDay = lisbonDay(fakeBackend.simulations[0].createdAt)
  await press(/^Filters/)
  await type('From', formatDay(thatDay))
  await type('To', formatDay(addDays(thatDay, -1)))
  expect(screen.getByText('This is before the first day.')).toBeOnTheScreen()
  await press('To: open the calendar')
  await act(async () => fireEvent(screen.getByTestId('calendar'), 'valueChange', {}, new Date(`${thatDay}T23:30`)))
  if (screen.queryByTestId('calendar')) {
    await press('Close')
  }
  await expectRows(1)

  await api.deleteSimulation(fakeBackend.simulations[0].id)
  await act(async () => fireEvent(list(), 'refresh'))
  await expectRows(0)
})

test('the end of the list, reached during a refresh, still brings the next page, and a long list is let go on leaving', async () => {
  for (let count = 0; count < 125; count++) {
    await addSimulation()
  }
  await renderApp()
  await press('History')
  await expectRows(20)
  await waitFor(() => expect(queryClient.isFetching()).toBe(0))

  Object.assign(fakeBackend, { mode: 'slow', slowDelayMs: 50 })
  await act(async () => {
    fireEvent(list(), 'refresh')
  })
  await act(() => fireEvent(list(), 'endReached'))
  await expectRows(40)

  fakeBackend.mode = 'online'
  for (const count of [60, 80, 100, 120, 125]) {
    await act(() => fireEvent(list(), 'endReached'))
    await expectRows(count)
  }
  await press('Back')
  await press('History')
  await expectRows(100)
})

test('under the lock, History asks for no more pages', async () => {
  for (let count = 0; count < 45; count++) {
    await addSimulation()
  }
  await renderApp()
  await press('History')
  await expectRows(20)

  // Android's lock takes the app out of the layout.
  const layout = require('@shopify/flash-list/dist/recyclerview/utils/measureLayout')
  const collapsed = Platform.OS === 'android'
    ? ['measureParentSize', 'measureItemLayout'].map((name) => jest.spyOn(layout, name).mockReturnValue({ x: 0, y: 0, width: 0, height: 0 }))
    : []
  await act(async () => useSessionStore.setState({ status: 'locked' }))
  await addSimulation({ vehicleDescription: 'Dacia Sandero' })
  await act(() => queryClient.invalidateQueries().then(() => new Promise((notified) => setTimeout(notified))))
  await waitFor(() => expect(queryClient.isFetching()).toBe(0))
  collapsed.forEach((spy) => spy.mockRestore())
  await act(async () => unlock())

  expect(await within(screen.getByTestId('history')).findByText('Dacia Sandero')).toBeVisible()
  await expectRows(20)
})

test('offline, History filters the rows that the phone holds, even if it was never opened', async () => {
  await addSimulation({ customerName: 'Ana Reis' })
  await addSimulation({ vehicleDescription: 'Dacia Sandero' })
  const { id } = await addSimulation({ vehicleDescription: 'Deleted since' })
  await renderApp()
  await goTo('SimulationDetail', { id })
  await screen.findByTestId('simulation-detail')
  await press('Delete')
  await press('Delete')
  await reachHome()
  await setOffline(true)
  await restartApp()
  await press('History')
  await expectRows(2)
  expect(screen.queryByText(/Ana Reis/)).toBeNull()
  await type('Search customer or vehicle', 'sand')
  await expectRows(1)
})

test('a saved simulation is annotated without new figures, and edited, duplicated and deleted', async () => {
  const { id } = await addSimulation({ customerName: 'Ana Reis' })
  await api.createProposal({ simulationId: id })
  publishFakeRates((book) => Object.assign(book.rateTables[0], { tanPercent: 7, version: 2 }))
  await renderApp()
  await goTo('SimulationDetail', { id })
  expect(await screen.findByText('Draft')).toBeOnTheScreen()

  await press(/Seller’s notes/)
  await type('Notes', 'Back on Friday')
  await press('Back')
  await press('Keep editing')
  await press('Save notes')
  await waitFor(() => expect(fakeBackend.simulations).toMatchObject([{ sellerNotes: 'Back on Friday', rateBookVersion: 1 }]))
  expect(offerOf('Plain Credit').getByTestId('monthly-payment')).toHaveTextContent('€386.66')

  await press('Edit')
  expect(screen.getByText(/works the offers out again on today’s rates/)).toBeOnTheScreen()
  await press('Continue')
  await press('48 months', 'radio')
  await press('Compare offers')
  await press('Save')
  await waitFor(() => expect(fakeBackend.simulations).toMatchObject([{ id, termMonths: 48, rateBookVersion: 2, sellerNotes: 'Back on Friday' }]))
  await screen.findByRole('button', { name: 'Saved' })
  await press('Back')
  await press('Back')
  expect(offerOf('Plain Credit').getByTestId('monthly-payment')).toHaveTextContent('€478.92')

  await press('Duplicate')
  await press('Compare offers')
  await press('Save')
  await screen.findByRole('button', { name: 'Saved' })
  expect(fakeBackend.simulations[1]).toMatchObject({ customerName: 'Ana Reis', termMonths: 48, selectedFinancierId: 'plain', sellerNotes: null })
  await press('Back')
  await press('Back')

  await press('Delete')
  await press('Delete')
  await screen.findByTestId('home')
  await waitFor(() => expect(screen.getAllByTestId('record')).toHaveLength(2))
  expect(fakeBackend.simulations.map((simulation) => simulation.id)).not.toContain(id)
})

test('Home shows what changed elsewhere when the seller returns to it', async () => {
  const { id } = await api.createProposal({ simulationId: (await addSimulation()).id })
  await renderApp()
  await press('History')
  await api.cancelProposal(id)
  await press('Back')
  expect(await screen.findByRole('button', { name: 'Cancelled: 1' })).toBeOnTheScreen()
})
