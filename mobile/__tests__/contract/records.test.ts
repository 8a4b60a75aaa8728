import { randomUUID } from 'node:crypto'
import { addDays, lisbonDay, REQUIRED_DOCUMENT_KINDS } from '@credit/rules'
import {
  companySchema, historyRowSchema, homeSummarySchema, MAX_DOCUMENT_BYTES, PAGE_SIZE, privacyNoticeSchema, proposalSchema,
  publishedRateBookSchema, simulationSchema,
} from '@credit/types'
import { samplePdf } from '../../../backend/__tests__/support/sampleFiles'
import { describeEachApi, expectFailure } from './implementations'

const CUSTOMER = {
  consent: true, fullName: 'Conceição Inventada', taxId: '123 456 789', idNumber: 'X1234567', birthDate: '1990-01-31',
  address: 'Rua Inventada 1', monthlyIncome: 1500, employment: 'employed',
}

describeEachApi(({ signIn }) => {
  let api
  let otherSeller
  let companyId
  let plainTable
  let pdf

  beforeAll(async () => {
    const session = await signIn('new-seller')
    api = session.api
    companyId = session.grant.user.companyIds[0]
    otherSeller = (await signIn('seller')).api
    plainTable = (await api.getRateBook(companyId)).rateTables.find((table) => table.tanPercent === 6 && table.openingFee === 0)
    pdf = await samplePdf()
  })

  const simulate = (fields = {}) => api.createSimulation({
    companyId, vehicleDescription: 'Hatchback', price: 20_000, downPayment: 0, termMonths: 60, customerType: 'private', productType: 'loan',
    selectedFinancierId: plainTable.financierId, ...fields,
  })
  const propose = async (customer = undefined) => api.createProposal({ simulationId: (await simulate()).id, customer })
  const edit = ({ revision }, fields) => ({ revision, mutationId: randomUUID(), ...fields })
  const upload = (proposal, kind, fields = {}, options = undefined) =>
    api.uploadDocument(proposal.id, { kind, fileName: 'Declaração nº 1.pdf', mimeType: 'application/pdf', content: new Blob([pdf]), ...fields }, options)
  const selectedOffer = (simulation) => simulation.offers.find(({ financierId }) => financierId === plainTable.financierId)

  test('gives a seller their own companies and rates, in the stated shapes', async () => {
    const [company] = companySchema.strict().array().length(1).parse(await api.getCompanies())
    const book = publishedRateBookSchema.strict().parse(await api.getRateBook(companyId))
    expect(book.financiers.map(({ id }) => id).sort()).toEqual([...company.financierIds].sort())
    expect(privacyNoticeSchema.strict().parse(await api.getPrivacyNotice()).version).toBeGreaterThan(0)
    await expectFailure(api.getRateBook((await otherSeller.getCompanies()).find(({ id }) => id !== companyId).id), 'notFound')
  })

  test('prices a simulation itself, and makes it once', async () => {
    const saved = simulationSchema.strict().parse(await simulate({ id: randomUUID(), offers: [] }))
    expect(selectedOffer(saved)).toMatchObject({ monthlyPayment: 386.66, totalDue: 23_199.6, taegPercent: 6.2 })
    expect(saved).toMatchObject({ revision: 1, quotedOn: lisbonDay(new Date()), tableVersions: { [plainTable.id]: plainTable.version } })
    expect(await simulate({ id: saved.id })).toEqual(saved)
  })

  test.each([
    [{ price: 999.99 }, 'invalidInput', 'price'],
    [{ termMonths: 61 }, 'invalidInput', 'termMonths'],
    [{ balloon: 1000 }, 'invalidInput', 'balloon'],
    [{ addOnIds: ['unknown'] }, 'invalidInput', 'addOnIds'],
    [{ rateBookVersion: 1_000_000 }, 'invalidInput', 'rateBookVersion'],
    [{ quotedOn: addDays(lisbonDay(new Date()), -31) }, 'quoteTooOld', 'quotedOn'],
  ])('refuses a simulation with %j', (fields, code, field) => expectFailure(simulate(fields), code, field))

  test('an edit lands once, on the revision that it read, and reprices only a changed deal', async () => {
    const saved = await simulate({ quotedOn: addDays(lisbonDay(new Date()), -1) })
    const note = edit(saved, { sellerNotes: 'Calls back on Friday' })
    const noted = await api.updateSimulation(saved.id, note)
    expect(noted).toMatchObject({ revision: 2, offers: saved.offers, quotedOn: saved.quotedOn })
    expect(await api.updateSimulation(saved.id, note)).toEqual(noted)
    await expectFailure(api.updateSimulation(saved.id, edit(saved, { termMonths: 48 })), 'staleRevision')

    const repriced = await api.updateSimulation(saved.id, edit(noted, { termMonths: 48 }))
    expect(repriced).toMatchObject({ sellerNotes: 'Calls back on Friday', quotedOn: saved.quotedOn })
    expect(selectedOffer(repriced).monthlyPayment).toBe(469.7)
  })

  test('a proposal gets the offer that was shown, whatever has become of its simulation', async () => {
    const shown = await simulate()
    const request = { simulationId: shown.id, asShown: shown }
    await api.updateSimulation(shown.id, edit(shown, { termMonths: 48, selectedFinancierId: null }))
    expect(await api.createProposal(request)).toMatchObject({ offer: selectedOffer(shown), deal: { termMonths: 60 } })
    await expectFailure(otherSeller.createProposal(request), 'notFound')

    await api.deleteSimulation(shown.id)
    const draft = await api.createProposal({ simulationId: (await simulate({ termMonths: 24 })).id })
    expect(await api.updateProposal(draft.id, edit(draft, request))).toMatchObject({ offer: selectedOffer(shown), deal: { termMonths: 60 } })
    await expectFailure(api.createProposal({ ...request, asShown: { ...shown, quotedOn: addDays(shown.quotedOn, -31) } }), 'quoteTooOld')
    const otherCompany = (await otherSeller.getCompanies()).find(({ id }) => id !== companyId)
    await expectFailure(api.createProposal({ ...request, asShown: { ...shown, companyId: otherCompany.id } }), 'notFound')
  })

  test('a company’s representative does not stay on a proposal that becomes a private one', async () => {
    const forCompany = await simulate({ customerType: 'company', downPayment: 5000, termMonths: 48, selectedFinancierId: null })
    const asShown = { ...forCompany, selectedFinancierId: forCompany.offers.find(({ eligible }) => eligible).financierId }
    const draft = await api.createProposal({ simulationId: forCompany.id, asShown, customer: { ...CUSTOMER, representativeName: 'José Inventado' } })
    const simulationId = (await simulate()).id
    const copy = await api.createProposal({ simulationId, copyFromProposalId: draft.id, customer: { consent: true } })
    const changed = await api.updateProposal(draft.id, edit(draft, { simulationId }))

    expect([draft, copy, changed].map(({ customer }) => customer.representativeName)).toEqual(['José Inventado', '', ''])
  })

  test('another seller can neither read nor delete a record', async () => {
    const draft = await propose(CUSTOMER)
    const { id } = await upload(draft, 'payslip')
    await expectFailure(otherSeller.getSimulation(draft.simulationId), 'notFound')
    await expectFailure(otherSeller.getProposal(draft.id), 'notFound')
    await expectFailure(otherSeller.downloadDocument(id), 'notFound')
    await Promise.all([otherSeller.deleteDocument(id), otherSeller.deleteProposal(draft.id), otherSeller.deleteSimulation(draft.simulationId)])
    expect((await api.getProposal(draft.id)).documents).toHaveLength(1)
    expect((await api.getSimulation(draft.simulationId)).id).toBe(draft.simulationId)
  })

  test('takes nothing personal without consent, and erases it when consent is withdrawn', async () => {
    await expectFailure(api.createProposal({ simulationId: (await simulate({ selectedFinancierId: null })).id }), 'noOfferSelected')
    const draft = await propose()
    await expectFailure(api.updateProposal(draft.id, edit(draft, { customer: { fullName: 'A' } })), 'consentRequired')
    await expectFailure(upload(draft, 'idCard'), 'consentRequired')

    const consented = await api.updateProposal(draft.id, edit(draft, { customer: CUSTOMER }))
    const { id } = await upload(draft, 'idCard')
    expect(await api.updateProposal(draft.id, edit(consented, { customer: { consent: false } }))).toMatchObject({ customer: draft.customer, documents: [] })
    await expectFailure(api.downloadDocument(id), 'notFound')
  })

  test('a proposal goes from draft to submitted to cancelled, each step once', async () => {
    const draft = await propose(CUSTOMER)
    await expectFailure(api.submitProposal(draft.id), 'proposalIncomplete', 'documents.payslip')
    await Promise.all(REQUIRED_DOCUMENT_KINDS.map((kind) => upload(draft, kind)))

    const id = randomUUID()
    const pending = await api.registerDocument(draft.id, id, { kind: 'other', fileName: 'a.pdf', mimeType: 'application/pdf', sizeBytes: pdf.length })
    expect(pending.uploadState).toBe('pending')
    await expectFailure(api.submitProposal(draft.id), 'proposalIncomplete', 'documents.other')
    await upload(draft, 'other', { id })
    await upload(draft, 'other', { id })

    const submitted = proposalSchema.strict().parse(await api.submitProposal(draft.id, { revision: draft.revision }))
    expect(submitted).toMatchObject({ status: 'submitted', quoteOutOfDate: false, customer: { taxId: '123456789' }, documents: { length: 5 } })
    expect(await api.submitProposal(draft.id, { revision: draft.revision })).toEqual(submitted)
    await expectFailure(api.updateProposal(draft.id, edit(submitted, { customer: { fullName: 'B' } })), 'statusForbids')
    await expectFailure(api.deleteDocument(id), 'statusForbids')
    await expectFailure(api.deleteProposal(draft.id), 'statusForbids')

    await api.cancelProposal(draft.id)
    expect((await api.cancelProposal(draft.id)).statusHistory.map(({ status }) => status)).toEqual(['draft', 'submitted', 'cancelled'])
  })

  test('a file keeps its name and bytes, and a wrong one is refused with its cause', async () => {
    const draft = await propose(CUSTOMER)
    const onProgress = jest.fn()
    const document = await upload(draft, 'payslip', {}, { onProgress })
    expect(document).toMatchObject({ fileName: 'Declaração nº 1.pdf', sizeBytes: pdf.length, uploadState: 'done' })
    expect(onProgress).toHaveBeenCalled()
    expect(Buffer.from(await api.downloadDocument(document.id))).toEqual(pdf)

    const refused = { fileEmpty: [], fileTypeRefused: ['plain text'], fileCutOff: [pdf.subarray(0, 300)], fileTooLarge: [pdf, Buffer.alloc(MAX_DOCUMENT_BYTES)] }
    for (const [code, parts] of Object.entries(refused)) {
      await expectFailure(upload(draft, 'payslip', { content: new Blob(parts) }), code)
    }
  })

  test('a duplicate asks for consent, and keeps its files when the original is deleted', async () => {
    const original = await propose(CUSTOMER)
    await upload(original, 'idCard')
    const request = { simulationId: original.simulationId, copyFromProposalId: original.id }
    await expectFailure(api.createProposal(request), 'consentRequired')

    const copy = await api.createProposal({ ...request, customer: { consent: true } })
    await api.deleteProposal(original.id)
    expect(copy.customer.fullName).toBe(CUSTOMER.fullName)
    expect(Buffer.from(await api.downloadDocument(copy.documents[0].id))).toEqual(pdf)
    expect((await api.listProposals({ companyId, simulationId: original.simulationId })).items).toEqual([copy])
  })

  test('lists page newest first, and History and Home follow each change', async () => {
    const before = await api.getHomeSummary(companyId)
    const ids = []
    for (let count = 0; count <= PAGE_SIZE; count += 1) {
      ids.unshift((await simulate({ customerName: 'João Paginado', vehicleDescription: 'Citroën' })).id)
    }
    const search = (filters) => api.searchHistory({ companyId, text: 'joao CITRO', ...filters })
    const first = await search({})
    const second = await search({ cursor: first.nextCursor })
    expect(historyRowSchema.strict().array().parse([...first.items, ...second.items]).map(({ id }) => id).sort()).toEqual([...ids].sort())
    expect(second).toMatchObject({ items: [{ id: ids[PAGE_SIZE] }], nextCursor: null })
    expect((await api.listSimulations({ companyId })).items.map(({ id }) => id).sort()).toEqual(ids.slice(0, PAGE_SIZE).sort())
    for (const filters of [{ text: '.*' }, { type: 'proposal' }, { status: 'approved' }, { to: '2020-01-01' }, { financierId: 'another' }]) {
      expect((await search(filters)).items).toEqual([])
    }

    const draft = await api.createProposal({ simulationId: ids[0] })
    await api.deleteSimulation(ids[0])
    const home = homeSummarySchema.strict().parse(await api.getHomeSummary(companyId))
    expect(home.counts).toEqual({ ...before.counts, draft: before.counts.draft + 1 })
    expect(home.recent.map(({ id }) => id).sort()).toEqual([draft.id, ...ids.slice(1, 5)].sort())
  })
})
