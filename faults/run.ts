import assert from 'node:assert/strict'
import { setTimeout as sleep } from 'node:timers/promises'
import { makeAccount, makeCompany } from '../backend/__tests__/support/factories'
import { newSecrets, startProductionServer } from '../backend/__tests__/support/serverProcess'
import { closeBackend, openBackend } from '../backend/src/backend'
import { readSettings } from '../backend/src/config/settings'
import { startBalancer } from './balancer'
import { signInPhone } from './phone'
import { between, seededRandom } from './random'
import { startReplicaSet } from './replicaSet'
import { createSeller, type Seller } from './seller'
import { verifyNoLeftovers, verifySeller } from './verify'

const SELLERS = 12
const DEADLINE_MS = 6 * 60_000

const seed = process.argv[2]
const random = seededRandom(seed)

const total = (sellers: Seller[], count: (seller: Seller) => number) => sellers.reduce((sum, seller) => sum + count(seller), 0)

/** Waits until every seller has saved something more, and then for a moment that the seed chooses. */
const letAllWork = async (sellers: Seller[]) => {
  const marks = sellers.map(({ simulations }) => simulations.size + 2)
  while (sellers.some(({ simulations }, index) => simulations.size < marks[index])) {
    await sleep(50)
  }
  await sleep(between(random, 0, 2000))
}

const reportWaits = (sellers: Seller[]) => {
  const waits = sellers.map(({ tally }) => tally.longestWaitMs / 1000).sort((a, b) => a - b)
  console.log(`  Longest wait for a call: ${waits[SELLERS / 2].toFixed(1)} s for the median seller, ${waits[SELLERS - 1].toFixed(1)} s at worst`)
  sellers.forEach(({ tally }) => tally.longestWaitMs = 0)
}

const main = async () => {
  const replicaSet = await startReplicaSet()
  const env = { MONGODB_URI: replicaSet.uri, ...newSecrets() }
  const servers = await Promise.all([startProductionServer(env), startProductionServer(env)])
  const everStarted = [...servers]
  const balancer = await startBalancer(servers, seededRandom(`${seed}/balancer`))

  await openBackend({ ...readSettings(env), passwordCost: 4 })
  const company = await makeCompany()
  const sellers = await Promise.all(Array.from({ length: SELLERS }, async (_, index) => {
    const { email } = await makeAccount('salesperson', { companyIds: [company.id] })
    return createSeller(await signInPhone(balancer.url, email), company, seededRandom(`${seed}/${index}`))
  }))

  const closing = new AbortController()
  const injectFaults = async () => {
    await letAllWork(sellers)
    const victim = between(random, 0, 1)
    console.log(`Killing a server, with ${balancer.tally.underWay} requests under way`)
    await servers[victim].stop('SIGKILL')
    servers[victim] = await startProductionServer(env)
    everStarted.push(servers[victim])
    await letAllWork(sellers)
    reportWaits(sellers)

    const killPrimary = await replicaSet.aimAtPrimary()
    console.log(`Killing the primary, with ${balancer.tally.underWay} requests under way`)
    killPrimary()
    await letAllWork(sellers)
    reportWaits(sellers)
    closing.abort()
  }

  try {
    await Promise.all([injectFaults(), ...sellers.map((seller) => seller.work(closing.signal))])
    await Promise.all(sellers.map(verifySeller))
    await verifyNoLeftovers(total(sellers, ({ files }) => files.size))
    assert.equal(total(sellers, ({ tally }) => tally.internalErrors), 0, 'Some calls were answered with 500')
  } catch (error) {
    console.error(everStarted.map((server) => server.output()).join(''))
    throw error
  }
  console.log([
    `Intact: ${total(sellers, ({ simulations }) => simulations.size)} simulations`,
    `${total(sellers, ({ proposals }) => proposals.size)} proposals and ${total(sellers, ({ files }) => files.size)} files`,
    `after ${balancer.tally.lostAnswers} lost answers and ${total(sellers, ({ tally }) => tally.retries)} failed calls. Nobody was signed out.`,
  ].join(', '))

  balancer.stop()
  await closeBackend()
  await Promise.all(servers.map((server) => server.stop()))
  await replicaSet.stop()
}

/** The servers and databases end with this process. */
const fail = (error: unknown) => {
  console.error(error)
  process.exit(1)
}

setTimeout(fail, DEADLINE_MS, `Not finished after ${DEADLINE_MS / 60_000} minutes.`).unref()
main().catch(fail)
