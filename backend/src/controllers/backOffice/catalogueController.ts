import { lisbonDay } from '@credit/rules'
import { parseInput } from '@credit/types'
import {
  MAX_SHEET_BYTES, sheetImportSchema, sheetPreviewSchema,
  type AddOnChange, type AddOnTerms, type FinancierChange, type NewFinancier,
  type RateTableChange, type RateTableEnd, type RateTableQuery, type RateTableSearch, type RateTableTerms, type SheetExportOptions,
} from '@credit/types/back-office'
import { receiveFile } from '../../middlewares/receiveFile'
import * as financiers from '../../services/catalogue/financiers'
import * as rateTables from '../../services/catalogue/rateTables'
import * as tableLists from '../../services/catalogue/tableLists'
import * as catalogue from '../../services/rateBook/catalogue'
import { runSheetJob } from '../../services/rateSheet/thread/pool'
import type { AdminCall, ById } from '../call'

export const listFinanciers = () => catalogue.listFinanciers()

export const createFinancier = ({ admin, body }: AdminCall<{ body: NewFinancier }>) => financiers.createFinancier(admin, body)

export const updateFinancier = ({ admin, params, body }: AdminCall<ById & { body: FinancierChange }>) => financiers.updateFinancier(admin, params.id, body)

export const createAddOn = ({ admin, params, body }: AdminCall<ById & { body: AddOnTerms }>) => financiers.createAddOn(admin, params.id, body)

export const updateAddOn = ({ admin, params, body }: AdminCall<ById & { body: AddOnChange }>) => financiers.updateAddOn(admin, params.id, body)

export const removeAddOn = ({ admin, params }: AdminCall<ById>) => financiers.removeAddOn(admin, params.id)

export const listRateTables = ({ query }: AdminCall<{ query: RateTableQuery }>) => tableLists.listAllTables(query)

export const searchRateTables = ({ body }: AdminCall<{ body: RateTableSearch }>) => tableLists.searchTables(body)

export const createRateTable = ({ admin, body }: AdminCall<{ body: RateTableTerms }>) => rateTables.createRateTable(admin, body)

export const updateRateTable = ({ admin, params, body }: AdminCall<ById & { body: RateTableChange }>) => rateTables.updateRateTable(admin, params.id, body)

export const endRateTable = ({ admin, params, body }: AdminCall<ById & { body: RateTableEnd }>) => rateTables.endRateTable(admin, params.id, body)

export const listRateTableVersions = ({ params }: AdminCall<ById>) => rateTables.getRateTableVersions(params.id)

export const previewSheet = async ({ req, res }: AdminCall) => {
  const { buffer } = await receiveFile(req, res, MAX_SHEET_BYTES)
  const report = await runSheetJob('preview', buffer, parseInput(sheetPreviewSchema, req.body))
  res.type('json').send(report)
}

export const importSheet = async ({ admin, req, res }: AdminCall) => {
  const { buffer } = await receiveFile(req, res, MAX_SHEET_BYTES)
  const report = await runSheetJob('import', admin, buffer, parseInput(sheetImportSchema, req.body))
  res.type('json').send(report)
}

export const exportSheet = async ({ query, res }: AdminCall<{ query: SheetExportOptions }>) => {
  const bytes = await runSheetJob('export', query)
  res.attachment(`${query.language === 'pt' ? 'tabelas' : 'rate-tables'}-${lisbonDay(new Date())}.${query.format}`).send(bytes)
}
