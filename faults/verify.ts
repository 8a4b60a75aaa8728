import assert from 'node:assert/strict'
import { proposalRow, simulationRow } from '@credit/rules'
import type { Page } from '@credit/types'
import { sweepFiles } from '../backend/src/services/documents/fileStore'
import { database } from '../backend/src/utils/database'
import { digestOf, type Seller } from './seller'

const AFTER_EVERY_LEASE_MS = 60 * 60_000

/** Sorted and not keyed, so that an item listed twice shows. */
const byId = <Item extends { id: string }>(items: Iterable<Item>) => [...items].sort((a, b) => a.id.localeCompare(b.id))

const readAll = async <Item extends { id: string }>(readPage: (cursor?: string) => Promise<Page<Item>>) => {
  const items: Item[] = []
  let cursor: string | undefined
  do {
    const page = await readPage(cursor)
    items.push(...page.items)
    cursor = page.nextCursor ?? undefined
  } while (cursor)
  return byId(items)
}

/** Through the session that the seller began with, the server must show what it acknowledged, and nothing else. */
export const verifySeller = async ({ call, companyId, simulations, proposals, files }: Seller) => {
  assert.deepEqual(await readAll((cursor) => call((api) => api.listSimulations({ companyId, cursor }))), byId(simulations.values()))
  assert.deepEqual(await readAll((cursor) => call((api) => api.listProposals({ companyId, cursor }))), byId(proposals.values()))

  const rows = [...[...simulations.values()].map(simulationRow), ...[...proposals.values()].map(proposalRow)]
  assert.deepEqual(await readAll((cursor) => call((api) => api.searchHistory({ companyId, cursor }))), byId(rows))
  assert.equal((await call((api) => api.getHomeSummary(companyId))).counts.submitted, proposals.size, 'Home\'s count is wrong')

  assert.ok([...simulations.values()].every(({ revision }) => revision === 2), 'An edit was applied twice')
  for (const { statusHistory, revision } of proposals.values()) {
    assert.deepEqual([revision, statusHistory.map(({ status }) => status)], [3, ['draft', 'submitted']])
  }

  const documents = [...proposals.values()].flatMap((proposal) => proposal.documents)
  assert.deepEqual(documents.map(({ id }) => id).sort(), [...files.keys()].sort())
  for (const [id, digest] of files) {
    assert.equal(digestOf(new Uint8Array(await call((api) => api.downloadDocument(id)))), digest, `Document ${id} has other bytes`)
  }
}

/** Once the sweep has run, nothing may be left of the uploads that were cut short. */
export const verifyNoLeftovers = async (documentCount: number) => {
  await sweepFiles(new Date(Date.now() + AFTER_EVERY_LEASE_MS))
  assert.equal(await database().collection('documents.files').countDocuments(), documentCount, 'Files and documents differ in number')
  assert.equal((await database().collection('documents.chunks').distinct('files_id')).length, documentCount, 'Some chunks belong to no file')
}
