import type { Page } from '@playwright/test'
import { expectAccessible } from './support/accessibility'
import { DEMO_PASSWORD, expect, test } from './support/fixtures'
import { screenshot } from './support/screenshot'
import { signIn } from './support/signIn'
import { button, openHome, simulate } from './support/simulate'

const PIN = '482915'
const NEW_PASSWORD = 'a new invented password'
const CUSTOMER = 'Conceição Albuquerque'
const NOTE = 'Haggles over the mats'

const look = async (page: Page, name: string) => {
  await expectAccessible(page)
  await screenshot(page, name)
}

const choosePin = async (page: Page) => {
  for (const label of ['Choose a PIN of 6 digits', 'Repeat the PIN']) {
    const field = page.getByLabel(label)
    await expect(field).toHaveValue('')
    await field.fill(PIN)
  }
}

const browserStorage = async (page: Page) => JSON.stringify([
  await page.context().storageState({ indexedDB: true }),
  await page.evaluate(async () => [{ ...sessionStorage }, history.state, location.href, await caches.keys()]),
])

test('a day\'s work leaves no secret and no customer in the browser or in a log', async ({ page, server }) => {
  const secrets = [DEMO_PASSWORD, NEW_PASSWORD, PIN, 'Albuquerque', NOTE]
  const logged: string[] = []
  page.on('console', (message) => logged.push(message.text()))
  page.on('response', async (response) => {
    const grant = response.url().includes('/auth/') ? await response.json().catch(() => ({})) : {}
    secrets.push(...[grant.accessToken, grant.refreshToken].filter(Boolean))
  })

  await page.clock.install()
  await page.goto('/app/')
  await page.getByLabel('Email').fill('inactive@demo.example')
  await page.getByLabel('Password', { exact: true }).fill(DEMO_PASSWORD)
  await page.keyboard.press('Enter')
  await expect(page.getByRole('alert')).toContainText('This account is deactivated')
  await look(page, 'sign-in')

  await signIn(page, ' New-Seller@demo.example ')
  await expect(button(page, 'Not now')).toBeVisible()
  await look(page, 'quick-access')
  await choosePin(page)

  await button(page, 'Profile').click()
  await look(page, 'profile')
  await button(page, 'Change password').click()
  await page.getByLabel('Current password').fill(DEMO_PASSWORD)
  await page.getByLabel('New password', { exact: true }).fill(NEW_PASSWORD)
  await page.getByLabel('Repeat the new password').fill(NEW_PASSWORD)
  await look(page, 'password-change')
  await page.keyboard.press('Enter')
  await expect(page.getByText('Password changed')).toBeVisible()
  await button(page, 'Back').click()

  await simulate(page, { 'Customer name (optional)': CUSTOMER })
  await button(page, /Seller’s notes/).click()
  await page.getByLabel('Notes', { exact: true }).fill(NOTE)

  await page.clock.fastForward('12:00:00')
  await expect(button(page, 'Unlock')).toBeVisible()
  await expect(page.getByTestId('comparison')).toBeHidden()
  await look(page, 'unlock')
  await page.getByLabel('Password', { exact: true }).fill(NEW_PASSWORD)
  await button(page, 'Unlock').click()
  await expect(page.getByLabel('Notes', { exact: true })).toHaveValue(NOTE)
  await button(page, 'Save').click()
  await expect(page.getByText('Simulation saved')).toBeVisible()
  await button(page, 'Home').click()
  await button(page, 'History').first().click()
  await expect(page.getByText(CUSTOMER).last()).toBeVisible()
  await button(page, 'Back').click()
  await expect.poll(() => browserStorage(page)).toContain('Renault Clio')
  const whileSignedIn = await browserStorage(page)

  await button(page, 'Profile').click()
  await button(page, 'Sign out').click()
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click()
  await expect(button(page, 'Sign in')).toBeVisible()
  await expect.poll(() => browserStorage(page)).not.toContain('Renault Clio')

  const searched = [whileSignedIn, await browserStorage(page), ...logged, server.output().replaceAll(DEMO_PASSWORD, '')].join()
  expect(secrets.length).toBeGreaterThan(10)
  expect(secrets.filter((secret) => searched.includes(secret))).toEqual([])
})

test('Acceptance check 6: Leaving customer mode', async ({ page, context }) => {
  await page.route('**/companies', async (route) => {
    const companies = await (await route.fetch()).json()
    await route.fulfill({ json: companies.map((company) => ({ ...company, primaryColor: '#ffd500', secondaryColor: '#f29f05' })) })
  })
  await openHome(page)
  await simulate(page, { Vehicle: 'Renault Clio TCe 90 Techno', 'Price with VAT': '24 950', 'Down payment': '4000', 'Term in months': '48' })
  await button(page, /Seller’s notes/).click()
  await page.getByLabel('Notes', { exact: true }).fill(NOTE)
  await context.setOffline(true)
  await button(page, 'Customer mode').click()
  await choosePin(page)

  const mode = page.getByTestId('customer-mode')
  await expect(mode).toContainText('a month for 48 months')
  for (const [name, width, height] of [['small', 320, 568], ['landscape', 844, 390], ['tablet', 1180, 820], ['portrait', 390, 844]] as const) {
    await page.setViewportSize({ width, height })
    await look(page, `customer-mode-${name}`)
  }

  for (let tries = 0; tries < 4; tries += 1) {
    await page.evaluate(() => history.back())
    await expect(page.getByLabel('Type your PIN')).toBeVisible()
    await page.keyboard.press('Escape')
    await expect(page.getByLabel('Type your PIN')).toBeHidden()
  }
  expect(await page.locator('body').ariaSnapshot()).not.toMatch(/Haggles|commission|notes|Comparison/i)

  await button(page, 'Leave customer mode').click()
  await page.getByLabel('Type your PIN').fill('000111')
  await expect(page.getByText('Wrong PIN. 4 tries left.')).toBeVisible()
  await look(page, 'customer-mode-leave')
  await page.getByLabel('Type your PIN').fill(PIN)
  await expect(mode).toBeHidden()
  await expect(page.getByLabel('Notes', { exact: true })).toBeVisible()

  await page.getByRole('radio', { name: /Cais/ }).click()
  await button(page, 'Customer mode').click()
  await expect(mode.getByRole('heading', { level: 2 })).toHaveText([/Cais/])
  for (const [name, width, height] of [['portrait', 390, 844], ['landscape', 844, 390], ['tablet', 1180, 820]] as const) {
    await page.setViewportSize({ width, height })
    await screenshot(page, `customer-mode-selected-${name}`)
  }
})
