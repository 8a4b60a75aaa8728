import { act, screen, waitFor, within } from '@testing-library/react-native'
import { api } from '@/services/api'
import { rateBookQuery } from '@/services/companies'
import { navigationRef } from '@/services/navigationRef'
import { queryClient } from '@/services/queryClient'
import { files } from '../support/device/fileSystem'
import { fakeBackend } from '../support/fakeApi'
import { addFiles, fillProposal, openProposal, submitProposal, toggleConsent, whenSaved, whenUploaded } from '../support/proposal'
import { goTo, renderApp, setOffline } from '../support/renderApp'
import { press, type } from '../support/simulate'

const stored = () => fakeBackend.proposals[0]
const routeNames = () => navigationRef.getRootState().routes.map(({ name }) => name)

beforeEach(() => renderApp({ email: 'new-seller@demo.example' }))

test('Acceptance check 7: Missing document', async () => {
  await openProposal()
  await fillProposal(['ID card', 'Proof of address', 'Bank statement'])
  await press('Submit')

  expect(screen.getByTestId('obstacles')).toHaveTextContent(/1 thing to fix before submittingPayslip$/)
  expect(within(screen.getByTestId('checklist-payslip')).getByText('This document is missing.')).toBeVisible()
  expect(screen.getByTestId('checklist-payslip')).toHaveStyle({ borderColor: '#d32f2f' })
  expect(screen.getByTestId('checklist-idCard')).not.toHaveStyle({ borderColor: '#d32f2f' })
  expect(screen.queryByTestId('proposal-review')).toBeNull()
  expect(fakeBackend.calls).not.toContain('submitProposal')

  await addFiles('Payslip')
  await whenUploaded(4)
  await submitProposal()
  await screen.findByTestId('proposal-detail')
  expect(stored()).toMatchObject({ status: 'submitted', customer: { taxId: '123456789', birthDate: '1990-01-31', monthlyIncome: 1500 } })
  expect(routeNames()).toEqual(['Home', 'ProposalDetail'])
  expect([...files.keys()]).toEqual([])
})

test('Acceptance check 8: Offline submission is blocked, and the work follows in order on reconnecting', async () => {
  await setOffline(true)
  await openProposal()
  await fillProposal()
  expect(screen.getByText(/Keep the app open/)).toBeVisible()
  expect(screen.getByTestId('save-status')).toHaveTextContent('Not saved')
  await press('Submit')
  expect(screen.getByText(/You are offline. A proposal can only be submitted/)).toBeVisible()
  expect(screen.queryByTestId('proposal-review')).toBeNull()

  await press('Back')
  expect(await screen.findByText('Leave before it is saved?')).toBeVisible()
  await press('Keep editing')

  fakeBackend.calls.length = 0
  await setOffline(false)
  await whenUploaded(4)
  expect(fakeBackend.calls.filter((call) => /^(create|register|upload|submit)/.test(call)))
    .toEqual(['createSimulation', 'createProposal', ...Array(4).fill('registerDocument'), ...Array(4).fill('uploadDocument')])
  expect(stored()).toMatchObject({ status: 'draft', customer: { fullName: 'Maria Inventada' } })
})

test('Acceptance check 11: Deleting a draft', async () => {
  await openProposal()
  await fillProposal(['ID card'])
  await press('Save draft')
  await screen.findByTestId('proposal-detail')
  await press('Back')
  await goTo('History')
  await screen.findByText(/Maria Inventada/)
  await press(/Maria Inventada/)
  await screen.findByTestId('proposal-detail')
  expect(Object.keys(fakeBackend.files)).toHaveLength(1)

  await press('Delete draft')
  await press('Delete')
  await waitFor(() => expect(routeNames()).toEqual(['Home', 'History']))
  await waitFor(() => expect(screen.queryByText(/Maria Inventada/)).toBeNull())
  expect(fakeBackend.proposals).toEqual([])
  expect(fakeBackend.files).toEqual({})
})

test('names every obstacle at once, and clears each as it is cured', async () => {
  await openProposal()
  await toggleConsent()
  await type('Tax ID (NIF)', '123456780')
  expect(await screen.findByText(/Not a valid tax ID/)).toBeVisible()
  await type('Date of birth', `01/01/${new Date().getFullYear() - 17}`)
  await type('Monthly income', '12,3456')
  await press('Submit')
  expect(screen.getByTestId('obstacles')).toHaveTextContent(/11 things/)
  expect(screen.getByText('Must be 18 or over.')).toBeVisible()
  expect(screen.getAllByText('Required.')).toHaveLength(4)

  await type('Tax ID (NIF)', '501442600')
  await type('Monthly income', '1 500')
  await press('Retired', 'radio')
  expect(screen.getByText(/organisation’s tax ID/)).toBeVisible()
  expect(screen.getByTestId('effort-rate')).toHaveTextContent('25.8%')
  expect(screen.getByTestId('obstacles')).toHaveTextContent(/8 things.*Pension statement/)
})

