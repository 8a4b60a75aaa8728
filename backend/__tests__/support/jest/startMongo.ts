import { shareMongo } from '../testDatabase'

export default async () => {
  globalThis.stopSharedMongo = await shareMongo()
}
