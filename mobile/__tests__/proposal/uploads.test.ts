import { ApiError } from '@credit/types'
import { api } from '@/services/api'
import { pickFiles } from '@/services/device/filePicker'
import { addDocuments, nextPhotoName, removeDocument, retryUpload } from '@/services/documents/uploadQueue'
import { allUploads, listDocuments, useUploadStore } from '@/services/documents/uploadStore'
import { newId } from '@/services/ids'
import { saveDraft } from '@/services/proposals/autosave'
import { changeOffer, editCustomer, giveConsent, startDraft } from '@/services/proposals/draftEdits'
import { draftOf } from '@/services/proposals/draftStore'
import { cachedProposal, cacheProposal } from '@/services/proposals/proposalCache'
import { signInAgain } from '@/services/session/account'
import { countUnsentWork } from '@/services/session/sessionEnd'
import { useSessionStore } from '@/services/session/sessionStore'
import { files } from '../support/device/fileSystem'
import { imageFile, imaging, pictureIn } from '../support/device/imaging'
import { setConnected } from '../support/device/netInfo'
import { HOUR } from '../support/device/system'
import { FAKE_PASSWORD, fakeBackend, resetFakeBackend } from '../support/fakeApi'
import { PDF } from '../support/proposal'
import { resetSession, signInForTest } from '../support/session'

const MEGABYTE = 1024 * 1024
const NETWORK = new ApiError('network', 'Dropped')
const { uploadDocument } = api
let id: string
let upload: jest.SpyInstance

const pass = (millis = 0) => jest.advanceTimersByTimeAsync(millis)
const listed = () => listDocuments(cachedProposal(id), allUploads())
const states = () => listed().map(({ uploadState }) => uploadState)
const onServer = () => fakeBackend.proposals[0].documents.map(({ fileName, uploadState }) => `${fileName} ${uploadState}`)
const pages = (...names: string[]) => names.map((name) => ({ name, bytes: PDF }))

const add = async (picked = pages('a.pdf')) => {
  imaging.picked = picked
  addDocuments(id, 'payslip', await pickFiles())
  await pass()
}

beforeEach(async () => {
  setConnected(true)
  await signInForTest('new-seller@demo.example')
  const deal = { price: 20_000, downPayment: 0, termMonths: 60, customerType: 'private', productType: 'loan' } as const
  const simulation = await api.createSimulation({ ...deal, companyId: 'blue', vehicleDescription: 'Clio', selectedFinancierId: 'plain' })
  const proposal = await api.createProposal({ simulationId: simulation.id, customer: { consent: true } })
  cacheProposal(proposal)
  id = proposal.id
  upload = jest.spyOn(api, 'uploadDocument')
  jest.useFakeTimers()
})

afterEach(async () => {
  jest.useRealTimers()
  upload.mockRestore()
  await resetSession()
  resetFakeBackend()
})

