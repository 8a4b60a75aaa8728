import type { Deal } from '@credit/types'
import { useNavigation } from '@react-navigation/native'
import { Keyboard } from 'react-native'
import { useLocale } from '@/hooks/useLocale'
import { haveRatesChanged } from '@/services/simulation/pricing'
import { changeQuote } from '@/services/simulation/quotes'
import { toast } from '@/services/toast'
import { useOpenQuote } from './useOpenQuote'
import { useTodaysRates } from './useTodaysRates'

/** A financier's offer at another term or down payment. */
export type DealAnswer = Pick<Deal, 'termMonths' | 'downPayment'> & { financierId: string }

/** What a screen that searches around a quote needs. Undefined once the quote is closed. */
export const useDealTool = (quoteId: string) => {
  const navigation = useNavigation()
  const { t, shortMoney } = useLocale()
  const quote = useOpenQuote(quoteId)
  // A changed deal is priced on today's rates, so the search must be too.
  const rates = useTodaysRates() ?? quote?.rates
  if (!quote || !rates) {
    return undefined
  }

  /** Moves the quote to the answer, selects its financier and returns to Comparison. */
  const apply = ({ termMonths, downPayment, financierId }: DealAnswer) => {
    changeQuote(quoteId, { termMonths, downPayment, selectedFinancierId: financierId }, rates)
    Keyboard.dismiss()
    toast(t(haveRatesChanged(quote.simulation, rates) ? 'DEAL_APPLIED_NEW_RATES' : 'DEAL_APPLIED', { term: t('MONTHS', { count: termMonths }), downPayment: shortMoney(downPayment) }))
    navigation.goBack()
  }

  return { deal: quote.simulation, book: rates.book, options: { on: rates.on, addOnIds: quote.input.addOnIds }, apply }
}
