import { useState } from 'react'

/** A list's filters. `bind` gives the props of the control for one of them. */
const useFilters = <Filters extends object>(initial: Filters) => {
  const [filters, setFilters] = useState(initial)

  const bind = <Name extends keyof Filters>(name: Name) => ({
    value: filters[name],
    onChange: (value: Filters[Name] | undefined) => setFilters((current) => ({ ...current, [name]: value })),
  })

  return { filters, bind, isFiltered: Object.values(filters).some((value) => value !== undefined) }
}

export default useFilters
