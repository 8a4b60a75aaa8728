import { expect, type Page } from '@playwright/test'

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true })

/** From Home, in English, to the comparison of a €20,000 car over 60 months. `fields` adds to that, by label. */
export const simulate = async (page: Page, fields: Record<string, string> = {}) => {
  await button(page, 'New simulation').last().click()
  for (const [name, text] of Object.entries({ Vehicle: 'Renault Clio', 'Price with VAT': '20000', ...fields })) {
    await page.getByRole('textbox', { name, exact: true }).fill(text)
  }
  await button(page, 'Compare offers').click()
  await expect(page.getByTestId('comparison')).toBeVisible()
}
