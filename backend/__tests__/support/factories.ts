import { randomUUID } from 'node:crypto'
import Users from '../../src/models/User'
import { grantFor, openSession } from '../../src/services/access/sessions'
import { ADMIN_COOKIE } from '../../src/utils/adminCookie'
import { bearerClient, client } from './testServer'

const signedIn = async (role, companyIds) => {
  const id = randomUUID()
  const user = { _id: id, role, email: `${id}@test.example`, name: 'Test', companyIds, active: true, passwordHash: '-', mustChangePassword: false, revision: 1 }
  await Users.create(user)
  const { accessToken } = await grantFor(await openSession(user, id))
  return { id, role, email: user.email, name: user.name, companyIds, address: null, accessToken }
}

export const makeSeller = async (companyIds: string[] = []) => {
  const seller = await signedIn('salesperson', companyIds)
  return { ...seller, ...bearerClient(seller.accessToken) }
}

export const makeAdmin = async () => {
  const admin = await signedIn('administrator', [])
  return { ...admin, ...client({ Cookie: `${ADMIN_COOKIE}=${admin.accessToken}` }) }
}
