import { ApiError } from '@credit/types'
import { LOGO_MIME_TYPES, MAX_LOGO_URL_LENGTH } from '@credit/types/back-office'
import { fileTypeFromBuffer } from 'file-type'
import sharp from 'sharp'

const MAX_SOURCE_PIXELS = 50_000_000

/** In pixels. The first is sharp in a header or on paper; the last fits the limit whatever the picture. */
const BOXES = [{ width: 600, height: 240 }, { width: 360, height: 144 }]

const unreadable = () => new ApiError('fileTypeRefused', 'A logo must be a whole PNG, JPEG or WebP picture, of at most 50 megapixels.')

export const pngDataUrl = (png: Buffer) => `data:image/png;base64,${png.toString('base64')}`

/** The picture as a small PNG in a data URL: upright, with its transparency and without its metadata. */
export const normaliseLogo = async (picture: Buffer) => {
  const type = await fileTypeFromBuffer(picture)
  if (!LOGO_MIME_TYPES.some((mime) => mime === type?.mime)) {
    throw unreadable()
  }
  let logoUrl = ''
  for (const box of BOXES) {
    logoUrl = await sharp(picture, { limitInputPixels: MAX_SOURCE_PIXELS })
      .autoOrient()
      .resize({ ...box, fit: 'inside', withoutEnlargement: true })
      .png({ palette: true })
      .toBuffer()
      .then(pngDataUrl, () => Promise.reject(unreadable()))
    if (logoUrl.length <= MAX_LOGO_URL_LENGTH) {
      break
    }
  }
  return logoUrl
}
