import { allowsBalloon } from '@credit/engine'
import type { Simulation } from '@credit/types'
import { useCallback, useEffect, useMemo, useState } from 'react'
import { useForm } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'
import Button from '@/components/ui/Button'
import MoneyField from '@/components/ui/MoneyField'
import Text from '@/components/ui/Text'
import { SPACE } from '@/config/theme'
import { useLocale } from '@/hooks/useLocale'
import { changeQuote } from '@/services/simulation/quotes'
import { offersText } from '@/utils/dealText'
import { ERROR_DELAY_MS, readDeal, simulationResolver, toFormValues } from '@/utils/simulationForm'
import TermStepper from './TermStepper'

/** Paper replays a field's label animation on each keystroke, which would compete with the cards. */
const STILL = { animation: { scale: 0 } }

interface AdjustPanelProps {
  /** An open quote's. */
  simulation: Simulation
  onDone: () => void
}

/** Each valid keystroke reprices the quote. It sits at the foot of the screen, so the offers stay in view above it. */
const AdjustPanel = ({ simulation, onDone }: AdjustPanelProps) => {
  const locale = useLocale()
  const { t } = locale
  const { id, downPayment, balloon, productType } = simulation
  const [defaultValues] = useState(() => toFormValues(simulation, locale))
  const { control, getValues, reset, formState: { errors } } = useForm({ defaultValues, resolver: simulationResolver(locale), mode: 'onChange', delayError: ERROR_DELAY_MS })
  const setTerm = useCallback((termMonths: number) => changeQuote(id, { termMonths }), [id])

  // A way to yes can move an amount while the panel is open.
  useEffect(() => {
    const { deal } = readDeal(getValues(), locale)
    if (deal.downPayment !== downPayment || deal.balloon !== balloon) {
      reset({ ...getValues(), downPayment: locale.amount(downPayment), balloon: locale.amount(balloon) })
    }
  }, [downPayment, balloon, getValues, reset, locale])

  // Each field redraws itself, so new offers need not redraw them.
  const [downPaymentField, balloonField] = useMemo(() => {
    const applyAmounts = () => {
      const { deal, isValid } = readDeal(getValues(), locale)
      if (isValid) {
        changeQuote(id, { downPayment: deal.downPayment, balloon: deal.balloon })
      }
    }
    const shared = { control, returnKeyType: 'done', onChangeText: applyAmounts, theme: STILL, style: styles.field } as const
    return [
      <MoneyField key="downPayment" {...shared} name="downPayment" label={locale.t('DEAL_DOWN_PAYMENT')} rules={{ deps: ['balloon'] }} />,
      <MoneyField key="balloon" {...shared} name="balloon" label={locale.t('DEAL_BALLOON')} />,
    ]
  }, [control, getValues, id, locale])

  return (
    <View role="group" aria-label={t('ADJUST')} testID="adjust" style={styles.panel}>
      <View style={styles.head}>
        <Text variant="strong" aria-live="polite" style={styles.outcome}>{errors.downPayment || errors.balloon ? t('ADJUST_NOT_APPLIED') : offersText(simulation.offers, locale)}</Text>
        <Button label={t('ADJUST_DONE')} compact onPress={onDone} />
      </View>
      <View style={styles.fields}>
        <View style={styles.stepper}><TermStepper termMonths={simulation.termMonths} onChange={setTerm} /></View>
        {allowsBalloon(productType) ? <View style={[styles.fields, styles.pair]}>{downPaymentField}{balloonField}</View> : downPaymentField}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  panel: { gap: SPACE.xs },
  head: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  outcome: { flex: 1 },
  fields: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm, rowGap: SPACE.xs },
  pair: { width: '100%' },
  stepper: { flexGrow: 1, flexBasis: 148 },
  field: { flexGrow: 1, flexBasis: 140 },
})

export default AdjustPanel
