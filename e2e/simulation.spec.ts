import { expectAccessible } from './support/accessibility'
import { expect, test } from './support/fixtures'
import { screenshot } from './support/screenshot'
import { signIn } from './support/signIn'
import { button, offerOf, openHome, simulate } from './support/simulate'

const VELA_RED = 'rgb(163, 22, 33)'
const AURA_BLUE = 'rgb(11, 79, 158)'

test('Acceptance check 2: Company branding', async ({ page }) => {
  const expectBrand = async (company: string, color: string, financiers: string[]) => {
    const logo = page.getByTestId('home').getByRole('img', { name: `${company} logo` })
    await expect(logo).toBeVisible()
    await expect(button(page, 'New simulation')).toHaveCSS('background-color', color)
    await screenshot(page, `home-${company}`)
    const picture = await logo.getAttribute('src')
    await simulate(page, { 'Down payment': '4000', 'Term in months': '48' })
    expect((await page.getByTestId('offer').evaluateAll((cards) => cards.map((card) => card.ariaLabel))).sort()).toEqual(financiers)
    await expect(page.getByTestId('not-eligible')).toBeHidden()
    await screenshot(page, `comparison-${company}`)
    await button(page, 'Home').click()
    await button(page, 'Discard').click()
    return picture
  }

  await signIn(page)
  await button(page, 'Not now').click()
  await expect(button(page, 'Aura Motores Demo')).toBeVisible()
  await expectAccessible(page)
  await screenshot(page, 'company-picker')
  await button(page, 'Aura Motores Demo').click()
  const auraLogo = await expectBrand('Aura Motores Demo', AURA_BLUE, ['Banco do Cais Demo', 'Duna Finance Demo', 'Farol Crédito Demo', 'Serra Leasing Demo'])

  await button(page, 'Profile').click()
  await page.getByRole('button', { name: /Switch company/ }).click()
  await button(page, 'Vela Automóveis Demo').click()
  const velaLogo = await expectBrand('Vela Automóveis Demo', VELA_RED, ['Banco do Cais Demo', 'Ponte Auto Demo', 'Serra Leasing Demo'])
  expect(velaLogo).not.toBe(auraLogo)

  await signIn(page)
  await button(page, 'Not now').click()
  await expect(button(page, 'New simulation')).toHaveCSS('background-color', VELA_RED)
})

test('Acceptance check 3: Payment formula', async ({ page }) => {
  await openHome(page)
  await simulate(page, { 'Price with VAT': '€ 20.000,00', 'Down payment': '0', 'Term in months': '60' })
  const plain = offerOf(page, 'Farol Crédito Demo')
  await expect(plain).toContainText('6.00%')
  await expect(plain.getByTestId('monthly-payment')).toHaveText('€386.66')
  await expectAccessible(page)

  const saved = page.waitForResponse((response) => response.url().endsWith('/simulations'))
  await button(page, 'Save').click()
  expect((await (await saved).json()).offers).toContainEqual(expect.objectContaining({ financierId: 'farol', monthlyPayment: 386.66 }))
  await expect(button(page, 'Saved')).toBeDisabled()
})

test('Acceptance check 4: Ineligible company', async ({ page }) => {
  await openHome(page)
  await simulate(page, { 'Term in months': '72' })
  await expect(page.getByTestId('not-eligible')).toContainText(/Duna Finance Demo\s*Term too long: up to 48 months/)
  await expect(offerOf(page, 'Duna Finance Demo')).toHaveCount(0)

  // The browser's Back button leads to the form, and asks before it goes further.
  await page.goBack()
  await page.getByRole('radio', { name: '48 months' }).click()
  await expectAccessible(page)
  await page.goBack()
  await expect(page.getByRole('alertdialog')).toBeVisible()
  await expectAccessible(page)
  await button(page, 'Keep editing').click()
  await button(page, 'Compare offers').click()
  await expect(offerOf(page, 'Duna Finance Demo')).toBeVisible()
  await expect(page).toHaveURL(/\/app\/\?depth=2$/)
})

test('Acceptance check 5: Add-on toggle', async ({ page }) => {
  await openHome(page)
  await simulate(page)
  const plain = offerOf(page, 'Farol Crédito Demo')
  await expect(plain.getByTestId('monthly-payment')).toHaveText('€386.66')
  await expect(plain.getByTestId('total-due')).toHaveText('€23,199.60')

  await plain.getByRole('switch', { name: /€15\.00 a month/ }).click()
  await expect(plain.getByTestId('monthly-payment')).toHaveText('€401.66')
  await expect(plain.getByTestId('total-due')).toHaveText('€24,099.60')
})

