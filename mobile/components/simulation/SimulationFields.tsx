import { allowsBalloon } from '@credit/engine'
import { parseMoney } from '@credit/rules'
import { CUSTOMER_TYPES, MAX_NAME_LENGTH, PRODUCT_TYPES } from '@credit/types'
import { useWatch, type UseFormReturn } from 'react-hook-form'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import Card from '@/components/ui/Card'
import Choice from '@/components/ui/Choice'
import MoneyField from '@/components/ui/MoneyField'
import TextField from '@/components/ui/TextField'
import { SPACE } from '@/config/theme'
import { useLocale } from '@/hooks/useLocale'
import { CUSTOMER_TYPE_KEYS, PRODUCT_KEYS } from '@/lang/labels'
import type { SimulationFormResult, SimulationFormValues } from '@/utils/simulationForm'

const COMMON_TERMS = [36, 48, 60, 72, 84, 96]

/** On a narrower screen the last term would take a row of its own. */
const ALL_TERMS_MIN_WIDTH = 344

const AMOUNT_MIN_WIDTH = 140

const EDITED = { shouldDirty: true, shouldValidate: true }

interface SimulationFieldsProps {
  form: UseFormReturn<SimulationFormValues, unknown, SimulationFormResult>
  onSubmit: () => void
}

/** In the order in which a sale is talked through. Only the vehicle and its price have no default. */
const SimulationFields = ({ form: { control, setValue, setFocus, trigger }, onSubmit }: SimulationFieldsProps) => {
  const { t, percent } = useLocale()
  const { width, fontScale } = useWindowDimensions()
  const half = { flexGrow: 1, flexBasis: AMOUNT_MIN_WIDTH * fontScale }
  const terms = width < ALL_TERMS_MIN_WIDTH ? COMMON_TERMS.slice(0, -1) : COMMON_TERMS
  const [price, downPayment, termMonths, productType, balloon, customerType]
    = useWatch({ control, name: ['price', 'downPayment', 'termMonths', 'productType', 'balloon', 'customerType'] })

  const shareOfPrice = (typed: string) => {
    const [part, whole] = [parseMoney(typed), parseMoney(price)]
    return part.ok && whole.ok && part.value > 0 && part.value <= whole.value
      ? t('DEAL_SHARE_OF_PRICE', { share: percent(Math.round(part.value / whole.value * 1000) / 10) })
      : undefined
  }

  const thenFocus = (field: keyof SimulationFormValues) =>
    ({ returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: () => setFocus(field) }) as const

  return (
    <>
      <Card>
        <TextField
          control={control}
          name="vehicleDescription"
          label={t('DEAL_VEHICLE')}
          maxLength={MAX_NAME_LENGTH}
          autoFocus={price === ''}
          autoCapitalize="words"
          autoCorrect={false}
          autoComplete="off"
          {...thenFocus('price')}
        />
        <View style={styles.pair}>
          <MoneyField control={control} name="price" label={t('DEAL_PRICE')} rules={{ deps: ['downPayment', 'balloon'] }} style={half} {...thenFocus('downPayment')} />
          <MoneyField
            control={control}
            name="downPayment"
            label={t('DEAL_DOWN_PAYMENT')}
            hint={shareOfPrice(downPayment)}
            rules={{ deps: ['balloon'] }}
            style={half}
            {...thenFocus('termMonths')}
          />
        </View>
        <TextField control={control} name="termMonths" label={t('SIMULATION_FORM_TERM')} inputMode="numeric" autoComplete="off" selectTextOnFocus returnKeyType="done" />
        <Choice
          label={t('SIMULATION_FORM_COMMON_TERMS')}
          hideLabel
          dense
          options={terms.map((count) => ({ value: String(count), label: String(count), accessibilityLabel: t('MONTHS', { count }) }))}
          value={termMonths}
          onChange={(value) => setValue('termMonths', value, EDITED)}
        />
      </Card>
      <Card>
        <Choice
          label={t('DEAL_PRODUCT')}
          options={PRODUCT_TYPES.map((value) => ({ value, label: t(PRODUCT_KEYS[value]) }))}
          value={productType}
          onChange={(value) => {
            setValue('productType', value, EDITED)
            void trigger('balloon')
          }}
        />
        {allowsBalloon(productType) && (
          <MoneyField control={control} name="balloon" label={t('SIMULATION_FORM_BALLOON')} hint={shareOfPrice(balloon)} {...thenFocus('customerName')} />
        )}
        <Choice
          label={t('DEAL_CUSTOMER_TYPE')}
          options={CUSTOMER_TYPES.map((value) => ({ value, label: t(CUSTOMER_TYPE_KEYS[value]) }))}
          value={customerType}
          onChange={(value) => setValue('customerType', value, EDITED)}
        />
        <TextField
          control={control}
          name="customerName"
          label={t('SIMULATION_FORM_CUSTOMER_NAME')}
          maxLength={MAX_NAME_LENGTH}
          autoCapitalize="words"
          autoCorrect={false}
          autoComplete="off"
          returnKeyType="go"
          onSubmitEditing={onSubmit}
        />
      </Card>
    </>
  )
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.md },
})

export default SimulationFields
