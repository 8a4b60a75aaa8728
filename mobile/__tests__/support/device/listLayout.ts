// What FlashList would measure on a phone, since nothing is laid out under Jest.
const SCREEN = { x: 0, y: 0, width: 390, height: 800 }

module.exports = {
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => SCREEN,
  measureFirstChildLayout: () => SCREEN,
  measureItemLayout: () => ({ ...SCREEN, height: 114 }),
}
