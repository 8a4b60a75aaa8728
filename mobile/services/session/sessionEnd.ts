import type { ApiError } from '@credit/types'
import { NO_SESSION, type SignInNotice, useSessionStore } from './sessionStore'
import { dropTokens } from './tokens'
import { deleteOwner, deleteSecrets } from './vault'

export interface SessionEnd {
  userId: string
  /** True only when the seller signed out and agreed to lose unsent work. Otherwise it waits for their return. */
  discardWork: boolean
}

type Wipe = (end: SessionEnd) => unknown

const wipes = new Set<Wipe>()
const workCounters = new Set<() => number>()

let wiping: Promise<unknown> = Promise.resolve()

const register = <Item>(items: Set<Item>, item: Item) => {
  items.add(item)
  return () => {
    items.delete(item)
  }
}

/** Has `wipe` run whenever a seller's data must leave the phone. The next sign-in waits for it. Returns its removal. */
export const onSessionEnd = (wipe: Wipe) => register(wipes, wipe)

/** Has sign-out ask first while `count` is above zero. Returns its removal. */
export const trackUnsentWork = (count: () => number) => register(workCounters, count)

export const countUnsentWork = () => [...workCounters].reduce((total, count) => total + count(), 0)

export const whenWiped = () => wiping

/** One wipe that fails stops no other. The owner goes last, so that the next launch finishes a wipe that was cut short. */
export const wipeDevice = (end: SessionEnd) => {
  wiping = wiping.then(async () => {
    await deleteSecrets()
    await Promise.allSettled([...wipes].map(async (wipe) => wipe(end)))
    await Promise.allSettled([deleteOwner()])
  })
  return wiping
}

/** Forgets the session at once, with no call, and then wipes. */
export const endSession = async ({ discardWork = false, notice = null }: { discardWork?: boolean, notice?: SignInNotice | null }) => {
  const { user } = useSessionStore.getState()
  dropTokens()
  useSessionStore.setState({ ...NO_SESSION, notice })
  if (user) {
    await wipeDevice({ userId: user.id, discardWork })
  }
}

export const endRefusedSession = ({ code }: ApiError) => endSession({ notice: code === 'accountDeactivated' ? code : 'sessionEnded' })
