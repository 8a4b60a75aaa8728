import Button from '@mui/material/Button'
import Doorway from '@/components/layout/Doorway'
import { useLocale } from '@/context/LocaleProvider'

/** Also what a tab left open over an upgrade shows, when it asks for a page's old code. */
const Crash = () => {
  const { t } = useLocale()
  return (
    <Doorway title={t('CRASH')} intro={t('CRASH_INTRO')}>
      <Button variant="contained" onClick={() => location.reload()}>{t('RELOAD')}</Button>
    </Doorway>
  )
}

export default Crash
