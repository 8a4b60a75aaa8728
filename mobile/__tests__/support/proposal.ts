import { act, screen, waitFor, within } from '@testing-library/react-native'
import { imaging } from './device/imaging'
import { fakeBackend } from './fakeApi'
import { press, simulate, type } from './simulate'

export const PDF = new Uint8Array(Buffer.from('%PDF-1.7\n1 0 obj\n<<>>\nendobj\n%%EOF\n'))

export const CUSTOMER = {
  'Full name': 'Maria Inventada',
  'Tax ID (NIF)': 'PT 123 456 789',
  'ID document number': 'P1234567',
  'Date of birth': '31011990',
  Address: 'Rua Inventada 1, Lisboa',
  'Monthly income': '1.500',
}

export const REQUIRED_ITEMS = ['ID card', 'Proof of address', 'Payslip', 'Bank statement']

export const whenSaved = () => waitFor(() => expect(screen.getByTestId('save-status')).toHaveTextContent('Saved'), { timeout: 10_000 })

/** From Home to the form of a new proposal on the 6% offer. `fields` go to the simulation. */
export const openProposal = async (fields = {}) => {
  await simulate(fields)
  await press(/Plain Credit/, 'radio')
  await press('Make proposal')
  await screen.findByTestId('proposal-form')
}

export const toggleConsent = () => press(/The customer consents/, 'switch')

/** Picks the files for a checklist item, by its title. */
export const addFiles = async (item: string, files = [{ name: `${item}.pdf`, bytes: PDF }]) => {
  imaging.picked = [...files]
  await press(`Files: ${item}`)
  await screen.findAllByText(files[0].name)
  await act(async () => {})
}

export const whenUploaded = (count: number) => waitFor(() => expect(within(screen.getByTestId('proposal-form')).getAllByText(/^Uploaded/)).toHaveLength(count), { timeout: 10_000 })

/** Gives consent, and enters the details and a file for each of `items`. Online it waits for the server to have them. */
export const fillProposal = async (items = REQUIRED_ITEMS) => {
  await toggleConsent()
  for (const [label, text] of Object.entries(CUSTOMER)) {
    await type(label, text)
  }
  await press('Employed', 'radio')
  for (const item of items) {
    await addFiles(item)
  }
  if (fakeBackend.mode === 'online') {
    await whenSaved()
    await (items.length > 0 && whenUploaded(items.length))
  }
}

export const submitProposal = async () => {
  await press('Submit')
  await screen.findByTestId('proposal-review')
  await press('Confirm and submit')
}
