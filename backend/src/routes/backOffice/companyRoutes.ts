import { companyChangeSchema, logoSchema, managedCompanySchema, newCompanySchema } from '@credit/types/back-office'
import { z } from 'zod'
import * as companyController from '../../controllers/backOffice/companyController'
import { route } from '../route'

/** A company carries its logo. */
const COMPANY_BYTES = 200 * 1024

export default [
  route({
    method: 'get',
    path: '/back-office/companies',
    access: 'admin',
    summary: 'Every company, by name',
    response: managedCompanySchema.array(),
    handler: companyController.list,
  }),
  route({
    method: 'post',
    path: '/back-office/companies',
    access: 'admin',
    summary: 'Create a company',
    body: newCompanySchema,
    bodyLimit: COMPANY_BYTES,
    response: managedCompanySchema,
    status: 201,
    handler: companyController.create,
  }),
  route({
    method: 'put',
    path: '/back-office/companies/:id',
    access: 'admin',
    summary: 'Change a company. A new list of financiers is a new version of the rate book',
    body: companyChangeSchema,
    bodyLimit: COMPANY_BYTES,
    response: managedCompanySchema,
    handler: companyController.update,
  }),
  route({
    method: 'post',
    path: '/back-office/logos',
    access: 'admin',
    summary: 'Turn a picture into a small PNG, to be saved with a company. Stores nothing',
    multipart: z.object({}),
    response: logoSchema,
    handler: companyController.prepareLogo,
  }),
]
