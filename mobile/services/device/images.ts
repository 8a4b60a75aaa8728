import { MAX_IMAGE_EDGE } from '@credit/types'
import { ImageManipulator, SaveFormat, type SaveOptions } from 'expo-image-manipulator'
import { deleteTemporaryFile, keepTemporaryFile } from './temporaryFiles'

export type ImageType = 'image/jpeg' | 'image/png'

const FORMATS: Record<ImageType, SaveFormat> = { 'image/jpeg': SaveFormat.JPEG, 'image/png': SaveFormat.PNG }
const JPEG_QUALITY = 0.8
const THUMBNAIL_EDGE = 200

/** Decoding turns the image upright, and only its pixels are written back, so no location survives. */
const redraw = async (uri: string, longestEdge: number, options: SaveOptions) => {
  const context = ImageManipulator.manipulate(uri)
  try {
    // Only the decoded image knows its upright size.
    let image = await context.renderAsync()
    const { width, height } = image
    if (Math.max(width, height) > longestEdge) {
      image.release()
      // With both sides given it would be distorted.
      image = await context.resize(width >= height ? { width: longestEdge } : { height: longestEdge }).renderAsync()
    }
    const saved = await image.saveAsync({ compress: JPEG_QUALITY, ...options }).finally(() => image.release())
    return { ...saved, uri: await keepTemporaryFile(saved.uri) }
  } finally {
    context.release()
  }
}

/** A new temporary file: upright, at most 2,000 px long and never enlarged. Rejects if the device cannot decode it. */
export const prepareImage = async (uri: string, type: ImageType) => (await redraw(uri, MAX_IMAGE_EDGE, { format: FORMATS[type] })).uri

/** A `data:` URL, so that the thumbnail outlives the file without being on disk. */
export const drawThumbnail = async (uri: string, type: ImageType) => {
  const thumbnail = await redraw(uri, THUMBNAIL_EDGE, { format: FORMATS[type], base64: true })
  deleteTemporaryFile(thumbnail.uri)
  return `data:${type};base64,${thumbnail.base64}`
}
