import { randomUUID } from 'node:crypto'
import { PassThrough } from 'node:stream'
import { DEVICE_CREDENTIAL_SECONDS, SESSION_SECONDS, sessionGrantSchema } from '@credit/types'
import bcrypt from 'bcrypt'
import winston from 'winston'
import { hashNewPassword } from '../../src/services/access/passwords'
import { addAccount } from '../../src/services/accounts'
import { logger } from '../../src/utils/logger'
import { passTime } from '../support/clock'
import { makeAccount, PASSWORD } from '../support/factories'
import { auditedActions, dumpDatabase, refresh, signIn, signInPhone, signInWith, statusesOf, whoIs } from '../support/signIn'
import { bearerClient, client, serveForTests } from '../support/testServer'

const log: string[] = []
logger.clear().add(new winston.transports.Stream({ stream: new PassThrough().on('data', (line) => log.push(String(line))) }))

serveForTests({ logLevel: 'http' })

const newSeller = async (overrides = {}) => (await makeAccount('salesperson', overrides)).email
const NEW_PASSWORD = 'a wholly new password'

describe('signing in', () => {
  test('takes the email in any case, with spaces around it', async () => {
    const email = await newSeller()
    const { body, headers } = await signIn(` ${email.toUpperCase()} `).expect(200)
    expect(sessionGrantSchema.parse(body)).toEqual(body)
    expect(body).toMatchObject({ accessExpiresIn: 900, user: { email, role: 'salesperson', active: true } })
    expect(body.sessionExpiresIn).toBeGreaterThan(SESSION_SECONDS - 30)
    expect(headers['cache-control']).toBe('no-store')
    await whoIs(body.accessToken).expect(200, body.user)
  })

  test('an unknown email gets the same answer as a wrong password, after the same work', async () => {
    const email = await newSeller()
    const compare = jest.spyOn(bcrypt, 'compare')
    const wrong = await signIn(email, { password: 'not the password' }).expect(401)
    await signIn('nobody@test.example').expect(401, wrong.body)
    expect(compare.mock.calls.map(([, hash]) => [hash.length, bcrypt.getRounds(hash)])).toEqual([[60, 4], [60, 4]])
    compare.mockRestore()
  })

  test('only the right password learns that an account is deactivated', async () => {
    const email = await newSeller({ active: false })
    expect((await signIn(email, { password: 'not the password' }).expect(401)).body.code).toBe('wrongCredentials')
    expect((await signIn(email).expect(403)).body).toEqual({ code: 'accountDeactivated', message: expect.stringContaining('deactivated') })
    expect(await auditedActions(email)).toEqual(['signInFailed', 'signInFailed'])
  })

  test('a password is matched whole, however its accents were typed', async () => {
    const password = 'é'.repeat(36)
    const account = { id: randomUUID(), role: 'salesperson', email: 'long@test.example', name: 'Long', companyIds: [], active: true, mustChangePassword: false }
    await addAccount(null, account, await hashNewPassword(password, 'password'))
    await signIn(account.email, { password: password.normalize('NFD') }).expect(200)
    await signIn(account.email, { password: `${password}x` }).expect(401)
  })

  test.each([
    [{}, ['email', 'password']],
    [{ email: 'a@test.example' }, ['password']],
    [{ email: { $gt: '' }, password: { $gt: '' } }, ['email', 'password']],
    [{ deviceCredential: { $ne: null } }, ['deviceCredential']],
  ])('%j is refused by field', async (body, fields) => {
    expect(Object.keys((await client().post('/auth/sign-in').send(body).expect(400)).body.fields)).toEqual(fields)
  })
})

describe('refreshing', () => {
  test('renews an access token, and never the 12 hours', async () => {
    const { body: first } = await signIn(await newSeller())
    passTime(SESSION_SECONDS - 300)
    await whoIs(first.accessToken).expect(401)
    const { body: last } = await refresh(first.refreshToken).expect(200)
    expect(last.sessionExpiresIn).toBeLessThanOrEqual(300)
    expect(last.accessExpiresIn).toBe(last.sessionExpiresIn)
    await whoIs(last.accessToken).expect(200)
    passTime(301)
    await whoIs(last.accessToken).expect(401)
    await refresh(last.refreshToken).expect(401)
  })

  test('retries after a lost answer all get the same successor, even at once', async () => {
    const { body: { refreshToken } } = await signIn(await newSeller())
    const answers = await Promise.all([1, 2, 3, 4].map(() => refresh(refreshToken).expect(200)))
    const { body: late } = await refresh(refreshToken).expect(200)
    expect(late.refreshToken).not.toBe(refreshToken)
    expect(new Set(answers.map(({ body }) => body.refreshToken))).toEqual(new Set([late.refreshToken]))
    await refresh(late.refreshToken).expect(200)
  })

  test('a token that comes back after its successor was used ends the session', async () => {
    const email = await newSeller()
    const phone = await signInPhone(email)
    const { body: second } = await refresh(phone.refreshToken)
    const { body: third } = await refresh(second.refreshToken)
    await refresh(phone.refreshToken).expect(401)
    expect(await statusesOf({ ...phone, ...third })).toEqual([401, 401, 401])
    expect(await auditedActions(email)).toContain('refreshTokenReused')
  })
})

