import { once } from 'node:events'
import { createServer, type AddressInfo } from 'node:net'

/** A loopback port that is free just now: `wanted`, or any. Rejects if `wanted` is taken. */
export const freePort = async (wanted = 0): Promise<number> => {
  const probe = createServer().listen(wanted, '127.0.0.1')
  await once(probe, 'listening')
  const { port } = probe.address() as AddressInfo
  await once(probe.close(), 'close')
  return port
}
