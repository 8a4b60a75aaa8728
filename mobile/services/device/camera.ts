import { Camera, type CameraView } from 'expo-camera'
import { Linking, Platform } from 'react-native'
import { keepTemporaryFile } from './temporaryFiles'

export { CameraView } from './CameraView'

/** Shows the system's question if it is still allowed to. */
export const askForCamera = async () => (await Camera.requestCameraPermissionsAsync()).granted

export const isCameraAllowed = async () => (await Camera.getCameraPermissionsAsync()).granted

/** Null in a browser, whose settings a page cannot open. */
export const openCameraSettings = Platform.OS === 'web' ? null : () => Linking.openSettings()

/** Gives a temporary file. Call it only after the view's `onCameraReady`. */
export const takePhoto = async (view: CameraView) => {
  const { uri } = await view.takePictureAsync({ quality: 0.95, imageType: 'jpg', shutterSound: false })
  return keepTemporaryFile(uri, 'photo.jpg')
}