describe('a device credential', () => {
  test('starts a new 12-hour session for 30 days', async () => {
    const { deviceCredential } = await signInPhone(await newSeller())
    passTime(DEVICE_CREDENTIAL_SECONDS - 60)
    expect((await signInWith(deviceCredential).expect(200)).body.sessionExpiresIn).toBeGreaterThan(SESSION_SECONDS - 30)
    passTime(61)
    await signInWith(deviceCredential).expect(401)
  })

  test('is replaced by the next, and can be revoked without ending the session', async () => {
    const phone = await signInPhone(await newSeller())
    const { body: next } = await phone.post('/auth/device-credential').expect(201)
    await signInWith(phone.deviceCredential).expect(401)
    const { body: later } = await signInWith(next.deviceCredential).expect(200)
    await bearerClient(later.accessToken).delete('/auth/device-credential').expect(204)
    expect(await statusesOf({ ...later, ...next })).toEqual([200, 200, 401])
  })
})

test('signing out ends all that this phone holds, from earlier sessions too, and nothing on another', async () => {
  const [email, deviceId] = [await newSeller(), randomUUID()]
  const [phone, tablet, colleague] = [await signInPhone(email, deviceId), await signInPhone(email), await signInPhone(await newSeller(), deviceId)]
  const { body: unlocked } = await signIn(email, { deviceId })
  await bearerClient(unlocked.accessToken).post('/auth/sign-out').expect(204)
  await whoIs(unlocked.accessToken).expect(401)
  expect(await statusesOf(phone)).toEqual([401, 401, 401])
  expect(await statusesOf(tablet)).toEqual([200, 200, 200])
  expect(await statusesOf(colleague)).toEqual([200, 200, 200])
  expect(await auditedActions(email)).toEqual(expect.arrayContaining(['signedIn', 'deviceCredentialIssued', 'deviceCredentialRevoked', 'signedOut']))
})

test('a sign-out that arrives late leaves alone the sign-in that followed it', async () => {
  const [email, deviceId] = [await newSeller(), randomUUID()]
  const [earlier, later] = [await signInPhone(email, deviceId), await signInPhone(email, deviceId)]
  await earlier.post('/auth/sign-out').expect(204)
  expect(await statusesOf(earlier)).toEqual([401, 401, 401])
  expect(await statusesOf(later)).toEqual([200, 200, 200])
})

describe('changing the password', () => {
  test('ends every session and credential, and starts a new session', async () => {
    const email = await newSeller({ mustChangePassword: true })
    const [phone, tablet] = [await signInPhone(email), await signInPhone(email)]
    await phone.get('/companies').expect(428)
    const { body } = await phone.post('/auth/password').send({ currentPassword: PASSWORD, newPassword: NEW_PASSWORD }).expect(200)
    expect(body.user.mustChangePassword).toBe(false)
    await bearerClient(body.accessToken).get('/companies').expect(200)
    expect([...await statusesOf(phone), ...await statusesOf(tablet)]).toEqual(Array(6).fill(401))
    await signIn(email).expect(401)
    await signIn(email, { password: NEW_PASSWORD }).expect(200)
  })

  test.each([
    ['currentPassword', { currentPassword: 'not the password' }],
    ['newPassword', { newPassword: 'too short' }],
    ['newPassword', { newPassword: 'é'.repeat(37) }],
    ['newPassword', { newPassword: PASSWORD }],
  ])('names %s in %j, and signs nobody out', async (field, change) => {
    const phone = await signInPhone(await newSeller())
    const { body } = await phone.post('/auth/password').send({ currentPassword: PASSWORD, newPassword: NEW_PASSWORD, ...change }).expect(400)
    expect(Object.keys(body.fields)).toEqual([field])
    expect(await statusesOf(phone)).toEqual([200, 200, 200])
  })
})

test('neither the database nor the log holds a password, a token or a body', async () => {
  const deviceId = randomUUID()
  const phone = await signInPhone(await newSeller(), deviceId)
  const { body: renewed } = await refresh(phone.refreshToken)
  await signIn('typed-in-the-wrong-field@test.example').expect(401)
  await client().post('/auth/sign-in').type('json').send(`{"password":"${PASSWORD}`).expect(400)

  expect(log.join()).toContain('/auth/refresh')
  const kept = await dumpDatabase() + log.join()
  const secrets = [PASSWORD, 'wrong-field', deviceId, phone.accessToken, phone.refreshToken, phone.deviceCredential, renewed.refreshToken]
  expect(secrets.filter((secret) => kept.includes(secret))).toEqual([])
})
