import { PAGE_SIZE, type Page } from '@credit/types'
import type { GridPaginationModel, GridValidRowModel } from '@mui/x-data-grid'
import { keepPreviousData, useQuery } from '@tanstack/react-query'
import { useState } from 'react'
import Loaded from '@/components/ui/Loaded'
import Grid, { type GridProps } from './Grid'

interface PagedGridProps<Row extends GridValidRowModel, Search> extends Pick<GridProps<Row>, 'label' | 'columns' | 'emptyText'> {
  /** Tells this list from the others in the cache. */
  name: string
  search: Search
  load: (search: Search & { cursor?: string }) => Promise<Page<Row>>
}

// A cursor does not know how many rows follow it.
const COUNTLESS_TEXT = { paginationDisplayedRows: ({ from, to }: { from: number, to: number }) => `${from}–${to}` }

/** A grid that the server pages by cursor. A new search starts from the first page. */
const PagedGrid = <Row extends GridValidRowModel, Search>({ name, search, load, ...grid }: PagedGridProps<Row, Search>) => {
  const searchKey = JSON.stringify(search)
  const [trail, setTrail] = useState({ searchKey, cursors: [] as string[] })
  if (trail.searchKey !== searchKey) {
    setTrail({ searchKey, cursors: [] })
  }

  const { cursors } = trail
  const page = cursors.length
  const request = { ...search, cursor: cursors.at(-1) }
  // No page outlives its showing, or an erased customer would be listed again until the reload came.
  const query = useQuery({ queryKey: [name, request], queryFn: () => load(request), placeholderData: keepPreviousData, gcTime: 0 })

  const turnPage = ({ page: wanted }: GridPaginationModel) => {
    if (wanted < page) {
      setTrail({ searchKey, cursors: cursors.slice(0, wanted) })
    } else if (wanted > page && query.data?.nextCursor && !query.isPlaceholderData) {
      setTrail({ searchKey, cursors: [...cursors, query.data.nextCursor] })
    }
  }

  return (
    <Loaded query={query}>
      {({ items, nextCursor }) => (
        <Grid
          {...grid}
          rows={items}
          loading={query.isPlaceholderData}
          paginationMode="server"
          paginationModel={{ page, pageSize: PAGE_SIZE }}
          onPaginationModelChange={turnPage}
          rowCount={page * PAGE_SIZE + (nextCursor ? PAGE_SIZE + 1 : Math.max(items.length, 1))}
          hideFooter={page === 0 && !nextCursor}
          localeText={COUNTLESS_TEXT}
        />
      )}
    </Loaded>
  )
}

export default PagedGrid
