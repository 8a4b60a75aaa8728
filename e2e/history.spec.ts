import { expectAccessible } from './support/accessibility'
import { expect, test } from './support/fixtures'
import { screenshot } from './support/screenshot'
import { signIn } from './support/signIn'
import { button, openHome } from './support/simulate'

test('Acceptance check 9: History filters', async ({ page }) => {
  const inspect = async (name: string) => {
    await expectAccessible(page)
    await screenshot(page, name)
  }
  const rows = page.getByTestId('history').getByTestId('record')

  await signIn(page)
  await button(page, 'Not now').click()
  await button(page, 'Aura Motores Demo').click()
  await expect(button(page, 'Approved: 3')).toBeVisible()
  await expect(page.getByTestId('record')).toHaveCount(5)
  await inspect('home')
  await button(page, 'Draft: 2').click()
  await expect(rows).toHaveCount(2)
  await inspect('history')

  await button(page, /^Filters/).click()
  const answered = page.waitForResponse((response) => response.request().postData()?.includes('approved') ?? false)
  await button(page, 'Approved').click()
  expect((await (await answered).json()).items).toHaveLength(3)
  await expect(rows).toHaveText([/Approved/, /Approved/, /Approved/])
  await inspect('history-filters')

  await button(page, 'Simulations').click()
  await page.getByRole('textbox', { name: /^Search/ }).fill('INES')
  await expect(rows).toHaveText([/Inês Exemplo/])
  await rows.click()
  await expect(page.getByTestId('simulation-detail').getByTestId('record')).toHaveText([/Approved/])
  await inspect('simulation-detail')
})

test('Acceptance check 12: First use', async ({ page }) => {
  await openHome(page)
  await screenshot(page, 'home-empty')
  await button(page, 'History').click()
  await expect(page.getByText('Nothing here yet')).toBeVisible()
  await expectAccessible(page)
  await screenshot(page, 'history-empty')
  await button(page, 'New simulation').click()
  await expect(page.getByTestId('simulation-form')).toBeVisible()
})
