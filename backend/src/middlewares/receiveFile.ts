import { promisify } from 'node:util'
import { ApiError, invalidInput } from '@credit/types'
import type { Request, Response } from 'express'
import multer, { MulterError } from 'multer'
import { fileEmpty } from '../utils/files/FileInspector'

const MAX_FIELDS = 10
const MAX_FIELD_BYTES = 1024

/** Reads a multipart body with one `file` into memory. Its other fields are left in `req.body`. */
export const receiveFile = async (req: Request, res: Response, maxBytes: number) => {
  const limits = { fileSize: maxBytes, files: 1, fields: MAX_FIELDS, fieldSize: MAX_FIELD_BYTES }
  try {
    await promisify(multer({ limits, defParamCharset: 'utf8' }).single('file'))(req, res)
  } catch (error) {
    throw error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE'
      ? new ApiError('fileTooLarge', `The file is larger than ${maxBytes} bytes.`)
      : invalidInput({ file: 'Not a whole multipart body with one file' })
  }
  if (!req.file) {
    throw invalidInput({ file: 'Required' })
  }
  if (req.file.size === 0) {
    throw fileEmpty()
  }
  return req.file
}
