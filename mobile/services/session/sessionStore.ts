import type { User } from '@credit/types'
import { create } from 'zustand'
import { NO_QUICK_ACCESS, type QuickAccess } from './vault'

/** Why the seller is looking at the sign-in screen, when they did not ask to. */
export type SignInNotice = 'sessionEnded' | 'accountDeactivated' | 'storageUnreadable'

export interface SessionState {
  status: 'starting' | 'signedOut' | 'locked' | 'active'
  user: User | null
  /** The 12 hours are over, so unlocking has to sign in again. */
  expired: boolean
  /** The seller has got in since launch, so there may be work under the lock. */
  opened: boolean
  notice: SignInNotice | null
  quickAccess: QuickAccess
}

export const NO_SESSION: SessionState = {
  status: 'signedOut',
  user: null,
  expired: false,
  opened: false,
  notice: null,
  quickAccess: NO_QUICK_ACCESS,
}

/** What screens may know of the session. Tokens are not in it. */
export const useSessionStore = create<SessionState>(() => ({ ...NO_SESSION, status: 'starting' }))
