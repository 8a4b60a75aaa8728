export {
  allowsBalloon, checkDeal, MAX_PRICE, MAX_TERM_MONTHS, MIN_CREDIT, MIN_PRICE, MIN_TERM_MONTHS, TERM_STEP_MONTHS, TERMS,
  type DealField, type DealProblem, type DealProblems,
} from './dealLimits'
export { compareOffers } from './offers/compareOffers'
export { diffOffers, type OfferChange, type OfferDifference } from './offers/differences'
export { chosenAddOns, isOfferCurrent, quoteDeal, requoteDeal, type Quote, type QuoteOptions } from './offers/quote'
export { isEligible, rankOffers, type OfferOrder, type RankedOffer } from './offers/ranking'
export type { CompareOptions } from './offers/shelves'
export { priceOffer, type OfferFigures } from './pricing/priceOffer'
export { solveTaeg, type CreditFlows } from './pricing/taeg'
export { searchBudget, type BudgetAnswer, type BudgetFit, type BudgetOptions } from './tools/budget'
export { BREAKDOWN_PARTS, explainOffer, type BreakdownPart, type OfferExplanation, type ScheduleRow } from './tools/explainOffer'
export { buildTermGrid, type GridCell, type GridOffer, type TermGrid } from './tools/termGrid'
export { findWaysToYes, type WayToYes } from './tools/wayToYes'
export type { Deal, RateBook } from '@credit/types'
export { findCoverageProblems, type CoverageProblem } from './offers/coverage'
