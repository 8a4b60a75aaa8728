import { randomBytes } from 'node:crypto'
import { Readable } from 'node:stream'
import { buffer } from 'node:stream/consumers'
import { isCutOff, watchFileEnd } from '@credit/rules'
import FileInspector from '../../src/utils/files/FileInspector'
import { sampleJpeg, samplePdf, samplePng } from '../support/sampleFiles'

/** As cameras write it: a whole small JPEG inside the first segment. */
const jpegWithThumbnail = async () => {
  const [picture, thumbnail] = [await sampleJpeg(24, 24), await sampleJpeg(8, 8)]
  const header = Buffer.from([0xff, 0xe1, 0, 0])
  header.writeUInt16BE(thumbnail.length + 2, 2)
  return Buffer.concat([picture.subarray(0, 2), header, thumbnail, picture.subarray(2)])
}

describe.each([
  ['a PDF', 'application/pdf', () => samplePdf()],
  ['a JPG with a thumbnail', 'image/jpeg', jpegWithThumbnail],
  ['a progressive JPG', 'image/jpeg', () => sampleJpeg(24, 24, { progressive: true })],
  ['a PNG', 'image/png', () => samplePng(16, 16)],
] as const)('%s', (_, mimeType, make) => {
  test('is cut off at every length short of its own', async () => {
    const bytes = await make()
    const wholeAt = Array.from({ length: bytes.length + 1 }, (__, length) => length).filter((length) => !isCutOff(bytes.subarray(0, length), mimeType))
    expect(wholeAt).toEqual([bytes.length])
  })

  test('is whole in pieces of any size, and with a trailer such as a motion photo\'s video', async () => {
    const bytes = Buffer.concat([await make(), Buffer.from([0xff, 0xda, 0xff, 0xe1]), randomBytes(3000)])
    for (const size of [1, 2, 3, 5, 11, 13, 500]) {
      const watcher = watchFileEnd(mimeType)
      for (let at = 0; at < bytes.length; at += size) {
        watcher.read(bytes.subarray(at, at + size))
      }
      expect(watcher.ended()).toBe(true)
    }
  })
})

test('a PNG is recognised wherever its metadata ends', async () => {
  const png = await samplePng(40, 40)
  const AFTER_HEADER = 33
  for (let length = 4030; length < 4080; length++) {
    const block = Buffer.concat([Buffer.alloc(4), Buffer.from('tEXt'), Buffer.alloc(length + 4)])
    block.writeUInt32BE(length)
    const inspector = new FileInspector()
    await buffer(inspector.read(Readable.from([png.subarray(0, AFTER_HEADER), block, png.subarray(AFTER_HEADER)])))
    expect(inspector.conclude().mimeType).toBe('image/png')
  }
})
