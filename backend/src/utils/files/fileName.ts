import { win32 } from 'node:path'
import { MAX_FILE_NAME_LENGTH } from '@credit/types'

/** React Native percent-encodes the name of a multipart file. A name such as `100% pago.pdf` is not encoded, and stays. */
export const decodeFileName = (name: string) => {
  try {
    return decodeURIComponent(name)
  } catch {
    return name
  }
}

/** Control characters, half characters, and the marks that make text read backwards. */
const INVISIBLE = /[\p{Cc}\p{Cs}\p{Bidi_Control}]/gu

/** The name as its owner wrote it, without any folder or invisible character. */
export const cleanFileName = (name: string) => {
  const base = win32.basename(name.normalize().replace(INVISIBLE, ''))
  const clean = base.slice(0, MAX_FILE_NAME_LENGTH).replace(INVISIBLE, '').trim()
  return /^\.*$/.test(clean) ? 'document' : clean
}
