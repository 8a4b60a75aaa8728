import MenuItem from '@mui/material/MenuItem'
import TextField from '@mui/material/TextField'
import { useLocale } from '@/context/LocaleProvider'
import type { Option } from '@/models/options'

interface SelectFilterProps<Value extends string> {
  label: string
  options: Option<Value>[]
  /** Names the choice of none. */
  emptyLabel?: string
  value: Value | undefined
  onChange: (value: Value | undefined) => void
}

const SelectFilter = <Value extends string>({ label, emptyLabel, options, value, onChange }: SelectFilterProps<Value>) => {
  const { t } = useLocale()
  return (
    <TextField select size="small" label={label} value={value ?? ''} onChange={({ target }) => onChange(target.value as Value || undefined)}>
      <MenuItem value="">{emptyLabel ?? t('NO_FILTER')}</MenuItem>
      {options.map((option) => <MenuItem key={option.value} value={option.value}>{option.label}</MenuItem>)}
    </TextField>
  )
}

export default SelectFilter
