// expo-camera, expo-document-picker and expo-image-manipulator, as their native sources behave, on the in-memory files.
import { randomUUID } from 'node:crypto'
import { createElement, useEffect, useImperativeHandle } from 'react'
import { Platform, View } from 'react-native'
import { files } from './fileSystem'

export const imaging = {
  cameraAllowed: true,
  /** What the next picker returns: nothing is a cancel. */
  picked: [] as { name: string, bytes: Uint8Array }[],
  /** Decoded images that have not been released. */
  openImages: 0,
}

const ENVELOPES = {
  jpeg: ['\xff\xd8\xff\xda\x00\x02', '\xff\xd9'],
  heic: ['\0\0\0\x18ftypheic', ''],
  png: ['\x89PNG\r\n\x1a\n\0\0\0\xc8IDAT', '\0\0\0\0\0\0\0\0IEND\0\0\0\0'],
}

/** A file with the format's real start and end around a description of its picture. */
export const imageFile = (format: keyof typeof ENVELOPES, picture: { width: number, height: number, turned?: boolean, gps?: string }, paddingBytes = 0) => {
  const [start, end] = ENVELOPES[format]
  return new Uint8Array(Buffer.from(start + JSON.stringify(picture).padEnd(200 + paddingBytes) + end, 'latin1'))
}

export const pictureIn = (bytes: Uint8Array) => JSON.parse(/\{.*\}/.exec(Buffer.from(bytes.subarray(0, 300)).toString('latin1'))[0])

const save = (folder: string, bytes: Uint8Array) => {
  const uri = `${folder}/${randomUUID()}`
  files.set(uri, bytes)
  return uri
}

export const getDocumentAsync = async ({ copyToCacheDirectory }) => {
  const assets = imaging.picked.splice(0).map(({ name, bytes }) => {
    // iOS always imports a copy into the app's inbox. Android gives only a provider's address.
    const handed = Platform.OS === 'ios' ? save('file:///tmp/Inbox', bytes) : `content://provider/${name}`
    return { name, uri: copyToCacheDirectory ? save('file:///cache/DocumentPicker', bytes) : handed }
  })
  return assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null }
}

const permission = async () => ({ granted: imaging.cameraAllowed })
export const Camera = { requestCameraPermissionsAsync: permission, getCameraPermissionsAsync: permission }

export const CameraView = ({ ref, onCameraReady }) => {
  useImperativeHandle(ref, () => ({
    takePictureAsync: async () => ({ uri: save('file:///cache/Camera', imageFile('jpeg', { width: 4032, height: 3024, turned: true, gps: '38.7,-9.1' })) }),
  }))
  useEffect(() => {
    onCameraReady()
  }, [onCameraReady])
  return createElement(View, { testID: 'camera' })
}

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' }

export const ImageManipulator = {
  manipulate: (uri: string) => {
    let target
    const context = {
      resize: (size) => {
        target = size
        return context
      },
      release: () => {},
      renderAsync: async () => {
        const stored = pictureIn(files.get(uri))
        const [across, down] = stored.turned ? [stored.height, stored.width] : [stored.width, stored.height]
        // As the library does, it enlarges and distorts if it is asked to.
        const width = target ? target.width ?? Math.trunc(target.height * across / down) : across
        const height = target ? target.height ?? Math.trunc(target.width * down / across) : down
        imaging.openImages++
        return {
          width,
          height,
          release: () => imaging.openImages--,
          saveAsync: async ({ format, base64 }) => {
            const bytes = imageFile(format, { width, height })
            return { uri: save('file:///cache/ImageManipulator', bytes), base64: base64 ? Buffer.from(bytes).toString('base64') : null }
          },
        }
      },
    }
    return context
  },
}
