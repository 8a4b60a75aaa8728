import type { Simulation } from '@credit/types'
import { useMutation } from '@tanstack/react-query'
import { useEffect, useEffectEvent, useState } from 'react'
import { type StyleProp, View, type ViewStyle } from 'react-native'
import Button from '@/components/ui/Button'
import FieldMessage from '@/components/ui/FieldMessage'
import { useProposalNavigation } from '@/hooks/proposal/useProposalNavigation'
import { useLocale } from '@/hooks/useLocale'

const LABEL_KEYS = { start: 'PROPOSAL_MAKE', change: 'PROPOSAL_USE_OFFER', duplicate: 'PROPOSAL_DUPLICATE_ONTO' } as const

interface ProposalButtonProps {
  /** Saves or queues the simulation, with its selected offer. */
  save: () => Promise<Simulation>
  /** While no offer is selected. */
  disabled?: boolean
  style?: StyleProp<ViewStyle>
}

/** Takes the selected offer into a proposal: a new one, or the one that the seller came from. */
const ProposalButton = ({ save, disabled, style }: ProposalButtonProps) => {
  const { t, errorText } = useLocale()
  const { findOrigin, takeOffer } = useProposalNavigation()
  const [purpose] = useState(() => findOrigin()?.purpose ?? 'start' as const)
  const taking = useMutation({ mutationFn: save })
  const take = useEffectEvent(takeOffer)

  // Only once the save has been drawn: until then, the screens that this closes would ask about unsaved work.
  useEffect(() => {
    if (taking.data) {
      void take(taking.data)
    }
  }, [taking.data, taking.submittedAt])

  return (
    <View style={style}>
      <Button label={t(disabled ? 'PROPOSAL_SELECT_FIRST' : LABEL_KEYS[purpose])} disabled={disabled} loading={taking.isPending} onPress={taking.mutate} />
      <FieldMessage error={taking.isError ? errorText(taking.error) : undefined} />
    </View>
  )
}

export default ProposalButton
