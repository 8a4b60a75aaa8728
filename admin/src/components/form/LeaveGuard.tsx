import { useEffect } from 'react'
import { useBeforeUnload, useBlocker } from 'react-router'
import useDiscardQuestion from '@/hooks/useDiscardQuestion'

const holdPage = (event: BeforeUnloadEvent) => event.preventDefault()

let mountedGuards = 0

/** For a way out that is no navigation, such as signing out. */
export const hasUnsavedEdits = () => mountedGuards > 0

/** While it is mounted, leaving the page or closing the tab asks first. */
const LeaveGuard = () => {
  const askToDiscard = useDiscardQuestion()
  const blocker = useBlocker(true)
  useBeforeUnload(holdPage)

  useEffect(() => {
    mountedGuards += 1
    return () => {
      mountedGuards -= 1
    }
  }, [])

  useEffect(() => {
    if (blocker.state === 'blocked') {
      void askToDiscard().then((discard) => discard ? blocker.proceed() : blocker.reset())
    }
  }, [blocker, askToDiscard])

  return null
}

export default LeaveGuard
