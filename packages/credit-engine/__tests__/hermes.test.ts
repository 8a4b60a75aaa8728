import halves from './fixtures/halves.json'
import offers from './fixtures/offers.json'
import allFigures from './support/allFigures'
import { bundleCall, hermesObstacle, runOnHermes } from './support/hermes'

const obstacle = hermesObstacle()
const testOnHermes = obstacle ? test.skip : test

testOnHermes(`Hermes gives the same figures as Node, to the bit${obstacle ? ` (skipped: ${obstacle})` : ''}`, () => {
  const figures = runOnHermes(bundleCall(require.resolve('./support/allFigures')))
  expect(figures.vectors).toEqual([...offers, ...halves].map((offer) => offer.expected))
  expect(figures).toEqual(allFigures())
}, 60_000)
