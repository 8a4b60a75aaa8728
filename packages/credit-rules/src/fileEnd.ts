import type { DocumentMimeType } from '@credit/types'

/** Reads a file as it streams by, and tells whether it has reached its format's proper end. */
export interface EndWatcher {
  read: (bytes: Uint8Array) => void
  ended: () => boolean
}

const join = (first: Uint8Array, second: Uint8Array) => {
  const joined = new Uint8Array(first.length + second.length)
  joined.set(first)
  joined.set(second, first.length)
  return joined
}

/** Big-endian. */
const readNumber = (bytes: Uint8Array, at: number, size: number) => bytes.subarray(at, at + size).reduce((sum, byte) => sum * 256 + byte, 0)

/** From the block at `at`, gives where the next starts. `more` asks for bytes that have not come yet. */
type Step = (bytes: Uint8Array, at: number) => number | 'more' | 'end'

/** Follows block lengths, so that neither a thumbnail inside an image nor a trailer after it is taken for its end. */
const walkBlocks = (step: Step): EndWatcher => {
  let unread: Uint8Array = new Uint8Array()
  let at = 0
  let ended = false
  return {
    read: (next) => {
      const bytes = unread.length > 0 ? join(unread, next) : next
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
  return at + 4 > bytes.length ? 'more' : at + 2 + readNumber(bytes, at + 2, 2)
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
  const length = readNumber(bytes, at, 4)
  if (length === PNG_SIGNATURE_START) {
    return at + PNG_SIGNATURE_BYTES
  }
  return readNumber(bytes, at + 4, 4) === PNG_END ? 'end' : at + PNG_FRAME_BYTES + length
}

/** The last four bytes of `%%EOF`, and of an object's opening, such as `12 0 obj`. */
const PDF_END = 0x25454f46
const PDF_OBJECT = 0x206f626a
const PERCENT = 0x25
const ZERO = 0x30

/** Each signature appends objects and a new end mark, and some banks pad the file: the mark must follow the last object. */
const watchPdf = (): EndWatcher => {
  let lastFour = 0
  let ended = false
  return {
    read: (bytes) => {
      let window = lastFour
      for (let at = 0; at < bytes.length; at++) {
        const before = window >>> 24
        window = (window << 8) | (bytes[at] ?? 0)
        if (window === PDF_END && before === PERCENT) {
          ended = true
        } else if (window === PDF_OBJECT && before === ZERO) {
          ended = false
        }
      }
      lastFour = window
    },
    ended: () => ended,
  }
}

/** For a file that comes in pieces. */
export const watchFileEnd = (mimeType: DocumentMimeType) =>
  mimeType === 'application/pdf' ? watchPdf() : walkBlocks(mimeType === 'image/jpeg' ? jpegStep : pngStep)

/** Whether a file of that type stops before its format's end. */
export const isCutOff = (bytes: Uint8Array, mimeType: DocumentMimeType) => {
  const watcher = watchFileEnd(mimeType)
  watcher.read(bytes)
  return !watcher.ended()
}
