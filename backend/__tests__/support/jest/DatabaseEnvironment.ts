import { TestEnvironment } from 'jest-environment-node'
import { dropDatabase, newDatabaseUri } from '../testDatabase'

/** Gives each test file an empty database of its own in MONGODB_URI, and drops it afterwards. */
export default class DatabaseEnvironment extends TestEnvironment {
  private readonly uri = newDatabaseUri()

  override async setup() {
    await super.setup()
    this.global.process.env.MONGODB_URI = this.uri
  }

  override async teardown() {
    await dropDatabase(this.uri)
    await super.teardown()
  }
}
