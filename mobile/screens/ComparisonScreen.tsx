import { MAX_NOTES_LENGTH } from '@credit/types'
import { useMutation } from '@tanstack/react-query'
import { useCallback, useEffect } from 'react'
import { StyleSheet, View } from 'react-native'
import Commissions from '@/components/comparison/Commissions'
import OfferList from '@/components/comparison/OfferList'
import RatesBanner from '@/components/offline/RatesBanner'
import SimulationNotices from '@/components/offline/SimulationNotices'
import DealSummary from '@/components/simulation/DealSummary'
import Accordion from '@/components/ui/Accordion'
import Banner from '@/components/ui/Banner'
import Button from '@/components/ui/Button'
import IconButton from '@/components/ui/IconButton'
import Input from '@/components/ui/Input'
import Screen from '@/components/ui/Screen'
import { SPACE } from '@/config/theme'
import { useQuote } from '@/hooks/simulation/useQuote'
import { useLocale } from '@/hooks/useLocale'
import { findUnsent } from '@/services/offline/outboxStore'
import { changeQuote, isUnsaved, requoteQuote, saveQuote, toggleAddOn } from '@/services/simulation/quotes'
import { toast } from '@/services/toast'
import type { ScreenProps } from '@/utils/routes'

const ComparisonScreen = ({ navigation, route }: ScreenProps<'Comparison'>) => {
  const { quoteId } = route.params
  const { t, errorText } = useLocale()
  const quote = useQuote(quoteId)
  const isClosed = quote === undefined
  const select = useCallback((selectedFinancierId: string | null) => changeQuote(quoteId, { selectedFinancierId }), [quoteId])
  const toggle = useCallback((addOnId: string) => toggleAddOn(quoteId, addOnId), [quoteId])
  const save = useMutation({
    mutationFn: () => saveQuote(quoteId),
    onSuccess: () => toast(t(findUnsent(quoteId) ? 'SIMULATION_SAVED_ON_PHONE' : 'SIMULATION_SAVED')),
  })

  // A browser's Forward button can lead here after the quote was closed.
  useEffect(() => {
    if (isClosed && navigation.isFocused()) {
      navigation.goBack()
    }
  }, [isClosed, navigation])

  if (!quote) {
    return null
  }
  const { simulation, input } = quote
  const unsaved = isUnsaved(quote)

  return (
    <Screen
      title={t('COMPARISON_TITLE')}
      testID="comparison"
      actions={<IconButton icon="home" label={t('COMPARISON_HOME')} onPress={() => navigation.popToTop()} />}
      footer={(
        <>
          {save.isError && unsaved && <Banner tone="danger" text={errorText(save.error)} />}
          <View style={styles.actions}>
            <Button
              label={t(unsaved ? 'SAVE' : 'COMPARISON_SAVED')}
              icon={unsaved ? undefined : 'check'}
              variant="secondary"
              disabled={!unsaved}
              loading={save.isPending}
              onPress={save.mutate}
              style={styles.action}
            />
          </View>
        </>
      )}
    >
      <RatesBanner />
      <SimulationNotices simulation={simulation} onRequote={(rates) => requoteQuote(quoteId, rates)} />
      <DealSummary deal={simulation} />
      <OfferList simulation={simulation} onSelect={select} onToggleAddOn={toggle} />
      <Accordion title={t('COMPARISON_NOTES')}>
        <Input
          label={t('COMPARISON_NOTES_FIELD')}
          hint={t('COMPARISON_SELLER_ONLY')}
          multiline
          maxLength={MAX_NOTES_LENGTH}
          value={input.sellerNotes ?? ''}
          onChangeText={(sellerNotes: string) => changeQuote(quoteId, { sellerNotes })}
        />
      </Accordion>
      <Commissions offers={simulation.offers} />
    </Screen>
  )
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: SPACE.sm },
  action: { flexGrow: 1 },
})

export default ComparisonScreen
