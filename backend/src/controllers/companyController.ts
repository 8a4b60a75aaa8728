import { listSellerCompanies } from '../services/companies'
import { getPublishedBook } from '../services/rateBook/publishedBook'
import type { SellerCall } from './call'

export const list = ({ seller }: SellerCall) => listSellerCompanies(seller)

export const sendRateBook = async ({ seller, query, req, res }: SellerCall<{ query: { companyId: string } }>) => {
  const { json, gzipped } = await getPublishedBook(seller, query.companyId)
  res.type('json')
  if (req.acceptsEncodings('gzip')) {
    res.set('Content-Encoding', 'gzip').send(await gzipped)
  } else {
    res.send(json)
  }
}
