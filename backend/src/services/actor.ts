import type { AccountRole } from '@credit/types/back-office'

/** Who a service acts for. */
export interface Actor {
  id: string
  role: AccountRole
  email: string
  name: string
  /** The network address of the request, if there is one. */
  address: string | null
}

export interface Seller extends Actor {
  companyIds: string[]
}

/** The part of a filter that keeps a seller to their own records, in the companies that they still have. */
export const ownedBy = (seller: Seller) => ({ ownerId: seller.id, companyId: { $in: seller.companyIds } })

/** The seller or administrator behind a request, as they stand now. */
export interface SignedIn extends Seller {
  mustChangePassword: boolean
  sessionId: string
  signedInAt: Date
  device: string
}
