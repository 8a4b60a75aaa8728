import { writeFileSync } from 'node:fs'
import { ROUTES } from '../backend/src/routes'
import { describeApi } from '../backend/src/routes/openApi'
import { version } from '../package.json'

writeFileSync('docs/openapi.json', `${JSON.stringify(describeApi(ROUTES, version), null, 2)}\n`)
