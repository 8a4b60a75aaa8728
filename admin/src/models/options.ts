export interface Option<Value extends string = string> {
  value: Value
  label: string
}

export const optionsOf = <Value extends string>(values: readonly Value[], labelOf: (value: Value) => string): Option<Value>[] =>
  values.map((value) => ({ value, label: labelOf(value) }))

interface Named {
  id: string
  name: string
}

export const namedOptions = (records: readonly Named[] = []): Option[] => records.map(({ id, name }) => ({ value: id, label: name }))

/** The names behind `ids`, as one text. */
export const namesOf = (ids: readonly string[], records: readonly Named[] = []) =>
  records.filter(({ id }) => ids.includes(id)).map(({ name }) => name).join(', ')
