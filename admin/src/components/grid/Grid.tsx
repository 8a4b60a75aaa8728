import { PAGE_SIZE } from '@credit/types'
import Box from '@mui/material/Box'
import { DataGrid, type DataGridProps, type GridColDef, type GridValidRowModel } from '@mui/x-data-grid'
import { enUS, ptPT } from '@mui/x-data-grid/locales'
import type { ReactNode } from 'react'
import Empty from '@/components/ui/Empty'
import { theme } from '@/config/theme'
import { useLocale } from '@/context/LocaleProvider'

export interface Column<Row> {
  title: string
  /** The least width in pixels. Spare room is shared out in proportion to it. */
  width: number
  align?: 'right'
  cell: (row: Row) => ReactNode
}

export interface GridProps<Row extends GridValidRowModel> extends Omit<DataGridProps<Row>, 'columns' | 'rows'> {
  label: string
  columns: Column<Row>[]
  rows: readonly Row[]
  /** Says what to do when there are no rows. */
  emptyText: string
}

const GRID_TEXTS = { pt: ptPT, en: enUS }

const toGridColumn = <Row extends GridValidRowModel>({ title, width, align, cell }: Column<Row>, index: number): GridColDef<Row> => ({
  field: String(index),
  headerName: title,
  minWidth: width,
  flex: width,
  align,
  headerAlign: align,
  renderCell: ({ row }) => cell(row),
})

/** Every list of the back office. Rows keep the order that they come in. */
const Grid = <Row extends GridValidRowModel>({ label, columns, emptyText, localeText, ...grid }: GridProps<Row>) => {
  const { language } = useLocale()

  if (grid.rows.length === 0 && !grid.paginationModel?.page) {
    return <Empty text={emptyText} />
  }

  return (
    <Box sx={styles.frame}>
      <DataGrid
        aria-label={label}
        columns={columns.map(toGridColumn)}
        initialState={{ pagination: { paginationModel: { pageSize: PAGE_SIZE } } }}
        pageSizeOptions={[PAGE_SIZE]}
        getRowHeight={autoHeight}
        hideFooter={grid.rows.length <= PAGE_SIZE}
        localeText={{ ...GRID_TEXTS[language].components.MuiDataGrid.defaultProps.localeText, ...localeText }}
        disableColumnMenu
        disableColumnResize
        disableColumnSorting
        disableRowSelectionOnClick
        disableVirtualization
        sx={styles.grid}
        {...grid}
      />
    </Box>
  )
}

const autoHeight = () => 'auto' as const

const styles = {
  frame: { display: 'flex', flexDirection: 'column' },
  grid: {
    borderColor: 'divider',
    '--DataGrid-rowBorderColor': theme.palette.divider,
    '& .MuiDataGrid-cell': { display: 'flex', alignItems: 'center', minHeight: 52, py: 0.5, overflowWrap: 'anywhere' },
    '& .MuiDataGrid-columnHeaderTitle': { fontWeight: 600, whiteSpace: 'normal', lineHeight: 1.2 },
    '& .MuiDataGrid-columnSeparator': { display: 'none' },
  },
}

export default Grid
