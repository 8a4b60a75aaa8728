import Companies from '../models/Company'
import Users from '../models/User'

interface Owned {
  ownerId: string
  companyId: string
}

const nameIn = (found: { _id: string, name: string }[], id: string) => found.find(({ _id }) => _id === id)?.name ?? ''

/** Looks up the companies and sellers of one page of records, after the page is chosen. Gives a function that names them. */
export const loadDisplayNames = async (records: Owned[]) => {
  const [companies, sellers] = await Promise.all([
    Companies.find({ _id: { $in: records.map(({ companyId }) => companyId) } }, 'name').lean(),
    Users.find({ _id: { $in: records.map(({ ownerId }) => ownerId) } }, 'name').lean(),
  ])
  return ({ ownerId, companyId }: Owned) => ({ companyName: nameIn(companies, companyId), sellerName: nameIn(sellers, ownerId) })
}
