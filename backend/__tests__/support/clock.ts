/** Moves `Date` forward for the rest of the test, and leaves timers alone. */
export const passTime = (seconds: number) => {
  const now = Date.now() + seconds * 1000
  jest.useFakeTimers({
    now,
    advanceTimers: true,
    doNotFake: ['hrtime', 'nextTick', 'performance', 'queueMicrotask', 'setImmediate', 'clearImmediate', 'setInterval', 'clearInterval', 'setTimeout', 'clearTimeout'],
  })
}

afterEach(() => {
  jest.useRealTimers()
})
