import { MAX_NAME_LENGTH } from '@credit/types'
import TextField from '@mui/material/TextField'
import { debounce } from '@mui/material/utils'
import { useState } from 'react'

const TYPING_PAUSE_MS = 300

interface TextFilterProps {
  label: string
  onChange: (text: string | undefined) => void
}

const TextFilter = ({ label, onChange }: TextFilterProps) => {
  const [afterPause] = useState(() => debounce((report: () => void) => report(), TYPING_PAUSE_MS))
  return (
    <TextField
      type="search"
      size="small"
      label={label}
      slotProps={{ htmlInput: { maxLength: MAX_NAME_LENGTH } }}
      onChange={({ target }) => afterPause(() => onChange(target.value.trim() || undefined))}
    />
  )
}

export default TextFilter
