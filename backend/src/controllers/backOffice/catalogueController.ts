import { parseInput } from '@credit/types'
import {
  MAX_SHEET_BYTES, sheetImportSchema, sheetPreviewSchema,
  type AddOnChange, type AddOnTerms, type FinancierChange, type NewFinancier,
  type RateTableChange, type RateTableEnd, type RateTableQuery, type RateTableTerms, type SheetExportOptions,
} from '@credit/types/back-office'
import { receiveFile } from '../../middlewares/receiveFile'
import * as financiers from '../../services/catalogue/financiers'
import * as rateTables from '../../services/catalogue/rateTables'
import * as catalogue from '../../services/rateBook/catalogue'
import * as rateSheet from '../../services/rateSheet'
import type { AdminCall, ById } from '../call'

export const listFinanciers = () => catalogue.listFinanciers()

export const createFinancier = ({ admin, body }: AdminCall<{ body: NewFinancier }>) => financiers.createFinancier(admin, body)

export const updateFinancier = ({ admin, params, body }: AdminCall<ById & { body: FinancierChange }>) => financiers.updateFinancier(admin, params.id, body)

export const createAddOn = ({ admin, params, body }: AdminCall<ById & { body: AddOnTerms }>) => financiers.createAddOn(admin, params.id, body)

export const updateAddOn = ({ admin, params, body }: AdminCall<ById & { body: AddOnChange }>) => financiers.updateAddOn(admin, params.id, body)

export const removeAddOn = ({ admin, params }: AdminCall<ById>) => financiers.removeAddOn(admin, params.id)

export const listRateTables = ({ query }: AdminCall<{ query: RateTableQuery }>) => rateTables.searchRateTables(query)

export const createRateTable = ({ admin, body }: AdminCall<{ body: RateTableTerms }>) => rateTables.createRateTable(admin, body)

export const updateRateTable = ({ admin, params, body }: AdminCall<ById & { body: RateTableChange }>) => rateTables.updateRateTable(admin, params.id, body)

export const endRateTable = ({ admin, params, body }: AdminCall<ById & { body: RateTableEnd }>) => rateTables.endRateTable(admin, params.id, body)

export const listRateTableVersions = ({ params }: AdminCall<ById>) => rateTables.getRateTableVersions(params.id)

export const previewSheet = async ({ req, res }: AdminCall) => {
  const { buffer } = await receiveFile(req, res, MAX_SHEET_BYTES)
  return rateSheet.previewSheet(buffer, parseInput(sheetPreviewSchema, req.body))
}

export const importSheet = async ({ admin, req, res }: AdminCall) => {
  const { buffer } = await receiveFile(req, res, MAX_SHEET_BYTES)
  return rateSheet.importSheet(admin, buffer, parseInput(sheetImportSchema, req.body))
}

export const exportSheet = async ({ query, res }: AdminCall<{ query: SheetExportOptions }>) => {
  const { fileName, bytes } = await rateSheet.exportSheet(query)
  res.attachment(fileName).send(bytes)
}
