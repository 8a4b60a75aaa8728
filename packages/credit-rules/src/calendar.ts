import type { Day, Instant } from '@credit/types'

export { addDays } from '@credit/types'

const HOUR_MS = 60 * 60 * 1000

const lisbonClock = new Intl.DateTimeFormat('en-GB', { timeZone: 'Europe/Lisbon', hour: 'numeric', hourCycle: 'h23' })

let lastOffset = { utcHour: Number.NaN, ms: 0 }

/** Lisbon is on UTC or an hour ahead, and changes on the hour. Intl is slow, so the last hour's answer is kept. */
const lisbonOffsetMs = (time: number) => {
  const utcHour = Math.floor(time / HOUR_MS)
  if (utcHour !== lastOffset.utcHour) {
    const isSummer = Number.parseInt(lisbonClock.format(time), 10) % 24 !== new Date(time).getUTCHours()
    lastOffset = { utcHour, ms: isSummer ? HOUR_MS : 0 }
  }
  return lastOffset.ms
}

/** What a Lisbon clock shows at that moment, as YYYY-MM-DDTHH:mm. */
export const lisbonDateTime = (moment: Date | Instant) => {
  const time = new Date(moment).getTime()
  return new Date(time + lisbonOffsetMs(time)).toISOString().slice(0, 16)
}

/** The calendar day in Lisbon at that moment. */
export const lisbonDay = (moment: Date | Instant): Day => lisbonDateTime(moment).slice(0, 10)

/** The moment at which that day begins in Lisbon. */
export const lisbonDayStart = (day: Day) => {
  // Clocks change at 01:00 UTC, so midnight in Lisbon and in UTC share one offset.
  const utcMidnight = Date.parse(day)
  return new Date(utcMidnight - lisbonOffsetMs(utcMidnight))
}

/** Whole years lived. Someone born on 29 February ages on 1 March in other years. */
export const ageOn = (birthDate: Day, on: Day) => {
  const years = Number(on.slice(0, 4)) - Number(birthDate.slice(0, 4))
  return on.slice(5) < birthDate.slice(5) ? years - 1 : years
}
