import type { Account, AccountGrant, AccountRole } from '@credit/types/back-office'
import { useState } from 'react'
import AccountActions from '@/components/accounts/AccountActions'
import AccountDialog from '@/components/accounts/AccountDialog'
import GrantDialog from '@/components/accounts/GrantDialog'
import type { Column } from '@/components/grid/Grid'
import PagedGrid from '@/components/grid/PagedGrid'
import SelectFilter from '@/components/grid/SelectFilter'
import TextFilter from '@/components/grid/TextFilter'
import TwoLines from '@/components/grid/TwoLines'
import Page from '@/components/layout/Page'
import AddButton from '@/components/ui/AddButton'
import Columns from '@/components/ui/Columns'
import Tag from '@/components/ui/Tag'
import { useLocale } from '@/context/LocaleProvider'
import { useCompanies } from '@/hooks/useCatalogue'
import useFilters from '@/hooks/useFilters'
import { namedOptions, namesOf, optionsOf } from '@/models/options'
import { api } from '@/services/api'

const STATES = ['active', 'inactive'] as const
const STATE_TONES = { active: 'success', inactive: 'neutral', temporary: 'warning' } as const

const stateOf = ({ active, mustChangePassword }: Account) => {
  if (!active) {
    return 'inactive'
  }
  return mustChangePassword ? 'temporary' : 'active'
}

interface AccountsProps {
  accountRole: AccountRole
}

const Accounts = ({ accountRole: role }: AccountsProps) => {
  const { t } = useLocale()
  const { data: companies } = useCompanies()
  const { filters: { state, ...search }, bind, isFiltered } = useFilters<{ text?: string, companyId?: string, state?: typeof STATES[number] }>({})
  const [editing, setEditing] = useState<{ account?: Account }>()
  const [grant, setGrant] = useState<AccountGrant>()
  const isSellers = role === 'salesperson'

  const companiesColumn: Column<Account> = { title: t('COMPANIES'), width: 260, cell: ({ companyIds }) => namesOf(companyIds, companies) || '—' }
  const columns: Column<Account>[] = [
    { title: t('NAME'), width: 260, cell: ({ name, email }) => <TwoLines first={name} second={email} /> },
    ...isSellers ? [companiesColumn] : [],
    { title: t('STATE'), width: 220, cell: (account) => <Tag label={t(`ACCOUNT_STATE.${stateOf(account)}`)} tone={STATE_TONES[stateOf(account)]} /> },
    {
      title: t('ACTIONS'),
      width: 80,
      align: 'right',
      cell: (account) => <AccountActions account={account} onEdit={() => setEditing({ account })} onGrant={setGrant} />,
    },
  ]

  return (
    <Page title={t(`ACCOUNTS.${role}`)} intro={t(`ACCOUNTS_INTRO.${role}`)} actions={<AddButton label={t(`ACCOUNT_NEW.${role}`)} onClick={() => setEditing({})} />}>
      <Columns>
        <TextFilter label={t('ACCOUNT_SEARCH')} {...bind('text')} />
        {isSellers && <SelectFilter label={t('COMPANY')} options={namedOptions(companies)} {...bind('companyId')} />}
        <SelectFilter label={t('STATE')} options={optionsOf(STATES, (value) => t(`ACCOUNT_STATE.${value}`))} {...bind('state')} />
      </Columns>
      <PagedGrid
        name={role}
        label={t(`ACCOUNTS.${role}`)}
        columns={columns}
        search={{ ...search, active: state && state === 'active' }}
        load={(request) => api.searchAccounts(role, request)}
        emptyText={t(isFiltered ? 'NO_MATCHES' : 'ACCOUNTS_EMPTY')}
      />
      {editing && <AccountDialog accountRole={role} {...editing} onGrant={setGrant} onClose={() => setEditing(undefined)} />}
      {grant && <GrantDialog grant={grant} onClose={() => setGrant(undefined)} />}
    </Page>
  )
}

export default Accounts
