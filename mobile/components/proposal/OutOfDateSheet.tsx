import { diffOffers } from '@credit/engine'
import type { Proposal, Simulation } from '@credit/types'
import { useMutation } from '@tanstack/react-query'
import OfferDifference from '@/components/offline/OfferDifference'
import Banner from '@/components/ui/Banner'
import Button from '@/components/ui/Button'
import Sheet from '@/components/ui/Sheet'
import Text from '@/components/ui/Text'
import { useLocale } from '@/hooks/useLocale'
import { changeOffer } from '@/services/proposals/draftEdits'
import { saveSimulation } from '@/services/simulation/simulations'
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
  const { t, errorText } = useLocale()
  const [change] = diffOffers([offer], requoted.offers.filter(({ financierId }) => financierId === offer.financierId))
  const taking = useMutation({
    mutationFn: async () => changeOffer(id, await saveSimulation(requoted)),
    onSuccess: () => {
      toast(t('OUTDATED_TAKEN'))
      onClose()
    },
  })

  const footer = (
    <>
      {taking.isError && <Banner tone="danger" text={errorText(taking.error)} />}
      {change?.after
        ? <Button label={t('OUTDATED_TAKE_NEW')} loading={taking.isPending} onPress={taking.mutate} />
        : <Button label={t('PROPOSAL_CHANGE_OFFER')} onPress={onChooseOffer} />}
      <Button variant="secondary" label={t('OUTDATED_KEEP')} disabled={taking.isPending} onPress={onKeep} />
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
