import type { Locale } from '@/lang/i18n'
import { CUSTOMER_TYPE_KEYS, PRODUCT_KEYS } from '@/lang/labels'
import type { Presentation, PresentedOffer } from '@/services/customerMode'
import { html } from './markup'
import { facts } from './page'

const dealSection = ({ vehicleDescription, deal }: Presentation, { t, money }: Locale) => html`
  <h2>${vehicleDescription}</h2>
  ${facts([
    [t('DEAL_PRICE'), money(deal.price)],
    [t('DEAL_DOWN_PAYMENT'), money(deal.downPayment)],
    [t('DEAL_TERM'), t('MONTHS', { count: deal.termMonths })],
    [t('DEAL_BALLOON'), deal.balloon > 0 && money(deal.balloon)],
    [t('DEAL_PRODUCT'), t(PRODUCT_KEYS[deal.productType])],
    [t('DEAL_CUSTOMER_TYPE'), t(CUSTOMER_TYPE_KEYS[deal.customerType])],
  ])}`

const OFFER_COLUMNS = [
  'PDF_FINANCIER', 'OFFER_MONTHLY_PAYMENT', 'OFFER_TAN', 'OFFER_TAEG', 'OFFER_FINANCED', 'OFFER_OPENING_FEE', 'OFFER_MONTHLY_FEE', 'OFFER_STAMP_DUTY', 'OFFER_TOTAL_DUE',
] as const

const offerRow = (offer: PresentedOffer, isSelected: boolean, { t, money, percent }: Locale) => html`
  <tr class="${isSelected && 'selected'}">
    <th scope="row">${offer.financierName}${isSelected && html`<small>${t('COMPARISON_SELECTED')}</small>`}</th>
    <td><span class="payment">${money(offer.monthlyPayment)}</span>${offer.addOns.length > 0 && html`<small>${t('PDF_WITH_ADD_ONS')}</small>`}</td>
    <td>${percent(offer.tanPercent, 2)}</td>
    <td><b>${percent(offer.taegPercent, 1)}</b></td>
    ${[offer.financedAmount, offer.openingFee, offer.monthlyFee, offer.stampDuty].map((euros) => html`<td>${money(euros)}</td>`)}
    <td><b>${money(offer.totalDue)}</b></td>
  </tr>`

const offersSection = ({ deal, offers }: Presentation, selectedFinancierId: string | null, locale: Locale) => html`
  <h2>${locale.t('PDF_OFFERS', { count: offers.length })}</h2>
  <table>
    <thead><tr>${OFFER_COLUMNS.map((key) => html`<th scope="col">${locale.t(key)}</th>`)}</tr></thead>
    <tbody>${offers.map((offer) => offerRow(offer, offer.financierId === selectedFinancierId, locale))}</tbody>
  </table>
  ${deal.balloon > 0 && html`<p class="note"><b>${locale.t('OFFER_FINAL_PAYMENT', { amount: locale.money(deal.balloon) })}</b></p>`}`

const addOnsSection = (offers: PresentedOffer[], { t, money }: Locale) => offers.length > 0 && html`
  <h2>${t('CUSTOMER_MODE_ADD_ONS')}</h2>
  <table>
    <thead>
      <tr>
        <th scope="col">${t('PDF_FINANCIER')}</th>
        <th scope="col" class="words">${t('PDF_ADD_ON')}</th>
        <th scope="col">${t('CUSTOMER_MODE_WITHOUT_ADD_ONS')}</th>
      </tr>
    </thead>
    <tbody>
      ${offers.map(({ financierName, addOns, instalment }) => html`
        <tr>
          <th scope="row">${financierName}</th>
          <td class="words">${addOns.map(({ name, monthlyPrice }) => html`<div>${name}: ${t('OFFER_ADD_ON_PRICE', { amount: money(monthlyPrice) })}</div>`)}</td>
          <td>${money(instalment)}</td>
        </tr>`)}
    </tbody>
  </table>`

/** The deal, its offers and their optional services. A presentation holds nothing of the customer's or the seller's. */
export const quoteSections = (presentation: Presentation, selectedFinancierId: string | null, locale: Locale) => html`
  ${dealSection(presentation, locale)}
  ${offersSection(presentation, selectedFinancierId, locale)}
  ${addOnsSection(presentation.offers.filter(({ addOns }) => addOns.length > 0), locale)}`
