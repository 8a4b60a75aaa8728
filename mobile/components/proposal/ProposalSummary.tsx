import { chosenAddOns } from '@credit/engine'
import type { Proposal } from '@credit/types'
import BreakdownButton from '@/components/breakdown/BreakdownButton'
import DocumentSummary from '@/components/documents/DocumentSummary'
import DealSummary from '@/components/simulation/DealSummary'
import OfferFigures from '@/components/simulation/OfferFigures'
import Card from '@/components/ui/Card'
import Divider from '@/components/ui/Divider'
import Text from '@/components/ui/Text'
import ValueRow from '@/components/ui/ValueRow'
import { OfferContext } from '@/context/OfferContext'
import { useLocale } from '@/hooks/useLocale'
import { customerFields } from '@/lang/proposalLabels'
import { showCustomerField } from '@/utils/customerForm'
import EffortRate from './EffortRate'

interface ProposalSummaryProps {
  proposal: Proposal
}

/** All that a proposal holds, for reading. */
const ProposalSummary = ({ proposal }: ProposalSummaryProps) => {
  const locale = useLocale(proposal.deal.productType)
  const { t, money, day, instant } = locale
  const { deal, offer, customer, vehicleDescription } = proposal
  const addOns = chosenAddOns(offer)

  return (
    <>
      <OfferContext value={{ deal, offer }}>
        <Card title={offer.financierName}>
          <OfferFigures />
          {addOns.length > 0 && <Divider />}
          {addOns.map(({ id, name, monthlyPrice }) => <ValueRow key={id} label={name} value={`${money(monthlyPrice)} ${t('OFFER_PER_MONTH')}`} />)}
          <Text variant="caption" color="muted">
            {t('PROPOSAL_QUOTE_NOTE', { day: day(proposal.quotedOn) })}{addOns.length > 0 && ` ${t('PROPOSAL_ADD_ONS_NOTE')}`}
          </Text>
          <BreakdownButton />
        </Card>
      </OfferContext>
      <DealSummary deal={{ ...deal, vehicleDescription }} />
      <Card title={t('CUSTOMER_TITLE')}>
        {customer.consent
          ? customerFields(deal.customerType).map(([field, key]) => <ValueRow key={field} label={t(key)} value={showCustomerField(customer, field, locale)} />)
          : <Text color="muted">{t('PROPOSAL_NO_CUSTOMER')}</Text>}
        {customer.consentAt ? <ValueRow label={t('CONSENT_TITLE')} value={instant(customer.consentAt)} /> : null}
        <EffortRate proposal={proposal} />
      </Card>
      <DocumentSummary proposal={proposal} />
    </>
  )
}

export default ProposalSummary
