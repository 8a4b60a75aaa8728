import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { request } from 'node:http'
import { MAX_DOCUMENT_BYTES } from '@credit/types'
import sharp from 'sharp'
import { searchAudit } from '../../src/services/audit'
import { makeSales, storedCounts, type Sales } from '../support/proposalFactories'
import { pdfOfSize, sampleJpeg, samplePdf, samplePng } from '../support/sampleFiles'
import { serveForTests, serverUrl } from '../support/testServer'

serveForTests()

let sales: Sales
let draft
let pdf: Buffer
beforeAll(async () => {
  sales = await makeSales()
  pdf = await samplePdf()
})
beforeEach(async () => {
  draft = await sales.draft()
})

const join = (...parts: (Buffer | string)[]) => Buffer.concat(parts.map((part) => Buffer.from(part)))
const firstHalf = (bytes: Buffer) => bytes.subarray(0, bytes.length >> 1)

/** What signing or encrypting a PDF appends to it. */
const update = (dictionary: string) => `\r\n90 0 obj\r\n<< ${dictionary} >>\r\nendobj\r\ntrailer\r\n<< /Prev 9 >>\r\nstartxref\r\n900\r\n%%EOF\r\n`
const SIGNATURE = update(`/Type /Sig /ByteRange [0 10 20 30] /Contents <${'ab'.repeat(4000)}>`)

const BOUNDARY = 'boundary'
const FORM_TYPE = `multipart/form-data; boundary=${BOUNDARY}`
const part = (disposition: string, content: Buffer | string) =>
  join(`--${BOUNDARY}\r\nContent-Disposition: form-data; ${disposition}\r\n\r\n`, content, '\r\n')
const KIND = part('name="kind"', 'other')
const END = `--${BOUNDARY}--\r\n`
const filePart = (fileName = 'a.pdf') => part(`name="file"; filename="${fileName}"`, pdf)
const sendForm = (body: Buffer, type = FORM_TYPE) => sales.seller.post(`/proposals/${draft.id}/documents`).type(type).send(body)

test.each([
  ['a PDF', 'application/pdf', () => pdf],
  ['a signed PDF', 'application/pdf', () => join(pdf, SIGNATURE)],
  ['a PDF with an encryption dictionary', 'application/pdf', () => join(pdf, update('/Filter /Standard /V 5 /R 6 /P -3904'))],
  ['a PDF with blank lines before it and padding after', 'application/pdf', () => join('\r\n\r\n', pdf, Buffer.alloc(8192))],
  ['a PDF of exactly 10 MB', 'application/pdf', () => pdfOfSize(MAX_DOCUMENT_BYTES)],
  ['a JPG', 'image/jpeg', () => sampleJpeg(900, 700)],
  ['a PNG', 'image/png', () => samplePng(400, 300)],
  ['a PNG with long metadata', 'image/png', async () => sharp(await samplePng()).withXmp(`<x>${'note '.repeat(4000)}</x>`).png().toBuffer()],
])('%s is typed by its bytes and comes back byte for byte', async (_, mimeType, make) => {
  const bytes = await make()
  const { body } = await sales.upload(draft.id, bytes, { fileName: 'scan.txt' }).expect(201)
  expect(body).toEqual({
    id: body.id, kind: 'payslip', fileName: 'scan.txt', mimeType, sizeBytes: bytes.length, uploadState: 'done', storagePath: `/documents/${body.id}/file`,
  })

  const download = await sales.download(body.id).expect(200)
  expect(download.body.equals(bytes)).toBe(true)
  expect(download.headers).toMatchObject({
    'content-type': mimeType,
    'content-disposition': expect.stringMatching(/^attachment; filename="?scan\.txt\.(pdf|jpg|png)"?$/),
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
  })
})

test.each([
  ['an empty file', 'fileEmpty', /empty/, () => Buffer.alloc(0)],
  ['a file one byte over 10 MB', 'fileTooLarge', /10 MB/, () => pdfOfSize(MAX_DOCUMENT_BYTES + 1)],
  ['a 14 MB file', 'fileTooLarge', /10 MB/, () => pdfOfSize(14 * 1024 * 1024)],
  ['a web page named as a PDF', 'fileTypeRefused', /not PDF, JPG or PNG/, () => Buffer.from('<html><!-- %PDF-1.4 %%EOF --></html>')],
  ['a large WebP named as a PDF', 'fileTypeRefused', /WEBP/, async () => sharp(await samplePng(700, 700)).webp({ effort: 0 }).toBuffer()],
  ['half a PDF', 'fileCutOff', /cut off/, () => firstHalf(pdf)],
  ['a PDF cut off in its signature', 'fileCutOff', /cut off/, () => join(pdf, SIGNATURE.slice(0, 200))],
  ['half a JPG', 'fileCutOff', /cut off/, async () => firstHalf(await sampleJpeg())],
  ['half a PNG', 'fileCutOff', /cut off/, async () => firstHalf(await samplePng())],
])('%s is refused with its cause, and nothing is kept', async (_, code, cause, make) => {
  const before = await storedCounts()
  const { body } = await sales.upload(draft.id, await make())

  expect(body).toEqual({ code, message: expect.stringMatching(cause) })
  expect(await storedCounts()).toEqual(before)
  expect((await sales.read(draft.id)).documents).toEqual([])
})

