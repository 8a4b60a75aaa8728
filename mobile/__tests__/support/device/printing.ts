import { randomUUID } from 'node:crypto'
import { files } from './fileSystem'

// expo-print and expo-sharing. The printed file holds the page's HTML, so that a test can read what was shared.

export const printToFileAsync = jest.fn(async ({ html }) => {
  const uri = `file:///cache/Print/${randomUUID()}.pdf`
  files.set(uri, Buffer.from(html))
  return { uri, numberOfPages: 1 }
})

/** The open share sheet, if any. */
export const shareSheet: { uri?: string, options?: object, close?: () => void } = {}

export const shareAsync = async (uri: string, options: object) => {
  if (!uri.startsWith('file://') || !files.has(uri) || shareSheet.close) {
    throw new Error('Only an existing file can be shared, and one at a time')
  }
  await new Promise((close) => Object.assign(shareSheet, { uri, options, close }))
  shareSheet.close = undefined
}
