import debounce from 'lodash.debounce'
import { create } from 'zustand'

const PAUSE_MS = 600

/** Whether the seller is in the middle of typing an amount. */
export const useTyping = create(() => false)

const awaitPause = debounce(() => useTyping.setState(false, true), PAUSE_MS)

export const noteKeystroke = () => {
  useTyping.setState(true, true)
  awaitPause()
}
