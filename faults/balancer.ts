import { once } from 'node:events'
import http from 'node:http'
import type { AddressInfo } from 'node:net'
import { pipeline } from 'node:stream'
import { between, type Random } from './random'

/** A kill seldom falls between a commit and its answer, so the balancer loses some answers itself. */
const LOST_ANSWERS = 0.03

/** Sends each request to any of `servers`, dead or alive, and answers 502 as a proxy would when that fails. */
export const startBalancer = async (servers: { url: string }[], random: Random) => {
  const tally = { lostAnswers: 0, underWay: 0 }

  const listener = http.createServer((req, res) => {
    const { url } = servers[between(random, 0, servers.length - 1)]
    const losesAnswer = random() < LOST_ANSWERS
    const upstream = http.request(url + req.url, { method: req.method, headers: req.headers }, (answer) => {
      if (losesAnswer) {
        tally.lostAnswers++
        res.destroy()
      } else {
        pipeline(answer, res.writeHead(answer.statusCode as number, answer.headers), () => {})
      }
    })
    upstream.on('error', () => res.headersSent ? res.destroy() : res.writeHead(502, { Connection: 'close' }).end())
    req.pipe(upstream)

    tally.underWay++
    res.on('close', () => {
      tally.underWay--
      upstream.destroy()
    })
  })
  await once(listener.listen(0, '127.0.0.1'), 'listening')

  return {
    url: `http://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    tally,
    stop: () => listener.close().closeAllConnections(),
  }
}
