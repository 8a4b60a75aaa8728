import { diffOffers } from '@credit/engine'
import type { Proposal, Simulation } from '@credit/types'
import OfferDifference from '@/components/offline/OfferDifference'
import Button from '@/components/ui/Button'
import Sheet from '@/components/ui/Sheet'
import Text from '@/components/ui/Text'
import { useLocale } from '@/hooks/useLocale'
import { changeOffer } from '@/services/proposals/draftEdits'
import { toast } from '@/services/toast'

interface OutOfDateSheetProps {
  proposal: Proposal
  /** The proposal's deal on today's rates. */
  requoted: Simulation
  onKeep: () => void
  onChooseOffer: () => void
  onClose: () => void
}

const OutOfDateSheet = ({ proposal: { id, offer }, requoted, onKeep, onChooseOffer, onClose }: OutOfDateSheetProps) => {
  const { t } = useLocale()
  const [change] = diffOffers([offer], requoted.offers.filter(({ financierId }) => financierId === offer.financierId))

  const takeNew = () => {
    changeOffer(id, requoted)
    toast(t('OUTDATED_TAKEN'))
    onClose()
  }

  const footer = (
    <>
      {change?.after
        ? <Button label={t('OUTDATED_TAKE_NEW')} onPress={takeNew} />
        : <Button label={t('PROPOSAL_CHANGE_OFFER')} onPress={onChooseOffer} />}
      <Button variant="secondary" label={t('OUTDATED_KEEP')} onPress={onKeep} />
    </>
  )

  return (
    <Sheet visible title={t('OUTDATED_TITLE')} onClose={onClose} footer={footer}>
      <Text color="muted">{t(change?.after ? 'OUTDATED_TEXT' : 'OUTDATED_GONE', { financier: offer.financierName })}</Text>
      {change && <OfferDifference change={change} productType={requoted.productType} />}
    </Sheet>
  )
}

export default OutOfDateSheet
