import { createAdmin } from '../../src/services/accounts'
import { makeAccount, makeAdmin, makeCompany, makeSeller, makeSimulation, PASSWORD } from '../support/factories'
import { signIn, signInPhone, signInWith, statusesOf, whoIs } from '../support/signIn'
import { bearerClient, client, serveForTests } from '../support/testServer'

serveForTests()

let admin
beforeAll(async () => {
  admin = await makeAdmin()
})

const enter = (email, password = PASSWORD) => client().post('/back-office/sign-in').send({ email, password })
const withCookieOf = ({ headers }) => client({ Cookie: headers['set-cookie'][0].split(';')[0] })
const edit = ({ id, email, name, companyIds, active, revision }, change, path = 'users', by = admin) =>
  by.put(`/back-office/${path}/${id}`).send({ email, name, companyIds, active, revision, ...change })

test('the first administrator signs in with a cookie that scripts cannot read, and must replace the password', async () => {
  const { account, temporaryPassword } = await createAdmin({ email: ' First@Test.example ', name: 'First' })
  const answer = await enter('first@test.example', temporaryPassword).expect(200, account)
  expect(answer.headers['set-cookie']).toEqual([expect.stringMatching(/Path=\/back-office;.*HttpOnly; SameSite=Strict$/)])
  await withCookieOf(answer).get('/back-office/companies').expect(428)

  const changed = await withCookieOf(answer).post('/back-office/password').send({ currentPassword: temporaryPassword, newPassword: PASSWORD }).expect(200)
  await withCookieOf(answer).get('/back-office/me').expect(401)
  await withCookieOf(changed).get('/back-office/companies').expect(200)
})

test('neither role\'s password works on the other side, nor its id on the other\'s routes', async () => {
  const seller = await makeAccount('salesperson')
  await enter(seller.email).expect(401)
  await signIn(admin.email).expect(401)
  await edit(seller, {}, 'administrators').expect(404)
})

test('a new seller gets a temporary password, and an email is taken once for each role', async () => {
  const create = (fields, path = 'users') => admin.post(`/back-office/${path}`).send({ email: 'new@test.example', name: 'New', ...fields })
  expect((await create({ companyIds: ['unknown'] }).expect(400)).body.fields).toHaveProperty('companyIds')
  const { body } = await create({}).expect(201)
  expect((await signIn('new@test.example', { password: body.temporaryPassword }).expect(200)).body.user.mustChangePassword).toBe(true)
  expect((await create({ email: 'NEW@test.example' }).expect(409)).body.fields).toHaveProperty('email')
  await create({}, 'administrators').expect(201)
})

test('deactivation holds from the next request, and reactivation brings back no old secret', async () => {
  const seller = await makeAccount('salesperson')
  const phone = await signInPhone(seller.email)
  const { body: deactivated } = await edit(seller, { active: false }).expect(200)
  expect(await statusesOf(phone)).toEqual([403, 403, 403])
  await edit(seller, { name: 'From a stale form' }).expect(409)
  await edit(deactivated, { active: true }).expect(200)
  expect(await statusesOf(phone)).toEqual([401, 401, 401])
  await signIn(seller.email).expect(200)
})

test('no sign-in under way slips past a deactivation', async () => {
  const seller = await makeAccount('salesperson')
  const { deviceCredential } = await signInPhone(seller.email)
  const attempts = () => [1, 2, 3].flatMap(() => [signIn(seller.email), signInWith(deviceCredential)])
  const answers = await Promise.all([...attempts(), edit(seller, { active: false }).expect(200), ...attempts()])
  expect(answers.filter(({ status }) => status !== 200 && status !== 403)).toEqual([])
  for (const { body } of answers.filter(({ body }) => body.accessToken)) {
    await whoIs(body.accessToken).expect(403)
  }
})

test('losing a company hides its records at once, and quick sign-in goes on without it', async () => {
  const [kept, lost] = [await makeCompany(), await makeCompany()]
  const seller = await makeSeller([kept.id, lost.id])
  const phone = await signInPhone(seller.email)
  const simulation = await makeSimulation(phone, lost)
  await edit(seller, { companyIds: [kept.id] }).expect(200)
  await phone.get(`/simulations/${simulation.id}`).expect(404)
  await phone.get(`/rate-tables?companyId=${lost.id}`).expect(404)
  expect((await phone.get('/companies')).body.map(({ id }) => id)).toEqual([kept.id])
  const { body } = await signInWith(phone.deviceCredential).expect(200)
  expect(body.user.companyIds).toEqual([kept.id])
  await bearerClient(body.accessToken).get(`/simulations/${simulation.id}`).expect(404)
})

test.each([['post', 'temporary-password', 401], ['delete', 'sessions', 200]])('%s %s ends all that a phone holds', async (method, path, oldPassword) => {
  const seller = await makeAccount('salesperson')
  const phone = await signInPhone(seller.email)
  await admin[method](`/back-office/users/${seller.id}/${path}`)
  expect(await statusesOf(phone)).toEqual([401, 401, 401])
  await signIn(seller.email).expect(oldPassword)
})

test('one administrator is always left', async () => {
  const [first, second] = [await makeAdmin(), await makeAdmin()]
  const deactivate = (account, by) => edit(account, { active: false }, 'administrators', by)
  await deactivate(first, first).expect(409)
  const answers = await Promise.all([deactivate(first, second), deactivate(second, first)])
  expect(answers.filter(({ status }) => status === 200)).toHaveLength(1)
})

test('accounts are found by the start of any word, and paged by name', async () => {
  const company = await makeCompany()
  const names = Array.from({ length: 23 }, (_, index) => `${index < 12 ? 'Álvaro' : 'beatriz'} Conceição ${10 + index}`)
  await Promise.all(names.map((name) => makeAccount('salesperson', { name, companyIds: [company.id] })))
  const search = async (fields) => (await admin.post('/back-office/users/search').send({ companyId: company.id, ...fields }).expect(200)).body

  const first = await search({ text: 'CONCEIC' })
  const second = await search({ text: 'CONCEIC', cursor: first.nextCursor })
  expect([...first.items, ...second.items].map(({ name }) => name)).toEqual(names)
  expect(second.nextCursor).toBeNull()
  expect((await search({ text: 'alv con' })).items).toHaveLength(12)
  expect((await search({ text: '.*' })).items).toEqual([])
  expect((await search({ active: false })).items).toEqual([])
})

test('the audit trail says who did what to whom, and filters', async () => {
  const [author, seller] = [await makeAdmin(), await makeAccount('salesperson')]
  await edit(seller, { active: false }, 'users', author).expect(200)
  const search = async (fields) => (await admin.post('/back-office/audit/search').send({ actorEmail: author.email, ...fields }).expect(200)).body.items

  expect(await search({ from: '2020-01-01', to: '9999-12-31' })).toMatchObject([
    { action: 'accountDeactivated', actor: { role: 'administrator', email: author.email }, subject: seller.email, address: '127.0.0.1' },
    { action: 'signedIn' },
  ])
  expect(await search({ action: 'signedIn' })).toHaveLength(1)
  expect(await search({ to: '2020-01-01' })).toEqual([])
})