test('a name survives however it is encoded, and never forms a path', async () => {
  const name = 'Declaração nº 1.pdf'
  const cases = [
    [name, name],
    [encodeURIComponent(name), name],
    [name.normalize('NFD'), name],
    ['100% pago.pdf', '100% pago.pdf'],
    ['../../etc/recibo.pdf', 'recibo.pdf'],
    ['..%2F..%5Crecibo.pdf', 'recibo.pdf'],
    ['a%0D%0A%00b\u202efdp.pdf', 'abfdp.pdf'],
    ['%2E%2E', 'document'],
  ]
  for (const [sent, kept] of cases) {
    expect((await sendForm(join(KIND, filePart(sent), END))).body.fileName).toBe(kept)
  }
  const { headers } = await sales.download((await sales.read(draft.id)).documents[0].id)
  expect(headers['content-disposition']).toContain(`filename*=UTF-8''${encodeURIComponent(name)}`)
})

test('a broken form is refused, and nothing is kept', async () => {
  const before = await storedCounts()
  const answers = [
    await sendForm(join(KIND, END)),
    await sendForm(join(filePart(), END)),
    await sendForm(join(part('name="kind[$ne]"', 'x'), filePart(), END)),
    await sendForm(join(KIND, part('name="id"', 'not-a-uuid'), filePart(), END)),
    await sendForm(join(KIND, filePart(), filePart(), END)),
    await sendForm(join(KIND, part('name="other"; filename="a.pdf"', pdf), END)),
    await sendForm(join(KIND, filePart())),
    await sendForm(join(KIND, filePart(), `--${BOUNDARY}\r\nbroken header\r\n\r\n`)),
    await sendForm(join(KIND, filePart(), END), 'multipart/form-data'),
    await sendForm(pdf, 'application/pdf'),
    await sales.seller.post(`/proposals/${draft.id}/documents`),
    await sales.register(draft.id, 'not-a-uuid'),
  ]

  expect(answers.map(({ body }) => body.code)).toEqual(Array(answers.length).fill('invalidInput'))
  expect(await storedCounts()).toEqual(before)
  expect((await sales.read(draft.id)).documents).toEqual([])
})

test.each([
  ['that states a huge length is refused before its body is sent', { 'Content-Length': 5e9 }, 0],
  ['that states no length is refused while it is still sending', {}, 3 * MAX_DOCUMENT_BYTES],
])('a request %s', async (_, length, sentBytes) => {
  const headers = { Authorization: `Bearer ${sales.seller.accessToken}`, 'Content-Type': FORM_TYPE, ...length }
  const outgoing = request(`${serverUrl()}/proposals/${draft.id}/documents`, { method: 'POST', headers })
  outgoing.write(join(KIND, filePart(), Buffer.alloc(sentBytes)))

  const [answer] = await once(outgoing, 'response')

  expect(answer.statusCode).toBe(413)
  outgoing.on('error', () => {}).destroy()
})

test('an announced file is pending, in its place and under its name, until its bytes arrive', async () => {
  const [first, second] = [randomUUID(), randomUUID()]
  const { body: pending } = await sales.register(draft.id, first, { fileName: 'Taxa 50%25.pdf' }).expect(200)
  await sales.register(draft.id, second).expect(200)
  expect(pending.uploadState).toBe('pending')
  await sales.download(first).expect(404)

  await sales.upload(draft.id, firstHalf(pdf), { id: second }).expect(422)
  const { body: done } = await sales.upload(draft.id, pdf, { id: first, fileName: 'Taxa 50%25.pdf' }).expect(201)

  expect(done).toEqual({ ...pending, sizeBytes: pdf.length, uploadState: 'done' })
  await sales.register(draft.id, first).expect(200, done)
  expect((await sales.read(draft.id)).documents).toMatchObject([done, { id: second, uploadState: 'pending' }])
})

test('a file that is empty or too large is refused when it is announced', async () => {
  expect((await sales.register(draft.id, undefined, { sizeBytes: 0 })).body.code).toBe('fileEmpty')
  expect((await sales.register(draft.id, undefined, { sizeBytes: MAX_DOCUMENT_BYTES + 1 })).body.code).toBe('fileTooLarge')
})

test('a late upload does not bring back a removed document, unless it is announced again', async () => {
  const before = await storedCounts()
  const { body: { id } } = await sales.upload(draft.id, pdf)
  await sales.seller.delete(`/documents/${id}`).expect(204)

  await sales.upload(draft.id, pdf, { id }).expect(404)
  expect(await storedCounts()).toEqual(before)

  await sales.register(draft.id, id).expect(200)
  await sales.upload(draft.id, pdf, { id }).expect(201)
})

test('each read of a file is audited, by ids alone', async () => {
  const { body: { id } } = await sales.upload(draft.id, pdf)
  await sales.download(id).expect(200)
  await sales.download(id).expect(200)

  const { items } = await searchAudit({ action: 'documentDownloaded' })
  expect(items.filter(({ subject }) => subject === `${draft.id}/${id}`).map(({ actor }) => actor.email)).toEqual(Array(2).fill(sales.seller.email))
})
