import { ApiError, invalidInput, MAX_DOCUMENT_BYTES } from '@credit/types'
import type { Request, Response } from 'express'
import multer, { MulterError } from 'multer'
import { fileTooLarge } from './FileInspector'
import { decodeFileName } from './fileName'

/** A refused request is read to its end, since a client that is still sending may miss the answer. Past this, it is not. */
const MAX_REQUEST_BYTES = 3 * MAX_DOCUMENT_BYTES

const LIMITS = { files: 1, fields: 8, parts: 9, fieldSize: 1024, fieldNameSize: 64, fieldNestingDepth: 0 }

export interface IncomingFile {
  /** The fields that came before the file. */
  fields: unknown
  fileName: string
  /** Ends only once the whole request has arrived and is well formed, and throws otherwise. */
  content: AsyncIterable<Buffer>
}

const describeFault = (error: unknown) => {
  if (error instanceof ApiError) {
    return error
  }
  return invalidInput({ file: error instanceof MulterError ? error.message : 'The multipart body is malformed, or ends early' })
}

const parseForm = (req: Request, res: Response, onFile: (file: Express.Multer.File) => void) => new Promise<void>((resolve, reject) => {
  const refuseSize = () => {
    res.set('Connection', 'close')
    reject(fileTooLarge())
  }
  if (Number(req.headers['content-length']) > MAX_REQUEST_BYTES) {
    refuseSize()
    return
  }

  const storage: multer.StorageEngine = {
    _handleFile: (_req, file, done) => {
      file.stream.once('end', () => done(null, {}))
      onFile(file)
    },
    _removeFile: (_req, _file, done) => done(null),
  }
  multer({ storage, limits: LIMITS, defParamCharset: 'utf8' }).single('file')(req, res, (error) => error ? reject(describeFault(error)) : resolve())

  let received = 0
  const count = (bytes: Buffer) => {
    received += bytes.length
    if (received > MAX_REQUEST_BYTES && !res.headersSent) {
      req.off('data', count)
      refuseSize()
    }
  }
  req.on('data', count)
})

/** Hands the `file` part of a multipart request to `take` as it streams in. Nothing is held in memory or on disk. */
export const streamUpload = async <Result>(req: Request, res: Response, take: (file: IncomingFile) => Promise<Result>) => {
  let parsed = Promise.resolve()
  const file = await new Promise<Express.Multer.File>((resolve, reject) => {
    parsed = parseForm(req, res, resolve)
    parsed.then(() => reject(invalidInput({ file: 'Required, as a multipart file after the other fields' })), reject)
  })

  async function* content() {
    try {
      yield* file.stream.iterator({ destroyOnReturn: false })
    } catch (error) {
      throw describeFault(error)
    }
    await parsed
  }

  try {
    return await take({ fields: { ...req.body }, fileName: decodeFileName(file.originalname), content: content() })
  } finally {
    file.stream.resume()
    await Promise.allSettled([parsed])
  }
}
