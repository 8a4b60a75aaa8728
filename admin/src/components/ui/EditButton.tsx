import Edit from '@mui/icons-material/Edit'
import IconButton from '@mui/material/IconButton'
import { useLocale } from '@/context/LocaleProvider'

interface EditButtonProps {
  /** What it edits, for a screen reader. */
  name: string
  onClick: () => void
}

const EditButton = ({ name, onClick }: EditButtonProps) => {
  const { t } = useLocale()
  return <IconButton aria-label={`${t('EDIT')} ${name}`} onClick={onClick}><Edit fontSize="small" /></IconButton>
}

export default EditButton
