import { act, screen } from '@testing-library/react-native'
import { navigationRef } from '@/services/navigationRef'
import { fakeBackend } from '../support/fakeApi'
import { renderApp } from '../support/renderApp'
import { offerOf, press, simulate, type } from '../support/simulate'

const goBack = () => act(async () => navigationRef.goBack())

test('a seller compares, chooses and saves, and the server arrives at the same figures', async () => {
  await renderApp()
  await simulate({ 'Price with VAT': '€ 20.000,00', 'Customer name (optional)': '  Ana Reis ' })
  expect(offerOf('Plain Credit').getByTestId('monthly-payment')).toHaveTextContent('€386.66')
  expect(screen.getByText('Term too long: up to 48 months')).toBeOnTheScreen()

  await press(/Extended warranty/, 'switch')
  await press('Plain Credit', 'radio')
  await press(/Seller’s notes/)
  await type('Notes', 'Call on Friday ')
  expect(screen.queryByText('€303.75')).toBeNull()
  await press(/^Commission/)
  expect(screen.getByText('€303.75')).toBeOnTheScreen()
  await press('Save')

  expect(await screen.findByRole('button', { name: 'Saved' })).toBeDisabled()
  expect(fakeBackend.simulations).toMatchObject([{ customerName: 'Ana Reis', sellerNotes: 'Call on Friday', price: 20000, selectedFinancierId: 'plain' }])
  expect(fakeBackend.simulations[0].offers[0]).toMatchObject({ monthlyPayment: 401.66, totalDue: 24099.6 })

  await press(/Extended warranty/, 'switch')
  await press('Save')
  await screen.findByRole('button', { name: 'Saved' })
  expect(fakeBackend.simulations).toMatchObject([{ revision: 2, addOnIds: [], customerName: 'Ana Reis' }])

  // A different car typed into the same form is another simulation.
  await goBack()
  await type('Vehicle', 'Dacia Sandero')
  await press('Compare offers')
  await press('Save')
  await screen.findByRole('button', { name: 'Saved' })
  expect(fakeBackend.simulations.map(({ vehicleDescription }) => vehicleDescription)).toEqual(['Renault Clio', 'Dacia Sandero'])
  await press('Home')
  expect(navigationRef.getCurrentRoute().name).toBe('Home')
})

test('the form checks each field as it is typed, and follows limits that hang on another', async () => {
  await renderApp()
  await press('New simulation')
  await press('Compare offers')
  expect(screen.getByText('Describe the vehicle.')).toBeOnTheScreen()
  expect(screen.getByText('Type the price.')).toBeOnTheScreen()

  await type('Vehicle', 'Renault Clio')
  await type('Down payment', '19.600')
  await type('Price with VAT', '20 000')
  expect(await screen.findByText('At most €19,500.', {}, { timeout: 5000 })).toBeOnTheScreen()
  await type('Price with VAT', '25000')
  expect(screen.queryByText('At most €19,500.')).toBeNull()

  await type('Term in months', '50')
  expect(await screen.findByText('In steps of 6 months.', {}, { timeout: 5000 })).toBeOnTheScreen()
  await press('48 months', 'radio')
  expect(screen.queryByText('In steps of 6 months.')).toBeNull()
  expect(screen.getByText(/^3 offers, from €126.82/)).toBeOnTheScreen()

  expect(screen.queryByLabelText('Residual value (optional)')).toBeNull()
  await press('Balloon loan', 'radio')
  await type('Residual value (optional)', '9000')
  await press('Compare offers')
  expect(screen.getByText('At most €5,400.')).toBeOnTheScreen()
  await press('Standard loan', 'radio')
  await press('Compare offers')
  expect(offerOf('Plain Credit').getByTestId('monthly-payment')).toHaveTextContent('€126.82')
})

test('going back to the form keeps the work, and leaving it unsaved asks first', async () => {
  await renderApp()
  await simulate()
  await press(/Extended warranty/, 'switch')
  await goBack()
  await press('72 months', 'radio')
  await press('Compare offers')
  expect(offerOf('Plain Credit').getByTestId('monthly-payment')).toHaveTextContent('€346.46')

  await press('Home')
  await press('Keep editing')
  expect(navigationRef.getCurrentRoute().name).toBe('Comparison')
  await press('Home')
  await press('Discard')
  expect(navigationRef.getCurrentRoute().name).toBe('Home')
  expect(fakeBackend.simulations).toEqual([])
})

test('after a save, a missing name joins the same simulation, and any other edit starts a second and leaves the notes on the first', async () => {
  const editAndSave = async (label, text) => {
    await goBack()
    await type(label, text)
    await press('Compare offers')
    await press('Save')
    await screen.findByRole('button', { name: 'Saved' })
  }
  await renderApp()
  await simulate()
  await press('Save')
  await editAndSave('Customer name (optional)', 'Ana Reis')
  await press(/Seller’s notes/)
  await type('Notes', 'Trades in a Polo')
  await editAndSave('Term in months', '48')
  await editAndSave('Customer name (optional)', 'Rui Lopes')

  expect(fakeBackend.simulations.map(({ customerName, termMonths, sellerNotes }) => [customerName, termMonths, sellerNotes]))
    .toEqual([['Ana Reis', 60, 'Trades in a Polo'], ['Ana Reis', 48, null], ['Rui Lopes', 48, null]])
})
