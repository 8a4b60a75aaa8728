import { formatInstant } from '@credit/rules'
import { DESK_STATUSES, type DeskRow, type DeskSearch } from '@credit/types/back-office'
import Link from '@mui/material/Link'
import { Suspense } from 'react'
import { Outlet, Link as RouterLink } from 'react-router'
import StatusTag from '@/components/desk/StatusTag'
import DayFilter from '@/components/grid/DayFilter'
import type { Column } from '@/components/grid/Grid'
import PagedGrid from '@/components/grid/PagedGrid'
import SelectFilter from '@/components/grid/SelectFilter'
import TextFilter from '@/components/grid/TextFilter'
import TwoLines from '@/components/grid/TwoLines'
import Page from '@/components/layout/Page'
import Columns from '@/components/ui/Columns'
import { useLocale } from '@/context/LocaleProvider'
import { useCompanies, useFinanciers } from '@/hooks/useCatalogue'
import useFilters from '@/hooks/useFilters'
import { namedOptions, optionsOf } from '@/models/options'
import { api } from '@/services/api'

/** A proposal opens over this list, which keeps its filters and its page. */
const Desk = () => {
  const { t, money } = useLocale()
  const { data: companies } = useCompanies()
  const { data: financiers } = useFinanciers()
  const { filters, bind, isFiltered } = useFilters<DeskSearch>({})

  const columns: Column<DeskRow>[] = [
    {
      title: t('CUSTOMER'),
      width: 200,
      cell: (row) => <TwoLines first={<Link component={RouterLink} to={row.id} sx={styles.link}>{row.customerName}</Link>} second={row.vehicleDescription} />,
    },
    { title: t('STATE'), width: 145, cell: (row) => <StatusTag status={row.status} /> },
    { title: t('FINANCIER'), width: 170, cell: (row) => <TwoLines first={row.financierName} second={row.quoteOutOfDate && t('DESK_OUT_OF_DATE')} /> },
    {
      title: t('MONTHLY_PAYMENT'),
      width: 155,
      align: 'right',
      cell: (row) => <TwoLines first={money(row.monthlyPayment)} second={t('MONTHS', { count: row.termMonths })} />,
    },
    { title: t('SELLER'), width: 185, cell: (row) => <TwoLines first={row.sellerName} second={row.companyName} /> },
    { title: t('DESK_SUBMITTED_AT'), width: 150, cell: (row) => formatInstant(row.submittedAt) },
  ]

  return (
    <Page title={t('DESK')} intro={t('DESK_INTRO')}>
      <Columns least={164}>
        <TextFilter label={t('DESK_SEARCH')} {...bind('text')} />
        <SelectFilter label={t('STATE')} options={optionsOf(DESK_STATUSES, (status) => t(`STATUS.${status}`))} {...bind('status')} />
        <SelectFilter label={t('COMPANY')} options={namedOptions(companies)} {...bind('companyId')} />
        <SelectFilter label={t('FINANCIER')} options={namedOptions(financiers)} {...bind('financierId')} />
        <DayFilter label={t('FROM')} {...bind('from')} />
        <DayFilter label={t('TO')} {...bind('to')} />
      </Columns>
      <PagedGrid name="desk" label={t('DESK')} columns={columns} search={filters} load={api.searchProposals} emptyText={t(isFiltered ? 'NO_MATCHES' : 'DESK_EMPTY')} />
      <Suspense><Outlet /></Suspense>
    </Page>
  )
}

const styles = { link: { fontWeight: 600 } }

export default Desk
