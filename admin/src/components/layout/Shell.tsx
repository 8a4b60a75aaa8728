import type { Account } from '@credit/types/back-office'
import MenuIcon from '@mui/icons-material/Menu'
import Box from '@mui/material/Box'
import Drawer from '@mui/material/Drawer'
import IconButton from '@mui/material/IconButton'
import useMediaQuery from '@mui/material/useMediaQuery'
import { Suspense, useState } from 'react'
import { Outlet } from 'react-router'
import AccountMenu from '@/components/session/AccountMenu'
import Loading from '@/components/ui/Loading'
import { HEADER_HEIGHT } from '@/config/theme'
import { useLocale } from '@/context/LocaleProvider'
import Header from './Header'
import SideMenu from './SideMenu'

interface ShellProps {
  administrator: Account
}

/** The frame around every page. The drawer stays open where there is room for it. */
const Shell = ({ administrator }: ShellProps) => {
  const { t } = useLocale()
  const isWide = useMediaQuery((theme) => theme.breakpoints.up('lg'))
  const [isMenuOpen, setMenuOpen] = useState(false)
  const closeMenu = () => setMenuOpen(false)

  return (
    <>
      <Header
        start={!isWide && <IconButton color="inherit" aria-label={t('MENU')} onClick={() => setMenuOpen(true)}><MenuIcon /></IconButton>}
        end={<AccountMenu administrator={administrator} />}
      />
      <Box sx={styles.body}>
        <Drawer
          variant={isWide ? 'permanent' : 'temporary'}
          open={isMenuOpen}
          onClose={closeMenu}
          slotProps={{ paper: isWide ? { sx: styles.docked } : { 'aria-label': t('MENU') } }}
        >
          <SideMenu onChoose={closeMenu} />
        </Drawer>
        <Box component="main" sx={styles.main}>
          <Suspense fallback={<Loading />}><Outlet /></Suspense>
        </Box>
      </Box>
    </>
  )
}

const styles = {
  body: { display: 'flex' },
  docked: { position: 'sticky', top: HEADER_HEIGHT, height: `calc(100vh - ${HEADER_HEIGHT}px)`, zIndex: 0 },
  main: { flex: 1, minWidth: 0, p: { xs: 1.5, sm: 3 } },
}

export default Shell
