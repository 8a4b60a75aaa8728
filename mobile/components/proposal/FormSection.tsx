import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Card from '@/components/ui/Card'
import Icon from '@/components/ui/Icon'
import Text from '@/components/ui/Text'
import { SPACE } from '@/config/theme'
import { useLocale } from '@/hooks/useLocale'
import { useTheme } from '@/hooks/useTheme'

interface FormSectionProps {
  step: number
  title: string
  complete: boolean
  /** Until the customer consents. */
  locked?: boolean
  children: ReactNode
}

const FormSection = ({ step, title, complete, locked, children }: FormSectionProps) => {
  const { t } = useLocale()
  const { colors, tones } = useTheme()
  return (
    <Card>
      <View style={styles.head}>
        <View aria-hidden style={[styles.step, { backgroundColor: complete ? tones.success.ground : colors.brandSoft }]}>
          {complete ? <Icon name="check" size={18} color={tones.success.text} /> : <Text variant="tag" color="brandText" maxFontSizeMultiplier={1.3}>{step}</Text>}
        </View>
        <Text variant="title" color={locked ? 'muted' : 'text'} role="heading" aria-level={2} style={styles.title}>{title}</Text>
        {locked && <Icon name="lock-outline" size={20} />}
      </View>
      {locked ? <Text variant="label" color="muted">{t('CONSENT_NEEDED_FIRST')}</Text> : children}
    </Card>
  )
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  step: { width: 28, height: 28, borderRadius: 14, alignItems: 'center', justifyContent: 'center' },
  title: { flex: 1 },
})

export default FormSection
