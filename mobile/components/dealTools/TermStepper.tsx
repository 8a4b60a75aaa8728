import { MAX_TERM_MONTHS, MIN_TERM_MONTHS, TERM_STEP_MONTHS } from '@credit/engine'
import { StyleSheet, View } from 'react-native'
import IconButton from '@/components/ui/IconButton'
import Text from '@/components/ui/Text'
import { RADIUS } from '@/config/theme'
import { useLocale } from '@/hooks/useLocale'
import { useTheme } from '@/hooks/useTheme'

interface TermStepperProps {
  termMonths: number
  onChange: (termMonths: number) => void
}

const TermStepper = ({ termMonths, onChange }: TermStepperProps) => {
  const { t } = useLocale()
  const { colors } = useTheme()

  return (
    <View role="group" aria-label={t('DEAL_TERM')} style={[styles.stepper, { borderColor: colors.inputBorder }]}>
      <IconButton icon="remove" label={t('ADJUST_SHORTER')} color={colors.brandText} disabled={termMonths <= MIN_TERM_MONTHS} onPress={() => onChange(termMonths - TERM_STEP_MONTHS)} />
      <Text variant="strong" aria-live="polite" style={styles.term}>{t('MONTHS', { count: termMonths })}</Text>
      <IconButton icon="add" label={t('ADJUST_LONGER')} color={colors.brandText} disabled={termMonths >= MAX_TERM_MONTHS} onPress={() => onChange(termMonths + TERM_STEP_MONTHS)} />
    </View>
  )
}

const styles = StyleSheet.create({
  // In line with the outline of an input, which keeps room above it for its floating label.
  stepper: { minHeight: 50, marginTop: 6, flexDirection: 'row', alignItems: 'center', borderWidth: 1, borderRadius: RADIUS.control },
  term: { flex: 1, textAlign: 'center' },
})

export default TermStepper
