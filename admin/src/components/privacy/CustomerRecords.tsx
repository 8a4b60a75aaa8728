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

interface CustomerRecordsProps {
  matches: CustomerMatches
  onChange: (matches: CustomerMatches) => void
}

/** What a search found. Nothing starts ticked, since a name can match more than one person. */
const CustomerRecords = ({ matches, onChange }: CustomerRecordsProps) => {
  const { t } = useLocale()
  const confirm = useConfirm()
  const { run, isRunning } = useAction()
  const [ticked, setTicked] = useState<GridRowSelectionModel>({ type: 'include', ids: new Set() })

  if (matches.records.length === 0 && !matches.truncated) {
    return <Empty text={t('CUSTOMER_NOT_FOUND')} />
  }

  const chosen = matches.records.filter(({ id }) => ticked.ids.has(id))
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

  return (
    <>
      {matches.truncated && <Alert severity="warning">{t('CUSTOMER_TRUNCATED', { limit: MAX_CUSTOMER_RECORDS })}</Alert>}
      <Note>{t('CUSTOMER_CHOOSE')}</Note>
      <Grid
        label={t('CUSTOMERS')}
        columns={columns}
        rows={matches.records}
        emptyText={t('CUSTOMER_SEARCH_AGAIN')}
        checkboxSelection
        disableRowSelectionExcludeModel
        rowSelectionModel={ticked}
        onRowSelectionModelChange={setTicked}
      />
      <Stack direction="row" sx={styles.buttons}>
        <Button variant="outlined" disabled={!isIdle} onClick={() => run(() => api.exportCustomer(selection).then(saveFile))}>{t('CUSTOMER_EXPORT')}</Button>
        <Button variant="contained" color="error" disabled={!isIdle} onClick={erase}>{t('CUSTOMER_ERASE')}</Button>
      </Stack>
    </>
  )
}

const styles = { buttons: { justifyContent: 'flex-end', flexWrap: 'wrap', gap: 1 } }

export default CustomerRecords
