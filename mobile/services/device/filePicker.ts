import { getDocumentAsync } from 'expo-document-picker'
import { Platform } from 'react-native'
import { keepTemporaryFile } from './temporaryFiles'

/** A temporary file, with the name that its user knows it by. */
export interface LocalFile {
  uri: string
  name: string
}

/** Lets the user choose PDFs and images, several at once. Empty when they cancel. */
export const pickFiles = async (): Promise<LocalFile[]> => {
  const { assets } = await getDocumentAsync({
    type: ['application/pdf', 'image/*'],
    multiple: true,
    // iOS already hands over a copy, which a second one would leave behind, out of the wipe's reach.
    copyToCacheDirectory: Platform.OS !== 'ios',
  })
  return Promise.all((assets ?? []).map(async ({ uri, name }) => ({ uri: await keepTemporaryFile(uri), name })))
}
