import { useRef, useState } from 'react'
import { useLocale } from '@/hooks/useLocale'
import { sessionErrorText } from '@/lang/sessionProblems'

/** Runs one action at a time, and keeps the text of what went wrong: what it threw, or what it returned. */
const useAttempt = () => {
  const locale = useLocale()
  const running = useRef(false)
  const [busy, setBusy] = useState(false)
  const [problem, setProblem] = useState<string>()

  const attempt = async (action: () => Promise<unknown>) => {
    if (running.current) {
      return
    }
    running.current = true
    setBusy(true)
    setProblem(undefined)
    const result = await action().catch((error: unknown) => sessionErrorText(locale, error))
    setProblem(typeof result === 'string' ? result : undefined)
    setBusy(false)
    running.current = false
  }

  return { attempt, busy, problem }
}

export default useAttempt
