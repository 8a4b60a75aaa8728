import { randomBytes } from 'node:crypto'
import { MAX_LOGO_BYTES } from '@credit/types/back-office'
import sharp from 'sharp'
import { companyInput, makeAdmin, makeFinancier, makeSeller } from '../support/factories'
import { serveForTests } from '../support/testServer'

serveForTests()

let admin
beforeAll(async () => {
  admin = await makeAdmin()
})

const create = (fields = {}) => admin.post('/back-office/companies').send({ ...companyInput(), ...fields })
const upload = (bytes: Buffer) => admin.post('/back-office/logos').attach('file', bytes, 'logo.png')
const noise = (width: number, height: number) => sharp(randomBytes(width * height * 3), { raw: { width, height, channels: 3 } })

test('a change reaches the company\'s sellers, and a stale one is refused', async () => {
  const financier = await makeFinancier()
  const { body: company } = await create().expect(201)
  const seller = await makeSeller([company.id])
  const change = { ...company, primaryColor: '#aa0000', financierIds: [financier.id] }

  await admin.put(`/back-office/companies/${company.id}`).send(change).expect(200, { ...change, revision: 2 })
  await admin.put(`/back-office/companies/${company.id}`).send(change).expect(409)
  const { revision, ...seen } = change
  await seller.get('/companies').expect(200, [seen])
  expect((await seller.get(`/rate-tables?companyId=${company.id}`)).body.rateTables).toEqual([financier.table])
})

test('a name that is taken or a financier that does not exist stores nothing', async () => {
  await create({ name: 'Automóveis Sul' }).expect(201)
  const { body: before } = await admin.get('/back-office/companies')
  expect((await create({ name: 'automoveis sul' }).expect(409)).body.fields).toHaveProperty('name')
  expect((await create({ financierIds: ['unknown'] }).expect(400)).body.fields).toHaveProperty('financierIds')
  await admin.get('/back-office/companies').expect(200, before)
})

test('even a picture that does not compress becomes a logo that a company can hold, upright and without metadata', async () => {
  const photo = await noise(240, 600).withMetadata({ orientation: 6 }).jpeg({ quality: 100 }).toBuffer()
  const { body: { logoUrl } } = await upload(photo).expect(200)
  const { format, width, height, exif } = await sharp(Buffer.from(logoUrl.split(',')[1], 'base64')).metadata()
  expect({ format, width, height, exif }).toEqual({ format: 'png', width: 360, height: 144, exif: undefined })
  await create({ logoUrl }).expect(201)
})

test('what is not a whole picture is refused with its cause', async () => {
  const png = await noise(100, 100).png().toBuffer()
  const codeOf = async (bytes) => (await upload(bytes)).body.code
  expect(await codeOf(Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'))).toBe('fileTypeRefused')
  expect(await codeOf(png.subarray(0, png.length / 2))).toBe('fileTypeRefused')
  expect(await codeOf(Buffer.alloc(0))).toBe('fileEmpty')
  expect(await codeOf(Buffer.alloc(MAX_LOGO_BYTES + 1))).toBe('fileTooLarge')
  await admin.post('/back-office/logos').send({}).expect(400)
})
