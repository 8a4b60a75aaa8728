import { useSessionStore } from './sessionStore'
import { deleteDeviceCredential, type QuickAccess, writeQuickAccess } from './vault'

export const MAX_WRONG_PINS = 5

/** After too many wrong PINs neither the PIN nor biometrics will do, until the password has been typed. */
export const needsPassword = ({ wrongPins }: QuickAccess) => wrongPins >= MAX_WRONG_PINS

/** Takes effect at once, and rejects if it could not also be stored for the next launch. */
export const updateQuickAccess = async (change: Partial<QuickAccess>) => {
  const { user, quickAccess: before } = useSessionStore.getState()
  if (user) {
    const quickAccess = { ...before, ...change }
    useSessionStore.setState({ quickAccess })
    await writeQuickAccess(user.id, quickAccess)
  }
}

/** For a change whose loss at the next launch would only cost the seller a question. */
export const tryUpdateQuickAccess = (change: Partial<QuickAccess>) => updateQuickAccess(change).catch(() => {})

/** Turns biometrics off on this phone, and has them offered again at the next chance. */
export const forgetDeviceCredential = async () => {
  if (useSessionStore.getState().quickAccess.biometrics) {
    await Promise.allSettled([tryUpdateQuickAccess({ biometrics: null, offered: false }), deleteDeviceCredential()])
  }
}
