import type { ManagedAddOn, ManagedFinancier } from '@credit/types/back-office'
import Add from '@mui/icons-material/Add'
import Button from '@mui/material/Button'
import List from '@mui/material/List'
import ListItem from '@mui/material/ListItem'
import ListItemText from '@mui/material/ListItemText'
import { useState } from 'react'
import ActionMenu from '@/components/ui/ActionMenu'
import Note from '@/components/ui/Note'
import { useConfirm } from '@/context/ConfirmProvider'
import { useLocale } from '@/context/LocaleProvider'
import useAction from '@/hooks/useAction'
import { api } from '@/services/api'
import AddOnDialog from './AddOnDialog'

interface AddOnListProps {
  financier: ManagedFinancier
}

const AddOnList = ({ financier }: AddOnListProps) => {
  const { t, money, percent } = useLocale()
  const confirm = useConfirm()
  const { run } = useAction()
  const [editing, setEditing] = useState<{ addOn?: ManagedAddOn }>()

  const priceOf = ({ pricing, value }: ManagedAddOn) => t(`ADD_ON_PRICE.${pricing}`, { price: pricing === 'monthlyFixed' ? money(value) : percent(value) })

  const remove = async ({ id, name }: ManagedAddOn) => {
    if (await confirm({ title: t('ADD_ON_REMOVE'), message: t('ADD_ON_REMOVE_MESSAGE', { name }), confirmLabel: t('REMOVE') })) {
      run(() => api.removeAddOn(id).then(() => t('ADD_ON_REMOVED')))
    }
  }

  return (
    <>
      {financier.addOns.length === 0 ? <Note>{t('ADD_ONS_EMPTY')}</Note> : (
        <List disablePadding>
          {financier.addOns.map((addOn) => (
            <ListItem key={addOn.id} disablePadding>
              <ListItemText primary={addOn.name} secondary={priceOf(addOn)} sx={styles.words} />
              <ActionMenu
                label={t('ACTIONS_FOR', { name: addOn.name })}
                actions={[{ label: t('EDIT'), onClick: () => setEditing({ addOn }) }, { label: t('REMOVE'), onClick: () => remove(addOn) }]}
              />
            </ListItem>
          ))}
        </List>
      )}
      <Button variant="outlined" startIcon={<Add />} onClick={() => setEditing({})} sx={styles.add}>{t('ADD_ON_NEW')}</Button>
      {editing && <AddOnDialog financierId={financier.id} {...editing} onClose={() => setEditing(undefined)} />}
    </>
  )
}

const styles = {
  words: { overflowWrap: 'anywhere' },
  add: { alignSelf: 'flex-start' },
}

export default AddOnList
