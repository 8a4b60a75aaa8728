import { closeBackend, openBackend } from '../backend'
import { readSettings } from '../config/settings'
import { createAdmin } from '../services/accounts'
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
