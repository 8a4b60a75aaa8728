import { act, screen, waitFor } from '@testing-library/react-native'
import { files } from '../support/device/fileSystem'
import { phone } from '../support/device/phone'
import { printToFileAsync, shareSheet } from '../support/device/printing'
import { fakeBackend } from '../support/fakeApi'
import { fillProposal, openProposal, submitProposal } from '../support/proposal'
import { renderApp, setOffline } from '../support/renderApp'
import { press, simulate } from '../support/simulate'

const share = async () => {
  await waitFor(() => expect(screen.getByRole('button', { name: 'Share' })).toBeEnabled())
  await press('Share')
  await waitFor(() => expect(shareSheet.close).toBeDefined())
  return Buffer.from(files.get(shareSheet.uri)).toString()
}

afterEach(() => act(async () => shareSheet.close?.()))

test('a simulation is shared offline as A4, under a name with no customer in it, and its file goes with the screen', async () => {
  await renderApp()
  await setOffline(true)
  await simulate({ 'Customer name (optional)': 'Maria Inventada' })
  printToFileAsync.mockRejectedValueOnce(new Error('No space left'))
  await press('Share PDF')
  await screen.findByText('This could not be loaded')
  await press('Try again')

  const page = await share()
  expect(printToFileAsync).toHaveBeenLastCalledWith(expect.objectContaining({ width: 595, height: 842 }))
  expect(shareSheet.uri).toMatch(/\/finance-simulation-\d{4}-\d\d-\d\d\.pdf$/)
  expect(page).toContain('€386.66')
  expect(page).not.toMatch(/Maria|https?:/)

  await act(async () => shareSheet.close())
  await press('Back')
  await waitFor(() => expect([...files.keys()]).toEqual([]))
})

test('Acceptance check 10: Proposal PDF', async () => {
  await renderApp()
  await openProposal()
  await fillProposal()
  await submitProposal()
  await screen.findByTestId('proposal-detail')
  await press('Share PDF')

  const page = await share()
  const [{ name, primaryColor, logoUrl }] = fakeBackend.companies
  expect(shareSheet.options).toMatchObject({ mimeType: 'application/pdf' })
  for (const expected of [name, primaryColor, logoUrl, 'Maria Inventada', '••••••789', 'Submitted', '€386.66']) {
    expect(page).toContain(expected)
  }
  expect(page).not.toMatch(/123 ?456|1990|Rua Inventada|1,500/)
  expect(phone.captureBlocked).toBe(true)
})
