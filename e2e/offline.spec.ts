import { expectAccessible } from './support/accessibility'
import { DEMO_PASSWORD, expect, test } from './support/fixtures'
import { screenshot } from './support/screenshot'
import { button, offerOf, openHome, simulate } from './support/simulate'

/** Raises the plain 6% table to 7%, as the back office does. */
const raisePlainRate = async (request, origin: string) => {
  const headers = { origin }
  await request.post('/back-office/sign-in', { headers, data: { email: 'admin@demo.example', password: DEMO_PASSWORD } })
  const tables = await (await request.get('/back-office/rate-tables?financierId=farol')).json()
  const { id, ...plain } = tables.find(({ tanPercent }) => tanPercent === 6)
  await expect(await request.put(`/back-office/rate-tables/${id}`, { headers, data: { ...plain, tanPercent: 7 } })).toBeOK()
}

test.beforeEach(async ({ page, context }) => {
  const fetched = page.waitForResponse(/rate-tables/)
  await openHome(page)
  await (await fetched).finished()
  await context.setOffline(true)
})

test('Acceptance check 8: Offline submission', async ({ page, context }) => {
  await simulate(page)
  await expect(page.getByTestId('comparison').getByTestId('rates-banner')).toContainText('may be out of date')
  await expect(offerOf(page, 'Farol Crédito Demo').getByTestId('monthly-payment')).toHaveText('€386.66')
  await page.getByRole('radio', { name: 'Farol Crédito Demo' }).click()
  await screenshot(page, 'comparison-offline')
  await button(page, 'Make proposal').click()
  await page.getByRole('switch', { name: /The customer consents/ }).click()
  await button(page, 'Submit').click()
  await expect(page.getByText('You are offline. A proposal can only be submitted with a connection.')).toBeVisible()
  await screenshot(page, 'submit-offline')

  const created = page.waitForResponse(/\/proposals$/)
  await context.setOffline(false)
  expect(await (await created).json()).toMatchObject({ status: 'draft', offer: { monthlyPayment: 386.66 } })
})

test('a simulation saved offline arrives with the figures that were quoted, and is requoted only when asked', async ({ page, context, request, server }) => {
  await simulate(page, { 'Customer name (optional)': 'Ana Reis' })
  await page.getByRole('radio', { name: 'Farol Crédito Demo' }).click()
  await button(page, 'Save').click()
  await expect(button(page, 'Saved')).toBeVisible()
  await button(page, 'Home').click()
  await expect(page.getByTestId('home').getByText('Not yet sent')).toBeVisible()
  await expectAccessible(page)
  await screenshot(page, 'home-offline')

  await raisePlainRate(request, server.url)
  await context.setOffline(false)
  await expect(page.getByText('Not yet sent')).toBeHidden()
  await expect(page.getByTestId('rates-banner')).toBeHidden()
  await expect(page.getByText(/Ana Reis/)).toHaveCount(1)
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Ana Reis')

  await page.getByText(/Ana Reis/).click()
  const payment = offerOf(page, 'Farol Crédito Demo').getByTestId('monthly-payment')
  await expect(payment).toHaveText('€386.66')
  await screenshot(page, 'rates-changed')
  await button(page, 'Requote with today’s rates').click()
  await expect(page.getByTestId('offer-difference').first()).toContainText('+€9.36 a month')
  await expectAccessible(page)
  await screenshot(page, 'requote')
  await button(page, 'Use today’s rates').click()
  await expect(payment).toHaveText('€396.02')
  await expect(page.getByText('The rates have changed')).toBeHidden()
})
