import AsyncStorage from '@react-native-async-storage/async-storage'
import { addDays, lisbonDay } from '@credit/rules'
import { focusManager } from '@tanstack/react-query'
import { act, screen, waitFor, within } from '@testing-library/react-native'
import { api } from '@/services/api'
import { useOutbox } from '@/services/offline/outboxStore'
import { queryClient } from '@/services/queryClient'
import { queryKeys } from '@/services/queryKeys'
import { countUnsentWork } from '@/services/session/sessionEnd'
import { fakeBackend, publishFakeRates } from '../support/fakeApi'
import { fillProposal } from '../support/proposal'
import { goTo, reachHome, renderApp, restartApp, setOffline } from '../support/renderApp'
import { signInForTest } from '../support/session'
import { offerOf, press, simulate, type } from '../support/simulate'

const DAY_MS = 24 * 60 * 60 * 1000

const storage = async () => JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))

const save = async () => {
  await press('Save')
  await screen.findByRole('button', { name: 'Saved' })
}

const returnToForeground = () => act(async () => {
  focusManager.setFocused(false)
  focusManager.setFocused(true)
})

const raisePlainRate = () => publishFakeRates((book) => Object.assign(book.rateTables[0], { tanPercent: 7, version: 2 }))

const plainPayment = () => offerOf('Plain Credit').getByTestId('monthly-payment')

const unsentId = () => Object.keys(useOutbox.getState().unsent)[0]

/** Has that storage call fail for the queue's keys while `work` runs. */
const whileFailing = async (call, work) => {
  const working = AsyncStorage[call].getMockImplementation()
  AsyncStorage[call].mockImplementation((keys, ...rest) => String(keys).startsWith('unsent') ? Promise.reject(new Error('Storage failed')) : working(keys, ...rest))
  await work().finally(() => AsyncStorage[call].mockImplementation(working))
}

test('Acceptance check 8: Offline submission, after a restart while offline', async () => {
  await renderApp()
  await setOffline(true)
  await restartApp()
  await simulate()
  expect(screen.getByText(/^Using the rate tables of .+, which may be out of date/)).toBeOnTheScreen()
  expect(plainPayment()).toHaveTextContent('€386.66')

  await press('Plain Credit', 'radio')
  await press('Make proposal')
  await screen.findByTestId('proposal-form')
  await fillProposal()
  await press('Submit')
  expect(screen.getByText('You are offline. A proposal can only be submitted with a connection.')).toBeOnTheScreen()
  expect(screen.queryByTestId('proposal-review')).toBeNull()

  await setOffline(false)
  await waitFor(() => expect(fakeBackend.proposals).toMatchObject([{ status: 'draft', offer: { monthlyPayment: 386.66 } }]))
  expect(fakeBackend.calls.filter((call) => /^(create|submit)/.test(call))).toEqual(['createSimulation', 'createProposal'])
})

test('a simulation saved offline outlives a restart, and arrives once, on the rates that it was quoted on', async () => {
  await renderApp()
  await setOffline(true)
  await simulate({ 'Customer name (optional)': 'Ana Reis' })
  await press(/Seller’s notes/)
  await type('Notes', 'Trades in a Polo')
  await save()
  expect(screen.getByText(/name and your notes are not stored on it/)).toBeOnTheScreen()
  expect(await storage()).not.toMatch(/Ana|Polo/)

  await restartApp()
  await goTo('History')
  expect(await screen.findByText('Not yet sent')).toBeOnTheScreen()
  expect(countUnsentWork()).toBe(1)

  raisePlainRate()
  fakeBackend.lostAnswers.push('createSimulation')
  await setOffline(false)
  await returnToForeground()
  await waitFor(() => expect(countUnsentWork()).toBe(0))
  expect(fakeBackend.calls.filter((call) => call === 'createSimulation')).toHaveLength(2)
  expect(fakeBackend.simulations).toMatchObject([{ rateBookVersion: 1, customerName: null, revision: 1 }])
  expect(fakeBackend.simulations[0].offers[0].monthlyPayment).toBe(386.66)
  expect(await screen.findAllByText(/Renault Clio/)).toHaveLength(1)
  expect(screen.queryByText('Not yet sent')).toBeNull()
})

