import Add from '@mui/icons-material/Add'
import Button from '@mui/material/Button'

interface AddButtonProps {
  label: string
  disabled?: boolean
  onClick: () => void
}

const AddButton = ({ label, ...button }: AddButtonProps) => <Button variant="contained" startIcon={<Add />} {...button}>{label}</Button>

export default AddButton
