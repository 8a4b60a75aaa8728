import { formatInstant } from '@credit/rules'
import { AUDIT_ACTIONS, type AuditEntry, type AuditSearch } from '@credit/types/back-office'
import DayFilter from '@/components/grid/DayFilter'
import type { Column } from '@/components/grid/Grid'
import PagedGrid from '@/components/grid/PagedGrid'
import SelectFilter from '@/components/grid/SelectFilter'
import TextFilter from '@/components/grid/TextFilter'
import TwoLines from '@/components/grid/TwoLines'
import Page from '@/components/layout/Page'
import Columns from '@/components/ui/Columns'
import { useLocale } from '@/context/LocaleProvider'
import useFilters from '@/hooks/useFilters'
import { optionsOf } from '@/models/options'
import { api } from '@/services/api'

const Audit = () => {
  const { t } = useLocale()
  const { filters, bind } = useFilters<AuditSearch>({})

  const columns: Column<AuditEntry>[] = [
    { title: t('AUDIT_WHEN'), width: 150, cell: ({ at }) => formatInstant(at) },
    { title: t('AUDIT_WHO'), width: 220, cell: ({ actor }) => actor ? <TwoLines first={actor.email} second={t(`ROLE.${actor.role}`)} /> : '—' },
    {
      title: t('AUDIT_WHAT'),
      width: 240,
      cell: ({ action, count }) => <TwoLines first={t(`AUDIT_ACTION.${action}`)} second={count !== null && t('RECORDS', { count })} />,
    },
    { title: t('AUDIT_SUBJECT'), width: 260, cell: ({ subject }) => subject },
    { title: t('AUDIT_ADDRESS'), width: 120, cell: ({ address }) => address },
  ]

  return (
    <Page title={t('AUDIT')} intro={t('AUDIT_INTRO')}>
      <Columns>
        <TextFilter label={t('AUDIT_ACTOR')} {...bind('actorEmail')} />
        <SelectFilter label={t('AUDIT_WHAT')} options={optionsOf(AUDIT_ACTIONS, (action) => t(`AUDIT_ACTION.${action}`))} {...bind('action')} />
        <DayFilter label={t('FROM')} {...bind('from')} />
        <DayFilter label={t('TO')} {...bind('to')} />
      </Columns>
      <PagedGrid name="audit" label={t('AUDIT')} columns={columns} search={filters} load={api.searchAudit} emptyText={t('NO_MATCHES')} />
    </Page>
  )
}

export default Audit
