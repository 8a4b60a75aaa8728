import { z } from 'zod'
import * as healthController from '../controllers/healthController'
import { route } from './route'

export default [
  route({
    method: 'get',
    path: '/health',
    access: 'open',
    summary: 'Whether the server and its database are answering',
    response: z.object({ status: z.literal('ok') }),
    handler: healthController.check,
  }),
]
