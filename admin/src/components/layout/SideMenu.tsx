import AccountBalance from '@mui/icons-material/AccountBalance'
import AdminPanelSettings from '@mui/icons-material/AdminPanelSettings'
import Assignment from '@mui/icons-material/Assignment'
import Group from '@mui/icons-material/Group'
import History from '@mui/icons-material/History'
import Percent from '@mui/icons-material/Percent'
import PersonSearch from '@mui/icons-material/PersonSearch'
import PrivacyTip from '@mui/icons-material/PrivacyTip'
import Storefront from '@mui/icons-material/Storefront'
import List from '@mui/material/List'
import ListItemButton from '@mui/material/ListItemButton'
import ListItemText from '@mui/material/ListItemText'
import { NavLink } from 'react-router'
import { toneStyle } from '@/config/theme'
import { useLocale } from '@/context/LocaleProvider'

const LINKS = [
  ['/proposals', 'DESK', Assignment],
  ['/rate-tables', 'RATE_TABLES', Percent],
  ['/financiers', 'FINANCIERS', AccountBalance],
  ['/companies', 'COMPANIES', Storefront],
  ['/sellers', 'ACCOUNTS.salesperson', Group],
  ['/administrators', 'ACCOUNTS.administrator', AdminPanelSettings],
  ['/customers', 'CUSTOMERS', PersonSearch],
  ['/settings', 'SETTINGS', PrivacyTip],
  ['/audit', 'AUDIT', History],
] as const

interface SideMenuProps {
  onChoose?: () => void
}

const SideMenu = ({ onChoose }: SideMenuProps) => {
  const { t } = useLocale()
  return (
    <List component="nav" aria-label={t('MENU')} sx={styles.menu}>
      {LINKS.map(([to, label, Icon]) => (
        <ListItemButton key={to} component={NavLink} to={to} onClick={onChoose} sx={styles.link}>
          <Icon fontSize="small" />
          <ListItemText primary={t(label)} />
        </ListItemButton>
      ))}
    </List>
  )
}

const styles = {
  menu: { width: 232, p: 1 },
  link: { gap: 1.5, px: 1.5, borderRadius: 2, '&.active': toneStyle('info') },
}

export default SideMenu
