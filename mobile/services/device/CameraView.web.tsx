import { CameraView as ExpoCameraView } from 'expo-camera'
import type { ComponentPropsWithRef } from 'react'

// Expo mirrors any webcam as it would a selfie, with no option against it, and a page then reads backwards.
export const CameraView = (props: ComponentPropsWithRef<typeof ExpoCameraView>) => (
  <>
    <style>{'video { transform: none !important }'}</style>
    <ExpoCameraView {...props} />
  </>
)
