import FormControlLabel from '@mui/material/FormControlLabel'
import Switch from '@mui/material/Switch'
import { useController, type FieldValues } from 'react-hook-form'
import Note from '@/components/ui/Note'
import type { FieldProps } from './fieldProps'

const SwitchField = <Typed extends FieldValues, Value>({ control, name, label, hint }: FieldProps<Typed, Value>) => {
  const { field } = useController({ control, name })
  return (
    <div>
      <FormControlLabel label={label} control={<Switch checked={field.value} onChange={field.onChange} />} />
      <Note>{hint}</Note>
    </div>
  )
}

export default SwitchField
