import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native'
import { focusManager } from '@tanstack/react-query'
import { Linking, Platform } from 'react-native'
import { unlock } from '@/services/session/lock'
import { useSessionStore } from '@/services/session/sessionStore'
import { files } from '../support/device/fileSystem'
import { imaging } from '../support/device/imaging'
import { phone } from '../support/device/phone'
import { decideFakeProposal, fakeBackend, publishFakeRates } from '../support/fakeApi'
import { addFiles, fillProposal, openProposal, PDF, submitProposal, toggleConsent, whenSaved, whenUploaded } from '../support/proposal'
import { renderApp, setOffline } from '../support/renderApp'
import { press, type } from '../support/simulate'

const stored = (index = 0) => fakeBackend.proposals[index]

const raiseRates = (tanPercent: number) => publishFakeRates((book) => {
  const table = book.rateTables.find(({ id }) => id === 'plain-loan')
  Object.assign(table, { tanPercent, version: table.version + 1 })
})

beforeEach(async () => {
  await renderApp({ email: 'new-seller@demo.example' })
  await openProposal()
})

test('an out-of-date quote, a rejection, and its cure by a duplicate', async () => {
  await fillProposal()
  raiseRates(7)
  await submitProposal()
  expect(await screen.findByTestId('offer-difference')).toHaveTextContent(/€386\.66€396\.02/)
  await press('Use today’s rates')
  await waitFor(() => expect(stored()).toMatchObject({ status: 'draft', offer: { monthlyPayment: 396.02 } }))
  expect(fakeBackend.simulations).toMatchObject([{ id: stored().simulationId, rateBookVersion: 1 }])

  raiseRates(8)
  await press('Confirm and submit')
  await screen.findByTestId('offer-difference')
  await press('Submit as quoted')
  await screen.findByTestId('proposal-detail')
  expect(stored()).toMatchObject({ status: 'submitted', quoteOutOfDate: true, offer: { monthlyPayment: 396.02 } })
  expect(screen.queryByRole('button', { name: /draft/ })).toBeNull()
  expect(phone.captureBlocked).toBe(true)

  decideFakeProposal(stored().id, 'underReview')
  decideFakeProposal(stored().id, 'rejected', 'Effort rate too high')
  await act(async () => [false, true].forEach((focused) => focusManager.setFocused(focused)))
  await waitFor(() => expect(screen.getByTestId('timeline')).toHaveTextContent(/Rejected.*Effort rate too high.*Under review.*Submitted.*Draft/))
  expect(screen.queryByRole('button', { name: 'Cancel proposal' })).toBeNull()

  await press('Duplicate and try again')
  await type('Term in months', '84')
  await press('Compare offers')
  await press(/Shared Bank/, 'radio')
  await press('Duplicate proposal')
  await screen.findByText(/files of the original proposal/)
  expect(fakeBackend.proposals).toHaveLength(1)
  await toggleConsent()
  await whenUploaded(4)
  expect(stored(1)).toMatchObject({ deal: { termMonths: 84 }, offer: { financierId: 'shared' }, customer: { fullName: 'Maria Inventada' } })

  await submitProposal()
  await screen.findByTestId('proposal-detail')
  await press('Cancel proposal')
  await press('Cancel proposal', 'button', within(screen.getByLabelText('Cancel this proposal?')))
  await waitFor(() => expect(screen.getByTestId('timeline')).toHaveTextContent(/Cancelled/))
  expect(fakeBackend.proposals.map(({ status }) => status)).toEqual(['rejected', 'cancelled'])
  await press('Back')
  // Android blocks the whole session, to keep it out of the app switcher.
  expect(phone.captureBlocked).toBe(Platform.OS === 'android')
})

test('changing the deal keeps the details and files, and Home leads back to unsent work', async () => {
  await fillProposal(['Payslip'])
  await press('Change the deal or offer')
  await press('Company', 'radio')
  await press('Compare offers')
  await press(/Shared Bank/, 'radio')
  await press('Use this offer')
  expect(await screen.findByLabelText('Company name')).toHaveDisplayValue('Maria Inventada')
  expect(screen.getByTestId('checklist-payslip')).toHaveTextContent(/Annual accounts \(IES\).*Payslip\.pdf/)
  await whenSaved()
  expect(fakeBackend.proposals).toMatchObject([{ deal: { customerType: 'company' }, offer: { financierId: 'shared' } }])

  await press('Save draft')
  await screen.findByTestId('proposal-detail')
  await press('Edit draft')
  await setOffline(true)
  await type('Representative’s name', 'Rui Fictício')
  await press('Back')
  await screen.findByText('Leave before it is saved?')
  await press('Leave')
  await press('Back')
  await press('Open the proposal')
  expect(screen.getByLabelText('Representative’s name')).toHaveDisplayValue('Rui Fictício')
  await setOffline(false)
  await whenSaved()
  expect(stored().customer.representativeName).toBe('Rui Fictício')
})

test('a changed simulation takes over a customer’s draft only when the seller says so', async () => {
  const proposeAgain = async (financier) => {
    await whenSaved()
    await press('Back')
    await (financier && press(financier, 'radio'))
    await press('Make proposal')
  }
  await toggleConsent()
  await type('Full name', 'Alice Inventada')
  await proposeAgain()
  expect(await screen.findByLabelText('Full name')).toHaveDisplayValue('Alice Inventada')

  await proposeAgain('Shared Bank')
  await screen.findByText('Alice Inventada · Renault Clio · €386.66/month')
  await press('Put this offer on it')
  await proposeAgain('Plain Credit')
  await screen.findByText('This simulation already has a draft')
  await press('Start another proposal')
  await whenSaved()
  expect(fakeBackend.proposals.map(({ customer, offer }) => [customer.fullName, offer.financierId])).toEqual([['Alice Inventada', 'shared'], ['', 'plain']])
})

test('the camera, its refusal, and a PDF with a password', async () => {
  await toggleConsent()
  await press('Camera: ID card')
  await act(async () => useSessionStore.setState({ status: 'locked' }))
  expect(screen.queryByTestId('camera', { includeHiddenElements: true })).toBeNull()
  await act(async () => unlock())
  for (const next of ['Retake', 'Another page', 'Use photo']) {
    await press('Take photo')
    await press(next)
  }
  await whenUploaded(2)
  expect(stored().documents.map(({ fileName }) => fileName)).toEqual(['ID card 1.jpg', 'ID card 2.jpg'])
  expect(screen.getAllByTestId('thumbnail', { includeHiddenElements: true }).map(({ props }) => props.cachePolicy)).toEqual(['none', 'none'])

  imaging.cameraAllowed = false
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue()
  await press('Camera: Payslip')
  await press('Open settings')
  expect(openSettings).toHaveBeenCalled()
  imaging.picked = [{ name: 'recibo.pdf', bytes: PDF }]
  await press('Choose files')
  await whenUploaded(3)
  imaging.cameraAllowed = true

  await addFiles('Bank statement')
  await whenUploaded(4)
  await press(/^Bank statement\.pdf/)
  const locked = () => act(async () => fireEvent(screen.UNSAFE_getByType('Pdf'), 'error', new Error('Password required or incorrect password.')))
  await locked()
  await type('The PDF’s password', 'wrong')
  await press('Open')
  await locked()
  expect(screen.getByText('That password does not open it.')).toBeVisible()
  await type('The PDF’s password', '123456789')
  await press('Open')
  expect(screen.UNSAFE_getByType('Pdf').props.password).toBe('123456789')
  expect(files.size).toBe(1)
  await press('Back')
  await waitFor(() => expect(files.size).toBe(0))
})
