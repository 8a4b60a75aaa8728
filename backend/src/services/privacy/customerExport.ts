import { Readable } from 'node:stream'
import { downloadName, lisbonDay } from '@credit/rules'
import type { CustomerSelection } from '@credit/types/back-office'
import { makeZip } from 'client-zip'
import Simulations from '../../models/Simulation'
import { rawCollection } from '../../utils/database'
import { notFound } from '../../utils/notFound'
import type { Actor } from '../actor'
import { audit } from '../audit'
import { loadDisplayNames } from '../displayNames'
import { readDocumentFile } from '../documents/documents'
import { findProposals } from '../proposals/proposalStore'
import { toProposal, type HeldDocument, type HeldProposal } from '../proposals/sealedProposal'
import { toSimulation } from '../simulations'
import { selected } from './customers'
import { listPrivacyNotices } from './groupSettings'

const NOT_IN_WINDOWS_NAMES = /[<>:"|?*]/g

/** Numbered, since two files may have one name. */
const pathInArchive = (proposal: HeldProposal, document: HeldDocument) =>
  `documents/${proposal.id}/${proposal.documents.indexOf(document) + 1}-${downloadName(document).replace(NOT_IN_WINDOWS_NAMES, '_')}`

const describeProposal = (proposal: HeldProposal) => ({
  ...toProposal(proposal),
  documents: proposal.documents.map((document) => {
    const { kind, fileName, mimeType, sizeBytes, file } = document
    return { kind, fileName, mimeType, sizeBytes, path: file && pathInArchive(proposal, document) }
  }),
})

/** The export goes to the customer, and commission is the dealer's business, not data on a person. */
const withoutCommission = (key: string, value: unknown) => key === 'commission' ? undefined : value

async function* entries(admin: Actor, records: object, proposals: HeldProposal[]) {
  yield { name: 'records.json', input: JSON.stringify(records, withoutCommission, 2) }
  for (const proposal of proposals) {
    for (const document of proposal.documents.filter(({ file }) => file)) {
      yield { name: pathInArchive(proposal, document), input: await readDocumentFile(admin, proposal, document) }
    }
  }
}

/** A ZIP of the chosen records as JSON, sellers' notes included, and their documents. It is made as it is read. */
export const exportCustomer = async (admin: Actor, selection: CustomerSelection) => {
  const proposals = await findProposals(selected(selection, 'proposal'))
  const simulations = await rawCollection(Simulations).find(selected(selection, 'simulation')).map(toSimulation).toArray()
  const count = proposals.length + simulations.length
  if (count === 0) {
    throw notFound('record')
  }
  const namesOf = await loadDisplayNames([...proposals, ...simulations])
  const now = new Date()
  const records = {
    exportedAt: now,
    privacyNotices: await listPrivacyNotices(),
    simulations: simulations.map((simulation) => ({ ...simulation, ...namesOf(simulation) })),
    proposals: proposals.map((proposal) => ({ ...describeProposal(proposal), ...namesOf(proposal) })),
  }
  await audit({ action: 'customerExported', actor: admin, count })
  return {
    fileName: `customer-data-${lisbonDay(now)}.zip`,
    mimeType: 'application/zip',
    content: Readable.fromWeb(makeZip(entries(admin, records, proposals))),
  }
}
