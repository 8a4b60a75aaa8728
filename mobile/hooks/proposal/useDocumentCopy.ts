import type { DocumentMimeType } from '@credit/types'
import { useEffect, useState } from 'react'
import { deleteTemporaryFile } from '@/services/device/temporaryFiles'
import { copyDocument } from '@/services/documents/documentCopies'

/** A temporary copy of a document, which is deleted as soon as the component goes. */
export const useDocumentCopy = (id: string, mimeType: DocumentMimeType) => {
  const [copy, setCopy] = useState<{ uri?: string, error?: unknown }>({})
  const [attempt, setAttempt] = useState(0)

  useEffect(() => {
    const copying = copyDocument(id, mimeType)
    copying.then((uri) => setCopy({ uri }), (error: unknown) => setCopy({ error }))
    return () => {
      copying.then(deleteTemporaryFile, () => {})
    }
  }, [id, mimeType, attempt])

  const retry = () => {
    setCopy({})
    setAttempt(attempt + 1)
  }
  return { ...copy, retry }
}
