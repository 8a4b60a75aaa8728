import { readFile } from 'node:fs/promises'
import type { Page } from '@playwright/test'
import ExcelJS from 'exceljs'
import { samplePdf, samplePng } from '../backend/__tests__/support/sampleFiles'
import { expectAccessible } from './support/accessibility'
import { act, choose, fillIn, goTo, openBackOffice, press, save } from './support/backOffice'
import { expect, test } from './support/fixtures'
import { screenshot } from './support/screenshot'
import { signIn } from './support/signIn'
import { offerOf, simulate } from './support/simulate'

test.use({ production: true })

const FINANCIER = 'Crédito do Sul'
const SELLER = { Name: 'Rita Vendas', Email: 'rita@grupo.example' }
const CUSTOMER = 'João Exemplo'
const PASSWORD = 'quatro palavras bem simples'

const HEADER = 'Produto;Cliente;Prazo mínimo;Prazo máximo;Montante mínimo;Montante máximo;TAN;Comissão de abertura;Comissão mensal;'
  + 'Imposto do selo;Financiamento máximo;Valor residual máximo;Válido desde'

/** As Portuguese Excel saves it: in Windows-1252, where 0x80 is the euro sign. */
const sheet = (tan: string) =>
  Buffer.from(`Tabela de janeiro\r\n${HEADER}\r\nCrédito;Particular;12;120;1.000,00 \x80;100.000,00 \x80;${tan};0;0;0;100%;0;01/01/2025\r\n`, 'latin1')

const pickFile = async (page: Page, button: string, file: { name: string, mimeType: string, buffer: Buffer }) => {
  const chooser = page.waitForEvent('filechooser')
  await press(page, button)
  await (await chooser).setFiles(file)
}

const pickSheet = (page: Page, buffer: Buffer) => pickFile(page, 'Choose a file', { name: 'taxas.csv', mimeType: 'text/csv', buffer })

const choosePassword = (page: Page, current: string) =>
  fillIn(page, { 'Current password': current, 'New password': PASSWORD, 'Repeat the new password': PASSWORD })

const decide = async (office: Page, decision: 'Approve' | 'Reject', note: string) => {
  await expect(office.getByRole('button', { name: decision })).toBeHidden()
  await press(office, 'Start the review')
  await save(office, 'Start the review')
  await press(office, decision)
  await fillIn(office, { 'Note for the seller': note })
  await save(office, decision)
  await expect(office.getByRole('region', { name: 'Timeline' })).toContainText(note)
  await press(office, 'Close')
}

