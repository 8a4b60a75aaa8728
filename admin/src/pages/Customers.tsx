import { customerSearchSchema, type CustomerMatches } from '@credit/types/back-office'
import Box from '@mui/material/Box'
import Button from '@mui/material/Button'
import { useState } from 'react'
import Field from '@/components/form/Field'
import Page from '@/components/layout/Page'
import CustomerRecords from '@/components/privacy/CustomerRecords'
import Failure from '@/components/ui/Failure'
import { useLocale } from '@/context/LocaleProvider'
import useEditor from '@/hooks/useEditor'
import { api } from '@/services/api'

const Customers = () => {
  const { t } = useLocale()
  const [matches, setMatches] = useState<CustomerMatches>()

  const { control, submission } = useEditor({
    schema: customerSearchSchema,
    defaultValues: { text: '' },
    save: (search) => {
      // What was ticked for one customer must not stay ticked under another's name.
      setMatches(undefined)
      return api.searchCustomer(search)
    },
    onSaved: setMatches,
  })

  return (
    <Page title={t('CUSTOMERS')} intro={t('CUSTOMERS_INTRO')}>
      <Box component="form" role="search" noValidate onSubmit={submission.submit} sx={styles.search}>
        <Field control={control} name="text" label={t('CUSTOMER_SEARCH')} autoFocus />
        <Button type="submit" variant="contained" loading={submission.isSaving} sx={styles.button}>{t('SEARCH')}</Button>
      </Box>
      <Failure error={submission.error} />
      {matches && <CustomerRecords matches={matches} onChange={setMatches} />}
    </Page>
  )
}

const styles = {
  search: { display: 'flex', alignItems: 'flex-start', gap: 1, maxWidth: 560 },
  button: { height: 54, flexShrink: 0 },
}

export default Customers
