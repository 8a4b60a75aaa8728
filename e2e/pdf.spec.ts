import { join } from 'node:path'
import { extractText, getDocumentProxy } from 'unpdf'
import { expectAccessible } from './support/accessibility'
import { expect, test } from './support/fixtures'
import { screenshot } from './support/screenshot'
import { signIn } from './support/signIn'
import { button, offerOf, openHome, simulate } from './support/simulate'

const previewFrame = (page) => page.getByTestId('pdf-preview').locator('iframe')

/** Opens the preview, and has Chromium print its page as a phone's web view would. */
const printPdf = async (page, name) => {
  await button(page, /^(Share|Partilhar) PDF$/).last().click()
  const content = await previewFrame(page).evaluate(async (frame) => (await fetch(frame.src)).text())
  const printer = await page.context().newPage()
  await printer.setContent(content)
  const path = process.env.SCREENSHOTS && join(process.env.SCREENSHOTS, `${name}.pdf`)
  const pdf = await getDocumentProxy(new Uint8Array(await printer.pdf({ preferCSSPageSize: true, path })))
  const overflow = await printer.emulateMedia({ media: 'print' }).then(() => printer.setViewportSize({ width: 698, height: 1000 }))
    .then(() => printer.evaluate(() => document.documentElement.scrollWidth - innerWidth))
  await printer.close()

  expect((await pdf.getPage(1)).view.map(Math.round)).toEqual([0, 0, 595, 842])
  expect(overflow).toBe(0)
  return (await extractText(pdf, { mergePages: true })).text.replace(/\s+/g, ' ')
}

test('a simulation\'s PDF has the offer and its add-ons, and nothing of the customer or the seller', async ({ page }) => {
  await openHome(page)
  await simulate(page, { Vehicle: 'Clio <b>"R&S"</b>', 'Term in months': '120', 'Price with VAT': '200000', 'Customer name (optional)': 'Maria Inventada' })
  await offerOf(page, 'Farol').getByRole('switch', { name: /Extensão de garantia/ }).click()

  const text = await printPdf(page, 'pdf-one-offer')
  for (const expected of ['Aura Motores Demo', 'Clio <b>"R&S"</b>', '€2,235.41', '6.00% 6.2%', '€268,249.20', 'Extensão de garantia: + €15.00 a month €2,220.41', 'include VAT', '(FIN)']) {
    expect(text).toContain(expected)
  }
  expect(text).toMatch(/Rates of \d\d\/\d\d\/\d{4}/)
  expect(text).not.toMatch(/Maria|Inventada|Commission/)
  await screenshot(page, 'pdf-preview')
  await expectAccessible(page)

  await previewFrame(page).evaluate((frame) => {
    frame.contentWindow.print = () => frame.setAttribute('data-printed', 'alone')
  })
  await button(page, 'Print or save').click()
  await expect(previewFrame(page)).toHaveAttribute('data-printed', 'alone')
})

test('twelve offers on the dearest car fit the page', async ({ page }) => {
  const names = Array.from({ length: 12 }, (_, index) => `Instituição Financeira Inventada ${index + 1}`)
  await page.route('**/rate-tables?*', async (route) => {
    const book = await (await route.fetch()).json()
    const table = { ...book.rateTables.find(({ id }) => id === 'cais-3'), maxAmount: 600_000, openingFee: 1250 }
    await route.fulfill({
      json: {
        ...book,
        financiers: names.map((name) => ({ id: name, name, active: true })),
        rateTables: names.map((name, index) => ({ ...table, id: name, financierId: name, tanPercent: 5.125 + index })),
      },
    })
  })
  await openHome(page)
  await simulate(page, { 'Term in months': '120', 'Price with VAT': '500000' })
  const totals = await page.getByTestId('total-due').allInnerTexts()
  await page.getByRole('radio', { name: names[2] }).click()

  const text = await printPdf(page, 'pdf-twelve-offers')
  expect(totals).toHaveLength(12)
  totals.forEach((total) => expect(text).toContain(total))
  expect(text).toContain(`${names[2]} Selected`)
})

test.describe('in Portuguese', () => {
  test.use({ locale: 'pt-PT' })

  test('Acceptance check 10: Proposal PDF', async ({ page }) => {
    await signIn(page)
    await button(page, 'Agora não').click()
    await button(page, 'Vela Automóveis Demo').click()
    await page.getByTestId('record').filter({ hasText: 'Submetida' }).click()

    const text = await printPdf(page, 'pdf-proposal')
    for (const expected of ['Proposta de financiamento', 'Vela Automóveis Demo', 'Tiago Exemplo', '••••••045', 'Ponte Auto Demo', '38 900,00 €']) {
      expect(text).toContain(expected)
    }
    expect(text).not.toMatch(/100000045|DEMO000000|1985|1850|Rua Inventada/)
  })
})