test('a group is run from an empty database to an approval, a rate change, a rejection and a dismissal', async ({ page: office, browser, server }) => {
  // A window of its own: a tab in the background is throttled.
  const phone = await browser.newPage()
  const look = async (name: string) => {
    await expectAccessible(office)
    await screenshot(office, `admin-en-${name}`)
  }

  await test.step('the first administrator signs in', async () => {
    const { output } = await server.run('create-admin', '--email', 'ana@grupo.example', '--name', 'Ana Gestora')
    const [, temporary] = /Temporary password: (\S+)/.exec(output)
    await openBackOffice(office, ' Ana@Grupo.example ', temporary)
    await choosePassword(office, temporary)
    await press(office, 'Save')
    await expect(office.getByText('No proposals yet')).toBeVisible()
    expect(await office.evaluate(() => document.cookie)).toBe('')
  })

  await test.step('a financier, a company and the consent notice are set up', async () => {
    await goTo(office, 'Financiers')
    await press(office, 'New financier')
    await fillIn(office, { Name: FINANCIER })
    await save(office)
    await press(office, 'New add-on')
    await fillIn(office, { Name: 'Seguro de vida', 'Monthly price': '12,5' })
    await save(office)
    await expect(office.getByText('€12.50 a month')).toBeVisible()

    await goTo(office, 'Companies')
    await press(office, 'New company')
    await fillIn(office, { Name: 'Stand Girassol', 'Main colour': 'FFD400' })
    await pickFile(office, 'Choose a logo', { name: 'logo.png', mimeType: 'image/png', buffer: await samplePng() })
    await expect(office.getByRole('dialog').locator('img')).toBeVisible()
    await expect(office.getByRole('dialog').getByText('New simulation')).toHaveCSS('color', 'rgb(0, 0, 0)')
    await office.getByLabel(FINANCIER).check()
    await look('company')
    await save(office)

    await goTo(office, 'Privacy')
    await fillIn(office, { 'Group’s name': 'Grupo Girassol', 'Privacy contact': 'privacidade@grupo.example' })
    await Promise.all([office.waitForResponse((response) => response.request().method() === 'PUT'), press(office, 'Save')])
    await expect(office.getByRole('progressbar')).toHaveCount(0)
  })

  await test.step('a sheet is refused with its cause, then imported, and its export changes nothing', async () => {
    await goTo(office, 'Rate tables')
    await press(office, 'Import a sheet')
    await choose(office, 'Financier', FINANCIER)
    await pickSheet(office, sheet('seis'))
    await expect(office.getByRole('row', { name: /^3 TAN seis ./ })).toBeVisible()
    await expect(office.getByRole('button', { name: 'Apply' })).toBeDisabled()
    await look('import-problems')
    await pickSheet(office, sheet('6,00%'))
    await expect(office.getByText('Added: 1')).toBeVisible()
    await look('import')
    await expect(await office.request.post('/back-office/financiers', { data: { name: 'Banco Entretanto', active: false } })).toBeOK()
    await press(office, 'Apply')
    await expect(office.getByText('The rates changed after the preview')).toBeVisible()
    await save(office, 'Apply')

    const download = office.waitForEvent('download')
    await press(office, 'Export CSV')
    expect((await download).suggestedFilename()).toMatch(/^rate-tables-[\d-]{10}\.csv$/)
    await press(office, 'Import a sheet')
    await pickSheet(office, await readFile(await (await download).path()))
    await expect(office.getByText('Unchanged: 1')).toBeVisible()
    await press(office, 'Cancel')
  })

  await test.step('a new seller signs in and simulates', async () => {
    await goTo(office, 'Sellers')
    await press(office, 'New seller')
    await fillIn(office, SELLER)
    await office.getByLabel('Stand Girassol').check()
    await save(office)
    const temporary = await office.getByRole('textbox', { name: 'Temporary password' }).inputValue()
    await look('grant')
    await press(office, 'Close')

    await signIn(phone, SELLER.Email, temporary)
    await choosePassword(phone, temporary)
    await expectAccessible(phone)
    await press(phone, 'Change password')
    await press(phone, 'Not now')
    await simulate(phone)
    await expect(offerOf(phone, FINANCIER).getByTestId('monthly-payment')).toHaveText('€386.66')
  })

  await test.step('the seller submits a proposal', async () => {
    await phone.getByRole('radio', { name: FINANCIER }).click()
    await press(phone, 'Make proposal')
    await phone.getByRole('switch', { name: /The customer consents/ }).click()
    await fillIn(phone, {
      'Full name': CUSTOMER,
      'Tax ID (NIF)': '123456789',
      'ID document number': 'P1234567',
      'Date of birth': '31/01/1990',
      Address: 'Rua Inventada 1, Lisboa',
      'Monthly income': '1500',
    })
    await phone.getByRole('radio', { name: 'Employed', exact: true }).click()
    for (const item of ['ID card', 'Proof of address', 'Payslip', 'Bank statement']) {
      await pickFile(phone, `Files: ${item}`, { name: `${item}.pdf`, mimeType: 'application/pdf', buffer: await samplePdf(item) })
    }
    await expect(phone.getByText(/^Uploaded, /)).toHaveCount(4)

    await goTo(office, 'Proposals')
    await expect(office.getByText('No proposals yet')).toBeVisible()
    await press(phone, 'Submit')
    await press(phone, 'Confirm and submit')
    await expect(phone.getByText('Proposal submitted')).toBeVisible()
  })

  await test.step('the administrator reads it and approves it', async () => {
    await fillIn(office, { 'Customer or vehicle': 'joao' })
    await office.getByRole('link', { name: CUSTOMER }).click()
    await expect(office.getByRole('region', { name: 'Customer' })).toContainText('123456789')
    await press(office, /^Payslip/)
    await expect(office.getByTitle('Payslip.pdf')).toHaveAttribute('src', /^blob:/)
    const download = office.waitForEvent('download')
    await press(office, 'Download')
    expect((await readFile(await (await download).path())).toString('latin1', 0, 5)).toBe('%PDF-')
    await screenshot(office, 'admin-en-document')
    await press(office, 'Close')

    await decide(office, 'Approve', 'Contrato pronto a assinar.')
  })

  await test.step('a rate is changed, with a sample offer, and the old version is kept', async () => {
    await goTo(office, 'Rate tables')
    await act(office, FINANCIER, 'Edit as a new version')
    await fillIn(office, { TAN: '7,1,2', 'Opening fee': '5.001' })
    await press(office, 'Save')
    await expect(office.getByText('A dot or comma is out of place')).toBeVisible()
    await expect(office.getByText('At most 5,000')).toBeVisible()
    await fillIn(office, { TAN: '9,00 %', 'Opening fee': '0', 'Down payment': '0' })
    await expect(office.getByRole('region', { name: 'Sample offer' })).toContainText('€415.17')
    await look('table')
    await save(office)
    await act(office, FINANCIER, 'Versions')
    await expect(office.getByRole('region', { name: 'Version 2' })).toContainText('TAN: 6.00% → 9.00%')
    await look('versions')
    await press(office, 'Close')
  })

  await test.step('the seller sees the approval, and the saved simulation as it was', async () => {
    await signIn(phone, SELLER.Email, PASSWORD)
    await press(phone, 'Not now')
    const records = phone.getByTestId('home').getByRole('button', { name: /Renault Clio/ })
    await records.filter({ hasText: 'Approved' }).click()
    await expect(phone.getByText('Contrato pronto a assinar.')).toBeVisible()
    await phone.goBack()
    await records.filter({ hasNotText: 'Approved' }).click()
    await expect(phone.getByTestId('home')).toBeHidden()
    await expect(phone.getByText('€386.66').filter({ visible: true }).first()).toBeVisible()
    await phone.goBack()
    await simulate(phone)
    await expect(offerOf(phone, FINANCIER).getByTestId('monthly-payment')).toHaveText('€415.17')
  })

  await test.step('an exported workbook is edited and imported, which overtakes a duplicate of the proposal', async () => {
    await press(phone, 'Home')
    await press(phone, 'Discard')
    await phone.getByTestId('record').filter({ hasText: 'Approved' }).click()
    await press(phone, 'Duplicate')
    await press(phone, 'Compare offers')
    await press(phone, 'Duplicate proposal')
    await phone.getByRole('switch', { name: /The customer consents/ }).click()
    await expect(phone.getByTestId('proposal-form').getByText(/^Uploaded, /)).toHaveCount(4)

    const download = office.waitForEvent('download')
    await press(office, 'Export XLSX')
    const name = (await download).suggestedFilename()
    const workbook = await new ExcelJS.Workbook().xlsx.readFile(await (await download).path())
    const tan = workbook.worksheets[0].getCell('H2')
    expect(tan.value).toBe(0.09)
    tan.value = 0.07
    await press(office, 'Import a sheet')
    await pickFile(office, 'Choose a file', { name, mimeType: 'application/octet-stream', buffer: Buffer.from(await workbook.xlsx.writeBuffer()) })
    await expect(office.getByText('Changed: 1')).toBeVisible()
    await save(office, 'Apply')

    await press(phone, 'Submit')
    await press(phone, 'Confirm and submit')
    await expect(phone.getByTestId('offer-difference')).toContainText('€415.17€396.02')
    await expectAccessible(phone)
    await press(phone, 'Submit as quoted')
    await expect(phone.getByText('Proposal submitted')).toBeVisible()
    await press(phone, 'Back')
    await expect(phone.getByTestId('record').first()).toContainText('Submitted')
  })

  await test.step('the desk rejects it, and Home follows once the seller has read why', async () => {
    await goTo(office, 'Proposals')
    await office.getByRole('row', { name: 'Out-of-date rates' }).getByRole('link').click()
    await decide(office, 'Reject', 'Taxa de esforço alta.')

    await phone.getByTestId('record').first().click()
    await expect(phone.getByTestId('timeline')).toContainText(/Rejected.*Taxa de esforço alta\./)
    await press(phone, 'Back')
    await expect(phone.getByTestId('record').first()).toContainText('Rejected')
    await simulate(phone)
  })

  await test.step('deactivating the seller signs the app out on its next call', async () => {
    await goTo(office, 'Sellers')
    await act(office, SELLER.Name, 'Deactivate')
    await press(office.getByRole('alertdialog'), 'Deactivate')
    await expect(office.getByRole('row', { name: SELLER.Name })).toContainText('Deactivated')
    await press(phone, 'Save')
    await expect(phone.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible()
    await expect(phone.getByText(/deactivated|ended your session/)).toBeVisible()

    await goTo(office, 'Audit trail')
    await expect(office.getByRole('row', { name: 'Approved a proposal' })).toContainText('ana@grupo.example')
    await expect(office.getByRole('grid')).not.toContainText(/João|123456789/)
  })

  await test.step('a second administrator is created, and takes over after a sign-out that asks about unsaved edits', async () => {
    await goTo(office, 'Administrators')
    await press(office, 'New administrator')
    await fillIn(office, { Name: 'Bruno Gestor', Email: 'bruno@grupo.example' })
    await save(office)
    const temporary = await office.getByRole('textbox', { name: 'Temporary password' }).inputValue()
    await press(office, 'Close')

    await goTo(office, 'Privacy')
    await fillIn(office, { 'Group’s name': 'Por guardar' })
    for (const answer of ['Keep editing', 'Discard']) {
      await expect(office.getByLabel('Group’s name')).toHaveValue('Por guardar')
      await press(office, /Ana Gestora/)
      await office.getByRole('menuitem', { name: /^Sign out/ }).click()
      await press(office, answer)
    }

    await fillIn(office, { Email: 'bruno@grupo.example', Password: temporary })
    await press(office, 'Sign in')
    await choosePassword(office, temporary)
    await look('first-password')
    await press(office, 'Save')
    await expect(office.getByLabel('Group’s name')).toHaveValue('Grupo Girassol')
  })

  await phone.close()
})
