import { watchFileEnd, type EndWatcher } from '@credit/rules'
import { ApiError, DOCUMENT_MIME_TYPES, MAX_DOCUMENT_BYTES, type DocumentMimeType } from '@credit/types'
import { fileTypeFromBuffer } from 'file-type'

const HEAD_BYTES = 4100

/** What a file's bytes show it to be. */
export interface FileFacts {
  mimeType: DocumentMimeType
  sizeBytes: number
}

export const fileEmpty = () => new ApiError('fileEmpty', 'The file is empty.')
export const fileTooLarge = () => new ApiError('fileTooLarge', 'The file is larger than 10 MB.')

/** Throws for a file that is empty or over the limit. */
export const assertFileSize = (sizeBytes: number) => {
  if (sizeBytes === 0) {
    throw fileEmpty()
  }
  if (sizeBytes > MAX_DOCUMENT_BYTES) {
    throw fileTooLarge()
  }
}

/** Readers take blank lines before a PDF's header, and some billing systems write them. */
const BLANKS_BEFORE_PDF = /^\s+(?=%PDF-)/

const identify = async (head: Buffer) => {
  const start = BLANKS_BEFORE_PDF.exec(head.toString('latin1', 0, 1024))?.[0].length ?? 0
  // The library throws at some damaged files.
  const found = await fileTypeFromBuffer(new Uint8Array(head.subarray(start, HEAD_BYTES))).catch(() => undefined)
  const mimeType = DOCUMENT_MIME_TYPES.find((type) => type === found?.mime)
  if (!mimeType) {
    const content = found ? `${found.ext.toUpperCase()}, not` : 'not'
    throw new ApiError('fileTypeRefused', `Whatever its name says, the file's content is ${content} PDF, JPG or PNG.`)
  }
  return mimeType
}

/** Passes the bytes on unchanged, with the first piece long enough to tell the type by. */
async function* withWholeHead(source: AsyncIterable<Buffer>) {
  let head: Buffer | null = Buffer.alloc(0)
  for await (const bytes of source) {
    if (!head) {
      yield bytes
      continue
    }
    head = Buffer.concat([head, bytes])
    if (head.length >= HEAD_BYTES) {
      yield head
      head = null
    }
  }
  if (head?.length) {
    yield head
  }
}

/** Judges one file by its bytes as they stream by, holding none of them. */
export default class FileInspector {
  private format?: { mimeType: DocumentMimeType, end: EndWatcher }
  private sizeBytes = 0

  /** Passes the bytes on unchanged. Throws as soon as they show a refused type or size. */
  async* read(source: AsyncIterable<Buffer>) {
    for await (const bytes of withWholeHead(source)) {
      if (!this.format) {
        const mimeType = await identify(bytes)
        this.format = { mimeType, end: watchFileEnd(mimeType) }
      }
      this.sizeBytes += bytes.length
      assertFileSize(this.sizeBytes)
      this.format.end.read(bytes)
      yield bytes
    }
  }

  /** After the last byte. Throws for an empty or cut-off file. */
  conclude(): FileFacts {
    if (!this.format) {
      throw fileEmpty()
    }
    if (!this.format.end.ended()) {
      throw new ApiError('fileCutOff', 'The file is cut off: its end is missing. Save or download it again.')
    }
    return { mimeType: this.format.mimeType, sizeBytes: this.sizeBytes }
  }
}
