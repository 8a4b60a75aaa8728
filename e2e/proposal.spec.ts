import { mkdirSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { DOCUMENT_KINDS } from '@credit/types'
import type { Page } from '@playwright/test'
import sharp from 'sharp'
import { samplePdf, samplePng } from '../backend/__tests__/support/sampleFiles'
import { expectAccessible } from './support/accessibility'
import { expect, test } from './support/fixtures'
import { screenshot } from './support/screenshot'
import { button, offerOf, openHome, simulate } from './support/simulate'

const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true })
const item = (page: Page, kind: string) => page.getByTestId(`checklist-${kind}`)

const look = async (page: Page, name: string) => {
  await screenshot(page, `proposal-${name}`)
  await expectAccessible(page)
}

const addFiles = async (page: Page, title: string, files: Record<string, Buffer>) => {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, `Files: ${title}`).click()])
  // From disk, since Playwright takes many seconds to pass a large buffer to the page.
  const folder = test.info().outputPath(title)
  mkdirSync(folder, { recursive: true })
  Object.entries(files).forEach(([name, bytes]) => writeFileSync(join(folder, name), bytes))
  await chooser.setFiles(Object.keys(files).map((name) => join(folder, name)))
}

/** Stored on its side with its place, as a phone saves it: over 10 MB, and red at the top once upright. */
const phonePhoto = () => sharp({ create: { width: 4000, height: 3000, channels: 3, background: 'grey', noise: { type: 'gaussian', mean: 128, sigma: 30 } } })
  .composite([{ input: { create: { width: 400, height: 3000, channels: 3, background: 'red' } }, left: 0, top: 0 }])
  .withMetadata({ orientation: 6 })
  .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '38/1 42/1 0/1' } })
  .jpeg({ quality: 100, chromaSubsampling: '4:4:4' })
  .toBuffer()

const startProposal = async (page: Page) => {
  await openHome(page)
  await simulate(page)
  await offerOf(page, '386.66').getByRole('radio').click()
  await screenshot(page, 'proposal-comparison')
  await button(page, 'Make proposal').click()
}

const CUSTOMER = {
  'Full name': 'Maria Inventada',
  'Tax ID (NIF)': '123 456 789',
  'ID document number': 'P1234567',
  'Date of birth': '31011990',
  Address: 'Rua Inventada 1, 1000-001 Lisboa',
  'Monthly income': '1.500',
}

test('from sign-in to a submitted proposal with real files and the camera, and on to a duplicate', async ({ page }) => {
  test.slow()
  const [photo, pdf, png] = await Promise.all([phonePhoto(), samplePdf('Recibo'), samplePng(600, 400)])
  expect(photo.length).toBeGreaterThan(10 * 1024 * 1024)
  await startProposal(page)
  await expect(page.getByTestId('offer-strip')).toContainText('€386.66')
  await look(page, 'consent')
  await button(page, 'Read the privacy notice').click()
  await expect(page.getByText('Your rights')).toBeVisible()
  await look(page, 'notice')
  await button(page, 'Close').last().click()

  await page.getByRole('switch', { name: 'The customer consents' }).click()
  await button(page, 'Submit').click()
  await expect(page.getByTestId('obstacles')).toContainText('11 things')
  await look(page, 'obstacles')
  for (const [name, text] of Object.entries(CUSTOMER)) {
    await field(page, name).fill(text)
  }
  await page.getByRole('radio', { name: 'Employed', exact: true }).click()
  await expect(field(page, 'Date of birth')).toHaveValue('31/01/1990')
  await screenshot(page, 'proposal-details')

  await button(page, 'Camera: ID card').click()
  for (const next of ['Retake', 'Another page', 'Use photo']) {
    await page.waitForFunction(() => document.querySelector('video')?.readyState === 4)
    await expect(page.locator('video'), 'a page does not read backwards').toHaveCSS('transform', 'none')
    await look(page, 'camera')
    await button(page, 'Take photo').click()
    await expect(button(page, next)).toBeVisible()
    await look(page, 'photo')
    await button(page, next).click()
  }
  await addFiles(page, 'Proof of address', { 'IMG_0001.JPG': photo })
  await addFiles(page, 'Bank statement', { 'extrato.png': png })
  await expect(page.getByText(/^Uploaded/)).toHaveCount(4, { timeout: 60_000 })

  await page.getByRole('switch').scrollIntoViewIfNeeded()
  await button(page, 'Submit').click()
  await expect(item(page, 'payslip').getByText('This document is missing.')).toBeInViewport()
  await look(page, 'missing-payslip')

  await addFiles(page, 'Payslip', { 'vazio.pdf': Buffer.alloc(0), 'cortado.jpg': photo.subarray(0, 90_000), 'programa.pdf': Buffer.from('MZ not a PDF') })
  await expect(item(page, 'payslip')).toContainText(/is empty.*is incomplete.*Only PDF, JPG and PNG/s)
  await look(page, 'refused')
  for (const name of ['vazio.pdf', 'cortado.jpg', 'programa.pdf']) {
    await button(page, `Remove ${name}`).click()
  }

  await page.context().setOffline(true)
  await addFiles(page, 'Payslip', { 'Declaração nº 1.pdf': pdf })
  await expect(item(page, 'payslip')).toContainText('Waiting for the connection')
  await button(page, 'Submit').click()
  await expect(page.getByText('You are offline.')).toBeVisible()
  await screenshot(page, 'proposal-offline')
  await page.context().setOffline(false)
  await expect(page.getByText(/^Uploaded/)).toHaveCount(5, { timeout: 30_000 })

  await button(page, /IMG_0001\.JPG.*Uploaded/).click()
  await expect(page.getByRole('img', { name: 'IMG_0001.JPG' })).toBeVisible()
  await look(page, 'image')
  await button(page, 'Back').click()
  await button(page, /Declaração nº 1\.pdf.*Uploaded/).click()
  await expect(page.getByTitle('Declaração nº 1.pdf')).toBeVisible()
  await expect.poll(() => page.frames().length, 'the browser’s viewer starts').toBeGreaterThan(2)
  await look(page, 'pdf')
  await button(page, 'Back').click()

  await button(page, 'Submit').click()
  await expect(page.getByTestId('proposal-review')).toContainText('25.8%')
  await look(page, 'review')
  const [submission] = await Promise.all([page.waitForResponse(/\/submit$/), button(page, 'Confirm and submit').click()])
  await expect(page.getByTestId('timeline')).toContainText('Submitted')
  await look(page, 'detail')

  const { documents, customer } = await submission.json()
  const headers = { authorization: await submission.request().headerValue('authorization') }
  const stored = async (name: string) => (await page.request.get(documents.find(({ fileName }) => fileName === name).storagePath, { headers })).body()
  expect(customer).toMatchObject({ taxId: '123456789', birthDate: '1990-01-31', monthlyIncome: 1500 })
  const namesByItem = DOCUMENT_KINDS.map((kind) => documents.filter((document) => document.kind === kind).map(({ fileName }) => fileName))
  expect(namesByItem).toEqual([['ID card 1.jpg', 'ID card 2.jpg'], ['IMG_0001.JPG'], ['Declaração nº 1.pdf'], ['extrato.png'], []])
  expect((await stored('Declaração nº 1.pdf')).equals(pdf)).toBe(true)
  expect(await sharp(await stored('extrato.png')).metadata()).toMatchObject({ format: 'png', width: 600, height: 400 })
  const storedPhoto = sharp(await stored('IMG_0001.JPG'))
  const { format, width, height, exif } = await storedPhoto.metadata()
  expect({ format, width, height, exif }).toEqual({ format: 'jpeg', width: 1500, height: 2000, exif: undefined })
  const [red, green] = await storedPhoto.extract({ left: 1400, top: 50, width: 1, height: 1 }).raw().toBuffer()
  expect(red - green).toBeGreaterThan(200)

  await button(page, 'Duplicate').click()
  await field(page, 'Term in months').fill('48')
  await button(page, 'Compare offers').click()
  await button(page, 'Duplicate proposal').click()
  await expect(page.getByText(/files of the original proposal/)).toBeVisible()
  await look(page, 'duplicate')
  await page.getByRole('switch', { name: 'The customer consents' }).click()
  await expect(field(page, 'Full name')).toHaveValue('Maria Inventada')
  await expect(page.getByTestId('proposal-form').getByText(/^Uploaded/)).toHaveCount(5)
  await expect(page.getByTestId('offer-strip')).toContainText('× 48')

  await button(page, 'Change the deal or offer').click()
  await field(page, 'Term in months').fill('72')
  await button(page, 'Compare offers').click()
  await button(page, 'Use this offer').click()
  await expect(page.getByTestId('offer-strip')).toContainText('× 72')
  await expect(page.getByTestId('save-status')).toHaveText('Saved')
  await expect(field(page, 'Full name')).toHaveValue('Maria Inventada')
})

