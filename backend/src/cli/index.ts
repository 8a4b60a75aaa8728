import { inspect } from 'node:util'
import { ApiError } from '@credit/types'
import { program } from 'commander'
import { version } from '../../../package.json'
import { SetupError } from '../setup/SetupError'
import { backup, restore } from './backups'
import { demo } from './demo'
import { addAdministrator, moveToFirstKey } from './maintenance'
import { serve } from './serve'

program
  .name('credit-sales')
  .description('Vehicle credit simulations and finance proposals. Settings come from environment variables.')
  .version(version)
  .showHelpAfterError()

program.command('demo')
  .description('run on loopback with an invented dealer group (reads PORT, DATA_DIR, MONGODB_URI, DEMO_PASSWORD)')
  .action(demo)

program.command('serve')
  .description('run in production (needs MONGODB_URI, TOKEN_SECRET, ENCRYPTION_KEYS)')
  .action(serve)

program.command('create-admin')
  .description('create a back-office account and print its temporary password (same settings as serve)')
  .requiredOption('--email <email>', 'the address to sign in with')
  .option('--name <name>', 'the name shown in the back office', 'Administrator')
  .action(addAdministrator)

program.command('backup')
  .description('write a snapshot of the database in MONGODB_URI, files included')
  .argument('<file>', 'a file that does not exist yet')
  .action(backup)

program.command('restore')
  .description('load a backup into the empty database in MONGODB_URI')
  .argument('<file>', 'a file that backup wrote')
  .action(restore)

program.command('rotate-key')
  .description('move stored data to the first key in ENCRYPTION_KEYS (same settings as serve)')
  .action(moveToFirstKey)

const explain = (error: unknown) => {
  if (error instanceof ApiError) {
    const faults = Object.entries(error.fields ?? {}).map(([field, fault]) => `${field}: ${fault}`)
    return faults.join('\n') || error.message
  }
  return error instanceof SetupError ? error.message : inspect(error)
}

program.parseAsync().catch((error: unknown) => {
  process.stderr.write(`${explain(error)}\n`)
  process.exitCode = 1
})
