import { ActivityIndicator, StyleSheet } from 'react-native'
import { SPACE } from '@/config/theme'
import { useLocale } from '@/hooks/useLocale'
import { useTheme } from '@/hooks/useTheme'

const LoadingState = () => (
  <ActivityIndicator size="large" color={useTheme().colors.brandText} aria-label={useLocale().t('LOADING')} style={styles.spinner} />
)

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: SPACE.xl },
})

export default LoadingState
