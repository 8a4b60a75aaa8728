import { lisbonDay } from '@credit/rules'
import { ApiError, invalidInput, PAGE_SIZE, type RateBook, type User } from '@credit/types'
import { fakeBackend, nowInstant } from './backend'

interface Owned {
  id: string
  ownerId: string
  companyId: string
  revision: number
  updatedAt: string
}

export const today = () => lisbonDay(nowInstant())

export const found = <Item>(item: Item | undefined) => {
  if (!item) {
    throw new ApiError('notFound', 'There is no such record.')
  }
  return item
}

export const companyOf = (user: User, companyId: string) =>
  found(fakeBackend.companies.find(({ id }) => id === companyId && user.companyIds.includes(id)))

export const rateBookOf = (user: User, companyId: string, version = fakeBackend.rateBooks.length): RateBook => {
  const { financierIds } = companyOf(user, companyId)
  const book = fakeBackend.rateBooks[version - 1]
  if (!book) {
    throw invalidInput({ rateBookVersion: 'There is no such version' })
  }
  return {
    financiers: book.financiers.filter(({ id }) => financierIds.includes(id)),
    rateTables: book.rateTables.filter(({ financierId }) => financierIds.includes(financierId)),
    addOns: book.addOns.filter(({ financierId }) => financierIds.includes(financierId)),
  }
}

export const visibleTo = <Item extends Owned>(user: User, items: Item[]) =>
  items.filter(({ ownerId, companyId }) => ownerId === user.id && user.companyIds.includes(companyId))

export const inCompany = <Item extends Owned>(user: User, items: Item[], companyId: string) => {
  const company = companyOf(user, companyId)
  return visibleTo(user, items).filter((item) => item.companyId === company.id)
}

export const findOwn = <Item extends Owned>(user: User, items: Item[], id?: string) => visibleTo(user, items).find((item) => item.id === id)

/** Applies a `PUT` once, and only onto the revision that it read. */
export const revise = <Item extends Owned>(item: Item, change: { revision: number, mutationId: string }, edit: () => Partial<Item>) => {
  if (fakeBackend.mutations[item.id] === change.mutationId) {
    return item
  }
  if (change.revision !== item.revision) {
    throw new ApiError('staleRevision', 'This record has changed since it was read.')
  }
  Object.assign(item, edit(), { revision: item.revision + 1, updatedAt: nowInstant() })
  fakeBackend.mutations[item.id] = change.mutationId
  return item
}

export const newestFirst = <Item extends { createdAt: string }>(items: Item[]) =>
  [...items].reverse().sort((a, b) => b.createdAt.localeCompare(a.createdAt))

export const pageOf = <Item extends { id: string, createdAt: string }>(all: Item[], cursor?: string) => {
  const sorted = newestFirst(all)
  const start = sorted.findIndex(({ id }) => id === cursor) + 1
  const items = sorted.slice(start, start + PAGE_SIZE)
  return { items, nextCursor: start + PAGE_SIZE < sorted.length ? items[PAGE_SIZE - 1].id : null }
}
