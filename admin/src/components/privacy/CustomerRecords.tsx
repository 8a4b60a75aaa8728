import { formatInstant } from '@credit/rules'
import { MAX_CUSTOMER_RECORDS, type CustomerMatches, type CustomerRecord } from '@credit/types/back-office'
import Alert from '@mui/material/Alert'
import Button from '@mui/material/Button'
import Stack from '@mui/material/Stack'
import type { GridRowSelectionModel } from '@mui/x-data-grid'
import { useState } from 'react'
import StatusTag from '@/components/desk/StatusTag'
import Grid, { type Column } from '@/components/grid/Grid'
import TwoLines from '@/components/grid/TwoLines'
import Empty from '@/components/ui/Empty'
import Note from '@/components/ui/Note'
import { useConfirm } from '@/context/ConfirmProvider'
import { useLocale } from '@/context/LocaleProvider'
import useAction from '@/hooks/useAction'
import { api } from '@/services/api'
import { saveFile } from '@/services/saveFile'

const noneTicked = (): GridRowSelectionModel => ({ type: 'include', ids: new Set() })

interface CustomerRecordsProps {
  matches: CustomerMatches
  onChange: (matches: CustomerMatches) => void
}

/**
 * What a search found. Nothing starts ticked, since a name can match more than one person. Mere mentions have a grid of their
 * own, so that ticking all of a customer's records takes no one else's.
 */
const CustomerRecords = ({ matches, onChange }: CustomerRecordsProps) => {
  const { t } = useLocale()
  const confirm = useConfirm()
  const { run, isRunning } = useAction()
  const [ticked, setTicked] = useState(noneTicked)
  const [tickedMentions, setTickedMentions] = useState(noneTicked)

  if (matches.records.length === 0 && !matches.truncated) {
    return <Empty text={t('CUSTOMER_NOT_FOUND')} />
  }

  const named = matches.records.filter((record) => !record.onlyMentioned)
  const mentioned = matches.records.filter((record) => record.onlyMentioned)
  const chosen = matches.records.filter(({ id, onlyMentioned }) => (onlyMentioned ? tickedMentions : ticked).ids.has(id))
  const selection = { records: chosen.map(({ type, id }) => ({ type, id })) }
  const isIdle = chosen.length > 0 && !isRunning

  const erase = async () => {
    const message = t('CUSTOMER_ERASE_MESSAGE', {
      records: t('RECORDS', { count: chosen.length }),
      documents: t('FILES', { count: chosen.reduce((sum, record) => sum + record.documentCount, 0) }),
      names: [...new Set(chosen.flatMap((record) => record.customerName || []))].join(', ') || '—',
    })
    if (await confirm({ title: t('CUSTOMER_ERASE_TITLE'), message, confirmLabel: t('CUSTOMER_ERASE') })) {
      run(async () => {
        await api.eraseCustomer(selection)
        onChange({ ...matches, records: matches.records.filter((record) => !chosen.includes(record)) })
        return t('CUSTOMER_ERASED')
      })
    }
  }

  const columns: Column<CustomerRecord>[] = [
    { title: t('CUSTOMER'), width: 180, cell: (record) => <TwoLines first={record.customerName || '—'} second={record.taxId} /> },
    { title: t('RECORD'), width: 190, cell: (record) => <TwoLines first={t(`RECORD_TYPE.${record.type}`)} second={record.vehicleDescription} /> },
    ...matches.records.some((record) => record.matchingNotes) ? [{ title: t('CUSTOMER_NOTES'), width: 240, cell: (record: CustomerRecord) => record.matchingNotes }] : [],
    { title: t('STATE'), width: 145, cell: ({ status }) => status && <StatusTag status={status} /> },
    { title: t('DOCUMENTS'), width: 110, align: 'right', cell: (record) => record.documentCount },
    { title: t('SELLER'), width: 170, cell: (record) => <TwoLines first={record.sellerName} second={record.companyName} /> },
    { title: t('CREATED_AT'), width: 150, cell: (record) => formatInstant(record.createdAt) },
  ]

  const gridOf = (label: string, rows: CustomerRecord[], model: GridRowSelectionModel, onTick: (model: GridRowSelectionModel) => void) => (
    <Grid
      label={label}
      columns={columns}
      rows={rows}
      emptyText={t('CUSTOMER_SEARCH_AGAIN')}
      checkboxSelection
      disableRowSelectionExcludeModel
      rowSelectionModel={model}
      onRowSelectionModelChange={onTick}
    />
  )

  return (
    <>
      {matches.truncated && <Alert severity="warning">{t('CUSTOMER_TRUNCATED', { limit: MAX_CUSTOMER_RECORDS })}</Alert>}
      <Note>{t('CUSTOMER_CHOOSE')}</Note>
      {(named.length > 0 || mentioned.length === 0) && gridOf(t('CUSTOMERS'), named, ticked, setTicked)}
      {mentioned.length > 0 && (
        <>
          <Alert severity="info">{t('CUSTOMER_MENTIONS_NOTE')}</Alert>
          {gridOf(t('CUSTOMER_MENTIONS'), mentioned, tickedMentions, setTickedMentions)}
        </>
      )}
      <Stack direction="row" sx={styles.buttons}>
        <Button variant="outlined" disabled={!isIdle} onClick={() => run(() => api.exportCustomer(selection).then(saveFile))}>{t('CUSTOMER_EXPORT')}</Button>
        <Button variant="contained" color="error" disabled={!isIdle} onClick={erase}>{t('CUSTOMER_ERASE')}</Button>
      </Stack>
    </>
  )
}

const styles = { buttons: { justifyContent: 'flex-end', flexWrap: 'wrap', gap: 1 } }

export default CustomerRecords
