import { once } from 'node:events'
import { Readable } from 'node:stream'
import { pipeline } from 'node:stream/promises'
import type { Response } from 'express'

export interface OutgoingFile {
  fileName: string
  mimeType: string
  sizeBytes?: number
  content: AsyncIterable<Buffer>
}

/** Streams a file as an attachment. A fault after the first byte breaks the connection, so no part passes for the whole. */
export const sendFile = async (res: Response, { fileName, mimeType, sizeBytes, content }: OutgoingFile) => {
  const stream = Readable.from(content, { objectMode: false })
  await once(stream, 'readable')
  res.attachment(fileName).type(mimeType)
  if (sizeBytes !== undefined) {
    res.set('Content-Length', String(sizeBytes))
  }
  res.flushHeaders()
  await pipeline(stream, res).catch((error: NodeJS.ErrnoException) => {
    const readerLeft = error.code === 'ERR_STREAM_PREMATURE_CLOSE' || error.code === 'ERR_STREAM_UNABLE_TO_PIPE'
    if (!readerLeft) {
      throw error
    }
  })
}