test('the cache holds no names, survives failed refreshes, and leaves the phone at a refusal', async () => {
  await renderApp()
  await simulate({ 'Customer name (optional)': 'Ana Reis' })
  await save()
  await goTo('History')
  await screen.findByText(/Ana Reis/)
  const search = { companyId: 'blue', text: 'Ana' }
  await act(async () => queryClient.setQueryData(queryKeys.history(search), { pages: [await api.searchHistory(search)], pageParams: [null] }))

  // One good answer among failures writes the whole cache again.
  await setOffline(true)
  await returnToForeground()
  await act(async () => queryClient.setQueryData(queryKeys.privacyNotice(), (notice) => ({ ...notice, groupName: `${notice.groupName}, renamed` })))
  await waitFor(async () => expect(await storage()).toContain('Invented Group, renamed'))
  expect(await storage()).not.toMatch(/Ana/)

  await restartApp()
  expect(screen.getByText('You are offline')).toBeOnTheScreen()
  await goTo('History')
  expect(await screen.findByText(/Renault Clio/)).toBeOnTheScreen()
  expect(screen.getByText(/386\.66/)).toBeOnTheScreen()
  expect(queryClient.getQueryData(queryKeys.rateBook('red'))).toMatchObject({ version: 1 })

  await setOffline(false)
  fakeBackend.mode = 'unauthorized'
  await returnToForeground()
  await screen.findByLabelText('Email')
  await waitFor(async () => expect(await storage()).not.toMatch(/Renault|Plain Credit|blue/))
  expect(queryClient.getQueryCache().findAll().filter((query) => query.state.data)).toEqual([])
})

test('a cache too large for one value on Android opens whole, and leaves nothing behind as it shrinks', async () => {
  const name = `Garantia ${'€🚗'.repeat(400_000)}`
  publishFakeRates((book) => Object.assign(book.addOns[0], { name }))
  await renderApp()
  await setOffline(true)
  await restartApp()
  expect(queryClient.getQueryData(queryKeys.rateBook('blue')).addOns[0].name === name).toBe(true)
  const values = (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).map(([, value]) => value ?? '')
  expect(values.every((value) => Buffer.byteLength(value) < 2_000_000 && value.isWellFormed())).toBe(true)

  publishFakeRates((book) => Object.assign(book.addOns[0], { name: 'Garantia' }))
  await setOffline(false)
  await waitFor(async () => expect((await storage()).includes('🚗')).toBe(false))
})

test('the banner warns of a silent server and of tables over a day old, and an expired table is not used', async () => {
  publishFakeRates((book) => Object.assign(book.rateTables[0], { validTo: addDays(lisbonDay(new Date()), -1) }))
  await renderApp()
  expect(screen.queryByTestId('rates-banner')).toBeNull()

  fakeBackend.mode = 'offline'
  await returnToForeground()
  expect(await screen.findByText('You are offline')).toBeOnTheScreen()
  fakeBackend.mode = 'online'
  await press('Update now')
  await waitFor(() => expect(screen.queryByTestId('rates-banner')).toBeNull())

  // As fetched 25 hours ago, when the plain table was still in force.
  const updatedAt = Date.now() - DAY_MS * 25 / 24
  await act(async () => queryClient.setQueryData(queryKeys.rateBook('blue'), (book) => ({ ...book, cachedAt: new Date(updatedAt).toISOString() }), { updatedAt }))
  expect(await screen.findByText('Rate tables not updated for over a day')).toBeOnTheScreen()
  await setOffline(true)
  await simulate()
  expect(within(screen.getByTestId('not-eligible')).getByText('Plain Credit')).toBeOnTheScreen()
})

test('new rates change nothing on screen or on the server until the seller takes them', async () => {
  await renderApp()
  await simulate()
  await press('Plain Credit', 'radio')
  await save()
  raisePlainRate()
  await returnToForeground()
  expect(await screen.findByText('The rates have changed')).toBeOnTheScreen()
  await press(/Extended warranty/, 'switch')
  await save()
  expect(plainPayment()).toHaveTextContent('€401.66')
  expect(fakeBackend.simulations[0].offers[0].monthlyPayment).toBe(401.66)

  await press('Home')
  await goTo('SimulationDetail', { id: fakeBackend.simulations[0].id })
  await press('Requote with today’s rates')
  expect(screen.getByText('+€9.36 a month')).toBeOnTheScreen()
  await press('Keep the quoted figures')
  expect(screen.getAllByText('€401.66')).not.toHaveLength(0)

  await press('Requote with today’s rates')
  await press('Use today’s rates')
  expect(await screen.findAllByText('€411.02')).not.toHaveLength(0)
  await waitFor(() => expect(screen.queryByText('The rates have changed')).toBeNull())
  expect(fakeBackend.simulations).toMatchObject([{ rateBookVersion: 2, selectedFinancierId: 'plain', addOnIds: ['warranty'] }])
})

