import { copyFileSync, mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { setTimeout as sleep } from 'node:timers/promises'
import { withDatabase } from '../backend/__tests__/support/testDatabase'
import { keptSecret } from '../backend/src/setup/keptSecret'
import { findMongod } from '../backend/src/setup/privateMongo/findMongod'
import { KEY_FILE, REPLICA_SET, spawnMongod, type MongodProcess } from '../backend/src/setup/privateMongo/mongodProcess'

const MEMBERS = 3

const hostOf = ({ port }: MongodProcess) => `127.0.0.1:${port}`

const command = (member: MongodProcess, document: object) =>
  withDatabase(`mongodb://${hostOf(member)}/admin?directConnection=true`, (admin) => admin.command(document))

/** Three temporary `mongod` processes on loopback, with MongoDB's default election timing. */
export const startReplicaSet = async () => {
  const binary = await findMongod(console.log)
  const folders = Array.from({ length: MEMBERS }, () => mkdtempSync(join(tmpdir(), 'credit-member-')))
  const password = keptSecret(join(folders[0], KEY_FILE))
  folders.slice(1).forEach((folder) => copyFileSync(join(folders[0], KEY_FILE), join(folder, KEY_FILE)))
  const members = await Promise.all(folders.map((folder) => spawnMongod(binary, folder, true)))

  const findPrimary = async () => {
    for (;;) {
      for (const member of members) {
        if ((await command(member, { hello: 1 })).isWritablePrimary) {
          return member
        }
      }
      await sleep(200)
    }
  }

  await command(members[0], { replSetInitiate: { _id: REPLICA_SET, members: members.map((member, _id) => ({ _id, host: hostOf(member) })) } })
  await command(await findPrimary(), { createUser: 'credit', pwd: password, roles: ['root'] })

  return {
    uri: `mongodb://credit:${password}@${members.map(hostOf)}/credit?authSource=admin&replicaSet=${REPLICA_SET}`,
    /** Finds the primary now, so that the function that it gives kills without delay. */
    aimAtPrimary: async () => {
      const primary = await findPrimary()
      return () => process.kill(primary.pid, 'SIGKILL')
    },
    stop: async () => {
      await Promise.all(members.map((member) => member.stop()))
      folders.forEach((folder) => rmSync(folder, { recursive: true, force: true }))
    },
  }
}
