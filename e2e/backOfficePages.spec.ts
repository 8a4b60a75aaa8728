import { readFile } from 'node:fs/promises'
import type { Page } from '@playwright/test'
import { localeFor } from '../admin/src/lang/i18n'
import { expectAccessible } from './support/accessibility'
import { act, choose, fillIn, goTo, openBackOffice, press, save } from './support/backOffice'
import { DEMO_PASSWORD, expect, test } from './support/fixtures'
import { screenshot } from './support/screenshot'

const PAGES = ['RATE_TABLES', 'FINANCIERS', 'COMPANIES', 'ACCOUNTS.salesperson', 'ACCOUNTS.administrator', 'CUSTOMERS', 'SETTINGS', 'AUDIT', 'DESK'] as const

const rows = (page: Page) => page.getByRole('row').filter({ has: page.getByRole('gridcell') })

test('every page of the back office reads in both languages, and passes axe', async ({ page }) => {
  await openBackOffice(page)

  for (const language of ['en', 'pt'] as const) {
    const { t } = localeFor(language)
    const look = async (name: string) => {
      await expect(page.getByRole('progressbar')).toHaveCount(0)
      await expect(page.locator('body')).not.toContainText(/\[missing|%\{/)
      await screenshot(page, `admin-${language}-${name}`)
      if (language === 'en') {
        await expectAccessible(page)
      }
    }

    for (const key of PAGES) {
      await goTo(page, t(key))
      await look(key)
    }
    await rows(page).first().getByRole('link').click()
    await expect(page.getByRole('region', { name: t('OFFER') })).toBeVisible()
    await look('proposal')
    await press(page, new RegExp(`^${t('DOCUMENT.payslip')}`))
    await expect.poll(() => page.getByRole('dialog').getByRole('img').evaluate((picture: HTMLImageElement) => picture.naturalWidth)).toBeGreaterThan(0)
    await press(page, t('CLOSE'))
    await press(page, t('CLOSE'))

    if (language === 'en') {
      await press(page, 'Language')
      await page.getByRole('menuitem', { name: 'Português' }).click()
    }
  }

  await goTo(page, 'Tabelas de taxas')
  await press(page, 'Nova tabela')
  await press(page, 'Guardar')
  await expect(page.getByText('Obrigatório')).toHaveCount(9)
  await screenshot(page, 'admin-pt-table')

  await page.setViewportSize({ width: 320, height: 640 })
  await page.reload()
  await press(page, 'Menu')
  await page.getByRole('link', { name: 'Tabelas de taxas' }).click()
  await expect(rows(page).first()).toBeVisible()
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320)
  await screenshot(page, 'admin-pt-narrow')
})

test('edits are guarded, lists are paged, and a customer is exported and erased', async ({ page, request }) => {
  await openBackOffice(page)

  await test.step('an edit is neither lost nor laid over a newer one', async () => {
    await goTo(page, 'Financiers')
    await page.getByRole('button', { name: /^Edit / }).first().click()
    await fillIn(page, { Name: 'Meu Banco' })
    await press(page, 'Cancel')
    await press(page, 'Keep editing')
    await page.evaluate(() => history.back())
    await press(page, 'Keep editing')

    const [{ id, revision }] = await (await page.request.get('/back-office/financiers')).json()
    await expect(await page.request.put(`/back-office/financiers/${id}`, { data: { name: 'Outro Banco', active: true, revision } })).toBeOK()
    await press(page, 'Save')
    await expect(page.getByRole('alert')).toContainText('Someone else changed this')
    await expect(page.getByLabel('Name', { exact: true })).toHaveValue('Meu Banco')
    await press(page, 'Cancel')
    await press(page, 'Discard')
    await expect(page.getByRole('heading', { name: 'Outro Banco' })).toBeVisible()
  })

  await test.step('the server pages a long list, and a filter starts it again', async () => {
    const company = { logoUrl: '', primaryColor: '#000000', secondaryColor: '#ffffff', financierIds: [] }
    for (let number = 1; number <= 21; number += 1) {
      await expect(await page.request.post('/back-office/companies', { data: { ...company, name: `Stand ${number}.` } })).toBeOK()
    }
    await goTo(page, 'Audit trail')
    await expect(rows(page)).toHaveCount(20)
    await press(page, 'Go to next page')
    await expect(rows(page).first()).toContainText('Stand 1.')
    await choose(page, 'Action', 'Created a company')
    await expect(rows(page).first()).toContainText('Stand 21.')
    await press(page, 'Go to next page')
    await expect(rows(page)).toContainText(['Stand 1.', 'Vela', 'Aura'])
    await expect(page.getByRole('button', { name: 'Go to next page' })).toBeDisabled()
  })

  await test.step('retention says what would go, and asks before it is set', async () => {
    await goTo(page, 'Privacy')
    await fillIn(page, { Drafts: '1,5' })
    await press(page, 'Save')
    await expect(page.getByText('A whole number')).toBeVisible()
    await fillIn(page, { Drafts: '', Simulations: '10' })
    await expect(page.getByText('4 would go now')).toBeVisible()
    await screenshot(page, 'admin-en-retention')
    await press(page, 'Save')
    await expect(page.getByRole('alertdialog')).toContainText('4 records are already past their period')
    await press(page, 'Cancel')
    expect((await (await page.request.get('/back-office/settings')).json()).retention.simulations).toBeNull()
    await fillIn(page, { Simulations: '1.825' })
    await expect(page.getByText('None would go now')).toBeVisible()
    await press(page, 'Save')
    await expect(page.getByLabel('Simulations')).toHaveValue('1825')
  })

  await test.step('a customer is found, exported and erased', async () => {
    await goTo(page, 'Proposals')
    const name = await rows(page).first().getByRole('link').innerText()
    await goTo(page, 'Customer data')
    await expect(page.getByLabel('Tax ID or name')).toHaveAttribute('autocomplete', 'off')
    await page.route('**/customers/search', async (route) => {
      const [found, others] = await Promise.all([route.fetch(), route.fetch({ postData: { text: 'retoma' } })].map(async (answer) => (await answer).json()))
      await route.fulfill({ json: { ...found, records: [...found.records, ...others.records] } })
    })
    await fillIn(page, { 'Tax ID or name': name })
    await press(page, 'Search')
    await expect(page.getByRole('button', { name: 'Erase' })).toBeDisabled()
    await page.getByRole('checkbox', { name: 'Select all rows' }).first().check()
    const mentions = page.getByRole('grid', { name: 'Mentions' })
    await expect(mentions.getByRole('checkbox', { name: 'Select row' }), 'another customer\'s record, which only mentions the words').not.toBeChecked()
    await expectAccessible(page)
    await screenshot(page, 'admin-en-customer')

    const download = page.waitForEvent('download')
    await press(page, 'Export')
    expect((await download).suggestedFilename()).toMatch(/^customer-data-[\d-]{10}\.zip$/)
    expect((await readFile(await (await download).path())).toString('latin1', 0, 2)).toBe('PK')

    await press(page, 'Erase')
    await expect(page.getByRole('alertdialog')).toContainText(name)
    await press(page.getByRole('alertdialog'), 'Erase')
    await expect(page.getByRole('grid')).toHaveText([/com a retoma/])
    await page.unroute('**/customers/search')
    await press(page, 'Search')
    await expect(page.getByText('Nothing is held under that search')).toBeVisible()
    await goTo(page, 'Proposals')
    await expect(page.getByRole('link', { name })).toHaveCount(0)
  })

  await test.step('a table is copied and ended, with its overlap pointed out meanwhile', async () => {
    await goTo(page, 'Rate tables')
    await act(page, '', 'Copy to a new table')
    await fillIn(page, { 'Valid from': '1.1.2099' })
    await expect(page.getByRole('status').filter({ hasText: 'Saving ends this table' })).toContainText('31/12/2098')
    await screenshot(page, 'admin-en-table-successor')
    await save(page)
    await act(page, '', 'Copy to a new table')
    await fillIn(page, { 'Valid from': '01/01/2099', 'Shortest term': '24', 'Longest term': '36' })
    await expect(page.getByText('these tables overlap')).toBeInViewport()
    await screenshot(page, 'admin-en-table-overlap')
    await save(page)
    await expect(page.getByText('1 overlap or gap')).toBeVisible()
    await screenshot(page, 'admin-en-overlap')
    await page.getByRole('button', { name: /24–36 months.*2099/ }).click()
    await page.getByRole('menuitem', { name: 'End' }).click()
    await save(page, 'End table')
    await expect(page.getByText('1 overlap or gap')).toBeHidden()
  })

  await test.step('withdrawing the copy reopens its model, and the ended tables and an export follow the filter', async () => {
    await expect(page.getByText('31/12/2098')).toBeVisible()
    await page.getByRole('button', { name: /2099/ }).click()
    await page.getByRole('menuitem', { name: 'End' }).click()
    await screenshot(page, 'admin-en-table-withdrawal')
    await save(page, 'End table')
    await expect(page.getByText('31/12/2098')).toBeHidden()

    await page.getByLabel('Show ended tables').check()
    await expect(rows(page).first()).toContainText(/2099.*Ended/)
    await screenshot(page, 'admin-en-ended-tables')
    await page.getByRole('combobox', { name: 'Product' }).click()
    await page.getByRole('option', { name: 'Leasing' }).click()
    await expect(rows(page).first()).toContainText('Leasing')

    const download = page.waitForEvent('download')
    await press(page, 'Export CSV')
    const [, ...lines] = (await readFile(await (await download).path(), 'utf8')).trim().split('\n')
    expect(new Set(lines.map((line) => line.split(',')[1]))).toEqual(new Set(['Leasing']))
  })

  await test.step('a session that the server ends leads back to sign-in, and takes an open question with it', async () => {
    await goTo(page, 'Sellers')
    await act(page, 'Vendedor Novo Demo', 'End sessions')
    await expect(page.getByRole('alertdialog')).toBeVisible()
    const { id } = await (await request.post('/back-office/sign-in', { data: { email: 'admin@demo.example', password: DEMO_PASSWORD } })).json()
    await expect(await request.delete(`/back-office/administrators/${id}/sessions`)).toBeOK()
    // A return to the tab reloads the list.
    await page.evaluate(() => window.dispatchEvent(new Event('visibilitychange')))
    await expect(page.getByRole('alertdialog')).toBeHidden()
    await expect(page.getByRole('alert')).toHaveText('Your session has ended. Sign in again.')
    await expectAccessible(page)
    await screenshot(page, 'admin-en-sign-in')
  })
})
