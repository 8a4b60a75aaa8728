import { database } from '../utils/database'

export const check = async () => {
  await database().command({ ping: 1 })
  return { status: 'ok' }
}
