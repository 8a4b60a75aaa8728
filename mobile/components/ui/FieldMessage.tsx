import { StyleSheet } from 'react-native'
import { SPACE } from '@/config/theme'
import Text from './Text'

interface FieldMessageProps {
  error?: string
  hint?: string
}

/** The line under a field: its error, or else its hint. */
const FieldMessage = ({ error, hint }: FieldMessageProps) => {
  if (error) {
    return <Text key="error" variant="label" color="error" role="alert" aria-live="polite" style={styles.message}>{error}</Text>
  }
  return hint ? <Text variant="label" color="muted" style={styles.message}>{hint}</Text> : null
}

const styles = StyleSheet.create({
  message: { paddingTop: SPACE.xs, paddingHorizontal: SPACE.xs },
})

export default FieldMessage
