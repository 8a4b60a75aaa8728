import { randomUUID } from 'node:crypto'
import { addDays, identityOf, isWithdrawn, lisbonDay, placeTable, type PlacedTable } from '@credit/rules'
import { ApiError, invalidInput, type Day } from '@credit/types'
import type { AuditAction, RateTableChange, RateTableEnd, RateTableTerms } from '@credit/types/back-office'
import type { ClientSession } from 'mongoose'
import { orNotFound } from '../../utils/notFound'
import { assertRevision } from '../../utils/revisions'
import type { Actor } from '../actor'
import { audit } from '../audit'
import { currentTables, findRateTable, listRateTableVersions } from '../rateBook/catalogue'
import { reachingDay, toPlacedTable } from '../rateBook/entries'
import { publish } from '../rateBook/publish'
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

/** Every table that could be the same as one that starts on that day, withdrawn or not, or end it or be ended by it. */
const listSiblings = (financierId: string, firstDay: Day, session: ClientSession) =>
  currentTables({ financierId, ...reachingDay(addDays(firstDay, -1)) }, session).map(toPlacedTable).toArray()

const sameTableExists = () => new ApiError(
  'alreadyExists',
  'A table with this financier, product, customer type, bands and first day exists already.',
  { fields: { validFrom: 'Already in use' } },
)

type Prepare = (session: ClientSession) => Promise<{ typed: PlacedTable, siblings: PlacedTable[] }>

/** Saves the table that the administrator wrote, with any siblings that it ends or reopens. */
const saveTables = async (admin: Actor, action: AuditAction, prepare: Prepare) => {
  const { id } = await publish(admin, async (session) => {
    const { typed, siblings } = await prepare(session)
    const { table, ended, reopened } = placeTable(typed, siblings, lisbonDay(new Date()))
    const { name } = await findFinancier(table.financierId, session)
    await audit({ action, actor: admin, subject: name }, session)
    return { id: table.id, rateTables: [table, ...ended, ...reopened] }
  })
  return getRateTable(id)
}

export const createRateTable = (admin: Actor, terms: RateTableTerms) => saveTables(admin, 'rateTableCreated', async (session) => {
  const siblings = await listSiblings(terms.financierId, terms.validFrom, session)
  const twin = siblings.find((table) => identityOf(table) === identityOf(terms))
  if (twin && !isWithdrawn(twin)) {
    throw sameTableExists()
  }
  return { typed: { ...terms, id: twin?.id ?? randomUUID() }, siblings }
})

export const updateRateTable = (admin: Actor, id: string, { version, ...terms }: RateTableChange) => saveTables(admin, 'rateTableChanged', async (session) => {
  const before = await readForEdit(id, version, session)
  if (terms.financierId !== before.financierId) {
    throw invalidInput({ financierId: 'A table stays with its financier' })
  }
  const siblings = await listSiblings(terms.financierId, terms.validFrom < before.validFrom ? terms.validFrom : before.validFrom, session)
  if (siblings.some((table) => table.id !== id && identityOf(table) === identityOf(terms))) {
    throw sameTableExists()
  }
  return { typed: { ...terms, id }, siblings }
})

export const endRateTable = (admin: Actor, id: string, { version, validTo }: RateTableEnd) => saveTables(admin, 'rateTableEnded', async (session) => {
  const before = await readForEdit(id, version, session)
  const earliest = addDays(before.validFrom, -1)
  if (validTo < earliest) {
    throw invalidInput({ validTo: `At least ${earliest}` })
  }
  return { typed: { ...before, validTo, statedValidTo: validTo }, siblings: await listSiblings(before.financierId, before.validFrom, session) }
})
