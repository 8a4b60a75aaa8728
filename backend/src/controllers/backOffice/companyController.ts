import { MAX_LOGO_BYTES, type CompanyChange, type Logo, type NewCompany } from '@credit/types/back-office'
import { receiveFile } from '../../middlewares/receiveFile'
import * as companies from '../../services/companies'
import { normaliseLogo } from '../../services/logos'
import type { AdminCall, ById } from '../call'

export const list = () => companies.listCompanies()

export const create = ({ admin, body }: AdminCall<{ body: NewCompany }>) => companies.createCompany(admin, body)

export const update = ({ admin, params, body }: AdminCall<ById & { body: CompanyChange }>) => companies.updateCompany(admin, params.id, body)

export const prepareLogo = async ({ req, res }: AdminCall): Promise<Logo> => {
  const { buffer } = await receiveFile(req, res, MAX_LOGO_BYTES)
  return { logoUrl: await normaliseLogo(buffer) }
}
