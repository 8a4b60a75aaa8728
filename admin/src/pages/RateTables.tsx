import { findCoverageProblems } from '@credit/engine'
import { lisbonDay } from '@credit/rules'
import { PRODUCT_TYPES, type ProductType } from '@credit/types'
import Button from '@mui/material/Button'
import FormControlLabel from '@mui/material/FormControlLabel'
import Switch from '@mui/material/Switch'
import { useMemo, useState } from 'react'
import SelectFilter from '@/components/grid/SelectFilter'
import Page from '@/components/layout/Page'
import ExportButtons from '@/components/rateSheets/ExportButtons'
import ImportDialog from '@/components/rateSheets/ImportDialog'
import CoverageAlert from '@/components/rateTables/CoverageAlert'
import EndDialog from '@/components/rateTables/EndDialog'
import RateTableDialog from '@/components/rateTables/RateTableDialog'
import RateTableGrid, { type TableTask } from '@/components/rateTables/RateTableGrid'
import VersionsDialog from '@/components/rateTables/VersionsDialog'
import AddButton from '@/components/ui/AddButton'
import Columns from '@/components/ui/Columns'
import Loaded from '@/components/ui/Loaded'
import { useLocale } from '@/context/LocaleProvider'
import { useFinanciers, useRateTables } from '@/hooks/useCatalogue'
import useFilters from '@/hooks/useFilters'
import { namedOptions, optionsOf } from '@/models/options'

const RateTables = () => {
  const { t } = useLocale()
  const { data: financiers } = useFinanciers()
  const { filters, bind, isFiltered } = useFilters<{ financierId?: string, productType?: ProductType }>({})
  const { financierId } = filters
  const [period, setPeriod] = useState<'open' | 'all'>('open')
  const [task, setTask] = useState<TableTask | { kind: 'new' | 'import' }>()
  const query = useRateTables(filters)
  const today = lisbonDay(new Date())
  const close = () => setTask(undefined)

  const problems = useMemo(() => findCoverageProblems(query.data ?? [], today), [query.data, today])
  const hasNoFinancier = financiers?.length === 0

  return (
    <Page
      title={t('RATE_TABLES')}
      intro={t('RATE_TABLES_INTRO')}
      actions={(
        <>
          <ExportButtons {...filters} period={period} />
          <Button variant="outlined" disabled={hasNoFinancier} onClick={() => setTask({ kind: 'import' })}>{t('IMPORT_TITLE')}</Button>
          <AddButton label={t('TABLE_NEW')} disabled={hasNoFinancier} onClick={() => setTask({ kind: 'new' })} />
        </>
      )}
    >
      <Columns least={220}>
        <SelectFilter label={t('FINANCIER')} options={namedOptions(financiers)} {...bind('financierId')} />
        <SelectFilter label={t('PRODUCT_LABEL')} options={optionsOf(PRODUCT_TYPES, (type) => t(`PRODUCT.${type}`))} {...bind('productType')} />
        <FormControlLabel label={t('TABLES_SHOW_ENDED')} control={<Switch checked={period === 'all'} onChange={(_event, all) => setPeriod(all ? 'all' : 'open')} />} />
      </Columns>
      <CoverageAlert problems={problems} />
      <Loaded query={query}>
        {(openTables) => (
          <RateTableGrid
            tables={period === 'all' ? filters : openTables}
            today={today}
            emptyText={hasNoFinancier ? t('FINANCIERS_EMPTY') : t(isFiltered ? 'NO_MATCHES' : 'TABLES_EMPTY')}
            onTask={setTask}
          />
        )}
      </Loaded>
      {task?.kind === 'new' && <RateTableDialog financierId={financierId} onClose={close} />}
      {task?.kind === 'copy' && <RateTableDialog model={task.table} onClose={close} />}
      {task?.kind === 'edit' && <RateTableDialog table={task.table} onClose={close} />}
      {task?.kind === 'end' && <EndDialog table={task.table} today={today} onClose={close} />}
      {task?.kind === 'versions' && <VersionsDialog table={task.table} onClose={close} />}
      {task?.kind === 'import' && <ImportDialog financierId={financierId} onClose={close} />}
    </Page>
  )
}

export default RateTables
