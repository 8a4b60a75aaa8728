import { type ReactNode, useEffect, useState } from 'react'
import Cover from '@/components/session/Cover'
import { catchFatalErrors } from '@/services/crash/fatalErrors'
import CrashBoundary from './CrashBoundary'
import Recovery from './Recovery'

interface CrashGuardProps {
  children: ReactNode
}

/** The last defence. An error in a handler or a timer leaves the screens whole, so they are covered and then carry on. */
const CrashGuard = ({ children }: CrashGuardProps) => {
  const [crashed, setCrashed] = useState(false)

  useEffect(() => catchFatalErrors(() => setCrashed(true)), [])

  return (
    <Cover cover={crashed && <Recovery onContinue={() => setCrashed(false)} />}>
      <CrashBoundary>{children}</CrashBoundary>
    </Cover>
  )
}

export default CrashGuard
