import { createContext } from 'react'

/** True under a `Cover` that has taken its children out of the layout, where every view measures nothing. */
export const CollapsedContext = createContext(false)
