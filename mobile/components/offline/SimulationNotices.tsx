import type { OfferChange } from '@credit/engine'
import { isQuoteTooOld } from '@credit/rules'
import type { ErrorCode, Simulation } from '@credit/types'
import { StackActions, useNavigation } from '@react-navigation/native'
import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import Banner from '@/components/ui/Banner'
import { useTodaysRates } from '@/hooks/simulation/useTodaysRates'
import { useLocale } from '@/hooks/useLocale'
import { useUnsent } from '@/hooks/useUnsentSimulations'
import { haveRatesChanged, priceSimulation, requoteChanges, type Rates } from '@/services/simulation/pricing'
import { closeQuote } from '@/services/simulation/quotes'
import { saveAsNewSimulation, saveSimulation } from '@/services/simulation/simulations'
import RequoteSheet from './RequoteSheet'
import UnsentBanner from './UnsentBanner'

/** Refusals that are about the record on the server. Any other is about the rates, and a requote cures it. */
const CONFLICTS: (ErrorCode | undefined)[] = ['staleRevision', 'notFound', 'alreadyExists']

interface SimulationNoticesProps {
  simulation: Simulation
  /** By default the requoted simulation is saved in place of the old one. */
  onRequote?: (rates: Rates) => unknown
}

/** Says when a simulation is unsent, was refused or has been overtaken by new rates, and offers the cure. */
const SimulationNotices = ({ simulation, onRequote = (rates) => saveSimulation(priceSimulation(simulation, rates)) }: SimulationNoticesProps) => {
  const { t, day, errorText } = useLocale()
  const navigation = useNavigation()
  const rates = useTodaysRates()
  const unsent = useUnsent(simulation.id)
  // Held while the sheet is open, so that the seller accepts the very figures that it shows.
  const [shown, setShown] = useState<{ rates: Rates, changes: OfferChange[] }>()
  const saveAsNew = useMutation({
    mutationFn: () => saveAsNewSimulation(simulation),
    onSuccess: ({ id }) => {
      navigation.dispatch(StackActions.replace('SimulationDetail', { id }))
      closeQuote(simulation.id)
    },
  })

  const requote = rates && { label: t('REQUOTE_ACTION'), onPress: () => setShown({ rates, changes: requoteChanges(simulation, rates) }) }
  const hasChanged = rates !== undefined && haveRatesChanged(simulation, rates)
  // Only new figures are dated: a late note or selection is taken at any age.
  const isTooOld = unsent?.writes.some(({ fields }) => fields.quotedOn) && rates && isQuoteTooOld(simulation.quotedOn, rates.on)
  const isConflict = CONFLICTS.includes(unsent?.refusal)
  const needsRequote = !isConflict && Boolean(isTooOld || unsent?.refusal)

  return (
    <>
      {isConflict && (
        <Banner
          tone="danger"
          title={t('UNSENT_REFUSED_TITLE')}
          text={saveAsNew.isError ? errorText(saveAsNew.error) : t('UNSENT_CONFLICT')}
          action={saveAsNew.isPending ? undefined : { label: t('UNSENT_SAVE_AS_NEW'), onPress: saveAsNew.mutate }}
        />
      )}
      {needsRequote && <Banner tone="danger" title={t('UNSENT_REFUSED_TITLE')} text={t(isTooOld ? 'ERROR_QUOTE_TOO_OLD' : 'UNSENT_RATES_REFUSED')} action={requote} />}
      {unsent && !unsent.saving && !isConflict && !needsRequote && <UnsentBanner unsent={unsent} />}
      {hasChanged && !needsRequote && (
        <Banner tone="warning" icon="update" title={t('REQUOTE_CHANGED_TITLE')} text={t('REQUOTE_CHANGED_TEXT', { day: day(simulation.quotedOn) })} action={requote} />
      )}
      {shown && (
        <RequoteSheet
          simulation={simulation}
          changes={shown.changes}
          onAccept={() => onRequote(shown.rates)}
          onClose={() => setShown(undefined)}
        />
      )}
    </>
  )
}

export default SimulationNotices
