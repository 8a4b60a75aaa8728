import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { version } from '../../package.json'
import { ROUTES } from '../src/routes'
import { describeApi } from '../src/routes/openApi'

const FILE = join(__dirname, '../../docs/openapi.json')

test('docs/openapi.json describes the route table (`npm run openapi` writes it again)', () => {
  expect(JSON.parse(readFileSync(FILE, 'utf8'))).toEqual(describeApi(ROUTES, version))
})
