import { expect, type Page } from '@playwright/test'
import axe from 'axe-core'

const WCAG_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa']

/** Fails on any WCAG 2.2 AA fault that axe finds in the page. It looks again while a transition may be under way. */
export const expectAccessible = async (page: Page) => {
  // Evaluated, since the page's content security policy refuses an added script.
  await page.evaluate(axe.source)
  await expect(async () => {
    const { violations } = await page.evaluate((runOnly) => globalThis.axe.run({ runOnly, resultTypes: ['violations'] }), WCAG_AA)
    const faults = violations.flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`))
    expect(faults).toEqual([])
  }).toPass({ timeout: 5000 })
}
