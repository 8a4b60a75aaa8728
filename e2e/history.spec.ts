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

test('History keeps its place, and asks for no more pages, while a record is open over it', async ({ page }) => {
  const pagesAsked = new Set()
  await page.route('**/history/search', async (route) => {
    const { cursor = '0', ...search } = route.request().postDataJSON()
    const first = Number(cursor)
    pagesAsked.add(first)
    const { items: [row] } = await (await route.fetch({ postData: { ...search, type: 'simulation' } })).json()
    const items = Array.from({ length: 20 }, (_, index) => ({ ...row, id: first + index === 7 ? row.id : `row-${first + index}`, vehicleDescription: `Car ${first + index}.` }))
    await route.fulfill({ json: { items, nextCursor: String(first + 20) } })
  })
  const list = page.getByTestId('history-list')
  await signIn(page)
  await button(page, 'Not now').click()
  await button(page, 'Aura Motores Demo').click()
  await button(page, 'History').click()
  await expect(list.getByText('Car 0.')).toBeVisible()
  await list.evaluate((element) => {
    element.scrollTop = 700
  })
  await expect.poll(() => pagesAsked.size).toBe(2)

  await list.getByText('Car 7.').click()
  await button(page, 'Share PDF').click()
  await expect(page.getByTestId('pdf-preview')).toBeVisible()
  await button(page, 'Back').click()
  await button(page, 'Back').click()
  await expect(list.getByText('Car 7.')).toBeInViewport()
  expect([await list.evaluate((element) => element.scrollTop), pagesAsked.size]).toEqual([700, 2])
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
