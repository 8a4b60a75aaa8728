import Box from '@mui/material/Box'
import type { PropsWithChildren } from 'react'

interface ColumnsProps extends PropsWithChildren {
  /** The narrowest that a column gets before the row wraps. */
  least?: number
}

const Columns = ({ least = 200, children }: ColumnsProps) => (
  <Box sx={[styles.grid, { gridTemplateColumns: `repeat(auto-fill, minmax(min(${least}px, 100%), 1fr))` }]}>{children}</Box>
)

const styles = { grid: { display: 'grid', gap: 2 } }

export default Columns
