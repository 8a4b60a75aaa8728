import { act } from '@testing-library/react-native'
import { AppState, BackHandler } from 'react-native'
import { fakeBackend } from '../fakeApi'

export const MINUTE = 60_000
export const HOUR = 60 * MINUTE
export const DAY = 24 * HOUR

const realWall = Date.now
const realSteady = performance.now.bind(performance)

const clocks = { passed: 0, slept: 0, skew: 0 }
const appStateListeners = new Set<(state: string) => void>()
const backListeners = new Set<() => boolean>()

const listenTo = (listeners) => (_event, listener) => {
  listeners.add(listener)
  return { remove: () => listeners.delete(listener) }
}

/** Puts the clocks, the app's state and the back button in the test's hands. Call it before each test. */
export const takeOverSystem = () => {
  Object.assign(clocks, { passed: 0, slept: 0, skew: 0 })
  Date.now = () => realWall() + clocks.passed + clocks.skew
  performance.now = () => realSteady() + clocks.passed - clocks.slept
  fakeBackend.now = () => realWall() + clocks.passed
  AppState.currentState = 'active'
  AppState.addEventListener = listenTo(appStateListeners)
  BackHandler.addEventListener = listenTo(backListeners)
}

/** Time passes for the phone and the server. While a phone sleeps, its steady timer may stand still. */
export const passTime = (millis: number, { asleep = false } = {}) => {
  clocks.passed += millis
  clocks.slept += asleep ? millis : 0
}

/** Sets the phone's clock ahead of the true time, or behind it. */
export const skewClock = (millis: number) => {
  clocks.skew = millis
}

export const setAppState = (state) => act(async () => {
  AppState.currentState = state
  appStateListeners.forEach((listener) => listener(state))
})

/** Leaves the app and comes back. */
export const stayAway = async (millis: number) => {
  await setAppState('background')
  passTime(millis, { asleep: true })
  await setAppState('active')
}

/** As on Android, the latest listener is asked first. */
export const pressBack = () => act(async () => {
  [...backListeners].reverse().some((listener) => listener())
})
