import { expectAccessible } from './support/accessibility'
import { expect, test } from './support/fixtures'
import { screenshot } from './support/screenshot'
import { button, offerOf, openHome, simulate } from './support/simulate'

const PLAIN = 'Farol Crédito Demo'
const UP_TO_48_MONTHS = 'Duna Finance Demo'

test('a seller works a deal with every tool on Comparison, and saves it', async ({ page }) => {
  const payment = offerOf(page, PLAIN).getByTestId('monthly-payment')
  const look = async (name) => {
    await expectAccessible(page)
    await screenshot(page, `tools-${name}`)
  }
  await openHome(page)
  await simulate(page)
  await offerOf(page, PLAIN).getByRole('switch', { name: /Extensão de garantia/ }).click()

  await button(page, 'Adjust').click()
  await page.getByTestId('adjust').getByLabel('Down payment').fill('5.000')
  await expect(payment).toHaveText(/^€304.99/)
  await button(page, 'Longer term').click()
  await expect(payment).toHaveText(/^€282.39/)
  await look('adjust')
  await button(page, 'Done').click()

  await button(page, `${UP_TO_48_MONTHS}: Change to 48 months`).click()
  await expect(offerOf(page, UP_TO_48_MONTHS)).toBeVisible()
  await expect(payment).toHaveText('€367.28')

  await button(page, 'Term grid').click()
  await button(page, 'Smaller down payments').click()
  await look('grid')
  await page.getByRole('button', { name: /^60 months, €0 down/ }).click()
  await expect(payment).toHaveText('€401.66')

  await button(page, 'Budget').click()
  await page.getByLabel('Most per month').fill('315')
  await look('budget')
  await page.getByTestId('smallestDownPayment').getByRole('button', { name: /€4,482.08 down/ }).click()
  await expect(payment).toHaveText('€315.00')
  await expect(page.getByRole('radio', { name: PLAIN })).toBeChecked()

  await offerOf(page, PLAIN).getByRole('button', { name: 'Breakdown and schedule' }).click()
  await expect(page.getByTestId('breakdown')).toContainText('Add-ons€900.00')
  await look('breakdown')
  await button(page, 'Close').click()

  const answer = page.waitForResponse((response) => response.url().endsWith('/simulations') && response.request().method() === 'POST')
  await button(page, 'Save').click()
  const saved = await (await answer).json()
  expect(saved.downPayment).toBe(4482.08)
  expect(saved.offers.find((offer) => offer.financierName === PLAIN)).toMatchObject({ monthlyPayment: 315, totalDue: 18900 })
})
