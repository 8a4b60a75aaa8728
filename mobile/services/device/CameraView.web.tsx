import { CameraView as ExpoCameraView } from 'expo-camera'
import type { ComponentPropsWithRef } from 'react'

// Expo mirrors and crops a webcam as it would a selfie, with no option against it. A page must look as its photo will.
export const CameraView = (props: ComponentPropsWithRef<typeof ExpoCameraView>) => (
  <>
    <style>{'video { transform: none !important; object-fit: contain !important }'}</style>
    <ExpoCameraView {...props} />
  </>
)
