import { useMutation } from '@tanstack/react-query'
import { StyleSheet, View } from 'react-native'
import ProposalButton from '@/components/proposal/ProposalButton'
import Banner from '@/components/ui/Banner'
import Button from '@/components/ui/Button'
import { SPACE } from '@/config/theme'
import { useLocale } from '@/hooks/useLocale'
import { findUnsent } from '@/services/offline/outboxStore'
import { isUnsaved, type Quote, saveQuote } from '@/services/simulation/quotes'
import { toast } from '@/services/toast'

interface QuoteActionsProps {
  quote: Quote
}

const QuoteActions = ({ quote }: QuoteActionsProps) => {
  const { t, errorText } = useLocale()
  const quoteId = quote.simulation.id
  const unsaved = isUnsaved(quote)
  const save = useMutation({
    mutationFn: () => saveQuote(quoteId),
    onSuccess: () => toast(t(findUnsent(quoteId) ? 'SIMULATION_SAVED_ON_PHONE' : 'SIMULATION_SAVED')),
  })

  return (
    <>
      {save.isError && unsaved && <Banner tone="danger" text={errorText(save.error)} />}
      <View style={styles.actions}>
        <Button
          label={t(unsaved ? 'SAVE' : 'COMPARISON_SAVED')}
          variant="secondary"
          disabled={!unsaved}
          loading={save.isPending}
          onPress={save.mutate}
          style={styles.action}
        />
        <ProposalButton save={() => saveQuote(quoteId)} disabled={!quote.simulation.selectedFinancierId} style={styles.main} />
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.sm },
  action: { flexGrow: 1 },
  main: { flexGrow: 2, flexShrink: 1 },
})

export default QuoteActions
