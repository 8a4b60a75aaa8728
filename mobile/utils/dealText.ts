import { type DealField, type DealProblem, rankOffers } from '@credit/engine'
import type { IneligibleOffer, Offer } from '@credit/types'
import type { Locale } from '@/lang/i18n'

/** Why a financier does not take the deal, with its limit. */
export const reasonText = ({ reason, reasonLimit }: IneligibleOffer, { t, shortMoney, percent }: Locale) => {
  const limit = reasonLimit ?? 0
  switch (reason) {
    case 'noTable':
      return t('REASON_NO_TABLE')
    case 'termTooShort':
      return t('REASON_TERM_TOO_SHORT', { limit: t('MONTHS', { count: limit }) })
    case 'termTooLong':
      return t('REASON_TERM_TOO_LONG', { limit: t('MONTHS', { count: limit }) })
    case 'amountTooLow':
      return t('REASON_AMOUNT_TOO_LOW', { limit: shortMoney(limit) })
    case 'amountTooHigh':
      return t('REASON_AMOUNT_TOO_HIGH', { limit: shortMoney(limit) })
    case 'financedShareTooHigh':
      return t('REASON_FINANCED_SHARE_TOO_HIGH', { limit: percent(limit) })
    case 'balloonTooHigh':
      return t('REASON_BALLOON_TOO_HIGH', { limit: percent(limit) })
  }
}

/** What `checkDeal` found wrong with a field, with its limit. */
export const dealProblemText = (field: DealField, { problem, limit }: DealProblem, { t, shortMoney }: Locale) => {
  const values = { limit: field === 'termMonths' ? t('MONTHS', { count: limit }) : shortMoney(limit) }
  switch (problem) {
    case 'notANumber':
      return t(field === 'termMonths' ? 'SIMULATION_FORM_TERM_UNREADABLE' : 'TYPED_NOT_A_NUMBER')
    case 'tooLow':
      return t('DEAL_AT_LEAST', values)
    case 'tooHigh':
      return t('DEAL_AT_MOST', values)
    case 'offStep':
      return t('DEAL_IN_STEPS', values)
    case 'notAllowed':
      return t('DEAL_BALLOON_NOT_ALLOWED')
  }
}

/** How many financiers take a deal, and from what payment. */
export const offersText = (offers: Offer[], { t, money }: Locale) => {
  const ranked = rankOffers(offers, 'monthlyPayment')
  return ranked[0] ? t('SIMULATION_FORM_FROM', { count: ranked.length, payment: money(ranked[0].offer.monthlyPayment) }) : t('SIMULATION_FORM_NO_OFFER')
}

/** A difference in euros, with its sign. */
export const signedMoney = (euros: number, { money }: Locale) => `${euros < 0 ? '−' : '+'}${money(Math.abs(euros))}`
