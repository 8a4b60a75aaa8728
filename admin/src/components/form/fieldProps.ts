import type { Control, FieldValues, Path } from 'react-hook-form'

/** What every field takes. */
export interface FieldProps<Typed extends FieldValues, Value> {
  control: Control<Typed, unknown, Value>
  name: Path<Typed>
  label: string
  hint?: string
}
