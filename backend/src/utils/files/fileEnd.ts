import type { DocumentMimeType } from '@credit/types'

/** Reads a file as it streams by, and tells whether it has reached its format's proper end. */
export interface EndWatcher {
  read: (bytes: Buffer) => void
  ended: () => boolean
}

/** From the block at `at`, gives where the next starts. `more` asks for bytes that have not come yet. */
type Step = (bytes: Buffer, at: number) => number | 'more' | 'end'

/** Follows block lengths, so that neither a thumbnail inside an image nor a trailer after it is taken for its end. */
const walkBlocks = (step: Step): EndWatcher => {
  let unread: Buffer = Buffer.alloc(0)
  let at = 0
  let ended = false
  return {
    read: (next) => {
      const bytes = unread.length > 0 ? Buffer.concat([unread, next]) : next
      while (!ended && at < bytes.length) {
        const result = step(bytes, at)
        if (result === 'more') {
          break
        } else if (result === 'end') {
          ended = true
        } else {
          at = result
        }
      }
      unread = bytes.subarray(ended ? bytes.length : at)
      at = Math.max(at - bytes.length, 0)
    },
    ended: () => ended,
  }
}

const JPEG_MARKER = 0xff
const JPEG_END = 0xd9

/** An escaped 0xff in image data, a restart marker, or the start of the image. */
const hasNoLength = (marker: number) => marker <= 0x01 || (marker >= 0xd0 && marker <= 0xd8)

const jpegStep: Step = (bytes, at) => {
  if (bytes[at] !== JPEG_MARKER) {
    const next = bytes.indexOf(JPEG_MARKER, at)
    return next < 0 ? bytes.length : next
  }
  const marker = bytes[at + 1]
  if (marker === undefined) {
    return 'more'
  }
  if (marker === JPEG_END) {
    return 'end'
  }
  if (marker === JPEG_MARKER || hasNoLength(marker)) {
    return at + 1
  }
  return at + 4 > bytes.length ? 'more' : at + 2 + bytes.readUInt16BE(at + 2)
}

const PNG_SIGNATURE_BYTES = 8
const PNG_SIGNATURE_START = 0x89504e47
const PNG_END = 0x49454e44
/** A block's length, type and checksum. */
const PNG_FRAME_BYTES = 12

const pngStep: Step = (bytes, at) => {
  if (at + PNG_FRAME_BYTES > bytes.length) {
    return 'more'
  }
  const length = bytes.readUInt32BE(at)
  if (length === PNG_SIGNATURE_START) {
    return at + PNG_SIGNATURE_BYTES
  }
  return bytes.readUInt32BE(at + 4) === PNG_END ? 'end' : at + PNG_FRAME_BYTES + length
}

const PDF_END = '%%EOF'
const PDF_OBJECT = '0 obj'

/** Each signature appends objects and a new end mark, and some banks pad the file: the mark must follow the last object. */
const watchPdf = (): EndWatcher => {
  let tail = Buffer.alloc(0)
  let ended = false
  const scan = (bytes: Buffer) => {
    const end = bytes.lastIndexOf(PDF_END)
    const object = bytes.lastIndexOf(PDF_OBJECT)
    ended = end === object ? ended : end > object
  }
  return {
    read: (bytes) => {
      const overlap = PDF_END.length - 1
      scan(Buffer.concat([tail, bytes.subarray(0, overlap)]))
      scan(bytes)
      tail = Buffer.concat([tail, bytes.subarray(-overlap)]).subarray(-overlap)
    },
    ended: () => ended,
  }
}

export const END_WATCHERS: Record<DocumentMimeType, () => EndWatcher> = {
  'application/pdf': watchPdf,
  'image/jpeg': () => walkBlocks(jpegStep),
  'image/png': () => walkBlocks(pngStep),
}
