import { randomBytes } from 'node:crypto'
import { PDFDocument } from 'pdf-lib'
import sharp from 'sharp'

/** A one-page PDF whose title can be read in its bytes. `paddingBytes` of noise are attached to make it large. */
export const samplePdf = async (title = 'Sample document', paddingBytes = 0) => {
  const pdf = await PDFDocument.create()
  pdf.addPage().drawText(title, { x: 60, y: 760, size: 24 })
  pdf.context.register(pdf.context.stream(Buffer.concat([Buffer.from(title), randomBytes(paddingBytes)])))
  return Buffer.from(await pdf.save({ useObjectStreams: false }))
}

/** A real PDF of exactly that many bytes, 2,000 or more. */
export const pdfOfSize = async (sizeBytes: number) => {
  const pdf = await samplePdf('Large document', sizeBytes - 2000)
  return Buffer.concat([pdf, Buffer.alloc(sizeBytes - pdf.length, '\n')])
}

const noise = (width: number, height: number) => sharp(randomBytes(width * height * 3), { raw: { width, height, channels: 3 } })

/** Noise does not compress, so the file grows with the picture: about 0.6 bytes a pixel. */
export const sampleJpeg = (width = 120, height = 80, { progressive = false } = {}) => noise(width, height).jpeg({ progressive }).toBuffer()

/** Noise, at 3 bytes a pixel. */
export const samplePng = (width = 120, height = 80) => noise(width, height).png().toBuffer()
