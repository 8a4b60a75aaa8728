import type { OfferChange } from '@credit/engine'
import type { Simulation } from '@credit/types'
import { useMutation } from '@tanstack/react-query'
import Banner from '@/components/ui/Banner'
import Button from '@/components/ui/Button'
import Sheet from '@/components/ui/Sheet'
import Text from '@/components/ui/Text'
import { useLocale } from '@/hooks/useLocale'
import { toast } from '@/services/toast'
import OfferDifference from './OfferDifference'

interface RequoteSheetProps {
  simulation: Simulation
  changes: OfferChange[]
  onAccept: () => unknown
  onClose: () => void
}

/** The difference that today's rates make, with the selected offer first. Nothing changes until the seller accepts. */
const RequoteSheet = ({ simulation: { productType, selectedFinancierId }, changes, onAccept, onClose }: RequoteSheetProps) => {
  const { t, errorText } = useLocale()
  const accept = useMutation({
    mutationFn: async () => onAccept(),
    onSuccess: () => {
      toast(t('REQUOTE_DONE'))
      onClose()
    },
  })
  const placeOf = ({ financierId, change }: OfferChange) => financierId === selectedFinancierId ? 0 : 1 + Number(change === 'same')

  return (
    <Sheet
      visible
      title={t('REQUOTE_TITLE')}
      onClose={onClose}
      footer={(
        <>
          {accept.isError && <Banner tone="danger" text={errorText(accept.error)} />}
          <Button label={t('REQUOTE_CONFIRM')} loading={accept.isPending} onPress={accept.mutate} />
          <Button label={t('REQUOTE_KEEP')} variant="text" compact onPress={onClose} />
        </>
      )}
    >
      {changes.length === 0 && <Text color="muted">{t('REQUOTE_NO_OFFERS')}</Text>}
      {[...changes].sort((a, b) => placeOf(a) - placeOf(b)).map((change) => (
        <OfferDifference key={change.financierId} change={change} productType={productType} selected={change.financierId === selectedFinancierId} />
      ))}
    </Sheet>
  )
}

export default RequoteSheet
