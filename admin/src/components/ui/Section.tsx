import Card from '@mui/material/Card'
import Stack from '@mui/material/Stack'
import Typography from '@mui/material/Typography'
import { useId, type PropsWithChildren, type ReactNode } from 'react'

interface SectionProps extends PropsWithChildren {
  title: string
  /** Beside the title. */
  extra?: ReactNode
}

const Section = ({ title, extra, children }: SectionProps) => {
  const titleId = useId()
  return (
    <Card component="section" aria-labelledby={titleId} sx={styles.card}>
      <Stack spacing={2} useFlexGap>
        <Stack direction="row" sx={styles.head}>
          <Typography id={titleId} variant="h3" component="h2" sx={styles.title}>{title}</Typography>
          {extra}
        </Stack>
        {children}
      </Stack>
    </Card>
  )
}

const styles = {
  card: { p: 2 },
  head: { alignItems: 'center', gap: 1 },
  title: { flex: 1, overflowWrap: 'anywhere' },
}

export default Section
