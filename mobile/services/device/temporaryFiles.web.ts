import mime from 'mime'

// A page's files are blobs in memory, and go with the page.
const blobs = new Map<string, Blob>()

const hold = (content: BlobPart, name: string) => {
  const blob = new Blob([content], { type: mime.getType(name) ?? '' })
  const uri = URL.createObjectURL(blob)
  blobs.set(uri, blob)
  return uri
}

export const uploadContent = (uri: string) => {
  const blob = blobs.get(uri)
  if (!blob) {
    throw new Error('The temporary file is gone')
  }
  return blob
}

export const keepTemporaryFile = async (uri: string, name = 'file') => {
  const blob = await (await fetch(uri)).blob()
  URL.revokeObjectURL(uri)
  return hold(blob, name)
}

export const writeTemporaryFile = (bytes: Uint8Array<ArrayBuffer>, name: string) => hold(bytes, name)

export const temporaryFileSize = (uri: string) => uploadContent(uri).size

export const readTemporaryFile = async (uri: string) => new Uint8Array(await uploadContent(uri).arrayBuffer())

export const deleteTemporaryFile = (uri: string) => {
  URL.revokeObjectURL(uri)
  blobs.delete(uri)
}

export const wipeTemporaryFiles = () => [...blobs.keys()].forEach(deleteTemporaryFile)