describe('preparing', () => {
  test.each([
    ['a 14 MB portrait photo', 'IMG.JPG', imageFile('jpeg', { width: 4032, height: 3024, turned: true, gps: '38.7,-9.1' }, 14 * MEGABYTE), 'IMG.JPG', 'image/jpeg', { width: 1500, height: 2000 }],
    ['a small photo', 'small.jpeg', imageFile('jpeg', { width: 800, height: 600, gps: '38.7,-9.1' }), 'small.jpeg', 'image/jpeg', { width: 800, height: 600 }],
    ['a HEIC', 'IMG.HEIC', imageFile('heic', { width: 4000, height: 3000 }), 'IMG.jpg', 'image/jpeg', { width: 2000, height: 1500 }],
    ['a PNG named as a JPEG', 'scan.jpg', imageFile('png', { width: 3000, height: 1500 }), 'scan.png', 'image/png', { width: 2000, height: 1000 }],
    ['a photo named as a PDF', 'scan.pdf', imageFile('jpeg', { width: 900, height: 600, gps: '38.7,-9.1' }), 'scan.jpg', 'image/jpeg', { width: 900, height: 600 }],
  ])('%s', async (_, name, bytes, fileName, mimeType, picture) => {
    setConnected(false)
    await add([{ name, bytes }])
    expect(allUploads()).toMatchObject([{ fileName, mimeType }])
    expect([...files.values()].map(pictureIn)).toEqual([picture])
    expect(imaging.openImages).toBe(0)
  })

  test.each([
    ['fileEmpty', 'a.pdf', new Uint8Array()],
    ['fileCutOff', 'a.pdf', PDF.subarray(0, 20)],
    ['fileCutOff', 'a.jpg', imageFile('jpeg', { width: 800, height: 600 }).subarray(0, 100)],
    ['fileTypeRefused', 'a.pdf', new Uint8Array(Buffer.from('MZ a program'))],
    ['fileTooLarge', 'a.pdf', new Uint8Array(Buffer.concat([PDF, Buffer.alloc(10 * MEGABYTE), PDF]))],
    ['imageUnreadable', 'a.heic', new Uint8Array(Buffer.from('no picture'))],
  ])('refuses with %s: %s', async (problem, name, bytes) => {
    await add([{ name, bytes }])
    expect(listed()).toMatchObject([{ uploadState: 'failed', problem }])
    expect(onServer()).toEqual([])
    expect(files.size).toBe(0)
  })
})

test('retries after 1, 2 and 4 s, then fails until it is retried by hand', async () => {
  upload.mockRejectedValue(NETWORK)
  await add()
  for (const [index, pause] of [1000, 2000, 4000].entries()) {
    await pass(pause - 1)
    expect(upload).toHaveBeenCalledTimes(index + 1)
    await pass(1)
  }
  await pass(60_000)
  expect(upload).toHaveBeenCalledTimes(4)
  expect(states()).toEqual(['failed'])

  upload.mockImplementation(uploadDocument)
  retryUpload(listed()[0].id)
  retryUpload(listed()[0].id)
  await pass()
  expect(upload).toHaveBeenCalledTimes(5)
  expect(onServer()).toEqual(['a.pdf done'])
  expect(files.size).toBe(0)
})

test('a file that the last retry delivered does not stay failed when its answer is lost', async () => {
  upload.mockRejectedValueOnce(NETWORK).mockRejectedValueOnce(NETWORK).mockRejectedValueOnce(NETWORK)
  fakeBackend.lostAnswers.push('uploadDocument')
  await add()
  await pass(60_000)
  expect(upload).toHaveBeenCalledTimes(4)
  expect([states(), files.size]).toEqual([['done'], 0])
})

test('does not retry a refusal', async () => {
  upload.mockRejectedValue(new ApiError('fileCutOff', 'Cut off'))
  await add()
  await pass(60_000)
  expect(upload).toHaveBeenCalledTimes(1)
  expect(listed()).toMatchObject([{ uploadState: 'failed', problem: 'fileCutOff' }])
  removeDocument(id, listed()[0].id)
  await pass()
  expect([listed(), onServer()]).toEqual([[], []])
})

test('a file and an edit that the end of the 12 hours overtakes go once the seller is back', async () => {
  Object.assign(fakeBackend, { mode: 'slow', slowDelayMs: 100 })
  await add()
  editCustomer(id, { fullName: 'Maria Inventada' })
  void saveDraft(id)
  await pass()
  jest.setSystemTime(Date.now() + 13 * HOUR)
  fakeBackend.mode = 'online'
  await pass(60_000)
  expect(useSessionStore.getState().status).toBe('locked')

  await signInAgain({ password: FAKE_PASSWORD })
  await pass()
  expect(onServer()).toEqual(['a.pdf done'])
  expect(fakeBackend.proposals[0].customer.fullName).toBe('Maria Inventada')
})

