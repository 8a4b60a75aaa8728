import { allowsBalloon } from '@credit/engine'
import type { Deal, Offer } from '@credit/types'
import { useEffect, useState } from 'react'
import { useForm } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'
import Button from '@/components/ui/Button'
import MoneyField from '@/components/ui/MoneyField'
import { SPACE } from '@/config/theme'
import { useLocale } from '@/hooks/useLocale'
import { changeQuote, getQuote, useQuotes } from '@/services/simulation/quotes'
import { noteKeystroke } from '@/services/simulation/typing'
import { ERROR_DELAY_MS, readDeal, simulationResolver, toFormValues } from '@/utils/simulationForm'
import AdjustOutcome from './AdjustOutcome'
import TermStepper from './TermStepper'

const haveSameAmounts = (a: Deal, b: Deal) => a.downPayment === b.downPayment && a.balloon === b.balloon

interface AdjustPanelProps {
  /** An open quote's. */
  quoteId: string
  /** May be a moment old. */
  offers: Offer[]
  onDone: () => void
}

/** Each valid keystroke reprices the quote. It sits at the foot of the screen, so the offers stay in view above it. */
const AdjustPanel = ({ quoteId, offers, onDone }: AdjustPanelProps) => {
  const locale = useLocale()
  const { t } = locale
  const [opened] = useState(() => getQuote(quoteId).simulation)
  const termMonths = useQuotes(({ [quoteId]: quote }) => (quote?.simulation ?? opened).termMonths)
  const { control, getValues, reset } = useForm({ defaultValues: toFormValues(opened, locale), resolver: simulationResolver(locale), mode: 'onChange', delayError: ERROR_DELAY_MS })

  // A way to yes can move an amount while the panel is open.
  useEffect(() => useQuotes.subscribe(({ [quoteId]: quote }, { [quoteId]: before }) => {
    if (quote && before && !haveSameAmounts(quote.simulation, before.simulation) && !haveSameAmounts(quote.simulation, readDeal(getValues(), locale).deal)) {
      reset({ ...getValues(), downPayment: locale.amount(quote.simulation.downPayment), balloon: locale.amount(quote.simulation.balloon) })
    }
  }), [quoteId, getValues, reset, locale])

  const applyAmounts = () => {
    const { deal, isValid } = readDeal(getValues(), locale)
    noteKeystroke()
    if (isValid) {
      changeQuote(quoteId, { downPayment: deal.downPayment, balloon: deal.balloon })
    }
  }
  const field = { control, returnKeyType: 'done', onChangeText: applyAmounts, style: styles.field } as const
  const downPayment = { ...field, name: 'downPayment', label: t('DEAL_DOWN_PAYMENT') } as const

  return (
    <View role="group" aria-label={t('ADJUST')} testID="adjust" style={styles.panel}>
      <View style={styles.head}>
        <AdjustOutcome offers={offers} control={control} />
        <Button label={t('ADJUST_DONE')} compact onPress={onDone} />
      </View>
      <View style={styles.fields}>
        <View style={styles.stepper}><TermStepper termMonths={termMonths} onChange={(months) => changeQuote(quoteId, { termMonths: months })} /></View>
        {allowsBalloon(opened.productType)
          ? (
              <View style={[styles.fields, styles.pair]}>
                <MoneyField {...downPayment} rules={{ deps: ['balloon'] }} />
                <MoneyField {...field} name="balloon" label={t('DEAL_BALLOON')} />
              </View>
            )
          : <MoneyField {...downPayment} />}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  panel: { gap: SPACE.xs },
  head: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  fields: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm, rowGap: SPACE.xs },
  pair: { width: '100%' },
  stepper: { flexGrow: 1, flexBasis: 148 },
  field: { flexGrow: 1, flexBasis: 140 },
})

export default AdjustPanel
