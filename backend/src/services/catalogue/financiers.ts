import { randomUUID } from 'node:crypto'
import { nameKey } from '@credit/rules'
import type { AddOnChange, AddOnTerms, FinancierChange, ManagedAddOn, ManagedFinancier, NewFinancier } from '@credit/types/back-office'
import type { ClientSession } from 'mongoose'
import { orNotFound } from '../../utils/notFound'
import { assertRevision } from '../../utils/revisions'
import { alreadyTaken } from '../../utils/uniqueness'
import type { Actor } from '../actor'
import { audit } from '../audit'
import { listFinanciers } from '../rateBook/catalogue'
import { publish } from '../rateBook/publish'

const findFinancierIn = (financiers: ManagedFinancier[], id: string) => orNotFound(financiers.find((financier) => financier.id === id), 'financier')

export const findFinancier = async (id: string, session?: ClientSession) => findFinancierIn(await listFinanciers(session), id)

/** A rate sheet names its financier in any case and with or without accents, so those tell no two names apart. */
const assertNameFree = (siblings: { id: string, name: string }[], { id, name }: { id: string, name: string }) => {
  if (siblings.some((other) => other.id !== id && nameKey(other.name) === nameKey(name))) {
    throw alreadyTaken('name')
  }
}

const saveFinancier = async (admin: Actor, id: string, { name, active }: NewFinancier, revision?: number) => {
  await publish(admin, async (session) => {
    const financiers = await listFinanciers(session)
    if (revision) {
      assertRevision(findFinancierIn(financiers, id), revision)
    }
    assertNameFree(financiers, { id, name })
    await audit({ action: revision ? 'financierChanged' : 'financierCreated', actor: admin, subject: name }, session)
    return { financiers: [{ id, name, active }] }
  })
  return findFinancier(id)
}

export const createFinancier = (admin: Actor, input: NewFinancier) => saveFinancier(admin, randomUUID(), input)

export const updateFinancier = (admin: Actor, id: string, change: FinancierChange) => saveFinancier(admin, id, change, change.revision)

const findAddOn = async (id: string, session?: ClientSession) => {
  const financier = (await listFinanciers(session)).find(({ addOns }) => addOns.some((addOn) => addOn.id === id))
  return orNotFound(financier?.addOns.find((addOn) => addOn.id === id), 'add-on')
}

type AddOnWrite = Omit<ManagedAddOn, 'revision'>

const saveAddOn = async (admin: Actor, action: 'addOnCreated' | 'addOnChanged', prepare: (session: ClientSession) => AddOnWrite | Promise<AddOnWrite>) => {
  const { id } = await publish(admin, async (session) => {
    const addOn = await prepare(session)
    const financier = await findFinancier(addOn.financierId, session)
    assertNameFree(financier.addOns, addOn)
    await audit({ action, actor: admin, subject: `${financier.name}: ${addOn.name}` }, session)
    return { id: addOn.id, addOns: [addOn] }
  })
  return findAddOn(id)
}

export const createAddOn = (admin: Actor, financierId: string, terms: AddOnTerms) =>
  saveAddOn(admin, 'addOnCreated', () => ({ ...terms, id: randomUUID(), financierId }))

export const updateAddOn = (admin: Actor, id: string, change: AddOnChange) => saveAddOn(admin, 'addOnChanged', async (session) => {
  const stored = await findAddOn(id, session)
  assertRevision(stored, change.revision)
  return { ...stored, ...change }
})

export const removeAddOn = async (admin: Actor, id: string) => {
  await publish(admin, async (session) => {
    const addOn = await findAddOn(id, session)
    const financier = await findFinancier(addOn.financierId, session)
    await audit({ action: 'addOnRemoved', actor: admin, subject: `${financier.name}: ${addOn.name}` }, session)
    return { removedAddOnIds: [id] }
  })
}
