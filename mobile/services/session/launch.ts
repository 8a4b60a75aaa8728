import { lockIfExpired } from './lock'
import { wipeDevice } from './sessionEnd'
import { NO_SESSION, useSessionStore } from './sessionStore'
import { resumeTokens } from './tokens'
import { deleteSecrets, readOwner, readQuickAccess, readSession } from './vault'

/** Finds the session that the last launch left, and locks it. Storage that cannot be read is left as it is. */
export const restoreSession = async () => {
  try {
    const owner = await readOwner()
    const session = owner === null ? null : await readSession()
    if (session?.user.id === owner) {
      const quickAccess = await readQuickAccess(owner)
      resumeTokens(session)
      useSessionStore.setState({ ...NO_SESSION, status: 'locked', user: session.user, quickAccess })
      lockIfExpired()
      return
    }
    await (owner === null ? deleteSecrets() : wipeDevice({ userId: owner, discardWork: false }))
    useSessionStore.setState(NO_SESSION)
  } catch {
    useSessionStore.setState({ ...NO_SESSION, notice: 'storageUnreadable' })
  }
}
