import type { DocumentUpload } from '@credit/types'
import { Directory, File, Paths } from 'expo-file-system'
import { newId } from '@/services/ids'

const OWN_FOLDER = 'Temporary'
/** Where Expo's modules write before a file is kept, and where a killed app leaves it. */
const MODULE_FOLDERS = ['Camera', 'DocumentPicker', 'ImageManipulator', 'Print']

/** Each file has a folder to itself, so that it keeps its name in the share sheet. */
const placeFor = (name: string) => {
  const folder = new Directory(Paths.cache, OWN_FOLDER, newId())
  folder.create({ intermediates: true })
  return new File(folder, name)
}

const deleteFolder = (folder: Directory) => {
  if (folder.exists) {
    folder.delete()
  }
}

/** Moves a file that a module made into the temporary folder, and gives its new URI. `name` is never a user's text. */
export const keepTemporaryFile = async (uri: string, name = 'file') => {
  const place = placeFor(name)
  await new File(uri).move(place)
  return place.uri
}

export const writeTemporaryFile = (bytes: Uint8Array<ArrayBuffer>, name: string) => {
  const place = placeFor(name)
  place.write(bytes)
  return place.uri
}

export const temporaryFileSize = (uri: string) => new File(uri).size

export const readTemporaryFile = (uri: string) => new File(uri).bytes()

/** The file in the form that an upload takes on this platform. */
export const uploadContent = (uri: string): DocumentUpload['content'] => uri

/** Takes only a URI that this module gave. Deleting twice is harmless. */
export const deleteTemporaryFile = (uri: string) => deleteFolder(new File(uri).parentDirectory)

export const wipeTemporaryFiles = () => {
  for (const name of [OWN_FOLDER, ...MODULE_FOLDERS]) {
    deleteFolder(new Directory(Paths.cache, name))
  }
}
