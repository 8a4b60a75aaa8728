import CircularProgress from '@mui/material/CircularProgress'
import { useLocale } from '@/context/LocaleProvider'

const Loading = () => {
  const { t } = useLocale()
  return <CircularProgress aria-label={t('LOADING')} sx={styles.spinner} />
}

const styles = { spinner: { display: 'block', mx: 'auto', my: 6 } }

export default Loading