test('a failed upload and a conflict on a small, dark phone', async ({ page }) => {
  test.slow()
  await page.setViewportSize({ width: 320, height: 640 })
  await page.emulateMedia({ colorScheme: 'dark' })
  await startProposal(page)
  const [save] = await Promise.all([
    page.waitForResponse((response) => /\/proposals/.test(response.url()) && /"consent":true/.test(response.request().postData() ?? '')),
    page.getByRole('switch', { name: 'The customer consents' }).click(),
  ])

  await page.route('**/documents', (route) => route.abort())
  await addFiles(page, 'ID card', { 'Cartão de Cidadão, frente e verso, digitalizado.pdf': await samplePdf() })
  await expect(button(page, /^Try again: /)).toBeVisible({ timeout: 30_000 })
  await button(page, /^Try again: /).scrollIntoViewIfNeeded()
  await look(page, 'failed')
  await page.unroute('**/documents')
  await button(page, /^Try again: /).click()
  await expect(item(page, 'idCard')).toContainText('Uploaded')

  const { id, revision } = await save.json()
  await page.request.put(`/proposals/${id}`, {
    headers: { authorization: await save.request().headerValue('authorization') },
    data: { revision, mutationId: crypto.randomUUID(), customer: { fullName: 'Maria do Outro Lado', address: 'Rua Inventada 2' } },
  })
  await field(page, 'Full name').fill('Maria Inventada')
  await expect(button(page, 'Compare versions')).toBeVisible()
  await screenshot(page, 'proposal-conflict')
  await button(page, 'Compare versions').click()
  await expect(page.getByText('Maria do Outro Lado')).toBeVisible()
  await look(page, 'conflict-sheet')
  await button(page, 'Keep my changes').click()
  await expect(page.getByTestId('save-status')).toHaveText('Saved')
  await expect(field(page, 'Address')).toHaveValue('Rua Inventada 2')

  await button(page, 'Save draft').click()
  await expect(page).toHaveURL(/depth=1$/)
  await page.goBack()
  await expect(page.getByTestId('home'), 'the browser’s Back skips the closed forms').toBeVisible()
  await page.getByTestId('record').filter({ hasText: 'Draft' }).click()
  await button(page, 'Delete draft').click()
  await look(page, 'delete')
  await button(page, 'Delete').click()
  await expect(page.getByTestId('home')).toBeVisible()
  await expect(page.getByText('Maria Inventada')).toHaveCount(0)
})
