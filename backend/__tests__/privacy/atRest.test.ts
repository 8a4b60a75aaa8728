import { buffer } from 'node:stream/consumers'
import { mongo } from 'mongoose'
import { getSettings, setSettings } from '../../src/config/settings'
import { checkEncryptionKeys, rotateKey } from '../../src/services/proposals/keyRotation'
import { database } from '../../src/utils/database'
import { generateKeyEntry, keyringSchema } from '../../src/utils/keyring'
import { makeAdmin } from '../support/factories'
import { collectionsHolding, CUSTOMER, makeSales, type Sales } from '../support/proposalFactories'
import { pdfOfSize } from '../support/sampleFiles'
import { serveForTests } from '../support/testServer'

const [OLD_KEY, NEW_KEY] = [generateKeyEntry(), generateKeyEntry()]

serveForTests({ encryptionKeys: keyringSchema.parse(OLD_KEY), logLevel: 'silent' })

const useKeys = (...entries: string[]) => setSettings({ ...getSettings(), encryptionKeys: keyringSchema.parse(entries.join()) })
const collection = (name: string) => database().collection<{ _id: string }>(name)

let sales: Sales
let admin
beforeAll(async () => {
  sales = await makeSales()
  admin = await makeAdmin()
})

const draftWithFile = async () => {
  const [draft, pdf] = [await sales.draft(), await pdfOfSize(600_000)]
  const { body: document } = await sales.upload(draft.id, pdf).expect(201)
  const file = await collection('documents.files').findOne({ holders: draft.id })
  return { draft, pdf, document, fileId: file._id }
}

test('no detail, note, file name or file content can be read in the database', async () => {
  const draft = await sales.completeDraft()
  await sales.upload(draft.id, await pdfOfSize(5000), { fileName: 'IRS of the household.pdf' }).expect(201)
  const { body: { revision } } = await sales.submit(draft.id)
  await admin.post(`/back-office/proposals/${draft.id}/status`).send({ status: 'underReview', note: 'Has other debts', revision }).expect(200)
  const { taxId, idNumber, birthDate, address } = CUSTOMER

  expect(await collectionsHolding(taxId, idNumber, birthDate, address, 'monthlyIncome', 'other debts', 'household', 'Contents of', '%PDF')).toEqual([])
  expect(await collectionsHolding(CUSTOMER.fullName)).toEqual(['historyRows'])
})

test('GridFS tools can read a stored file, and get only its encrypted bytes', async () => {
  const { pdf, fileId } = await draftWithFile()
  const stored = await buffer(new mongo.GridFSBucket(database(), { bucketName: 'documents' }).openDownloadStream(fileId as never))
  expect(stored).toHaveLength(pdf.length + 3 * 16)
})

test('a damaged or shortened file never arrives as if it were whole', async () => {
  const { document, fileId } = await draftWithFile()

  await collection('documents.chunks').deleteOne({ files_id: fileId, n: 2 })
  await expect(sales.download(document.id)).rejects.toThrow()

  await collection('documents.chunks').deleteOne({ files_id: fileId, n: 0 })
  await sales.download(document.id).expect(500)
})

test('sealed fields do not open on another record', async () => {
  const [source, target] = [await sales.draft(), await sales.draft({ customer: undefined })]
  const { sealed } = await collection('proposals').findOne<{ sealed: string }>({ _id: source.id })
  await collection('proposals').updateOne({ _id: target.id }, { $set: { sealed } })

  await sales.seller.get(`/proposals/${target.id}`).expect(500)
  await collection('proposals').deleteOne({ _id: target.id })
})

test('a key rotates beside edits, can be stopped and run again, and the old key is then not needed', async () => {
  const { draft, pdf, document } = await draftWithFile()
  const untouched = await sales.read((await sales.draft()).id)
  const foundByTaxId = async () => (await admin.post('/back-office/customers/search').send({ text: CUSTOMER.taxId })).body.records
  const found = await foundByTaxId()

  useKeys(NEW_KEY)
  await expect(checkEncryptionKeys()).rejects.toThrow(OLD_KEY.slice(0, 8))
  useKeys(NEW_KEY, OLD_KEY.slice(0, 9) + generateKeyEntry().slice(9))
  await expect(rotateKey()).rejects.toThrow(OLD_KEY.slice(0, 8))

  useKeys(NEW_KEY, OLD_KEY)
  expect(await foundByTaxId()).toEqual(found)
  const stopped = rotateKey(() => {
    throw new Error('Stopped')
  })
  await Promise.all([expect(stopped).rejects.toThrow('Stopped'), sales.edit(draft, { customer: { address: 'Moved' } }).expect(200)])
  await rotateKey()

  useKeys(NEW_KEY)
  await checkEncryptionKeys()
  expect(await sales.read(untouched.id)).toEqual(untouched)
  expect((await sales.read(draft.id)).customer.address).toBe('Moved')
  expect((await sales.download(document.id)).body.equals(pdf)).toBe(true)
  expect(await foundByTaxId()).toEqual(found)
})
