import type { CustomerType, ErrorCode, ProductType, TypedProblem } from '@credit/types'
import type { TextKey } from './i18n'

export const PRODUCT_KEYS: Record<ProductType, TextKey> = {
  loan: 'PRODUCT_LOAN',
  balloon: 'PRODUCT_BALLOON',
  leasing: 'PRODUCT_LEASING',
}

export const CUSTOMER_TYPE_KEYS: Record<CustomerType, TextKey> = {
  private: 'CUSTOMER_TYPE_PRIVATE',
  company: 'CUSTOMER_TYPE_COMPANY',
}

/** Why a typed amount or date could not be read. */
export const TYPED_PROBLEM_KEYS: Record<TypedProblem, TextKey> = {
  empty: 'TYPED_EMPTY',
  negative: 'TYPED_NEGATIVE',
  notANumber: 'TYPED_NOT_A_NUMBER',
  misplacedSeparator: 'TYPED_MISPLACED_SEPARATOR',
  tooManyDecimals: 'TYPED_TOO_MANY_DECIMALS',
  tooLarge: 'TYPED_TOO_LARGE',
  notADate: 'TYPED_NOT_A_DATE',
  shortYear: 'TYPED_SHORT_YEAR',
  noSuchDay: 'TYPED_NO_SUCH_DAY',
}

export const ERROR_KEYS: Record<ErrorCode, TextKey> = {
  network: 'ERROR_NETWORK',
  timeout: 'ERROR_TIMEOUT',
  invalidInput: 'ERROR_INVALID_INPUT',
  httpsRequired: 'ERROR_HTTPS_REQUIRED',
  wrongCredentials: 'ERROR_WRONG_CREDENTIALS',
  notSignedIn: 'ERROR_SESSION_ENDED',
  sessionEnded: 'ERROR_SESSION_ENDED',
  accountDeactivated: 'ERROR_ACCOUNT_DEACTIVATED',
  crossSiteRequest: 'ERROR_UNEXPECTED',
  notFound: 'ERROR_NOT_FOUND',
  staleRevision: 'ERROR_STALE_REVISION',
  alreadyExists: 'ERROR_ALREADY_EXISTS',
  statusForbids: 'ERROR_STATUS_FORBIDS',
  quoteOutOfDate: 'ERROR_QUOTE_OUT_OF_DATE',
  tooLarge: 'ERROR_TOO_LARGE',
  fileTooLarge: 'ERROR_FILE_TOO_LARGE',
  fileTypeRefused: 'ERROR_FILE_TYPE_REFUSED',
  fileEmpty: 'ERROR_FILE_EMPTY',
  fileCutOff: 'ERROR_FILE_CUT_OFF',
  tooManyDocuments: 'ERROR_TOO_MANY_DOCUMENTS',
  quoteTooOld: 'ERROR_QUOTE_TOO_OLD',
  noOfferSelected: 'ERROR_NO_OFFER_SELECTED',
  consentRequired: 'ERROR_CONSENT_REQUIRED',
  proposalIncomplete: 'ERROR_PROPOSAL_INCOMPLETE',
  passwordChangeRequired: 'ERROR_PASSWORD_CHANGE_REQUIRED',
  tooManyRequests: 'ERROR_TOO_MANY_REQUESTS',
  internal: 'ERROR_UNEXPECTED',
  unavailable: 'ERROR_UNAVAILABLE',
}
