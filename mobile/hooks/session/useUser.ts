import { useRef } from 'react'
import { useSessionStore } from '@/services/session/sessionStore'

/** The signed-in seller, for components inside the session gate. It stays the same while they unmount at sign-out. */
const useUser = () => {
  const user = useSessionStore((state) => state.user)
  const lastUser = useRef(user)
  lastUser.current = user ?? lastUser.current
  if (!lastUser.current) {
    throw new Error('useUser needs a signed-in seller')
  }
  return lastUser.current
}

export default useUser
