import { companyQuerySchema, companySchema, publishedRateBookSchema } from '@credit/types'
import * as companyController from '../controllers/companyController'
import { route } from './route'

export default [
  route({
    method: 'get',
    path: '/companies',
    access: 'seller',
    summary: 'The seller\'s companies, by name',
    response: companySchema.array(),
    handler: companyController.list,
  }),
  route({
    method: 'get',
    path: '/rate-tables',
    access: 'seller',
    summary: 'A company\'s current financiers, rate tables and add-ons',
    query: companyQuerySchema,
    response: publishedRateBookSchema,
    handler: companyController.sendRateBook,
  }),
]