test('a saved deal keeps its figures when a change is undone, and when rates arrive in the middle of an edit', async () => {
  await renderApp()
  await simulate()
  await save()
  await press('Home')
  await goTo('SimulationDetail', { id: fakeBackend.simulations[0].id })
  await press('Edit')
  raisePlainRate()
  await returnToForeground()
  await type('Customer name (optional)', 'Ana Reis')
  expect(screen.getByText(/from €386.66/)).toBeOnTheScreen()
  await press('Compare offers')
  expect(plainPayment()).toHaveTextContent('€386.66')

  await press('Adjust')
  await press('Longer term')
  expect(plainPayment()).toHaveTextContent(/^€365.97/)
  await press('Shorter term')
  await press('Done')
  expect(screen.getByText('The rates have changed')).toBeOnTheScreen()
  await save()
  expect(fakeBackend.simulations).toMatchObject([{ customerName: 'Ana Reis', rateBookVersion: 1, offers: { 0: { monthlyPayment: 386.66 } } }])
})

test('unsent work waits out a forced sign-out for its own seller, and is requoted when it is too old', async () => {
  await renderApp()
  await setOffline(true)
  await simulate()
  await save()
  const id = unsentId()

  fakeBackend.now = () => Date.now() + 31 * DAY_MS
  await setOffline(false)
  await screen.findByLabelText('Email')
  await act(() => signInForTest('new-seller@demo.example'))
  await reachHome()
  expect(countUnsentWork()).toBe(0)
  expect(screen.queryByText(/Renault Clio/)).toBeNull()
  await goTo('Profile')
  await press('Sign out')
  await press('Sign out')
  await screen.findByLabelText('Email')

  await act(() => signInForTest())
  await waitFor(() => expect(screen.getByRole('button', { name: 'Blue Motors' })).toBeOnTheScreen())
  await press('Blue Motors')
  await reachHome()
  await goTo('SimulationDetail', { id })
  expect(await screen.findByText(/over 30 days old/)).toBeOnTheScreen()
  expect(fakeBackend.simulations).toEqual([])
  await press('Requote with today’s rates')
  await press('Use today’s rates')
  await waitFor(() => expect(fakeBackend.simulations).toMatchObject([{ id, ownerId: 'seller', quotedOn: lisbonDay(new Date(fakeBackend.now())) }]))
})

test('signing out with unsent work asks first, and only then erases it', async () => {
  await renderApp()
  await setOffline(true)
  await simulate()
  await save()
  await goTo('Profile')
  await press('Sign out')
  expect(screen.getByText(/^1 item has not reached the server/)).toBeOnTheScreen()
  await press('Cancel')
  expect(await storage()).toContain('Renault')
  await press('Sign out')
  await press(/^Sign out/)
  await waitFor(async () => expect(await storage()).not.toContain('Renault'))
})

test('a queue that the device fails to give is not erased at sign-out, and is sent once it can be read', async () => {
  await renderApp({ email: 'new-seller@demo.example' })
  await setOffline(true)
  await simulate()
  await save()
  await whileFailing('multiGet', async () => {
    fakeBackend.mode = 'online'
    await restartApp()
    await goTo('Profile')
    await press('Sign out')
    await press('Sign out')
    await screen.findByLabelText('Email')
    await setOffline(false)
    await act(() => signInForTest('new-seller@demo.example'))
    await reachHome()
  })
  expect(fakeBackend.simulations).toEqual([])

  await returnToForeground()
  await waitFor(() => expect(fakeBackend.simulations).toHaveLength(1))
})

test('a save that reaches neither the device nor the server says so, and is still sent', async () => {
  await renderApp()
  await setOffline(true)
  await simulate()
  await whileFailing('setItem', async () => {
    await press('Save')
    expect(await screen.findByText(/^This device could not store it/)).toBeOnTheScreen()
    expect(screen.queryByText(/saved on this device/i)).toBeNull()
    await setOffline(false)
    await waitFor(() => expect(fakeBackend.simulations).toHaveLength(1))
  })
})

test('notes that a restart took off the phone cannot be written over until they are back', async () => {
  await renderApp()
  await simulate()
  await press(/Seller’s notes/)
  await type('Notes', 'Trades in a Polo')
  await save()
  await setOffline(true)
  await press('Plain Credit', 'radio')
  await save()
  await restartApp()
  await goTo('SimulationDetail', { id: unsentId() })
  expect(screen.getByText('You are offline')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Edit' })).toBeDisabled()
  expect(screen.queryByText(/Seller’s notes/)).toBeNull()

  await setOffline(false)
  await screen.findByText(/Seller’s notes/)
  await press(/Seller’s notes/)
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Trades in a Polo')
})
