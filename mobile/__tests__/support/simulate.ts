import { act, fireEvent, screen, within } from '@testing-library/react-native'

/** It does not wait for the handler, which may itself be waiting for an answer to a question. */
export const press = (name: string | RegExp, role = 'button', scope = screen) => act(async () => {
  fireEvent.press(scope.getByRole(role, { name }))
})

export const type = (label: string, text: string) => act(async () => fireEvent.changeText(screen.getByLabelText(label), text))

export const offerOf = (financier: string) => within(screen.getAllByTestId('offer').find((card) => within(card).queryByText(financier)))

/** From Home, in English, to the comparison of a €20,000 car over 60 months. `fields` adds to that, by label. */
export const simulate = async (fields: Record<string, string> = {}) => {
  await press('New simulation')
  await screen.findByLabelText('Vehicle')
  for (const [label, text] of Object.entries({ Vehicle: 'Renault Clio', 'Price with VAT': '20000', ...fields })) {
    await type(label, text)
  }
  await press('Compare offers')
  await screen.findByTestId('comparison')
}
