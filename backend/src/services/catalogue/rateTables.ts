import { randomUUID } from 'node:crypto'
import { addDays, identityOf, isWithdrawn, lisbonDay, placeNewTable, reopenAfter } from '@credit/rules'
import { ApiError, invalidInput } from '@credit/types'
import type { AuditAction, RateTableChange, RateTableEnd, RateTableTerms } from '@credit/types/back-office'
import type { ClientSession } from 'mongoose'
import { orNotFound } from '../../utils/notFound'
import { assertRevision } from '../../utils/revisions'
import type { Actor } from '../actor'
import { audit } from '../audit'
import { currentTables, findRateTable, listRateTableVersions } from '../rateBook/catalogue'
import { reachingDay, toStatedTable } from '../rateBook/entries'
import { publish, type TableWrite } from '../rateBook/publish'
import { findFinancier } from './financiers'

export const getRateTableVersions = async (id: string) => {
  const versions = await listRateTableVersions(id)
  return orNotFound(versions.length > 0 ? versions : null, 'rate table')
}

const getRateTable = async (id: string, session?: ClientSession) => orNotFound(await findRateTable(id, session), 'rate table')

const readForEdit = async (id: string, version: number, session: ClientSession) => {
  const table = await getRateTable(id, session)
  assertRevision({ revision: table.version }, version)
  return table
}

/** Every table that could be the same as this one, withdrawn or not, or end it or be ended by it. */
const listSiblings = ({ financierId, validFrom }: RateTableTerms, session: ClientSession) =>
  currentTables({ financierId, ...reachingDay(addDays(validFrom, -1)) }, session).map(toStatedTable).toArray()

/** One that has begun gives nothing back: the rates that it replaced are long gone. */
const findReopened = async (before: TableWrite, after: TableWrite, session: ClientSession) => {
  const siblings = before.validFrom < lisbonDay(new Date()) ? [] : await listSiblings(before, session)
  const was = siblings.find(({ id }) => id === before.id)
  return was ? reopenAfter(was, after, siblings.filter((table) => table !== was)) : []
}

const sameTableExists = () => new ApiError(
  'alreadyExists',
  'A table with this financier, product, customer type, bands and first day exists already.',
  { fields: { validFrom: 'Already in use' } },
)

/** `prepare` gives the table that the administrator wrote, then any that it ends or reopens. */
const saveTables = async (admin: Actor, action: AuditAction, prepare: (session: ClientSession) => Promise<[TableWrite, ...TableWrite[]]>) => {
  const { rateTables: [{ id }] } = await publish(admin, async (session) => {
    const rateTables = await prepare(session)
    const { name } = await findFinancier(rateTables[0].financierId, session)
    await audit({ action, actor: admin, subject: name }, session)
    return { rateTables }
  })
  return getRateTable(id)
}

export const createRateTable = (admin: Actor, terms: RateTableTerms) => saveTables(admin, 'rateTableCreated', async (session) => {
  const siblings = await listSiblings(terms, session)
  const twin = siblings.find((table) => identityOf(table) === identityOf(terms))
  if (twin && !isWithdrawn(twin)) {
    throw sameTableExists()
  }
  const { table, ended } = placeNewTable({ ...terms, id: twin?.id ?? randomUUID(), statedValidTo: terms.validTo }, siblings)
  return [table, ...ended]
})

export const updateRateTable = (admin: Actor, id: string, { version, ...terms }: RateTableChange) => saveTables(admin, 'rateTableChanged', async (session) => {
  const before = await readForEdit(id, version, session)
  if (terms.financierId !== before.financierId) {
    throw invalidInput({ financierId: 'A table stays with its financier' })
  }
  if ((await listSiblings(terms, session)).some((table) => table.id !== id && identityOf(table) === identityOf(terms))) {
    throw sameTableExists()
  }
  const table = { ...terms, id }
  return [table, ...await findReopened(before, table, session)]
})

export const endRateTable = (admin: Actor, id: string, { version, validTo }: RateTableEnd) => saveTables(admin, 'rateTableEnded', async (session) => {
  const before = await readForEdit(id, version, session)
  const earliest = addDays(before.validFrom, -1)
  if (validTo < earliest) {
    throw invalidInput({ validTo: `At least ${earliest}` })
  }
  const table = { ...before, validTo }
  return [table, ...await findReopened(before, table, session)]
})
