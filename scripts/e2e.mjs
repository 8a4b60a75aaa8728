// npm run e2e [-- PLAYWRIGHT_ARGUMENTS]
import { buildTargets } from './build/targets.mjs'
import { ensureChromium } from './setup/chromium.mjs'
import { installDependencies } from './setup/dependencies.mjs'
import { main, runOrFail, tool } from './setup/run.mjs'

await main(async () => {
  await installDependencies()
  const [chromium] = await Promise.all([ensureChromium(), buildTargets(process.env.BUILD?.split(','))])
  await runOrFail([...tool('@playwright/test', 'playwright'), 'test', ...process.argv.slice(2)], {
    env: { CHROMIUM_PATH: chromium },
    attached: true,
  })
})
