import AsyncStorage from '@react-native-async-storage/async-storage'
import { waitFor } from '@testing-library/react-native'
import { api } from '@/services/api'
import { changePassword, signIn, signInAgain, signOut } from '@/services/session/account'
import { enableBiometrics } from '@/services/session/biometricAccess'
import { restoreSession } from '@/services/session/launch'
import { unlock } from '@/services/session/lock'
import { checkPin, isObviousPin, setPin } from '@/services/session/pin'
import { onSessionEnd } from '@/services/session/sessionEnd'
import { useSessionStore } from '@/services/session/sessionStore'
import { phone } from '../support/device/phone'
import { DAY, HOUR, MINUTE, passTime, skewClock, takeOverSystem } from '../support/device/system'
import { FAKE_PASSWORD, fakeBackend, resetFakeBackend } from '../support/fakeApi'
import { closeApp, resetSession, signInForTest } from '../support/session'

const PROMPT = { title: 'Prompt', cancel: 'Cancel' }
const PIN = '482915'

const session = () => useSessionStore.getState()
const callsTo = (method) => fakeBackend.calls.filter((call) => call === method).length
const settle = () => new Promise((resolve) => setImmediate(resolve))
const secretsKept = () => [...phone.keychain.keys()].filter((key) => !key.endsWith('device-id'))

const relaunch = async () => {
  closeApp()
  await restoreSession()
}

const wipe = jest.fn()
onSessionEnd(wipe)

beforeEach(async () => {
  await resetSession()
  await settle()
  resetFakeBackend()
  takeOverSystem()
  wipe.mockReset()
  await signInForTest()
})

describe('renewal', () => {
  it('happens once, ahead of expiry, however many calls wait for it', async () => {
    passTime(13 * MINUTE)
    await api.getCompanies()
    expect(callsTo('refresh')).toBe(0)

    passTime(MINUTE)
    await Promise.all(Array.from({ length: 20 }, api.getCompanies))
    expect(callsTo('refresh')).toBe(1)
  })

  it('keeps a seller in through a day of lost answers, outages and restarts', async () => {
    for (let round = 0; round < 40; round += 1) {
      passTime(17 * MINUTE)
      fakeBackend.mode = 'offline'
      await expect(api.getCompanies()).rejects.toMatchObject({ code: 'network' })
      fakeBackend.mode = 'online'
      fakeBackend.lostAnswers.push('refresh')
      await expect(api.getCompanies()).rejects.toMatchObject({ code: 'network' })
      if (round % 3 === 0) {
        await relaunch()
        unlock()
      }
      await expect(api.getCompanies()).resolves.toHaveLength(2)
    }
    expect(session().status).toBe('active')
    expect(wipe).not.toHaveBeenCalled()
  })

  it('leaves no spent token for the next launch when storage cannot be written', async () => {
    phone.keychainWritable = false
    passTime(HOUR)
    await expect(api.getCompanies()).resolves.toHaveLength(2)

    await relaunch()
    expect(session()).toMatchObject({ status: 'signedOut', notice: null })
  })

  it('stores nothing when its answer arrives after a sign-out', async () => {
    passTime(HOUR)
    Object.assign(fakeBackend, { mode: 'slow', slowDelayMs: 5 })
    const call = api.getCompanies().catch((error) => error)
    await signOut({ discardWork: true })

    expect(await call).toMatchObject({ code: 'notSignedIn' })
    await waitFor(() => expect(callsTo('signOut')).toBe(1))
    expect(secretsKept()).toEqual([])
    expect(session().user).toBeNull()
  })
})

describe('the end of the 12 hours', () => {
  it('locks without a call, and holds calls until the seller signs in again', async () => {
    passTime(12 * HOUR)
    fakeBackend.calls = []
    const waiting = api.getCompanies()
    await settle()
    unlock()
    expect(session()).toMatchObject({ status: 'locked', expired: true })
    expect(fakeBackend.calls).toEqual([])

    await signInAgain({ password: FAKE_PASSWORD })
    await expect(waiting).resolves.toHaveLength(2)
    expect(wipe).not.toHaveBeenCalled()
  })

  it('only locks when it is the cause of a refusal that arrives late', async () => {
    Object.assign(fakeBackend, { mode: 'slow', slowDelayMs: 5 })
    const call = api.getCompanies()
    passTime(13 * HOUR, { asleep: true })

    await expect(call).rejects.toMatchObject({ status: 401 })
    expect(session().status).toBe('locked')
    expect(wipe).not.toHaveBeenCalled()
  })
})