test('another offer frees the details and files that wait behind a refused one', async () => {
  const [kept] = fakeBackend.simulations
  const expired = { ...kept, id: newId(), quotedOn: '2020-06-01' }
  Object.assign(fakeBackend, { mode: 'slow', slowDelayMs: 100 })
  id = startDraft(expired)
  await pass()
  giveConsent(id)
  editCustomer(id, { fullName: 'Maria Inventada' })
  await add()
  await pass(5000)
  expect(draftOf(id).error).toMatchObject({ code: 'quoteTooOld' })

  changeOffer(id, kept)
  await pass(5000)
  expect(fakeBackend.proposals.find((proposal) => proposal.id === id))
    .toMatchObject({ simulationId: kept.id, customer: { fullName: 'Maria Inventada' }, documents: [{ uploadState: 'done' }] })
})

test('waits offline without using up its retries, and so does a removal', async () => {
  await add(pages('old.pdf'))
  upload.mockImplementationOnce(async () => {
    setConnected(false)
    throw NETWORK
  })
  await add()
  removeDocument(id, listed()[0].id)
  await pass(600_000)
  expect(allUploads()).toMatchObject([{ status: 'waiting', failures: 0 }, { status: 'waiting', step: 'remove' }])
  expect(countUnsentWork()).toBe(2)

  setConnected(true)
  await pass()
  expect(onServer()).toEqual(['a.pdf done'])
})

test('after a kill, the pages that never went show as failed until added again or removed', async () => {
  let finishOthers
  const killed = new Promise((_, reject) => finishOthers = reject)
  upload.mockImplementationOnce(uploadDocument).mockImplementation(() => killed)
  await add(pages('Page 1.pdf', 'Page 2.pdf', 'Page 3.pdf'))
  useUploadStore.setState({ uploads: [] })
  finishOthers(NETWORK)
  upload.mockImplementation(uploadDocument)
  cacheProposal(await api.getProposal(id))
  expect(listed().map(({ problem }) => problem)).toEqual([undefined, 'interrupted', 'interrupted'])

  const otherPage = new Uint8Array(Buffer.concat([PDF, PDF]))
  await add([...pages('Page 2.pdf'), { name: 'Page 3.pdf', bytes: otherPage }])
  expect(onServer()).toEqual(['Page 1.pdf done', 'Page 3.pdf pending', 'Page 2.pdf done', 'Page 3.pdf done'])

  removeDocument(id, listed()[1].id)
  await pass()
  expect(states()).toEqual(['done', 'done', 'done'])
})

test.each([['failed', NETWORK], ['refused', new ApiError('fileCutOff', 'Cut off')]])('a %s file stays when another of its name is added', async (status, error) => {
  upload.mockRejectedValue(error)
  await add(pages('Scan.pdf'))
  await pass(60_000)
  upload.mockImplementation(uploadDocument)
  await add(pages('Scan.pdf'))
  expect(listed()).toMatchObject([{ upload: { status } }, { uploadState: 'done' }])
})

test('numbers photos by the first page that is free, which a failed one is only once removed', async () => {
  const bytes = imageFile('jpeg', { width: 10, height: 10 })
  await add([{ name: 'Payslip 1.jpg', bytes }, { name: 'Payslip 2.jpg', bytes: bytes.subarray(0, 50) }, { name: 'Payslip 3.jpg', bytes }])
  expect(nextPhotoName(id, 'payslip', 'Payslip')).toBe('Payslip 4.jpg')
  removeDocument(id, listed().find(({ uploadState }) => uploadState === 'failed').id)
  expect(nextPhotoName(id, 'payslip', 'Payslip')).toBe('Payslip 2.jpg')
})

test('removing a file stops its transfer', async () => {
  upload.mockImplementation((_id, _file, { onStart }) => new Promise((_, reject) => onStart(() => reject(NETWORK))))
  await add()
  expect(states()).toEqual(['uploading'])
  removeDocument(id, listed()[0].id)
  await pass(60_000)
  expect(upload).toHaveBeenCalledTimes(1)
  expect([listed(), onServer(), files.size]).toEqual([[], [], 0])
})

test('signing out leaves no upload and no file, the pickers’ own copies included', async () => {
  setConnected(false)
  await add()
  files.set('file:///cache/Camera/left.jpg', PDF).set('file:///cache/DocumentPicker/left.pdf', PDF)
  await resetSession()
  expect([allUploads(), files.size]).toEqual([[], 0])
})
