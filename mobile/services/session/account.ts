import { ApiError, type PasswordChange, type SessionGrant } from '@credit/types'
import { IS_SERVER_ALLOWED } from '@/config/env'
import { api } from '@/services/api'
import { type Moment, now, secondsLeft } from './clock'
import { forgetDeviceCredential, tryUpdateQuickAccess } from './quickAccess'
import { endRefusedSession, endSession, whenWiped, wipeDevice } from './sessionEnd'
import { whileReplacingSession } from './sessionLink'
import { useSessionStore } from './sessionStore'
import { freshAccessToken, heldTokens, startTokens, type Tokens } from './tokens'
import { NO_QUICK_ACCESS, readDeviceId, readOwner, readQuickAccess, writeOwner } from './vault'

const openSession = async (grant: SessionGrant, askedAt: Moment) => {
  const stored = startTokens(grant, askedAt)
  useSessionStore.setState({ status: 'active', user: grant.user, expired: false, opened: true, notice: null })
  await stored
}

/** Clears out another seller's data, and gives this one's quick access if the phone still has it. */
const claimDevice = async (userId: string) => {
  await whenWiped()
  const owner = await readOwner().catch(() => null)
  if (owner !== null && owner !== userId) {
    await wipeDevice({ userId: owner, discardWork: false })
  }
  await Promise.allSettled([writeOwner(userId)])
  return owner === userId ? readQuickAccess(userId).catch(() => NO_QUICK_ACCESS) : NO_QUICK_ACCESS
}

const notePasswordTyped = async () => {
  const { biometrics } = useSessionStore.getState().quickAccess
  await tryUpdateQuickAccess({ wrongPins: 0 })
  if (biometrics && secondsLeft(biometrics) <= 0) {
    await forgetDeviceCredential()
  }
}

const signInByPassword = async (password: string, email = useSessionStore.getState().user?.email ?? '') =>
  api.signIn({ email, password, deviceId: await readDeviceId() })

/** Signs in from the sign-in screen. Rejects with the server's `ApiError`. */
export const signIn = async (email: string, password: string) => {
  if (!IS_SERVER_ALLOWED) {
    throw new ApiError('httpsRequired', 'The server address must start with https://')
  }
  const askedAt = now()
  const grant = await signInByPassword(password, email)
  useSessionStore.setState({ quickAccess: await claimDevice(grant.user.id) })
  await openSession(grant, askedAt)
  await notePasswordTyped()
}

/** Starts a new session for the seller who is already here, and so unlocks. A mistyped password is no refusal. */
export const signInAgain = (proof: { password: string } | { deviceCredential: string }) => whileReplacingSession(async () => {
  const replaced = heldTokens()
  const byPassword = 'password' in proof
  const askedAt = now()
  try {
    const grant = await (byPassword ? signInByPassword(proof.password) : api.signIn(proof))
    if (replaced === heldTokens()) {
      await openSession(grant, askedAt)
      await (byPassword && notePasswordTyped())
    }
  } catch (error) {
    if (error instanceof ApiError && error.isRefusal && !(byPassword && error.code === 'wrongCredentials') && replaced === heldTokens()) {
      await endRefusedSession(error)
    }
    throw error
  }
})

/** Whether the server may have acted, although the call failed. */
export const mayHaveActed = (error: unknown) => error instanceof ApiError && (error.status === 0 || error.status >= 500)

/** The server revokes the device credential along with the old password, so biometrics are offered again. */
export const changePassword = (change: PasswordChange) => whileReplacingSession(async () => {
  const replaced = heldTokens()
  const askedAt = now()
  const grant = await api.changePassword(change).catch((error: unknown) => {
    if (!replaced || !mayHaveActed(error)) {
      throw error
    }
    // If the change went through, this session is over and the new password gives the one that was lost.
    replaced.inDoubt = true
    return signInByPassword(change.newPassword).catch(() => Promise.reject(error))
  })
  if (replaced === heldTokens()) {
    await openSession(grant, askedAt)
    await forgetDeviceCredential()
  }
})

const endOnServer = async (tokens: Tokens) =>
  api.signOut(freshAccessToken(tokens) ?? await tokens.renewal ?? (await api.refresh(tokens.refreshToken)).accessToken)

/** Works offline: the phone forgets everything first, and then tells the server if it can. */
export const signOut = async ({ discardWork }: { discardWork: boolean }) => {
  const tokens = heldTokens()
  const wiped = endSession({ discardWork })
  if (tokens) {
    endOnServer(tokens).catch(() => {})
  }
  await wiped
}
