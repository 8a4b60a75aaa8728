import { useEffect } from 'react'
import { useBeforeUnload, useBlocker } from 'react-router'
import useDiscardQuestion from '@/hooks/useDiscardQuestion'

const holdPage = (event: BeforeUnloadEvent) => event.preventDefault()

/** While it is mounted, leaving the page or closing the tab asks first. */
const LeaveGuard = () => {
  const askToDiscard = useDiscardQuestion()
  const blocker = useBlocker(true)
  useBeforeUnload(holdPage)

  useEffect(() => {
    if (blocker.state === 'blocked') {
      void askToDiscard().then((discard) => discard ? blocker.proceed() : blocker.reset())
    }
  }, [blocker, askToDiscard])

  return null
}

export default LeaveGuard
