import { pingDatabase } from '../utils/database'

export const check = async () => {
  await pingDatabase()
  return { status: 'ok' }
}
