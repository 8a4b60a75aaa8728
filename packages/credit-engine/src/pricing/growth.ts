/**
 * (1 + rate)^months − 1, by squaring on the growth itself. 1 + rate is never formed, so a tiny rate keeps its digits,
 * and only + and × are used, so every JavaScript engine gives the same bits (`Math.pow` does not).
 */
export const growthOver = (rate: number, months: number) => {
  let growth = months & 1 ? rate : 0
  let doubled = rate
  for (let bits = months >> 1; bits > 0; bits >>= 1) {
    doubled *= 2 + doubled
    if (bits & 1) {
      growth += doubled + growth * doubled
    }
  }
  return growth
}
