import { spawn, type ChildProcess } from 'node:child_process'
import type { Socket } from 'node:net'

// Its input is a pipe from this process, which the system closes however this process ends.
const WATCHDOG = `
const [pid, folder] = process.argv.slice(1)
const signal = (name) => { try { return process.kill(Number(pid), name) } catch { return false } }
process.stdin.resume().on('close', () => {
  signal('SIGTERM')
  const deadline = Date.now() + 30000
  setInterval(() => {
    if (Date.now() > deadline) { signal('SIGKILL') } else if (signal(0)) { return }
    if (folder) { require('fs').rmSync(folder, { recursive: true, force: true }) }
    process.exit()
  }, 50)
})`

/** Ends `child`, then removes `disposableFolder`, should this process end first, even by SIGKILL. */
export const endWithThisProcess = (child: ChildProcess, disposableFolder = ''): void => {
  const watchdog = spawn(process.execPath, ['-e', WATCHDOG, String(child.pid), disposableFolder], {
    detached: true,
    windowsHide: true,
    stdio: ['pipe', 'ignore', 'ignore'],
    env: { ...process.env, NODE_OPTIONS: '' },
  })
  watchdog.unref()
  ;(watchdog.stdin as Socket).unref()
  child.once('exit', () => watchdog.kill('SIGKILL'))
}
