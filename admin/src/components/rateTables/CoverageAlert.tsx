import type { CoverageProblem } from '@credit/engine'
import Alert from '@mui/material/Alert'
import AlertTitle from '@mui/material/AlertTitle'
import Box from '@mui/material/Box'
import { useLocale } from '@/context/LocaleProvider'
import { useFinancierName } from '@/hooks/useCatalogue'
import { describeTable } from '@/models/rateTableText'

const MAX_LISTED = 5

interface CoverageAlertProps {
  problems: CoverageProblem[]
}

/** Shows nothing without an overlap or a gap. */
const CoverageAlert = ({ problems }: CoverageAlertProps) => {
  const locale = useLocale()
  const { t } = locale
  const financierName = useFinancierName()

  return problems.length > 0 && (
    <Alert severity="warning" role="status">
      <AlertTitle>{t('COVERAGE_TITLE', { count: problems.length })}</AlertTitle>
      <Box component="ul" sx={styles.list}>
        {problems.slice(0, MAX_LISTED).map(({ kind, tables }, index) => (
          <li key={index}>
            <strong>{financierName(tables[0].financierId)}: {t(`COVERAGE.${kind}`)}</strong>
            {tables.map((table) => <div key={table.id}>{describeTable(table, locale)}</div>)}
          </li>
        ))}
        {problems.length > MAX_LISTED && <li>{t('COVERAGE_MORE', { more: problems.length - MAX_LISTED })}</li>}
      </Box>
    </Alert>
  )
}

const styles = { list: { m: 0, pl: 2, display: 'grid', gap: 1 } }

export default CoverageAlert
