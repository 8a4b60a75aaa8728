import Card from '@mui/material/Card'
import type { PropsWithChildren, ReactNode } from 'react'
import Header from './Header'
import Page from './Page'

interface DoorwayProps extends PropsWithChildren {
  title: string
  intro?: string
  headerEnd?: ReactNode
}

/** A lone card, for the pages that come before the menu. */
const Doorway = ({ headerEnd, ...page }: DoorwayProps) => (
  <>
    <Header end={headerEnd} />
    <Card component="main" sx={styles.card}><Page {...page} /></Card>
  </>
)

const styles = { card: { width: 'min(440px, 100% - 24px)', mx: 'auto', my: { xs: 2, sm: 10 }, p: 3 } }

export default Doorway
