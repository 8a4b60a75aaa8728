import type { UseQueryResult } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import Failure from './Failure'
import Loading from './Loading'

interface LoadedProps<Data> {
  query: UseQueryResult<Data>
  children: (data: Data) => ReactNode
}

/** A query's data, with its loading and error states. A failed reload keeps what was shown, and any edit in it. */
const Loaded = <Data extends object>({ query, children }: LoadedProps<Data>) => (
  <>
    <Failure error={query.error} onRetry={query.refetch} />
    {query.isPending && <Loading />}
    {query.data !== undefined && children(query.data)}
  </>
)

export default Loaded
