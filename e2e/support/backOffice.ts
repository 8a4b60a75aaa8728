import { expect, type Locator, type Page } from '@playwright/test'
import { DEMO_PASSWORD } from './fixtures'

const DESKTOP = { width: 1366, height: 900 }

export const press = (scope: Page | Locator, name: string | RegExp) => scope.getByRole('button', { name, exact: true }).click()

/** Types into each field, by its label. */
export const fillIn = async (scope: Page | Locator, fields: Record<string, string>) => {
  for (const [label, text] of Object.entries(fields)) {
    await scope.getByLabel(label, { exact: true }).fill(text)
  }
}

/** Picks from a drop-down list. */
export const choose = async (page: Page, label: string, option: string) => {
  await page.getByRole('combobox', { name: new RegExp(`^${label}`) }).click()
  await page.getByRole('option', { name: option, exact: true }).click()
  await expect(page.getByRole('listbox', { includeHidden: true })).toHaveCount(0)
}

/** Opens the menu of a row or card, and takes one of its actions. */
export const act = async (page: Page, subject: string, action: string) => {
  await page.getByRole('button', { name: `Actions for ${subject}` }).first().click()
  await page.getByRole('menuitem', { name: action, exact: true }).click()
}

export const goTo = async (page: Page, name: string) => {
  await page.getByRole('navigation').getByRole('link', { name, exact: true }).click()
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(name)
}

/** Submits the open dialog and waits for it to close. */
export const save = async (page: Page, label = 'Save') => {
  const title = await page.getByRole('dialog').getByRole('heading').first().innerText()
  await press(page.getByRole('dialog'), label)
  await expect(page.getByRole('dialog', { name: title, exact: true })).toBeHidden()
}

/** Signs in to the back office, in English, on a desktop's screen. */
export const openBackOffice = async (page: Page, email = 'admin@demo.example', password = DEMO_PASSWORD) => {
  await page.setViewportSize(DESKTOP)
  await page.goto('/admin/')
  await fillIn(page, { Email: email, Password: password })
  await press(page, 'Sign in')
  await expect(page.getByLabel('Email', { exact: true })).toBeHidden()
}
