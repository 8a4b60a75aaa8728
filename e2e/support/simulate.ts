import { expect, type Page } from '@playwright/test'
import { signIn } from './signIn'

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true })

export const offerOf = (page: Page, financier: string) => page.getByTestId('offer').filter({ hasText: financier })

/** Signs in, in English, as the seller who has one company and no records, and declines the PIN. */
export const openHome = async (page: Page) => {
  await signIn(page, 'new-seller@demo.example')
  await button(page, 'Not now').click()
  await expect(page.getByTestId('home')).toBeVisible()
}

/** From Home, in English, to the comparison of a €20,000 car over 60 months. `fields` adds to that, by label. */
export const simulate = async (page: Page, fields: Record<string, string> = {}) => {
  await button(page, 'New simulation').last().click()
  for (const [name, text] of Object.entries({ Vehicle: 'Renault Clio', 'Price with VAT': '20000', ...fields })) {
    await page.getByRole('textbox', { name, exact: true }).fill(text)
  }
  await button(page, 'Compare offers').click()
  await expect(page.getByTestId('comparison')).toBeVisible()
}
