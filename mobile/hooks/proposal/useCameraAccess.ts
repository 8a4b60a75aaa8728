import { useEffect, useState } from 'react'
import { AppState } from 'react-native'
import { askForCamera, isCameraAllowed } from '@/services/device/camera'

/** Asks once, and looks again when the seller comes back from the phone's settings. */
export const useCameraAccess = () => {
  const [access, setAccess] = useState<'asking' | 'allowed' | 'denied'>('asking')

  useEffect(() => {
    askForCamera().then((allowed) => setAccess(allowed ? 'allowed' : 'denied'), () => setAccess('denied'))
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') {
        isCameraAllowed().then((allowed) => allowed && setAccess('allowed'), () => {})
      }
    })
    return () => subscription.remove()
  }, [])

  return access
}