test('a date or an income that cannot be read is neither passed off as saved nor lost without a question', async () => {
  await openProposal()
  await toggleConsent()
  await type('Date of birth', '310190')
  await type('Monthly income', '12,3456')
  await press('Save draft')
  expect(await screen.findByText(/Type the day, month and year/)).toBeVisible()
  expect(screen.getByText('Use at most 2 decimals.')).toBeVisible()
  expect(screen.queryByText('Required.')).toBeNull()
  expect(screen.getByTestId('save-status')).toHaveTextContent('Not saved')

  await press('Back')
  expect(await screen.findByText(/A date or an amount cannot be read/)).toBeVisible()
  await press('Keep editing')
  await type('Date of birth', '31011990')
  await type('Monthly income', '1.500')
  expect(screen.queryByText(/month and year|2 decimals/)).toBeNull()
  await press('Save draft')
  await screen.findByTestId('proposal-detail')
  expect(stored().customer).toMatchObject({ birthDate: '1990-01-31', monthlyIncome: 1500 })
})

test('takes the name from the simulation only with consent, and erases all on withdrawal', async () => {
  await openProposal({ 'Customer name (optional)': 'Rui Fictício' })
  await whenSaved()
  expect(stored().customer.fullName).toBe('')
  await toggleConsent()
  expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Rui Fictício')
  await addFiles('ID card')
  await whenUploaded(1)

  await setOffline(true)
  await type('Address', 'Never sent')
  await toggleConsent()
  await press('Withdraw and erase')
  await toggleConsent()
  expect(screen.getByLabelText('Full name')).toHaveDisplayValue('')
  await setOffline(false)
  await whenSaved()
  expect(stored()).toMatchObject({ customer: { consent: true, fullName: '', address: '' }, documents: [] })
  expect(fakeBackend.files).toEqual({})
})

test('repeats a save whose answer was lost, without a second draft or a conflict', async () => {
  fakeBackend.lostAnswers.push('createProposal', 'updateProposal')
  await openProposal()
  await toggleConsent()
  await type('Full name', 'Maria')
  await waitFor(() => expect(fakeBackend.lostAnswers).toEqual([]), { timeout: 10_000 })
  await type('Full name', 'Maria Inventada')
  await whenSaved()
  expect(fakeBackend.proposals).toHaveLength(1)
  expect(stored()).toMatchObject({ revision: 3, customer: { fullName: 'Maria Inventada' } })
})

test.each([['Keep my changes', 'Typed here'], ['Use the other version', 'Typed there']])('shows an edit from a second device: %s', async (choice, fullName) => {
  await openProposal()
  await toggleConsent()
  await whenSaved()
  await act(() => api.updateProposal(stored().id, { revision: stored().revision, mutationId: crypto.randomUUID(), customer: { fullName: 'Typed there', address: 'Only there' } }))
  await type('Full name', 'Typed here')
  await screen.findByText('Changed on another device', {}, { timeout: 10_000 })
  expect(stored().customer.fullName).toBe('Typed there')

  await press('Compare versions')
  expect(screen.getByText('Typed there')).toBeVisible()
  await press(choice)
  await whenSaved()
  expect(stored().customer).toMatchObject({ fullName, address: 'Only there' })
  await waitFor(() => expect(screen.getByLabelText('Full name')).toHaveDisplayValue(fullName))
  expect(screen.getByLabelText('Address')).toHaveDisplayValue('Only there')
})

test('age is counted on the server\'s day, on a phone whose clock is behind', async () => {
  await openProposal()
  await act(async () => queryClient.setQueryData(rateBookQuery('blue').queryKey, (book) => ({ ...book, cachedAt: '2090-06-15T12:00:00.000Z' })))
  await toggleConsent()
  await type('Date of birth', '16/06/2072')
  await press('Submit')
  expect(screen.getByText('Must be 18 or over.')).toBeVisible()

  await type('Date of birth', '15/06/2072')
  await waitFor(() => expect(screen.getByTestId('obstacles')).not.toHaveTextContent(/Date of birth/))
  expect(screen.queryByText('Must be 18 or over.')).toBeNull()
})
