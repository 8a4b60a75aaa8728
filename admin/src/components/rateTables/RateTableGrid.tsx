import type { Day, RateTable } from '@credit/types'
import type { RateTableSearch } from '@credit/types/back-office'
import Grid, { type Column } from '@/components/grid/Grid'
import PagedGrid from '@/components/grid/PagedGrid'
import TwoLines from '@/components/grid/TwoLines'
import ActionMenu from '@/components/ui/ActionMenu'
import Tag from '@/components/ui/Tag'
import { useLocale } from '@/context/LocaleProvider'
import { useFinancierName } from '@/hooks/useCatalogue'
import { describeAmounts, describeDays, describeKind, describeTable, describeTerms, tableStateOn } from '@/models/rateTableText'
import { api } from '@/services/api'

export interface TableTask {
  kind: 'edit' | 'copy' | 'versions' | 'end'
  table: RateTable
}

const STATE_TONES = { inForce: 'success', upcoming: 'info', ended: 'neutral' } as const

interface RateTableGridProps {
  /** Those in force or to come, or else the filter of a list that has the ended ones too, which the server pages. */
  tables: RateTable[] | RateTableSearch
  today: Day
  emptyText: string
  onTask: (task: TableTask) => void
}

const RateTableGrid = ({ tables, today, emptyText, onTask }: RateTableGridProps) => {
  const locale = useLocale()
  const { t, percent, shortMoney } = locale
  const financierName = useFinancierName()

  const byFinancier = (a: RateTable, b: RateTable) => financierName(a.financierId).localeCompare(financierName(b.financierId))
    || a.productType.localeCompare(b.productType)
    || a.customerType.localeCompare(b.customerType)
    || b.validFrom.localeCompare(a.validFrom)
    || a.minTermMonths - b.minTermMonths
    || a.minAmount - b.minAmount

  const actionsFor = (table: RateTable) => {
    const action = (kind: TableTask['kind']) => ({ label: t(`TABLE_TASK.${kind}`), onClick: () => onTask({ kind, table }) })
    return (
      <ActionMenu
        label={t('ACTIONS_FOR', { name: `${financierName(table.financierId)} · ${describeTable(table, locale)}` })}
        actions={[action('edit'), action('copy'), action('versions'), tableStateOn(table, today) !== 'ended' && action('end')]}
      />
    )
  }

  const columns: Column<RateTable>[] = [
    { title: t('FINANCIER'), width: 240, cell: (table) => <TwoLines first={financierName(table.financierId)} second={describeKind(table, locale)} /> },
    { title: t('TABLE_BANDS'), width: 180, cell: (table) => <TwoLines first={describeTerms(table, locale)} second={describeAmounts(table, locale)} /> },
    { title: 'TAN', width: 80, align: 'right', cell: (table) => <strong>{percent(table.tanPercent, 2)}</strong> },
    {
      title: t('TABLE_FEES'),
      width: 130,
      align: 'right',
      cell: (table) => <TwoLines first={shortMoney(table.openingFee)} second={t('ADD_ON_PRICE.monthlyFixed', { price: shortMoney(table.monthlyFee) })} />,
    },
    { title: t('TABLE_VALIDITY'), width: 190, cell: (table) => <TwoLines first={describeDays(table, locale)} second={t('VERSION', { version: table.version })} /> },
    { title: t('STATE'), width: 110, cell: (table) => <Tag label={t(`TABLE_STATE.${tableStateOn(table, today)}`)} tone={STATE_TONES[tableStateOn(table, today)]} /> },
    { title: t('ACTIONS'), width: 76, align: 'right', cell: actionsFor },
  ]

  const grid = { label: t('RATE_TABLES'), columns, emptyText }
  return Array.isArray(tables)
    ? <Grid {...grid} rows={tables.toSorted(byFinancier)} />
    : <PagedGrid {...grid} name="rateTablePages" search={tables} load={api.searchRateTables} />
}

export default RateTableGrid
