import { randomUUID } from 'node:crypto'
import { findPasswordProblem } from '@credit/rules'
import {
  ApiError, DEVICE_CREDENTIAL_SECONDS, invalidInput, parseInput, passwordSignInSchema, SESSION_SECONDS,
  type PasswordChange, type SessionGrant, type SignInInput,
} from '@credit/types'
import { fakeBackend, type FakeSession } from './backend'

const ACCESS_SECONDS = 15 * 60

const accountOf = (userId: string) => fakeBackend.users.filter((user) => user.id === userId)[0]

export const userOf = ({ userId }: FakeSession) => {
  const { password, ...user } = accountOf(userId)
  return user
}

const grant = (session: FakeSession): SessionGrant => {
  const sessionExpiresIn = Math.floor((session.endsAt - fakeBackend.now()) / 1000)
  const accessExpiresIn = Math.min(ACCESS_SECONDS, sessionExpiresIn)
  const accessToken = `access-${randomUUID()}`
  const refreshToken = session.refreshTokens[session.refreshTokens.length - 1]
  session.accessExpiries[accessToken] = fakeBackend.now() + accessExpiresIn * 1000
  return { accessToken, refreshToken, accessExpiresIn, sessionExpiresIn, user: userOf(session) }
}

const assertActive = (userId: string) => {
  if (!accountOf(userId).active) {
    throw new ApiError('accountDeactivated', 'This account has been deactivated.')
  }
}

const startSession = (userId: string, deviceId: string) => {
  assertActive(userId)
  const endsAt = fakeBackend.now() + SESSION_SECONDS * 1000
  const session = { userId, deviceId, endsAt, ended: false, refreshTokens: [`refresh-${randomUUID()}`], accessExpiries: {} }
  fakeBackend.sessions.push(session)
  return grant(session)
}

const liveSession = (session?: FakeSession) => {
  if (!session) {
    throw new ApiError('notSignedIn', 'Sign in first.')
  }
  assertActive(session.userId)
  if (session.ended || session.endsAt <= fakeBackend.now()) {
    throw new ApiError('sessionEnded', 'The session has ended.')
  }
  return session
}

export const authenticate = (accessToken: string) =>
  liveSession(fakeBackend.sessions.find((session) => session.accessExpiries[accessToken] > fakeBackend.now()))

export const signIn = (input: SignInInput) => {
  if ('deviceCredential' in input) {
    const device = fakeBackend.deviceCredentials.find(({ credential }) => credential === input.deviceCredential)
    if (!device || device.expiresAt <= fakeBackend.now()) {
      throw new ApiError('wrongCredentials', 'This device must sign in with a password.')
    }
    return startSession(device.userId, device.deviceId)
  }
  const { email, password, deviceId = randomUUID() } = parseInput(passwordSignInSchema, input)
  const account = fakeBackend.users.find((user) => user.email === email && user.password === password)
  if (!account) {
    throw new ApiError('wrongCredentials', 'The email or password is wrong.')
  }
  return startSession(account.id, deviceId)
}

export const refresh = (refreshToken: string) => {
  const session = liveSession(fakeBackend.sessions.find(({ refreshTokens }) => refreshTokens.includes(refreshToken)))
  const successors = session.refreshTokens.length - 1 - session.refreshTokens.indexOf(refreshToken)
  if (successors === 0) {
    session.refreshTokens.push(`refresh-${randomUUID()}`)
  }
  session.ended = successors > 1
  return grant(liveSession(session))
}

export const revokeDeviceCredential = ({ userId, deviceId }: FakeSession) => {
  fakeBackend.deviceCredentials = fakeBackend.deviceCredentials.filter((device) => device.userId !== userId || device.deviceId !== deviceId)
}

export const createDeviceCredential = (session: FakeSession) => {
  revokeDeviceCredential(session)
  const { userId, deviceId } = session
  const credential = `device-${randomUUID()}`
  fakeBackend.deviceCredentials.push({ credential, userId, deviceId, expiresAt: fakeBackend.now() + DEVICE_CREDENTIAL_SECONDS * 1000 })
  return { deviceCredential: credential, expiresIn: DEVICE_CREDENTIAL_SECONDS }
}

export const signOut = (session: FakeSession) => {
  session.ended = true
  revokeDeviceCredential(session)
}

export const changePassword = (session: FakeSession, { currentPassword, newPassword }: PasswordChange) => {
  const account = accountOf(session.userId)
  if (account.password !== currentPassword) {
    throw invalidInput({ currentPassword: 'wrongPassword' })
  }
  const problem = findPasswordProblem(newPassword, currentPassword)
  if (problem) {
    throw invalidInput({ newPassword: problem })
  }
  Object.assign(account, { password: newPassword, mustChangePassword: false })
  fakeBackend.sessions.filter(({ userId }) => userId === account.id).forEach(signOut)
  return startSession(account.id, session.deviceId)
}
