import { join } from 'node:path'
import type { Page } from '@playwright/test'

/** Saves `name`.png into the folder in SCREENSHOTS. Without that setting it does nothing. */
export const screenshot = async (page: Page, name: string) => {
  if (process.env.SCREENSHOTS) {
    await page.screenshot({ path: join(process.env.SCREENSHOTS, `${name}.png`), animations: 'disabled' })
  }
}
