import { useEffect } from 'react'
import { blockScreenCapture } from '@/services/device/screenCapture'

/** Blocks screenshots while the component is mounted and `active`, where the platform allows it. */
const useScreenCaptureBlock = (active = true) => {
  useEffect(() => (active ? blockScreenCapture() : undefined), [active])
}

export default useScreenCaptureBlock
