import Checkbox from '@mui/material/Checkbox'
import FormControl from '@mui/material/FormControl'
import FormControlLabel from '@mui/material/FormControlLabel'
import FormGroup from '@mui/material/FormGroup'
import FormLabel from '@mui/material/FormLabel'
import type { UseQueryResult } from '@tanstack/react-query'
import { useController, type FieldValues } from 'react-hook-form'
import Loaded from '@/components/ui/Loaded'
import Note from '@/components/ui/Note'
import type { FieldProps } from './fieldProps'

interface CheckListFieldProps<Typed extends FieldValues, Value> extends FieldProps<Typed, Value> {
  choices: UseQueryResult<{ id: string, name: string }[]>
  emptyText: string
}

/** Chooses any number of records. Its value is their ids. */
const CheckListField = <Typed extends FieldValues, Value>({ control, name, label, hint, choices, emptyText }: CheckListFieldProps<Typed, Value>) => {
  const { field } = useController({ control, name })
  const chosen: string[] = field.value
  const toggle = (id: string) => () => field.onChange(chosen.includes(id) ? chosen.filter((other) => other !== id) : [...chosen, id])

  return (
    <FormControl component="fieldset">
      <FormLabel component="legend">{label}</FormLabel>
      <Loaded query={choices}>
        {(records) => (
          <FormGroup>
            {records.map((record) => (
              <FormControlLabel key={record.id} label={record.name} control={<Checkbox checked={chosen.includes(record.id)} onChange={toggle(record.id)} />} />
            ))}
            <Note>{records.length === 0 ? emptyText : hint}</Note>
          </FormGroup>
        )}
      </Loaded>
    </FormControl>
  )
}

export default CheckListField
