import type { FileBytes } from '../api'
import type { PasswordChange } from '../auth'
import type { Page } from '../primitives'
import type { RateTable } from '../rateBook'
import type { Account, AccountChange, AccountGrant, AccountRole, AccountSearch, NewAccount } from './account'
import type { AuditEntry, AuditSearch } from './audit'
import type {
  AddOnChange, AddOnTerms, FinancierChange, ListedRateTable, ManagedAddOn, ManagedFinancier, NewFinancier,
  RateTableChange, RateTableEnd, RateTableQuery, RateTableSearch, RateTableTerms, RateTableVersion,
} from './catalogue'
import type { CompanyChange, Logo, ManagedCompany, NewCompany } from './company'
import type { DeskProposal, DeskRow, DeskSearch, StatusMove } from './desk'
import type {
  CustomerMatches, CustomerSearch, CustomerSelection, Erasure, GroupSettings, Retention, RetentionPreview, RetentionPreviewQuery,
} from './privacy'
import type { SheetExportOptions, SheetImportOptions, SheetPreviewOptions, SheetReport } from './rateSheet'
import type { Download } from './shared'

/**
 * All that the back office asks of the server. Every route is under `/back-office`, and all but sign-in need the
 * administrator's cookie. A create answers 201, a method with no result 204, and every method rejects with an `ApiError`.
 * A name or email that is taken gives `alreadyExists` with that field. Searches are POSTs, to keep names out of URLs.
 */
export interface BackOfficeApi {
  /** `POST /sign-in`. Sets the httpOnly cookie. */
  signIn: (credentials: { email: string, password: string }) => Promise<Account>
  /** `POST /sign-out` */
  signOut: () => Promise<void>
  /** `GET /me`. While `mustChangePassword` is true, only this, `/password` and `/sign-out` answer. */
  getAdministrator: () => Promise<Account>
  /** `POST /password`. Ends the other sessions. A wrong `currentPassword` is `invalidInput` on that field. */
  changePassword: (change: PasswordChange) => Promise<Account>

  /** `POST /users/search`, `POST /administrators/search`. By name. */
  searchAccounts: (role: AccountRole, search: AccountSearch) => Promise<Page<Account>>
  /** `POST /users`, `POST /administrators` */
  createAccount: (role: AccountRole, input: NewAccount) => Promise<AccountGrant>
  /** `PUT /users/{id}`, `PUT /administrators/{id}`. Deactivating oneself gives `statusForbids`. */
  updateAccount: (role: AccountRole, id: string, change: AccountChange) => Promise<Account>
  /** `POST /users/{id}/temporary-password`, and the same under `/administrators`. Ends the account's sessions. */
  setTemporaryPassword: (role: AccountRole, id: string) => Promise<AccountGrant>
  /** `DELETE /users/{id}/sessions`, and the same under `/administrators`. Revokes device credentials too. */
  endSessions: (role: AccountRole, id: string) => Promise<void>

  /** `GET /companies`. By name. */
  listCompanies: () => Promise<ManagedCompany[]>
  /** `POST /companies` */
  createCompany: (input: NewCompany) => Promise<ManagedCompany>
  /** `PUT /companies/{id}` */
  updateCompany: (id: string, change: CompanyChange) => Promise<ManagedCompany>
  /** `POST /logos`, multipart with `file`. Stores nothing: it gives the picture as a small PNG, to be saved with a company. */
  prepareLogo: (file: FileBytes) => Promise<Logo>

  /** `GET /financiers`. By name, the inactive ones too. */
  listFinanciers: () => Promise<ManagedFinancier[]>
  /** `POST /financiers` */
  createFinancier: (input: NewFinancier) => Promise<ManagedFinancier>
  /** `PUT /financiers/{id}` */
  updateFinancier: (id: string, change: FinancierChange) => Promise<ManagedFinancier>
  /** `POST /financiers/{id}/add-ons` */
  createAddOn: (financierId: string, input: AddOnTerms) => Promise<ManagedAddOn>
  /** `PUT /add-ons/{id}` */
  updateAddOn: (id: string, change: AddOnChange) => Promise<ManagedAddOn>
  /** `DELETE /add-ons/{id}`. Saved offers keep it. */
  removeAddOn: (id: string) => Promise<void>

