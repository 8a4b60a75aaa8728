import MoreVert from '@mui/icons-material/MoreVert'
import IconButton from '@mui/material/IconButton'
import Menu from '@mui/material/Menu'
import MenuItem from '@mui/material/MenuItem'
import { useState, type ReactNode } from 'react'

export interface MenuAction {
  label: string
  onClick: () => unknown
}

interface ActionMenuProps {
  label: string
  icon?: ReactNode
  /** `false` stands for an action that does not apply. */
  actions: (MenuAction | false)[]
}

const ActionMenu = ({ label, icon = <MoreVert />, actions }: ActionMenuProps) => {
  const [anchor, setAnchor] = useState<HTMLElement | null>(null)

  const choose = (action: MenuAction) => () => {
    setAnchor(null)
    action.onClick()
  }

  return (
    <>
      <IconButton color="inherit" aria-label={label} aria-haspopup="menu" onClick={(event) => setAnchor(event.currentTarget)}>{icon}</IconButton>
      {anchor && (
        // A grid would take the arrow keys that bubble up to it.
        <Menu open anchorEl={anchor} onClose={() => setAnchor(null)} onKeyDown={(event) => event.stopPropagation()}>
          {actions.map((action) => action && <MenuItem key={action.label} onClick={choose(action)}>{action.label}</MenuItem>)}
        </Menu>
      )}
    </>
  )
}

export default ActionMenu
