import { useEffect, useEffectEvent } from 'react'
import { BackHandler } from 'react-native'

/** Takes over the system's back button while the component is mounted, so that nothing under it moves. */
const useBackPress = (onBack: () => void) => {
  const handleBack = useEffectEvent(onBack)

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack()
      return true
    })
    return () => subscription.remove()
  }, [])
}

export default useBackPress
