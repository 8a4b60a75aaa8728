// npm run check-package: installs the packed project and its last commit in empty folders, and does the main job with each.
import assert from 'node:assert/strict'
import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { mkdirSync, mkdtempSync, readdirSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join, resolve } from 'node:path'
import { createInterface } from 'node:readline'
import { pathToFileURL } from 'node:url'
import { main, NPM, report, ROOT, runOrFail, secondsSince } from './setup/run.mjs'

const PASSWORD = 'correct-horse-battery'

const fetchOk = async (url, options) => {
  const answer = await fetch(url, options)
  assert.ok(answer.ok, `${url} answered ${answer.status}`)
  return answer
}

/** npm leaves some names out of a package unasked, so the built files are counted. */
const checkWebBuilds = async (url, installed) => {
  for (const [path, folder] of [['app', 'mobile/dist/web'], ['admin', 'admin/dist']]) {
    assert.match(await (await fetchOk(`${url}/${path}/`)).text(), /<script/)
    const files = (root) => readdirSync(join(root, folder), { recursive: true })
    assert.equal(files(installed).length, files(ROOT).length, `Files of ${folder} are missing from the package`)
  }
}

const checkSimulation = async (url) => {
  const call = async (path, token, body) => (await fetchOk(url + path, {
    method: body ? 'POST' : 'GET',
    headers: { 'Content-Type': 'application/json', ...token && { Authorization: `Bearer ${token}` } },
    body: JSON.stringify(body),
  })).json()
  const { accessToken, user } = await call('/auth/sign-in', null, { email: 'new-seller@demo.example', password: PASSWORD })
  const { offers } = await call('/simulations', accessToken, {
    companyId: user.companyIds[0], customerName: null, vehicleDescription: 'Estate car',
    price: 20_000, downPayment: 0, termMonths: 60, balloon: 0, customerType: 'private', productType: 'loan',
  })
  assert.ok(offers.some(({ monthlyPayment }) => monthlyPayment === 386.66), 'No offer of 386.66 a month')
}

const checkInstall = async (source, folder) => {
  report(`Installing ${source}`)
  const start = Date.now()
  mkdirSync(folder)
  await runOrFail([...NPM, 'install', '--prefix', folder, source], { cwd: folder })

  const demo = spawn(join(folder, 'node_modules/.bin/credit-sales'), ['demo'], {
    cwd: folder,
    env: { ...process.env, PORT: '0', DEMO_PASSWORD: PASSWORD, DATA_DIR: '', MONGODB_URI: '' },
    stdio: ['ignore', 'pipe', 'inherit'],
  })
  const ended = once(demo, 'exit')
  try {
    const url = await new Promise((ready, reject) => {
      createInterface({ input: demo.stdout }).on('line', (line) => line.startsWith('Ready at ') && ready(line.split(' ').at(-1)))
      ended.then(() => reject(new Error('The demo did not start')), reject)
    })
    await checkWebBuilds(url, join(folder, 'node_modules/credit-simulation-sales'))
    await checkSimulation(url)
  } finally {
    demo.kill()
    await ended
  }
  assert.equal(demo.exitCode, 0)
  report(`It installs, signs in and simulates (${secondsSince(start)})`)
}

const scratch = mkdtempSync(join(tmpdir(), 'credit-package-'))
process.on('exit', () => rmSync(scratch, { recursive: true, force: true }))

await main(async () => {
  report('Packing')
  await runOrFail([...NPM, 'pack', '--pack-destination', scratch])
  await checkInstall(join(scratch, readdirSync(scratch)[0]), join(scratch, 'from-tarball'))
  await checkInstall(`git+${pathToFileURL(resolve(ROOT))}`, join(scratch, 'from-git'))
})
