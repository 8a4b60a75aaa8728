import type { AddOn, Company, Financier, RateTable, User } from '@credit/types'

// Everything here is invented.

export const FAKE_PASSWORD = 'an invented password'

const seller = (id: string, companyIds: string[], active = true): User & { password: string } => ({
  id,
  email: `${id}@demo.example`,
  name: `Demo ${id}`,
  companyIds,
  role: 'salesperson',
  active,
  mustChangePassword: false,
  password: FAKE_PASSWORD,
})

export const seedUsers = () => [
  seller('seller', ['blue', 'red']),
  seller('new-seller', ['blue']),
  seller('inactive', ['blue'], false),
]

const ONE_PIXEL = 'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8BQDwAEhQGAhKmMIQAAAABJRU5ErkJggg=='

export const seedCompanies = (): Company[] => [
  { id: 'blue', name: 'Blue Motors', logoUrl: ONE_PIXEL, primaryColor: '#0b4f9e', secondaryColor: '#1b8ac7', financierIds: ['plain', 'short', 'shared'] },
  { id: 'red', name: 'Red Autos', logoUrl: ONE_PIXEL, primaryColor: '#a31621', secondaryColor: '#e0591b', financierIds: ['shared', 'lease'] },
]

export const seedFinanciers = (): Financier[] => [
  { id: 'plain', name: 'Plain Credit', active: true },
  { id: 'short', name: 'Short Finance', active: true },
  { id: 'shared', name: 'Shared Bank', active: true },
  { id: 'lease', name: 'Lease House', active: true },
]

const WITH_CHARGES = { openingFee: 250, monthlyFee: 2.5, stampDutyPercent: 1.76, interestDutyPercent: 4, commissionPercent: 1.5 }

const table = (financierId: string, productType: RateTable['productType'], terms: Partial<RateTable>): RateTable => ({
  id: `${financierId}-${productType}`,
  financierId,
  productType,
  customerType: 'any',
  minTermMonths: 12,
  maxTermMonths: 120,
  minAmount: 500,
  maxAmount: 500_000,
  tanPercent: 6,
  openingFee: 0,
  monthlyFee: 0,
  stampDutyPercent: 0,
  maxFinancedPercent: 110,
  maxBalloonPercent: productType === 'loan' ? 0 : 40,
  validFrom: '2020-01-01',
  validTo: null,
  version: 1,
  ...terms,
})

export const seedRateTables = () => [
  table('plain', 'loan', { customerType: 'private', maxFinancedPercent: 100 }),
  table('short', 'loan', { ...WITH_CHARGES, tanPercent: 5.25, maxTermMonths: 48 }),
  table('shared', 'loan', { ...WITH_CHARGES, tanPercent: 7.5 }),
  table('shared', 'balloon', { ...WITH_CHARGES, tanPercent: 7.9 }),
  table('lease', 'loan', { ...WITH_CHARGES, tanPercent: 8.25 }),
  table('lease', 'leasing', { tanPercent: 4.9, openingFee: 300, maxTermMonths: 84 }),
]

export const seedAddOns = (): AddOn[] => [
  { id: 'warranty', financierId: 'plain', name: 'Extended warranty', pricing: 'monthlyFixed', value: 15 },
  { id: 'insurance', financierId: 'shared', name: 'Credit insurance', pricing: 'percentOfFinanced', value: 0.05 },
]
