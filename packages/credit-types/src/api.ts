import type { DeviceGrant, PasswordChange, SessionGrant, SignInInput, User } from './auth'
import type { Company, PrivacyNotice } from './company'
import type { DocumentKind, PendingDocument, ProposalDocument } from './document'
import type { ApiError } from './errors'
import type { HistoryRow, HistorySearch, HomeSummary } from './history'
import type { Page } from './primitives'
import type { NewProposal, Proposal, ProposalChange, ProposalQuery, Submission } from './proposal'
import type { PublishedRateBook } from './rateBook'
import type { NewSimulation, Simulation, SimulationChange, SimulationQuery } from './simulation'

/** How an `Api` reaches the session, which it does not own. */
export interface SessionLink {
  /** A token that is good for the next call, renewed first if need be. A rejection fails that call. */
  getAccessToken: () => Promise<string>
  /** Told of a 401 or 403 on a call that carried `accessToken`. Sign-in and refresh only reject. */
  onRefused: (error: ApiError, accessToken: string) => void
}

/** The part of a `Blob` that an upload needs. */
export interface FileBytes {
  size: number
  arrayBuffer: () => Promise<ArrayBuffer>
}

export interface DocumentUpload {
  id?: string
  kind: DocumentKind
  fileName: string
  mimeType: string
  /** A file's URI on a phone, a `Blob` anywhere else. */
  content: string | FileBytes
}

export interface TransferOptions {
  /** From 0 to 1. */
  onProgress?: (fraction: number) => void
  /** Called once with the function that stops the transfer, which then rejects as `network`. */
  onStart?: (cancel: () => void) => void
}

/** All that the phone app asks of the server. Every method rejects with an `ApiError`. */
export interface Api {
  /** `POST /auth/sign-in` */
  signIn: (input: SignInInput) => Promise<SessionGrant>
  /** `POST /auth/refresh` */
  refresh: (refreshToken: string) => Promise<SessionGrant>
  /** `POST /auth/sign-out`. It takes its token, since the app has already forgotten the session. */
  signOut: (accessToken: string) => Promise<void>
  /** `GET /auth/me` */
  getUser: () => Promise<User>
  /** `POST /auth/password`. Ends every session and device credential of the seller, and starts a new session. */
  changePassword: (change: PasswordChange) => Promise<SessionGrant>
  /** `POST /auth/device-credential`. Replaces the one that this session holds. */
  createDeviceCredential: () => Promise<DeviceGrant>
  /** `DELETE /auth/device-credential` */
  revokeDeviceCredential: () => Promise<void>

  /** `GET /companies` */
  getCompanies: () => Promise<Company[]>
  /** `GET /rate-tables?companyId=` */
  getRateBook: (companyId: string) => Promise<PublishedRateBook>
  /** `GET /privacy-notice` */
  getPrivacyNotice: () => Promise<PrivacyNotice>

  /** `GET /simulations?companyId=&cursor=` */
  listSimulations: (query: SimulationQuery) => Promise<Page<Simulation>>
  /** `POST /simulations` */
  createSimulation: (input: NewSimulation) => Promise<Simulation>
  /** `GET /simulations/{id}` */
  getSimulation: (id: string) => Promise<Simulation>
  /** `PUT /simulations/{id}` */
  updateSimulation: (id: string, change: SimulationChange) => Promise<Simulation>
  /** `DELETE /simulations/{id}`. Its proposals stay. Like every delete here, it resolves if the record is already gone. */
  deleteSimulation: (id: string) => Promise<void>

  /** `GET /proposals?companyId=&simulationId=&cursor=` */
  listProposals: (query: ProposalQuery) => Promise<Page<Proposal>>
  /** `POST /proposals` */
  createProposal: (input: NewProposal) => Promise<Proposal>
  /** `GET /proposals/{id}` */
  getProposal: (id: string) => Promise<Proposal>
  /** `PUT /proposals/{id}` */
  updateProposal: (id: string, change: ProposalChange) => Promise<Proposal>
  /** `DELETE /proposals/{id}` */
  deleteProposal: (id: string) => Promise<void>
  /** `POST /proposals/{id}/submit`. On a proposal that is already submitted, under review or decided, it changes nothing. */
  submitProposal: (id: string, submission?: Submission) => Promise<Proposal>
  /** `POST /proposals/{id}/cancel`. On a proposal that is already `cancelled`, it changes nothing. */
  cancelProposal: (id: string) => Promise<Proposal>

  /** `PUT /proposals/{id}/documents/{documentId}`. Sent again, it returns the document as it stands. */
  registerDocument: (proposalId: string, documentId: string, document: PendingDocument) => Promise<ProposalDocument>
  /** `POST /proposals/{id}/documents`. One attempt, which fails after 15 s without progress. */
  uploadDocument: (proposalId: string, upload: DocumentUpload, options?: TransferOptions) => Promise<ProposalDocument>
  /** `GET /documents/{id}/file` */
  downloadDocument: (id: string) => Promise<ArrayBuffer>
  /** `DELETE /documents/{id}` */
  deleteDocument: (id: string) => Promise<void>

  /** `POST /history/search` */
  searchHistory: (search: HistorySearch) => Promise<Page<HistoryRow>>
  /** `GET /home?companyId=` */
  getHomeSummary: (companyId: string) => Promise<HomeSummary>
}
