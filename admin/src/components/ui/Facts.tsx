import Box from '@mui/material/Box'
import type { ReactNode } from 'react'

export type Fact = [label: string, value: ReactNode]

interface FactsProps {
  /** One whose value is null or undefined is left out. */
  facts: Fact[]
}

const Facts = ({ facts }: FactsProps) => (
  <Box component="dl" sx={styles.list}>
    {facts.map(([label, value], index) => value !== null && value !== undefined && <div key={index}><dt>{label}</dt><dd>{value}</dd></div>)}
  </Box>
)

const styles = {
  list: {
    m: 0,
    '& > div': { display: 'flex', justifyContent: 'space-between', gap: 2, py: 0.5 },
    '& dt': { color: 'text.secondary', overflowWrap: 'normal' },
    '& dd': { m: 0, textAlign: 'right', overflowWrap: 'anywhere' },
  },
}

export default Facts
