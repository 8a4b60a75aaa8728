import { useEffect, useState } from 'react'
import { deleteTemporaryFile } from '@/services/device/temporaryFiles'

/** The temporary file that `make` writes, which is deleted when the component goes or `make` changes. */
export const useTemporaryFile = (make: () => Promise<string>) => {
  const [outcome, setOutcome] = useState<{ uri?: string, error?: unknown }>({})
  const [attempt, setAttempt] = useState(0)

  useEffect(() => {
    setOutcome({})
    const making = make()
    making.then((uri) => setOutcome({ uri }), (error: unknown) => setOutcome({ error }))
    return () => {
      making.then(deleteTemporaryFile, () => {})
    }
  }, [make, attempt])

  return { ...outcome, retry: () => setAttempt((count) => count + 1) }
}
