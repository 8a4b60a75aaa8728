import { useEffect, useEffectEvent } from 'react'

const GUARD = 'backGuard'

/** The latest is in charge. */
const handlers: (() => void)[] = []

let removingGuard = false

// Added as the module loads, to come before the navigator's own listener and keep the event from it.
window.addEventListener('popstate', (event) => {
  if (removingGuard) {
    removingGuard = false
    event.stopImmediatePropagation()
  } else if (handlers.length > 0) {
    event.stopImmediatePropagation()
    if (!event.state?.[GUARD]) {
      window.history.forward()
      handlers.at(-1)?.()
    }
  }
})

/** Takes over the browser's Back while the component is mounted, with a history entry to which every step back returns. */
const useBackPress = (onBack: () => void) => {
  const handleBack = useEffectEvent(onBack)

  useEffect(() => {
    const handler = () => handleBack()
    handlers.push(handler)
    if (!window.history.state?.[GUARD]) {
      window.history.pushState({ ...window.history.state, [GUARD]: true }, '')
    }

    return () => {
      handlers.splice(handlers.indexOf(handler), 1)
      // Later, in case another component takes over in the same render.
      queueMicrotask(() => {
        if (handlers.length === 0 && !removingGuard && window.history.state?.[GUARD]) {
          removingGuard = true
          window.history.back()
        }
      })
    }
  }, [])
}

export default useBackPress
