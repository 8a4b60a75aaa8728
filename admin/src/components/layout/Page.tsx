import Box from '@mui/material/Box'
import Stack from '@mui/material/Stack'
import Typography from '@mui/material/Typography'
import type { PropsWithChildren, ReactNode } from 'react'
import Note from '@/components/ui/Note'
import { useLocale } from '@/context/LocaleProvider'

interface PageProps extends PropsWithChildren {
  title: string
  intro?: string
  actions?: ReactNode
}

const Page = ({ title, intro, actions, children }: PageProps) => {
  const { t } = useLocale()
  return (
    <Stack spacing={2} useFlexGap>
      <title>{`${title} · ${t('APP_NAME')}`}</title>
      <Stack direction="row" sx={styles.head}>
        <Box sx={styles.words}>
          <Typography variant="h1">{title}</Typography>
          {intro && <Note>{intro}</Note>}
        </Box>
        {actions}
      </Stack>
      {children}
    </Stack>
  )
}

const styles = {
  head: { alignItems: 'center', flexWrap: 'wrap', gap: 1, mb: 0.5, '& > button': { flexGrow: { xs: 1, sm: 0 } } },
  words: { flex: '1 1 280px', display: 'grid', gap: 0.5 },
}

export default Page
