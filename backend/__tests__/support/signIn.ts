import { database } from '../../src/utils/database'
import { PASSWORD } from './factories'
import { bearerClient, client } from './testServer'

export const signIn = (email: string, fields = {}, headers = {}) => client(headers).post('/auth/sign-in').send({ email, password: PASSWORD, ...fields })

export const signInWith = (deviceCredential: string) => client().post('/auth/sign-in').send({ deviceCredential })

export const refresh = (refreshToken: string) => client().post('/auth/refresh').send({ refreshToken })

export const whoIs = (accessToken: string) => bearerClient(accessToken).get('/auth/me')

/** A phone that has signed in and turned quick access on. */
export const signInPhone = async (email: string, deviceId?: string) => {
  const { body: grant } = await signIn(email, { deviceId }).expect(200)
  const phone = bearerClient(grant.accessToken)
  const { body: { deviceCredential } } = await phone.post('/auth/device-credential').expect(201)
  return { ...grant, ...phone, deviceCredential }
}

/** The status that each of a phone's three secrets now gets. */
export const statusesOf = async ({ accessToken, refreshToken, deviceCredential }) =>
  (await Promise.all([whoIs(accessToken), refresh(refreshToken), signInWith(deviceCredential)])).map(({ status }) => status)

export const auditedActions = async (email: string) =>
  (await database().collection('auditEntries').find({ 'actor.email': email }).toArray()).map(({ action }) => action)

/** Every document of every collection, as text. */
export const dumpDatabase = async () =>
  JSON.stringify(await Promise.all((await database().collections()).map((collection) => collection.find().toArray())))
