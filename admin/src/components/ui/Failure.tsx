import Alert from '@mui/material/Alert'
import Button from '@mui/material/Button'
import { useLocale } from '@/context/LocaleProvider'

interface FailureProps {
  error?: Error | null
  onRetry?: () => unknown
}

/** Shows nothing without an error. */
const Failure = ({ error, onRetry }: FailureProps) => {
  const { t, errorText } = useLocale()
  return error && (
    <Alert severity="error" sx={styles.alert} action={onRetry && <Button color="inherit" onClick={() => onRetry()}>{t('RETRY')}</Button>}>
      {errorText(error)}
    </Alert>
  )
}

const styles = { alert: { alignItems: 'center', flexShrink: 0 } }

export default Failure
