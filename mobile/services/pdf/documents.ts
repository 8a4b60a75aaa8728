import { maskTaxId, searchWords } from '@credit/rules'
import type { Company, Proposal } from '@credit/types'
import type { Locale, TextKey } from '@/lang/i18n'
import { STATUS_KEYS } from '@/lang/proposalLabels'
import { toPresentation, type Presentable, type Presentation } from '@/services/customerMode'
import { html, type Markup } from './markup'
import { brandedPage, facts } from './page'
import { quoteSections } from './quoteSections'

export interface PdfDocument {
  title: string
  /** Without its extension. It holds nothing that a seller typed. */
  fileName: string
  html: string
  /** Whether it names a customer. */
  isPersonal: boolean
}

const toDocument = (titleKey: TextKey, { quotedOn }: Presentation, body: Markup, company: Company, locale: Locale) => {
  const { t, day } = locale
  const title = t(titleKey)
  const smallPrint = [t('PDF_INDICATIVE'), t('OFFER_SMALL_PRINT'), t('PDF_FEES')]
  return {
    title,
    fileName: `${searchWords(title).join('-')}-${quotedOn}`,
    html: brandedPage({ company, title, subtitle: t('PDF_RATES_OF', { day: day(quotedOn) }), body, smallPrint }, locale),
  }
}

/** Every eligible offer in the order given, with the selected one marked. It has no customer data at all. */
export const simulationPdf = (simulation: Presentable, company: Company, locale: Locale): PdfDocument => {
  const presentation = toPresentation({ ...simulation, selectedFinancierId: null }, company)
  const body = quoteSections(presentation, simulation.selectedFinancierId, locale)
  return { ...toDocument('PDF_SIMULATION', presentation, body, company, locale), isPersonal: false }
}

/** Of the customer, only the names and the masked tax ID. */
export const proposalPdf = (proposal: Proposal, company: Company, locale: Locale): PdfDocument => {
  const { deal, offer, customer, submittedAt } = proposal
  const { t, instant } = locale
  const isCompany = deal.customerType === 'company'
  const presentation = toPresentation({ ...proposal, ...deal, offers: [offer], selectedFinancierId: null }, company)
  const body = html`
    <h2>${t('DEAL_CUSTOMER')}</h2>
    ${facts([
      [t('PDF_NAME'), customer.fullName],
      [t('PDF_REPRESENTATIVE'), isCompany && customer.representativeName],
      [t('PDF_TAX_ID'), customer.taxId && maskTaxId(customer.taxId)],
      [t('PDF_STATUS'), t(STATUS_KEYS[proposal.status])],
      [t('PDF_SUBMITTED'), submittedAt && instant(submittedAt)],
    ])}
    ${quoteSections(presentation, null, locale)}`
  return { ...toDocument('PDF_PROPOSAL', presentation, body, company, locale), isPersonal: true }
}