test.describe('on a small phone, in Portuguese and in the dark', () => {
  test.use({ viewport: { width: 320, height: 640 }, locale: 'pt-PT', colorScheme: 'dark' })

  test('the screens of a lease fit, are accessible and call its payment a renda', async ({ page }) => {
    const expectToFit = async (name: string) => {
      await expectAccessible(page)
      const overflowing = await page.locator('[dir="auto"]:visible').evaluateAll((texts) =>
        texts.filter((text) => text.getBoundingClientRect().right > window.innerWidth && text.textContent.length > 1 && !text.closest('[aria-hidden]'))
          .map((text) => text.textContent))
      expect(overflowing).toEqual([])
      const wrapping = await page.locator('[role="button"] > [dir="auto"]:visible').evaluateAll((texts) => texts.filter((text) => {
        const { textTransform, fontSize, lineHeight } = getComputedStyle(text)
        const labelsMainButton = textTransform === 'uppercase' && fontSize === '15px'
        return labelsMainButton && text.clientHeight > 1.5 * Number.parseFloat(lineHeight)
      }).map((text) => text.textContent))
      expect(wrapping).toEqual([])
      expect(await page.locator('body').ariaSnapshot()).not.toMatch(/prestaç/i)
      await screenshot(page, name)
    }

    await signIn(page)
    await button(page, 'Agora não').click()
    await button(page, 'Vela Automóveis Demo').click()
    await expect(page.getByTestId('record').first()).toBeVisible()
    await expectToFit('small-home')
    await button(page, 'Nova simulação').click()
    await page.getByRole('textbox', { name: 'Viatura' }).fill('Mercedes-Benz GLE 350 de 4MATIC Coupé AMG Line Premium Plus')
    await page.getByRole('textbox', { name: 'Preço com IVA' }).fill('135.900')
    await page.getByRole('radio', { name: 'Leasing' }).click()
    await page.getByRole('textbox', { name: 'Entrada inicial' }).fill('15000')
    await page.getByRole('textbox', { name: 'Valor residual' }).fill('20.00.0')
    await expect(page.getByText('Há um ponto ou uma vírgula fora do lugar.')).toBeVisible()
    await expectToFit('small-form')

    await page.getByRole('textbox', { name: 'Valor residual' }).fill('30 000')
    await button(page, 'Comparar ofertas').click()
    await expect(page.getByTestId('monthly-payment').first()).toHaveText(/^1\s?\d{3},\d\d\s€$/)
    await expect(page.getByRole('radio', { name: 'Renda mensal' })).toBeChecked()
    await expectToFit('small-comparison')

    await button(page, 'Custos e plano financeiro').first().click()
    await expect(page.getByText('60 rendas de')).toBeVisible()
    await page.keyboard.press('Escape')
    await button(page, 'Prazos').click()
    await expect(button(page, /^60 meses, 15\s000\s€ de entrada: renda /)).toBeVisible()
    await button(page, 'Voltar').click()
    await button(page, 'Partilhar PDF').click()
    const pdf = page.getByTestId('pdf-preview').locator('iframe').contentFrame().locator('body')
    await expect(pdf).toContainText('Renda mensal')
    await expect(pdf).not.toContainText(/prestaç/i)
    await button(page, 'Voltar').click()

    await button(page, 'Guardar').click()
    await expect(button(page, 'Guardada')).toBeVisible()
    await expectToFit('small-saved')
    await button(page, 'Início').click()
    await button(page, 'Histórico').click()
    await button(page, 'Filtros').click()
    await expectToFit('small-history')
    await page.getByRole('button', { name: /^Mercedes/ }).click()
    await expect(button(page, 'Duplicar')).toBeVisible()
    await expectToFit('small-detail')

    await button(page, 'Voltar').click()
    await page.route('**/history/search', async (route) => {
      const { items: [row] } = await (await route.fetch()).json()
      await route.fulfill({ json: { items: [{ ...row, vehicleDescription: { cannotBe: 'drawn' } }], nextCursor: null } })
    })
    await button(page, 'Simulações').click()
    await expect(button(page, 'Continuar')).toBeVisible()
    await expectToFit('small-crash')
    await button(page, 'Continuar').click()
    await expect(page.getByTestId('record').first()).toContainText('Mercedes')
  })
})
