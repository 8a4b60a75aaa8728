import type { RateTableQuery } from '@credit/types/back-office'
import Button from '@mui/material/Button'
import { useLocale } from '@/context/LocaleProvider'
import useAction from '@/hooks/useAction'
import { api } from '@/services/api'
import { saveFile } from '@/services/saveFile'

const FORMATS = ['xlsx', 'csv'] as const

const ExportButtons = (query: RateTableQuery) => {
  const { t, language } = useLocale()
  const { run, isRunning } = useAction()

  return FORMATS.map((format) => (
    <Button key={format} disabled={isRunning} onClick={() => run(() => api.exportRateSheet({ ...query, format, language }).then(saveFile))}>
      {t('EXPORT_AS', { format: format.toUpperCase() })}
    </Button>
  ))
}

export default ExportButtons
