import type { Deal } from '@credit/types'
import { useEffect, useState } from 'react'
import { useForm } from 'react-hook-form'
import { Keyboard } from 'react-native'
import RatesBanner from '@/components/offline/RatesBanner'
import OfferPreview from '@/components/simulation/OfferPreview'
import SimulationFields from '@/components/simulation/SimulationFields'
import Button from '@/components/ui/Button'
import ErrorState from '@/components/ui/ErrorState'
import LoadingState from '@/components/ui/LoadingState'
import Screen from '@/components/ui/Screen'
import useUser from '@/hooks/session/useUser'
import { useTodaysRates } from '@/hooks/simulation/useTodaysRates'
import { useCompany } from '@/hooks/useCompany'
import { useLeaveGuard } from '@/hooks/useLeaveGuard'
import { useLocale } from '@/hooks/useLocale'
import { useRateBook } from '@/hooks/useRateBook'
import { changeQuote, closeQuote, isUnsaved, prefills, ratesShownFor, saveNotes, startQuote, useQuotes, type Prefill } from '@/services/simulation/quotes'
import type { ScreenProps } from '@/utils/routes'
import { ERROR_DELAY_MS, simulationResolver, toFormValues } from '@/utils/simulationForm'

/** It owns the quote that Comparison shows: going back to it loses nothing, and leaving it asks first. */
const SimulationFormScreen = ({ navigation, route }: ScreenProps<'SimulationForm'>) => {
  const locale = useLocale()
  const { t } = locale
  const owner = { ownerId: useUser().id, companyId: useCompany().id }
  const { error, refetch } = useRateBook()
  const rates = useTodaysRates()
  const [{ input: prefill, editing }] = useState<Prefill>(() => prefills.get(route.params?.prefillId ?? '') ?? { input: {} })
  const title = t(editing ? 'SIMULATION_EDIT_TITLE' : 'NEW_SIMULATION')
  const [quoteId, setQuoteId] = useState('')
  // Not the whole quote: this screen stays mounted under Comparison, and would be redrawn on each keystroke there.
  const hasUnsaved = useQuotes(({ [quoteId]: quote }) => quote !== undefined && isUnsaved(quote))
  const [addOnIds, setAddOnIds] = useState(prefill.addOnIds ?? [])

  const form = useForm({ defaultValues: toFormValues(prefill, locale), resolver: simulationResolver(locale), mode: 'onChange', delayError: ERROR_DELAY_MS })
  const { isDirty, dirtyFields } = form.formState

  useLeaveGuard(isDirty || hasUnsaved, { message: t('SIMULATION_UNSAVED_MESSAGE') })

  useEffect(() => quoteId ? () => closeQuote(quoteId) : undefined, [quoteId])

  // Comparison can change the deal too, and chooses the add-ons.
  useEffect(() => navigation.addListener('focus', () => {
    const quote = useQuotes.getState()[quoteId]
    if (quote) {
      form.reset(toFormValues(quote.input, locale))
      setAddOnIds(quote.input.addOnIds)
    }
  }), [navigation, quoteId, form, locale])

  const compare = form.handleSubmit((typed) => {
    if (!rates) {
      return
    }
    const quote = useQuotes.getState()[quoteId]
    let id = quoteId
    const saved = editing ? undefined : quote?.saved?.simulation
    // After a save, any edit but a missing name starts another simulation, so the one that the customer was given stays as it is.
    const isAnother = saved && Object.keys(dirtyFields).some((field) => field !== 'customerName' || saved.customerName)
    if (quote && !isAnother) {
      changeQuote(id, typed)
    } else {
      if (quote) {
        saveNotes(quote)
      }
      const { selectedFinancierId = null } = quote?.input ?? prefill
      id = startQuote({ addOnIds, selectedFinancierId, sellerNotes: prefill.sellerNotes ?? null, ...typed }, owner, rates, editing)
      setQuoteId(id)
    }
    form.reset(toFormValues(typed, locale))
    Keyboard.dismiss()
    navigation.navigate('Comparison', { quoteId: id })
  })

  if (!rates) {
    return <Screen title={title}>{error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />}</Screen>
  }
  const ratesFor = (deal: Deal) => {
    const quote = useQuotes.getState()[quoteId]
    return ratesShownFor(deal, quote, quote?.saved ?? editing) ?? rates
  }

  return (
    <Screen
      title={title}
      testID="simulation-form"
      footer={(
        <>
          <OfferPreview control={form.control} ratesFor={ratesFor} addOnIds={addOnIds} />
          <Button label={t('SIMULATION_FORM_COMPARE')} onPress={compare} />
        </>
      )}
    >
      <RatesBanner />
      <SimulationFields form={form} onSubmit={() => void compare()} />
    </Screen>
  )
}

export default SimulationFormScreen
