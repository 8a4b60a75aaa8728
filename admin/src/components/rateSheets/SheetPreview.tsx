import { SHEET_OUTCOMES, type SheetEntry, type SheetProblem, type SheetReport } from '@credit/types/back-office'
import Alert from '@mui/material/Alert'
import Stack from '@mui/material/Stack'
import Grid, { type Column } from '@/components/grid/Grid'
import TwoLines from '@/components/grid/TwoLines'
import Tag from '@/components/ui/Tag'
import { useLocale } from '@/context/LocaleProvider'
import { useFinancierName } from '@/hooks/useCatalogue'
import { describeChanges, describeTable, termText, type TermField } from '@/models/rateTableText'

const OUTCOME_TONES = { added: 'success', changed: 'info', ended: 'warning', unchanged: 'neutral' } as const
const PRICE_FIELDS: TermField[] = ['tanPercent', 'openingFee', 'monthlyFee', 'stampDutyPercent']

const withIds = <Row extends object>(rows: Row[]) => rows.map((row, id) => ({ ...row, id }))

interface SheetPreviewProps {
  report: SheetReport
}

const SheetPreview = ({ report: { entries, problems, problemCount, ignored } }: SheetPreviewProps) => {
  const locale = useLocale()
  const { t } = locale
  const financierName = useFinancierName()

  const problemColumns: Column<SheetProblem>[] = [
    { title: t('SHEET_ROW'), width: 90, cell: ({ row, sheet }) => <TwoLines first={row} second={sheet} /> },
    { title: t('SHEET_COLUMN'), width: 160, cell: ({ column }) => column },
    { title: t('SHEET_VALUE'), width: 140, cell: ({ value }) => value },
    { title: t('SHEET_CAUSE'), width: 480, cell: ({ message }) => message },
  ]

  const detailsOf = ({ outcome, previous, terms }: SheetEntry) => outcome === 'changed' || outcome === 'ended'
    ? describeChanges(previous, terms, locale)
    : [PRICE_FIELDS.map((field) => `${t(`TABLE_FIELD.${field}`)} ${termText(field, terms[field], locale)}`).join(' · ')]

  const entryColumns: Column<SheetEntry>[] = [
    { title: t('SHEET_ROW'), width: 64, cell: ({ row }) => row },
    { title: t('SHEET_OUTCOME_LABEL'), width: 140, cell: ({ outcome }) => <Tag label={t(`SHEET_OUTCOME.${outcome}`)} tone={OUTCOME_TONES[outcome]} /> },
    { title: t('SHEET_TABLE'), width: 380, cell: ({ terms }) => <TwoLines first={financierName(terms.financierId)} second={describeTable(terms, locale)} /> },
    { title: t('SHEET_DETAILS'), width: 320, cell: (entry) => <div>{detailsOf(entry).map((line) => <div key={line}>{line}</div>)}</div> },
  ]

  const groups = SHEET_OUTCOMES.map((outcome) => ({ outcome, rows: entries.filter((entry) => entry.outcome === outcome) }))

  return (
    <>
      {ignored.length > 0 && <Alert severity="info">{t('SHEET_IGNORED', { names: ignored.join(', ') })}</Alert>}
      {problemCount > 0 ? (
        <>
          <Alert severity="error">
            {t('SHEET_PROBLEMS', { count: problemCount })} {problemCount > problems.length && t('SHEET_PROBLEMS_LISTED', { listed: problems.length })}
          </Alert>
          <Grid label={t('SHEET_CAUSE')} columns={problemColumns} rows={withIds(problems)} emptyText="" />
        </>
      ) : (
        <>
          <Stack direction="row" role="status" sx={styles.counts}>
            {groups.map(({ outcome, rows }) => <Tag key={outcome} label={`${t(`SHEET_OUTCOME.${outcome}`)}: ${rows.length}`} tone={OUTCOME_TONES[outcome]} />)}
          </Stack>
          {entries.every(({ outcome }) => outcome === 'unchanged') && <Alert severity="info">{t('SHEET_NOTHING_NEW')}</Alert>}
          <Grid label={t('RATE_TABLES')} columns={entryColumns} rows={withIds(groups.flatMap(({ rows }) => rows))} emptyText={t('SHEET_NOTHING_NEW')} />
        </>
      )}
    </>
  )
}

const styles = { counts: { flexWrap: 'wrap', gap: 1 } }

export default SheetPreview