describe('a wrong device clock', () => {
  it.each([-400 * DAY, -HOUR, HOUR, 400 * DAY])('that is off by %d ms gives the same 12 hours', async (skew) => {
    await signOut({ discardWork: true })
    skewClock(skew)
    await signInForTest()
    passTime(11 * HOUR)
    await relaunch()
    unlock()
    await expect(api.getCompanies()).resolves.toHaveLength(2)

    passTime(HOUR)
    await relaunch()
    expect(session()).toMatchObject({ status: 'locked', expired: true })
  })

  it.each([-3 * HOUR, 2 * DAY])('that jumps by %d ms locks, signs nobody out, and gives the hours back once put right', async (skew) => {
    passTime(HOUR)
    skewClock(skew)
    const waiting = api.getCompanies()
    expect(session()).toMatchObject({ status: 'locked', expired: true })

    skewClock(0)
    unlock()
    await expect(waiting).resolves.toHaveLength(2)
    expect(wipe).not.toHaveBeenCalled()
  })

  it('that is turned back while the app is closed does not stretch the session', async () => {
    passTime(13 * HOUR)
    skewClock(-DAY)
    await relaunch()
    expect(session()).toMatchObject({ status: 'locked', expired: true })
  })
})

describe('a refusal', () => {
  it.each([
    ['a call', 0],
    ['a renewal', HOUR],
  ])('of %s signs out, wipes, and keeps unsent work', async (_name, millis) => {
    await setPin(PIN)
    passTime(millis)
    fakeBackend.users[0].active = false
    await expect(api.getCompanies()).rejects.toMatchObject({ status: 403 })
    await settle()

    expect(session()).toMatchObject({ status: 'signedOut', notice: 'accountDeactivated', user: null })
    expect(wipe.mock.calls).toEqual([[{ userId: 'seller', discardWork: false }]])
    expect(secretsKept()).toEqual([])
  })

  it('of a call that a password change overtook signs nobody out', async () => {
    Object.assign(fakeBackend, { mode: 'slow', slowDelayMs: 20 })
    const overtaken = api.getCompanies()
    await settle()
    fakeBackend.mode = 'online'
    await changePassword({ currentPassword: FAKE_PASSWORD, newPassword: 'another invented one' })

    await expect(overtaken).rejects.toMatchObject({ status: 401 })
    await expect(api.getCompanies()).resolves.toHaveLength(2)
    expect(wipe).not.toHaveBeenCalled()
  })

  it.each([['active', false], ['signedOut', true]])('of a token that ran out on its way leaves the seller %s', async (status, ended) => {
    Object.assign(fakeBackend, { mode: 'slow', slowDelayMs: 5 })
    const call = api.getCompanies()
    await settle()
    passTime(20 * MINUTE, { asleep: true })
    fakeBackend.sessions[0].ended = ended
    fakeBackend.mode = 'online'

    await expect(call).rejects.toMatchObject({ status: 401 })
    await settle()
    expect(session().status).toBe(status)
  })
})

describe('a password change whose answer is lost', () => {
  const CHANGE = { currentPassword: FAKE_PASSWORD, newPassword: 'another invented one' }

  it('is confirmed by signing in with the new password', async () => {
    fakeBackend.lostAnswers.push('changePassword')
    await changePassword(CHANGE)

    await expect(api.getCompanies()).resolves.toHaveLength(2)
    expect(wipe).not.toHaveBeenCalled()
  })

  it('locks and wipes nothing when that answer is lost too', async () => {
    phone.biometrics = 'ready'
    await enableBiometrics(PROMPT)
    fakeBackend.lostAnswers.push('changePassword', 'signIn')
    await expect(changePassword(CHANGE)).rejects.toMatchObject({ code: 'network' })
    await expect(api.getCompanies()).rejects.toMatchObject({ status: 401 })
    await settle()
    // The server has revoked the device credential, and a prompt for it would end in a sign-out.
    expect(session()).toMatchObject({ status: 'locked', expired: true, quickAccess: { biometrics: null } })

    await signInAgain({ password: CHANGE.newPassword })
    await expect(api.getCompanies()).resolves.toHaveLength(2)
    expect(wipe).not.toHaveBeenCalled()
  })

  it('excuses no refusal once a renewal has shown that it never arrived', async () => {
    fakeBackend.mode = 'offline'
    await expect(changePassword(CHANGE)).rejects.toMatchObject({ code: 'network' })
    fakeBackend.mode = 'online'
    passTime(HOUR)
    await api.getCompanies()

    fakeBackend.mode = 'unauthorized'
    await expect(api.getCompanies()).rejects.toMatchObject({ status: 401 })
    await settle()
    expect(session().status).toBe('signedOut')
  })
})

