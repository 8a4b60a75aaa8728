import { once } from 'node:events'
import type { Server, ServerResponse } from 'node:http'
import type { Socket } from 'node:net'

/** How long requests under way, uploads above all, are given to finish when the server stops. */
const DRAIN_MS = 60_000
const IDLE_SWEEP_MS = 50

/** Follows a server's connections and requests. The result closes it, once those under way have been answered. */
export const prepareDrain = (listener: Server) => {
  const sockets = new Set<Socket>()
  const lastUnanswered = new Map<Socket, ServerResponse>()
  listener.on('connection', (socket) => {
    sockets.add(socket.once('close', () => sockets.delete(socket)))
  })
  listener.on('request', ({ socket }, res) => {
    lastUnanswered.set(socket, res)
    res.once('close', () => {
      // When a connection is lost, the answers queued behind this one never close.
      if (socket.destroyed || lastUnanswered.get(socket) === res) {
        lastUnanswered.delete(socket)
      }
    })
  })

  // To Node.js a connection that has yet to send a request is not idle, and one still in its TLS handshake is unknown.
  const closeAll = () => sockets.forEach((socket) => socket.destroy())

  return async () => {
    const sweep = setInterval(() => lastUnanswered.size > 0 ? listener.closeIdleConnections() : closeAll(), IDLE_SWEEP_MS)
    const deadline = setTimeout(closeAll, DRAIN_MS)
    await once(listener.close(), 'close')
    clearInterval(sweep)
    clearTimeout(deadline)
  }
}
