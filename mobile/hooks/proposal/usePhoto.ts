import { useEffect, useRef, useState } from 'react'
import { type CameraView, takePhoto } from '@/services/device/camera'
import { deleteTemporaryFile } from '@/services/device/temporaryFiles'

/** The photo under review. Unless it is taken over with `keep`, it is deleted, also when the screen closes mid-shot. */
export const usePhoto = () => {
  const [state, setState] = useState<{ uri?: string, taking?: boolean, failed?: boolean }>({})
  const held = useRef<Promise<string>>(undefined)

  const release = () => {
    held.current?.then(deleteTemporaryFile, () => {})
    held.current = undefined
  }
  useEffect(() => release, [])

  const take = (view: CameraView | null) => {
    if (view && !held.current) {
      setState({ taking: true })
      held.current = takePhoto(view)
      held.current.then((uri) => setState({ uri }), () => {
        held.current = undefined
        setState({ failed: true })
      })
    }
  }

  const discard = () => {
    release()
    setState({})
  }

  /** Gives the photo to the caller, and nothing on a second tap. */
  const keep = () => {
    const uri = held.current && state.uri
    held.current = undefined
    setState({})
    return uri
  }

  return { ...state, take, discard, keep }
}
