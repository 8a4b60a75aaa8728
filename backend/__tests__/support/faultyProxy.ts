import { once } from 'node:events'
import { createServer, request, type IncomingMessage } from 'node:http'
import type { AddressInfo } from 'node:net'
import { setTimeout as sleep } from 'node:timers/promises'

export type Fault
  /** Passes on that much of the request's body, then breaks both connections. */
  = | { type: 'drop', afterBytes: number }
  /** Passes on that much of the body, then nothing until `until` resolves, which by default is never. */
    | { type: 'stall', afterBytes: number, until?: Promise<unknown> }
  /** Passes on the whole body, at that pace. */
    | { type: 'trickle', bytesPerSecond: number }
  /** Lets the server finish, then breaks the client's connection in place of the answer. */
    | { type: 'loseAnswer' }

type Matcher = (request: IncomingMessage) => boolean

const isUpload: Matcher = ({ method, url }) => method === 'POST' && url.endsWith('/documents')

const PIECE_BYTES = 4096

async function* pieces(body: AsyncIterable<Buffer>) {
  for await (const bytes of body) {
    for (let at = 0; at < bytes.length; at += PIECE_BYTES) {
      yield bytes.subarray(at, at + PIECE_BYTES)
    }
  }
}

/** Poor Wi-Fi in front of the server at `target`, both on loopback. It passes everything on until told to fail. */
export const startFaultyProxy = async (target: string) => {
  const planned: { fault: Fault, matches: Matcher, onStrike: () => void }[] = []
  const requests: string[] = []

  const server = createServer({ requestTimeout: 0 }, async (incoming, answer) => {
    requests.push(`${incoming.method} ${incoming.url}`)
    const index = planned.findIndex(({ matches }) => matches(incoming))
    const { fault, onStrike } = index < 0 ? { fault: undefined, onStrike: undefined } : planned.splice(index, 1)[0]

    const outgoing = request(target, { path: incoming.url, method: incoming.method, headers: incoming.headers, agent: false })
    const cut = () => {
      outgoing.destroy()
      answer.destroy()
    }
    outgoing.on('error', cut)
    answer.on('close', () => outgoing.destroy())
    outgoing.on('response', (response) => {
      if (fault?.type === 'loseAnswer') {
        cut()
        onStrike()
      } else {
        response.on('error', cut).pipe(answer.writeHead(response.statusCode, response.headers))
      }
    })

    try {
      let sent = 0
      let struck = false
      for await (const piece of pieces(incoming)) {
        if (fault && 'afterBytes' in fault && sent >= fault.afterBytes && !struck) {
          struck = true
          onStrike()
          if (fault.type === 'drop') {
            return cut()
          }
          await (fault.until ?? once(answer, 'close'))
        }
        if (fault?.type === 'trickle') {
          onStrike()
          await sleep(piece.length / fault.bytesPerSecond * 1000)
        }
        await new Promise((resolve) => outgoing.write(piece, resolve))
        sent += piece.length
      }
      outgoing.end()
    } catch {
      cut()
    }
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    /** Every request so far, as "METHOD /path". */
    requests,
    /** Plans a fault for one request, by default the next upload. Faults queue up. Resolves when this one strikes. */
    failNext: (fault: Fault, matches = isUpload) => new Promise<void>((onStrike) => {
      planned.push({ fault, matches, onStrike })
    }),
    stop: async () => {
      server.close().closeAllConnections()
      await once(server, 'close')
    },
  }
}
