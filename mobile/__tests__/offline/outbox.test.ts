import AsyncStorage from '@react-native-async-storage/async-storage'
import { api } from '@/services/api'
import { rateBookQuery } from '@/services/companies'
import { newId } from '@/services/ids'
import { openOutbox, sendUnsent, whenSimulationSent } from '@/services/offline/outbox'
import { findUnsent, useOutbox } from '@/services/offline/outboxStore'
import { saveDraft } from '@/services/proposals/autosave'
import { editCustomer, giveConsent, startDraft, startDuplicate } from '@/services/proposals/draftEdits'
import { queryClient } from '@/services/queryClient'
import { priceSimulation, todaysRates } from '@/services/simulation/pricing'
import { changeQuote, saveQuote, startQuote } from '@/services/simulation/quotes'
import { deleteSimulation, findSimulation, saveAsNewSimulation, saveSimulation, simulationQuery } from '@/services/simulation/simulations'
import { setConnected } from '../support/device/netInfo'
import { fakeBackend, resetFakeBackend } from '../support/fakeApi'
import { resetSession, signInForTest } from '../support/session'

const DAY_MS = 24 * 60 * 60 * 1000

const quote = (fields = {}) => priceSimulation({
  id: newId(),
  ownerId: 'seller',
  companyId: 'blue',
  customerName: 'Ana Reis',
  sellerNotes: null,
  vehicleDescription: 'Renault Clio',
  price: 20000,
  downPayment: 0,
  termMonths: 60,
  balloon: 0,
  customerType: 'private',
  productType: 'loan',
  addOnIds: [],
  selectedFinancierId: null,
  revision: 0,
  createdAt: new Date().toISOString(),
  updatedAt: new Date().toISOString(),
  ...fields,
}, todaysRates('blue'))

const edit = (id, change) => saveSimulation({ ...findSimulation(id), ...change })

const restart = async () => {
  useOutbox.setState(useOutbox.getInitialState())
  queryClient.removeQueries({ queryKey: ['simulation'] })
  await openOutbox('seller')
}

beforeEach(async () => {
  await signInForTest()
  await openOutbox('seller')
  await queryClient.fetchQuery(rateBookQuery('blue'))
})

afterEach(async () => {
  setConnected(true)
  await resetSession()
  resetFakeBackend()
  queryClient.clear()
})

test('saves made while answers are being lost are each applied once, in order', async () => {
  fakeBackend.lostAnswers.push('createSimulation', 'updateSimulation', 'updateSimulation')
  const { id } = await saveSimulation(quote())
  await edit(id, { selectedFinancierId: 'plain' })
  await edit(id, { selectedFinancierId: 'shared' })
  await restart()
  await Promise.all([sendUnsent(), sendUnsent(), whenSimulationSent(id)])

  expect(fakeBackend.simulations).toMatchObject([{ id, revision: 3, selectedFinancierId: 'shared', customerName: 'Ana Reis' }])
  expect(String(await AsyncStorage.getAllKeys())).not.toContain(id)
})

test('an edit after a restart does not erase the name that the phone forgot', async () => {
  const { id } = await saveSimulation(quote({ sellerNotes: 'Friday' }))
  setConnected(false)
  await edit(id, { selectedFinancierId: 'plain' })
  await restart()
  await edit(id, { selectedFinancierId: 'shared' })
  await expect(whenSimulationSent(id)).rejects.toMatchObject({ code: 'network' })
  setConnected(true)
  await whenSimulationSent(id)

  expect(fakeBackend.simulations).toMatchObject([{ customerName: 'Ana Reis', sellerNotes: 'Friday', selectedFinancierId: 'shared' }])
})

test('an edit from another device is not overwritten, and the refused work holds nothing else up', async () => {
  const { id } = await saveSimulation(quote())
  setConnected(false)
  await edit(id, { sellerNotes: 'From this phone' })
  await saveSimulation(quote({ vehicleDescription: 'Dacia Sandero' }))
  await api.updateSimulation(id, { sellerNotes: 'From the tablet', revision: 1, mutationId: newId() })
  setConnected(true)
  await sendUnsent()
  expect(findUnsent(id).refusal).toBe('staleRevision')

  await saveAsNewSimulation(findSimulation(id))
  expect(fakeBackend.simulations.map(({ sellerNotes }) => sellerNotes)).toEqual(['From the tablet', null, 'From this phone'])
  expect(useOutbox.getState().unsent).toEqual({})
})

