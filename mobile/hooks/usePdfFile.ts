import { useEffect, useState } from 'react'
import { renderPdf } from '@/services/device/printing'
import { deleteTemporaryFile } from '@/services/device/temporaryFiles'
import type { PdfDocument } from '@/services/pdf/documents'

/**
 * The document as a temporary file, which is deleted when the screen closes. Not sooner: on Android, the app that it
 * is shared with may read it after the share sheet has gone.
 */
export const usePdfFile = ({ html, fileName }: PdfDocument) => {
  const [outcome, setOutcome] = useState<{ uri?: string, error?: unknown }>({})
  const [attempt, setAttempt] = useState(0)

  useEffect(() => {
    setOutcome({})
    const rendering = renderPdf(html, fileName)
    rendering.then((uri) => setOutcome({ uri }), (error: unknown) => setOutcome({ error }))
    return () => {
      rendering.then(deleteTemporaryFile, () => {})
    }
  }, [html, fileName, attempt])

  return { ...outcome, retry: () => setAttempt((count) => count + 1) }
}
