import { readFileSync } from 'node:fs'
import { maxHeaderSize } from 'node:http'
import { join } from 'node:path'
import { MAX_PRICE, MAX_TERM_MONTHS, MIN_CREDIT, MIN_PRICE, MIN_TERM_MONTHS, TERM_STEP_MONTHS } from '@credit/engine'
import { MAX_PASSWORD_BYTES, MIN_PASSWORD_LENGTH } from '@credit/rules'
import * as types from '@credit/types'
import * as backOffice from '@credit/types/back-office'
import { z } from 'zod'
import { ROUTES } from '../../src/routes'
import { BODY_LIMIT_BYTES } from '../../src/routes/mountRoutes'
import { GUESS_LIMITS } from '../../src/services/access/guessing'

const KB = 1024
const MB = 1024 * KB

const PAGE = readFileSync(join(__dirname, '../../../docs/limits.md'), 'utf8')

const figuresIn = (text: string) => text.match(/\d+(,\d{3})*/g).map((figure) => Number(figure.replaceAll(',', '')))
const stated = (subject: string) => figuresIn(PAGE.split(`\n| ${subject} | `)[1].split('|')[0])

const fieldsOf = (schema) => z.toJSONSchema(schema, { io: 'input' }).properties
const maxima = (schema, ...names: string[]) => names.map((name) => fieldsOf(schema)[name]).map((field) => field.maxLength ?? field.maxItems ?? field.maximum)
const guesses = ({ failures, seconds }) => [failures, seconds / 60]

test.each(Object.entries({
  'Address and headers': [maxHeaderSize / KB],
  'JSON body': [...new Set(ROUTES.map(({ bodyLimit = BODY_LIMIT_BYTES }) => bodyLimit / KB))],
  'Page of a list': [types.PAGE_SIZE],
  'Id, cursor': maxima(types.historySearchSchema, 'companyId', 'cursor'),
  'Wrong passwords for one account, from one address or phone': guesses(GUESS_LIMITS.source),
  'Wrong passwords for one account, from all unfamiliar addresses': guesses(GUESS_LIMITS.account),
  'Wrong passwords from one address': guesses(GUESS_LIMITS.address),
  Email: maxima(backOffice.newAccountSchema, 'email'),
  Password: [MIN_PASSWORD_LENGTH, MAX_PASSWORD_BYTES],
  'Companies of a seller': maxima(backOffice.newAccountSchema, 'companyIds'),
  Session: [types.SESSION_SECONDS / 3600],
  'Device credential': [types.DEVICE_CREDENTIAL_SECONDS / 86_400],
  Price: [MIN_PRICE, MAX_PRICE, MIN_CREDIT],
  Term: [MIN_TERM_MONTHS, MAX_TERM_MONTHS, TERM_STEP_MONTHS],
  'Any name, vehicle or search text': [types.MAX_NAME_LENGTH],
  'Seller\'s notes': [types.MAX_NOTES_LENGTH],
  'Add-ons chosen': maxima(types.newSimulationSchema, 'addOnIds'),
  'Age of a quote when it is saved': [types.MAX_QUOTE_AGE_DAYS],
  'Tax ID, ID number': [types.MAX_IDENTIFIER_LENGTH],
  'Customer\'s address': [types.MAX_ADDRESS_LENGTH],
  'Income, and any other amount': [types.MAX_EUROS],
  Document: [types.MAX_DOCUMENT_BYTES / MB],
  'Documents in a proposal': [types.MAX_DOCUMENTS],
  Photograph: [types.MAX_IMAGE_EDGE],
  'File name': [types.MAX_FILE_NAME_LENGTH],
  'Note on a status': [backOffice.MAX_STATUS_NOTE_LENGTH],
  'Financiers of a company': maxima(backOffice.newCompanySchema, 'financierIds'),
  'Logo file': [backOffice.MAX_LOGO_BYTES / MB],
  'Logo as it is kept': [backOffice.MAX_LOGO_URL_LENGTH],
  'Table\'s rates': maxima(types.rateTableSchema, 'tanPercent', 'stampDutyPercent', 'interestDutyPercent', 'commissionPercent'),
  'Table\'s fees and shares': maxima(types.rateTableSchema, 'openingFee', 'monthlyFee', 'maxFinancedPercent', 'maxBalloonPercent'),
  'Add-on\'s price': Object.values(backOffice.ADD_ON_VALUE_SCHEMAS).map(({ maxValue }) => maxValue),
  'Rate sheet file': [backOffice.MAX_SHEET_BYTES / MB],
  'Rate sheet rows': [backOffice.MAX_SHEET_ROWS],
  'Problems listed for a sheet': [backOffice.MAX_LISTED_SHEET_PROBLEMS],
  'Records in a customer search, export or erasure': [backOffice.MAX_CUSTOMER_RECORDS],
  'Privacy contact': maxima(backOffice.groupSettingsSchema, 'privacyContact'),
}))('the manual states the limit that the code has: %s', (subject, figures) => {
  expect(stated(subject).slice(0, figures.length)).toEqual(figures)
})
