import type { DocumentMimeType } from '@credit/types'

const EXTENSIONS: Record<DocumentMimeType, readonly [string, ...string[]]> = {
  'application/pdf': ['.pdf'],
  'image/jpeg': ['.jpg', '.jpeg'],
  'image/png': ['.png'],
}

/** The name to save a file under. Its extension matches the content, so that it never opens as a page or a program. */
export const downloadName = ({ fileName, mimeType }: { fileName: string, mimeType: DocumentMimeType }) => {
  const extensions = EXTENSIONS[mimeType]
  return extensions.some((extension) => fileName.toLowerCase().endsWith(extension)) ? fileName : fileName + extensions[0]
}