  /** `GET /rate-tables?financierId=&productType=&period=`. The latest version of each, unpaged: overlaps and gaps need them all. */
  listRateTables: (query: RateTableQuery) => Promise<ListedRateTable[]>
  /** `POST /rate-tables/search`. Ended tables too, which pile up, so it is paged. The latest first day first. */
  searchRateTables: (search: RateTableSearch) => Promise<Page<RateTable>>
  /** `POST /rate-tables`. Ends the earlier tables whose bands it covers whole. One with the same identity gives `alreadyExists`. */
  createRateTable: (input: RateTableTerms) => Promise<RateTable>
  /** `PUT /rate-tables/{id}`. Writes a new version. The last days of the tables that it ends, or ended, follow. */
  updateRateTable: (id: string, change: RateTableChange) => Promise<RateTable>
  /** `POST /rate-tables/{id}/end`. Writes a new version. Withdrawing a table before it begins reopens those that it ended. */
  endRateTable: (id: string, end: RateTableEnd) => Promise<RateTable>
  /** `GET /rate-tables/{id}/versions`. Newest first. */
  listRateTableVersions: (id: string) => Promise<RateTableVersion[]>

  /** `POST /rate-sheets/preview`, multipart with `file`, a CSV or XLSX. Stores nothing; a bad sheet is a report with problems. */
  previewRateSheet: (file: FileBytes, options: SheetPreviewOptions) => Promise<SheetReport>
  /** `POST /rate-sheets/import`, the same. All or nothing: a sheet with problems gives `invalidInput`. */
  importRateSheet: (file: FileBytes, options: SheetImportOptions) => Promise<SheetReport>
  /** `GET /rate-sheets/export?format=&language=&financierId=&productType=&period=`. With no tables, it is an empty template. */
  exportRateSheet: (options: SheetExportOptions) => Promise<Download>

  /** `POST /proposals/search`. The latest submission first. */
  searchProposals: (search: DeskSearch) => Promise<Page<DeskRow>>
  /** `GET /proposals/{id}`. One that was never submitted is `notFound`. */
  getProposal: (id: string) => Promise<DeskProposal>
  /** `POST /proposals/{id}/status`. A move that `canMove` refuses gives `statusForbids`. */
  moveProposal: (id: string, move: StatusMove) => Promise<DeskProposal>
  /** `GET /documents/{id}/file`. Only of a proposal that the desk sees. */
  downloadDocument: (id: string) => Promise<Download>

  /** `POST /customers/search`. Drafts too, and with each proposal the simulation that it came from. Newest first, and mere mentions last. */
  searchCustomer: (search: CustomerSearch) => Promise<CustomerMatches>
  /** `POST /customers/export`. A ZIP of the records as JSON and their documents. */
  exportCustomer: (selection: CustomerSelection) => Promise<Download>
  /** `POST /customers/erase`. Removes the records, their history rows and their files. */
  eraseCustomer: (selection: CustomerSelection) => Promise<Erasure>

  /** `GET /settings` */
  getSettings: () => Promise<GroupSettings>
  /** `PUT /settings`. A new name or contact raises the privacy notice's version. */
  updateSettings: (settings: GroupSettings) => Promise<GroupSettings>
  /** `POST /retention/preview?upTo=`. Removes nothing. */
  previewRetention: (retention: Retention, query?: RetentionPreviewQuery) => Promise<RetentionPreview>

  /** `POST /audit/search`. Newest first. */
  searchAudit: (search: AuditSearch) => Promise<Page<AuditEntry>>
}