test('nor is it overwritten when it reaches this phone in the middle of an edit', async () => {
  const saved = await saveSimulation(quote())
  const id = startQuote(saved, saved, todaysRates('blue'), { simulation: saved, rates: todaysRates('blue') })
  changeQuote(id, { termMonths: 48 })
  await saveQuote(id)

  await api.updateSimulation(id, { sellerNotes: 'From the tablet', revision: 2, mutationId: newId() })
  await queryClient.fetchQuery({ ...simulationQuery(id), staleTime: 0 })
  changeQuote(id, { termMonths: 36 })
  await expect(saveQuote(id)).rejects.toMatchObject({ code: 'staleRevision' })
  expect(fakeBackend.simulations).toMatchObject([{ sellerNotes: 'From the tablet', termMonths: 48 }])
})

test('a read that set out before a save does not undo it', async () => {
  const saved = await saveSimulation(quote())
  let answer
  const reading = queryClient.prefetchQuery({ ...simulationQuery(saved.id), queryFn: () => new Promise((resolve) => answer = resolve) })
  await edit(saved.id, { selectedFinancierId: 'plain' })
  answer(saved)
  await reading

  expect(await edit(saved.id, { sellerNotes: 'Friday' })).toMatchObject({ revision: 3, selectedFinancierId: 'plain' })
})

test('a copy that is refused in its turn still takes the place of the original', async () => {
  const { id } = await saveSimulation(quote())
  await api.deleteSimulation(id)
  await expect(edit(id, { sellerNotes: 'From this phone' })).rejects.toMatchObject({ code: 'notFound' })

  const copy = await saveAsNewSimulation({ ...findSimulation(id), quotedOn: '2020-01-01' })
  expect(Object.values(useOutbox.getState().unsent)).toMatchObject([{ refusal: 'quoteTooOld', simulation: { id: copy.id, sellerNotes: 'From this phone' } }])
})

test.each([
  ['given another selection', ({ id }) => edit(id, { selectedFinancierId: 'shared' })],
  ['left with no selection', ({ id }) => edit(id, { selectedFinancierId: null })],
  ['given another term', (simulation) => saveSimulation(quote({ ...simulation, termMonths: 48 }))],
  ['deleted', ({ id }) => deleteSimulation(id)],
])('a draft that waits offline keeps its offer when its simulation is %s', async (_name, change) => {
  setConnected(false)
  const simulation = await saveSimulation(quote({ selectedFinancierId: 'plain' }))
  const draftId = startDraft(simulation)
  giveConsent(draftId)
  editCustomer(draftId, { address: 'Rua Inventada 1' })
  await change(simulation)
  setConnected(true)
  await saveDraft(draftId)

  expect(fakeBackend.proposals).toMatchObject([{ offer: { financierId: 'plain', monthlyPayment: 386.66 }, customer: { address: 'Rua Inventada 1' } }])
})

test('a duplicate that waits offline is made even if its original is deleted meanwhile', async () => {
  const simulation = await saveSimulation(quote({ selectedFinancierId: 'plain' }))
  const original = await api.createProposal({ simulationId: simulation.id, customer: { consent: true, fullName: 'Ana Reis' } })
  setConnected(false)
  const draftId = startDuplicate(original, simulation)
  giveConsent(draftId)
  editCustomer(draftId, { address: 'Rua Inventada 1' })
  await api.deleteProposal(original.id)
  setConnected(true)
  await saveDraft(draftId)

  expect(fakeBackend.proposals).toMatchObject([{ id: draftId, customer: { fullName: 'Ana Reis', address: 'Rua Inventada 1' } }])
})

test('deleting works offline only for what the server cannot have', async () => {
  fakeBackend.lostAnswers.push('createSimulation')
  const maybeSent = await saveSimulation(quote())
  setConnected(false)
  fakeBackend.mode = 'offline'
  const neverSent = await saveSimulation(quote())
  await deleteSimulation(neverSent.id)
  await expect(deleteSimulation(maybeSent.id)).rejects.toMatchObject({ code: 'network' })

  fakeBackend.mode = 'online'
  setConnected(true)
  await deleteSimulation(maybeSent.id)
  await sendUnsent()
  expect(fakeBackend.simulations).toEqual([])
})

test('a damaged entry costs no other', async () => {
  setConnected(false)
  const kept = await saveSimulation(quote())
  await AsyncStorage.setItem('unsentSimulation:seller:damaged', '{"simulation":')
  await restart()
  expect(findUnsent(kept.id).simulation.offers).toEqual(kept.offers)
})

test('a phone whose clock is days ahead quotes on the server’s day', async () => {
  await resetSession()
  fakeBackend.now = () => Date.now() - 3 * DAY_MS
  await signInForTest()
  await queryClient.fetchQuery({ ...rateBookQuery('blue'), staleTime: 0 })

  expect(await saveSimulation(quote())).toMatchObject({ revision: 1 })
})
