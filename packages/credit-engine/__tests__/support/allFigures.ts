import { buildTermGrid, compareOffers, explainOffer, findWaysToYes, priceOffer, searchBudget, solveTaeg } from '../../src'
import halves from '../fixtures/halves.json'
import offers from '../fixtures/offers.json'
import published from '../fixtures/published-taeg.json'
import { makeDeal, TODAY, toPriceArguments } from './builders'
import { seededBook } from './seededData'

/** Every vector and every tool, for comparing one JavaScript engine with another. */
export default () => {
  const [deal, book] = [makeDeal(), seededBook(5)]
  const options = { on: TODAY, addOnIds: ['Financier 2 life'] }
  const compared = compareOffers(deal, book, options)
  return {
    vectors: [...offers, ...halves].map((offer) => priceOffer(...toPriceArguments(offer))),
    unroundedTaegs: published.map(solveTaeg),
    compared,
    explained: compared.filter((offer) => offer.eligible).map((offer) => explainOffer(deal, offer)),
    budget: searchBudget(deal, book, { ...options, budget: 300 }),
    grid: buildTermGrid(deal, book, options),
    waysToYes: [...findWaysToYes(deal, book, options)],
  }
}
