import { createContext } from 'react'

export interface Question {
  title: string
  message?: string
  confirmLabel: string
  cancelLabel?: string
  destructive?: boolean
}

export interface Overlays {
  confirm: (question: Question) => Promise<boolean>
  /** Hides the screen from screen readers and the keyboard, until the function that it returns is called. */
  cover: () => () => void
}

const missingHost = () => {
  throw new Error('Dialogs and sheets need an OverlayHost above them.')
}

export const OverlayContext = createContext<Overlays>({ confirm: missingHost, cover: missingHost })
