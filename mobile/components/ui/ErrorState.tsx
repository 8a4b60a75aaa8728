import { ApiError } from '@credit/types'
import { useLocale } from '@/hooks/useLocale'
import EmptyState from './EmptyState'

interface ErrorStateProps {
  error: unknown
  onRetry?: () => unknown
}

/** For a read that failed with nothing cached to show instead. */
const ErrorState = ({ error, onRetry }: ErrorStateProps) => {
  const { t, errorText } = useLocale()
  const unreachable = error instanceof ApiError && error.status === 0

  return (
    <EmptyState
      icon={unreachable ? 'cloud-off' : 'error-outline'}
      title={t('LOAD_FAILED')}
      text={errorText(error)}
      action={onRetry && { label: t('RETRY'), onPress: onRetry }}
    />
  )
}

export default ErrorState
