import InputAdornment from '@mui/material/InputAdornment'
import MenuItem from '@mui/material/MenuItem'
import TextField, { type TextFieldProps } from '@mui/material/TextField'
import type { ReactNode } from 'react'
import { useController, type FieldValues } from 'react-hook-form'
import type { Option } from '@/models/options'
import type { FieldProps } from './fieldProps'

type InputProps = Pick<TextFieldProps, 'type' | 'autoComplete' | 'autoFocus' | 'disabled' | 'placeholder' | 'multiline' | 'minRows'>

interface TextProps<Typed extends FieldValues, Value> extends FieldProps<Typed, Value>, InputProps {
  /** Makes it a number field. */
  unit?: string
  /** Makes it a drop-down list. */
  options?: Option[]
  suffix?: ReactNode
}

/** A field whose value is the text as it was typed or chosen. The form's schema reads it. */
const Field = <Typed extends FieldValues, Value>({ control, name, hint, unit, options, suffix = unit, ...input }: TextProps<Typed, Value>) => {
  const { field: { ref, ...field }, fieldState: { error } } = useController({ control, name })

  return (
    <TextField
      {...field}
      {...input}
      inputRef={ref}
      select={Boolean(options)}
      error={Boolean(error)}
      helperText={error?.message ?? hint}
      slotProps={{
        input: { endAdornment: suffix && <InputAdornment position="end">{suffix}</InputAdornment> },
        // A long label would run into the unit.
        inputLabel: suffix ? { shrink: true } : undefined,
        htmlInput: { inputMode: unit && 'decimal' },
      }}
    >
      {options?.map(({ value, label }) => <MenuItem key={value} value={value}>{label}</MenuItem>)}
    </TextField>
  )
}

export default Field
