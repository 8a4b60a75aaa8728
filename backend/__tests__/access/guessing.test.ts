import { randomUUID } from 'node:crypto'
import { GUESS_LIMITS } from '../../src/services/access/guessing'
import { passTime } from '../support/clock'
import { makeAccount, makeSeller, PASSWORD } from '../support/factories'
import { auditedActions, signIn, signInPhone, signInWith } from '../support/signIn'
import { client, serveForTests } from '../support/testServer'

// The test stands in for a declared proxy, which says whose request it relays.
serveForTests({ trustedProxies: ['loopback'] })

let addresses = 0
const relayedFor = (address: string) => ({ 'X-Forwarded-For': address, 'X-Forwarded-Proto': 'https' })
const newAddress = () => relayedFor(`192.0.2.${++addresses}`)
const newSeller = async () => (await makeAccount('salesperson')).email
const guess = (email, from, fields = {}) => signIn(email, { password: 'a wrong guess', ...fields }, from)

const atOnce = async (times: number, send) => (await Promise.all(Array.from({ length: times }, (_, index) => send(index)))).map(({ status }) => status)

test.each([['an account', newSeller], ['an unknown email', () => 'nobody@test.example']])(
  'of many guesses at %s sent at once, five are answered',
  async (_name, makeEmail) => {
    const [email, from] = [await makeEmail(), newAddress()]
    const statuses = await atOnce(12, () => guess(email, from))
    expect(statuses.sort()).toEqual([...Array(5).fill(401), ...Array(7).fill(429)])
  },
)

test('the right password waits too, for as long as Retry-After says', async () => {
  const [email, from] = [await newSeller(), newAddress()]
  await atOnce(5, () => guess(email, from))
  const { headers } = await signIn(email, {}, from).expect(429)
  expect(Number(headers['retry-after'])).toBeLessThanOrEqual(GUESS_LIMITS.source.seconds)
  expect((await auditedActions(email)).sort()).toEqual([...Array(5).fill('signInFailed'), 'signInThrottled'])
  await signIn(email, {}, newAddress()).expect(200)
  passTime(Number(headers['retry-after']))
  await guess(email, from).expect(401)
  await signIn(email, {}, from).expect(200)
})

test('signing in forgives earlier slips', async () => {
  const [email, from] = [await newSeller(), newAddress()]
  await atOnce(4, () => guess(email, from))
  await signIn(email, {}, from).expect(200)
  expect(await atOnce(4, () => guess(email, from))).toEqual(Array(4).fill(401))
})

test('guesses from many addresses are stopped, and shut out neither the seller\'s phone nor their showroom', async () => {
  const [email, showroom, deviceId] = [await newSeller(), newAddress(), randomUUID()]
  await signIn(email, {}, showroom).expect(200)
  const phone = await signInPhone(email, deviceId)
  await atOnce(GUESS_LIMITS.account.failures, () => guess(email, newAddress()))

  await guess(email, newAddress(), { deviceId: randomUUID() }).expect(429)
  await signIn(email, {}, showroom).expect(200)
  await signIn(email, { deviceId }, newAddress()).expect(200)
  await signInWith(phone.deviceCredential).expect(200)
})

test('a familiar phone has a limit of its own', async () => {
  const [email, deviceId] = [await newSeller(), randomUUID()]
  await signIn(email, { deviceId }).expect(200)
  await atOnce(5, () => guess(email, newAddress(), { deviceId }))
  await guess(email, newAddress(), { deviceId }).expect(429)
})

test('one IPv6 subnet trying many accounts is stopped', async () => {
  await atOnce(GUESS_LIMITS.address.failures, (index) => guess(`seller-${index}@test.example`, relayedFor(`2001:db8::${index + 1}`)))
  await guess('one-more@test.example', relayedFor('2001:db8::ffff')).expect(429)
})

test('a whole dealership behind one address signs in at once, typos and all', async () => {
  const showroom = newAddress()
  const emails = await Promise.all(Array.from({ length: 60 }, newSeller))
  await atOnce(emails.length, (index) => guess(emails[index], showroom))
  expect(await atOnce(emails.length, (index) => signIn(emails[index], {}, showroom))).toEqual(emails.map(() => 200))
})

test('the same limit guards the back office and the current password', async () => {
  const [{ email }, seller] = [await makeAccount('administrator'), await makeSeller()]
  const enter = (password) => client().post('/back-office/sign-in').send({ email, password })
  const change = (currentPassword) => seller.post('/auth/password').send({ currentPassword, newPassword: 'a wholly new password' })
  for (const send of [enter, change]) {
    await atOnce(5, () => send('a wrong guess'))
    await send(PASSWORD).expect(429)
  }
  await seller.get('/companies').expect(200)
})
