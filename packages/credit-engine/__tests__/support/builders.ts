export const TODAY = '2027-03-15'

export const makeDeal = (fields = {}) => ({
  price: 20000, downPayment: 0, termMonths: 60, balloon: 0, customerType: 'private', productType: 'loan', ...fields,
})

/** TAN 6%, no fees, and limits that take any loan. */
export const makeTable = (fields = {}) => ({
  id: 'table',
  financierId: 'bank',
  productType: 'loan',
  customerType: 'any',
  minTermMonths: 12,
  maxTermMonths: 120,
  minAmount: 0,
  maxAmount: 1_000_000,
  tanPercent: 6,
  openingFee: 0,
  monthlyFee: 0,
  stampDutyPercent: 0,
  maxFinancedPercent: 200,
  maxBalloonPercent: 100,
  validFrom: '2027-01-01',
  validTo: null,
  version: 1,
  ...fields,
})

export const makeAddOn = (fields = {}) => ({
  id: 'cover', financierId: 'bank', name: 'Cover', pricing: 'monthlyFixed', value: 15, ...fields,
})

/** A book with an active financier for each one that its tables name. */
export const makeBook = (tables, addOns = []) => {
  const rateTables = tables.map((fields, index) => makeTable({ id: `table-${index}`, ...fields }))
  const financiers = [...new Set(rateTables.map((table) => table.financierId))].map((id) => ({ id, name: id, active: true }))
  return { financiers, rateTables, addOns: addOns.map(makeAddOn) }
}

/** The arguments of `priceOffer` for one flat case, as the fixtures write it. */
export const toPriceArguments = ({ price, downPayment, termMonths, balloon, addOns, expected, ...rates }) => [
  makeDeal({ price, downPayment, termMonths, balloon, productType: 'balloon' }),
  makeTable({ ...rates, productType: 'balloon' }),
  addOns.map((addOn, index) => makeAddOn({ ...addOn, id: `add-on-${index}` })),
]
