/** Network time corrections are smaller than this. */
const DRIFT_MILLIS = 30_000

export interface Moment {
  /** By the phone's clock, which may be wrong and can be changed. */
  wall: number
  /** By a timer that cannot be changed, but may pause in sleep and does not outlive the process. */
  steady?: number
}

export const now = (): Moment => ({ wall: Date.now(), steady: performance.now() })

/** Infinite once the clock has been turned back, since nobody can then tell how long it has been. */
export const millisSince = (moment: Moment) => {
  const byWall = Date.now() - moment.wall
  const bySteady = moment.steady === undefined ? 0 : performance.now() - moment.steady
  return byWall < bySteady - DRIFT_MILLIS ? Infinity : Math.max(byWall, bySteady)
}

/** Something that the server granted for a length of time. */
export interface Lease {
  from: Moment
  seconds: number
}

export const secondsLeft = ({ from, seconds }: Lease) => seconds - millisSince(from) / 1000
