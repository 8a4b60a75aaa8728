import { chosenAddOns } from '@credit/engine'
import { effortPercent, formatDay, formatInstant } from '@credit/rules'
import type { DeskProposal } from '@credit/types/back-office'
import Alert from '@mui/material/Alert'
import Box from '@mui/material/Box'
import Columns from '@/components/ui/Columns'
import Facts, { type Fact } from '@/components/ui/Facts'
import Note from '@/components/ui/Note'
import Section from '@/components/ui/Section'
import { useLocale } from '@/context/LocaleProvider'
import DocumentList from './DocumentList'
import StatusTag from './StatusTag'

interface ProposalSheetProps {
  proposal: DeskProposal
}

const ProposalSheet = ({ proposal }: ProposalSheetProps) => {
  const { t, money, percent } = useLocale()
  const { customer, deal, offer } = proposal
  const effort = effortPercent(offer.monthlyPayment, customer.monthlyIncome)
  const addOns = chosenAddOns(offer)

  const customerFacts: Fact[] = [
    [t('NAME'), customer.fullName],
    [t('CUSTOMER_TYPE_LABEL'), t(`CUSTOMER_TYPE.${deal.customerType}`)],
    [t('TAX_ID'), customer.taxId],
    [t('REPRESENTATIVE'), customer.representativeName || null],
    [t('ID_NUMBER'), customer.idNumber],
    [t('BIRTH_DATE'), customer.birthDate && formatDay(customer.birthDate)],
    [t('ADDRESS'), customer.address],
    [t('EMPLOYMENT_LABEL'), customer.employment && t(`EMPLOYMENT.${customer.employment}`)],
    [t('MONTHLY_INCOME'), customer.monthlyIncome === null ? null : money(customer.monthlyIncome)],
    [t('EFFORT'), effort === null ? null : percent(effort, 1)],
    [t('CONSENT'), customer.consentAt && t('CONSENT_GIVEN', { at: formatInstant(customer.consentAt), version: customer.noticeVersion ?? 0 })],
  ]

  const dealFacts: Fact[] = [
    [t('STATE'), <StatusTag key="status" status={proposal.status} />],
    [t('VEHICLE'), proposal.vehicleDescription],
    [t('PRODUCT_LABEL'), t(`PRODUCT.${deal.productType}`)],
    [t('PRICE'), money(deal.price)],
    [t('DOWN_PAYMENT'), money(deal.downPayment)],
    [t('BALLOON'), deal.balloon > 0 ? money(deal.balloon) : null],
    [t('TERM'), t('MONTHS', { count: deal.termMonths })],
    [t('SELLER'), proposal.sellerName],
    [t('COMPANY'), proposal.companyName],
    [t('QUOTED_ON'), formatDay(proposal.quotedOn)],
    [t('REFERENCE'), proposal.id],
  ]

  const offerFacts: Fact[] = [
    [t('FINANCIER'), offer.financierName],
    [t('MONTHLY_PAYMENT'), <strong key="payment">{money(offer.monthlyPayment)}</strong>],
    ...addOns.map(({ name, monthlyPrice }): Fact => [t('INCLUDES', { name }), money(monthlyPrice)]),
    [t('FINANCED_AMOUNT'), money(offer.financedAmount)],
    ['TAN', percent(offer.tanPercent, 2)],
    ['TAEG', percent(offer.taegPercent, 1)],
    [t('TABLE_FIELD.openingFee'), money(offer.openingFee)],
    [t('TABLE_FIELD.monthlyFee'), money(offer.monthlyFee)],
    [t('TABLE_FIELD.stampDutyPercent'), money(offer.stampDuty)],
    [t('TOTAL_DUE'), money(offer.totalDue)],
    [t('TABLE_FIELD.commissionPercent'), offer.commission === null ? null : money(offer.commission)],
  ]

  return (
    <>
      {proposal.quoteOutOfDate && <Alert severity="warning">{t('DESK_OUT_OF_DATE_MESSAGE')}</Alert>}
      <Columns least={320}>
        <Section title={t('CUSTOMER')}><Facts facts={customerFacts} /></Section>
        <Section title={t('DEAL')}><Facts facts={dealFacts} /></Section>
        <Section title={t('OFFER')}><Facts facts={offerFacts} /></Section>
      </Columns>
      <Columns least={440}>
        <Section title={t('DOCUMENTS')}><DocumentList proposal={proposal} /></Section>
        <Section title={t('TIMELINE')}>
          <Box component="ol" sx={styles.timeline}>
            {proposal.statusHistory.toReversed().map(({ status, at, note }) => (
              <li key={status}>
                <Box sx={styles.event}><StatusTag status={status} /><Note>{formatInstant(at)}</Note></Box>
                {note && <Box sx={styles.note}>{note}</Box>}
              </li>
            ))}
          </Box>
        </Section>
      </Columns>
    </>
  )
}

const styles = {
  timeline: { m: 0, p: 0, listStyle: 'none', display: 'grid', gap: 1.5 },
  event: { display: 'flex', alignItems: 'center', justifyContent: 'space-between', gap: 1 },
  note: { mt: 0.5, whiteSpace: 'pre-wrap' },
}

export default ProposalSheet
