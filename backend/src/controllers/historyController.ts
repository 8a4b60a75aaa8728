import type { HistorySearch } from '@credit/types'
import { getHomeSummary, searchHistory } from '../services/history/history'
import type { SellerCall } from './call'

export const search = ({ seller, body }: SellerCall<{ body: HistorySearch }>) => searchHistory(seller, body)

export const home = ({ seller, query }: SellerCall<{ query: { companyId: string } }>) => getHomeSummary(seller, query.companyId)
