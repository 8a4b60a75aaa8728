import { LANGUAGES } from '@credit/rules'
import Translate from '@mui/icons-material/Translate'
import AppBar from '@mui/material/AppBar'
import Toolbar from '@mui/material/Toolbar'
import Typography from '@mui/material/Typography'
import type { ReactNode } from 'react'
import ActionMenu from '@/components/ui/ActionMenu'
import { HEADER_HEIGHT } from '@/config/theme'
import { useLocale } from '@/context/LocaleProvider'

const LANGUAGE_NAMES = { pt: 'Português', en: 'English' }

interface HeaderProps {
  start?: ReactNode
  end?: ReactNode
}

const Header = ({ start, end }: HeaderProps) => {
  const { t, setLanguage } = useLocale()
  const languages = LANGUAGES.map((language) => ({ label: LANGUAGE_NAMES[language], onClick: () => setLanguage(language) }))

  return (
    <AppBar position="sticky" elevation={0}>
      <Toolbar variant="dense" disableGutters sx={styles.bar}>
        {start}
        <Typography variant="h2" component="span" noWrap sx={styles.name}>{t('APP_NAME')}</Typography>
        <ActionMenu label={t('LANGUAGE')} icon={<Translate />} actions={languages} />
        {end}
      </Toolbar>
    </AppBar>
  )
}

const styles = {
  bar: { minHeight: HEADER_HEIGHT, px: 1 },
  name: { flex: 1, px: 1 },
}

export default Header
