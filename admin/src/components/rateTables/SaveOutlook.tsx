import { formatDay } from '@credit/rules'
import type { Day, RateTable } from '@credit/types'
import Alert from '@mui/material/Alert'
import AlertTitle from '@mui/material/AlertTitle'
import { useLocale } from '@/context/LocaleProvider'
import { useRateTables } from '@/hooks/useCatalogue'
import { outlookOf } from '@/models/rateTableOutlook'
import { describeTable } from '@/models/rateTableText'
import CoverageAlert from './CoverageAlert'

interface SaveOutlookProps {
  /** With the version that saving would give it. */
  draft: RateTable
  today: Day
}

/** Says, before a table is saved, what that does beyond the figures that were typed. */
const SaveOutlook = ({ draft, today }: SaveOutlookProps) => {
  const locale = useLocale()
  const { t } = locale
  const { data: saved = [] } = useRateTables({ financierId: draft.financierId, period: 'open' })
  const { table, ended, reopened, problems } = outlookOf(draft, saved, today)

  return (
    <>
      {([['TABLE_WILL_END', ended], ['TABLE_WILL_REOPEN', reopened]] as const).map(([title, others]) => others.length > 0 && (
        <Alert key={title} severity="info" role="status">
          <AlertTitle>{t(title, { count: others.length })}</AlertTitle>
          {others.map((other) => <div key={other.id}>{describeTable(other, locale)}</div>)}
        </Alert>
      ))}
      {table.validTo && table.validTo !== draft.validTo && <Alert severity="info" role="status">{t('TABLE_CUT_SHORT', { day: formatDay(table.validTo) })}</Alert>}
      <CoverageAlert problems={problems} />
    </>
  )
}

export default SaveOutlook
