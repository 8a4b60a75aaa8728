import { expect, type Page } from '@playwright/test'
import { DEMO_PASSWORD } from '../../backend/__tests__/support/serverProcess'

/** Opens the phone app and signs in, in either language. What follows is Home, or the company picker for a seller with two. */
export const signIn = async (page: Page, email = 'seller@demo.example', password = DEMO_PASSWORD) => {
  await page.goto('/app/')
  const emailField = page.getByLabel(/^Email$/)
  await emailField.fill(email)
  await page.getByLabel(/^(Password|Palavra-passe)$/).fill(password)
  await page.getByRole('button', { name: /^(Sign in|Iniciar sessão)$/ }).click()
  await expect(emailField).toBeHidden()
}
