import { closeBackend, openBackend } from '../backend'
import { getSettings, readSettings } from '../config/settings'
import { createAdmin } from '../services/accounts'
import { rotateKey } from '../services/proposals/keyRotation'
import { print } from './terminal'

const withBackend = async <Result>(work: () => Promise<Result>) => {
  await openBackend(readSettings(process.env))
  return work().finally(closeBackend)
}

/** The password is generated, so that none is ever in a shell's history or the list of processes. */
export const addAdministrator = async (details: { email: string, name: string }) => {
  const { account, temporaryPassword } = await withBackend(() => createAdmin(details))
  print(
    `Created the administrator ${account.email}`,
    `Temporary password: ${temporaryPassword}`,
    'It is shown only now. Sign in at /admin/, where it must be changed.',
  )
}

export const moveToFirstKey = async () => {
  const moved = await withBackend(rotateKey)
  const [current, ...older] = getSettings().encryptionKeys
  print(`Proposals moved to the key "${current.id}": ${moved}`, older.length > 0
    ? 'Once every server has that key first, only earlier backups need the others.'
    : 'ENCRYPTION_KEYS holds no other. To change the key, put a new one in front of it, restart the servers and run this again.')
}