describe('sign-out', () => {
  it('ends the session and the device credential on the server, also after a password unlock and a restart', async () => {
    phone.biometrics = 'ready'
    await enableBiometrics(PROMPT)
    await signInAgain({ password: FAKE_PASSWORD })
    await relaunch()
    await signOut({ discardWork: true })
    await settle()

    expect(fakeBackend.sessions.at(-1).ended).toBe(true)
    expect(fakeBackend.deviceCredentials).toEqual([])
  })

  it('works offline, and one wipe that fails stops no other', async () => {
    const last = jest.fn()
    const remove = onSessionEnd(last)
    wipe.mockRejectedValue(new Error('Disk error'))
    fakeBackend.mode = 'offline'
    await signOut({ discardWork: true })
    remove()

    expect(last).toHaveBeenCalledWith({ userId: 'seller', discardWork: true })
    expect(secretsKept()).toEqual([])
    expect(await AsyncStorage.getItem('session-owner')).toBeNull()
  })

  it('is finished by the next launch when it was cut short', async () => {
    phone.keychain.delete('session/session')
    await relaunch()
    expect(wipe).toHaveBeenCalledWith({ userId: 'seller', discardWork: false })
    expect(secretsKept()).toEqual([])
  })
})

describe('secure storage', () => {
  it('keeps every secret on this device alone, and only the device credential behind biometrics', async () => {
    phone.biometrics = 'ready'
    await enableBiometrics(PROMPT)
    const items = [...phone.keychain.values()]

    expect(new Set(items.map(({ accessible }) => accessible))).toEqual(new Set([require('expo-secure-store').WHEN_UNLOCKED_THIS_DEVICE_ONLY]))
    expect(items.filter(({ enrolment }) => enrolment).map(({ value }) => value)).toEqual([fakeBackend.deviceCredentials[0].credential])
    expect(JSON.stringify(items)).not.toMatch(new RegExp(`${FAKE_PASSWORD}|access-`))
  })

  it('that was unreadable at launch gives the same seller their PIN back, and a second seller nothing', async () => {
    await setPin(PIN)
    const signInOverUnreadable = async (email) => {
      phone.keychainReadable = false
      await relaunch()
      phone.keychainReadable = true
      await signIn(email, FAKE_PASSWORD)
    }

    await signInOverUnreadable('seller@demo.example')
    expect(await checkPin(PIN)).toBe(true)
    expect(wipe).not.toHaveBeenCalled()

    await signInOverUnreadable('new-seller@demo.example')
    expect(await checkPin(PIN)).toBe(false)
    expect(wipe).toHaveBeenCalledWith({ userId: 'seller', discardWork: false })
  })

  it.each(['{', '{"user":null}'])('that holds %s leads to the password', async (value) => {
    phone.keychain.set('session/session', { value })
    await relaunch()
    expect(session()).toMatchObject({ status: 'signedOut', notice: 'storageUnreadable' })
  })
})

describe('the PIN', () => {
  it('is stored salted and hashed', async () => {
    await setPin(PIN)
    const first = phone.keychain.get('session/quick-access').value
    await setPin(PIN)
    const { salt, hash, iterations } = JSON.parse(first).pin

    expect(hash).toBe(require('node:crypto').pbkdf2Sync(PIN, salt, iterations, 32, 'sha256').toString('hex'))
    expect(phone.keychain.get('session/quick-access').value).not.toContain(hash)
  })

  it('counts a try that the app was closed in the middle of, and tries made all at once', async () => {
    await setPin(PIN)
    const interrupted = checkPin('000001')
    await relaunch()
    await interrupted
    expect(session().quickAccess.wrongPins).toBe(1)

    const answers = await Promise.all(['000002', '000003', '000004', '000005', PIN].map(checkPin))
    expect(answers).not.toContain(true)
  })

  it('is not judged when the try cannot be counted', async () => {
    await setPin(PIN)
    phone.keychainWritable = false
    await expect(checkPin(PIN)).rejects.toThrow()
  })

  it('may not be a run or a repeat', () => {
    expect(['000000', '123456', '567890', '654321', '121212', '123123'].filter(isObviousPin)).toHaveLength(6)
    expect([PIN, '123457', '112233'].filter(isObviousPin)).toEqual([])
  })
})
