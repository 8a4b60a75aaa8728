import { lisbonDay } from '@credit/rules'
import { PRODUCT_TYPES, rateTableSchema, type RateTable } from '@credit/types'
import Box from '@mui/material/Box'
import Stack from '@mui/material/Stack'
import Typography from '@mui/material/Typography'
import Field from '@/components/form/Field'
import FormDialog from '@/components/form/FormDialog'
import Columns from '@/components/ui/Columns'
import Note from '@/components/ui/Note'
import { useLocale } from '@/context/LocaleProvider'
import { useFinanciers } from '@/hooks/useCatalogue'
import useEditor from '@/hooks/useEditor'
import { namedOptions, optionsOf } from '@/models/options'
import { blankRateTable, rateTableFormSchema, typeRateTable } from '@/models/rateTableForm'
import { TERM_KINDS, type TermField } from '@/models/rateTableText'
import { api } from '@/services/api'
import SampleOffer from './SampleOffer'
import SaveOutlook from './SaveOutlook'

interface RateTableDialogProps {
  /** The table to write a new version of. */
  table?: RateTable
  /** Without `table`, what a new one starts from. */
  model?: RateTable
  financierId?: string
  onClose: () => void
}

const RateTableDialog = ({ table, model, financierId, onClose }: RateTableDialogProps) => {
  const locale = useLocale()
  const { t } = locale
  const { data: financiers } = useFinanciers()
  const today = lisbonDay(new Date())
  const fresh = model ? { ...typeRateTable(model, locale), validFrom: '', validTo: '' } : blankRateTable(today, financierId)

  const { control, watch, submission } = useEditor({
    schema: rateTableFormSchema,
    defaultValues: table ? typeRateTable(table, locale) : fresh,
    save: (terms) => table ? api.updateRateTable(table.id, { ...terms, version: table.version }) : api.createRateTable(terms),
    savedText: 'SAVED',
    onSaved: onClose,
  })

  const terms = rateTableFormSchema.safeParse(watch()).data
  const draft = terms && { ...terms, id: table?.id ?? 'new', version: (table?.version ?? 0) + 1 }

  const units = { months: t('MONTHS_UNIT'), money: '€', percent: '%' }
  const numberField = (name: Exclude<TermField, 'productType' | 'customerType' | 'validFrom' | 'validTo'>, hint?: string) =>
    <Field control={control} name={name} label={t(`TABLE_FIELD.${name}`)} unit={units[TERM_KINDS[name]]} hint={hint} />

  return (
    <FormDialog title={table ? t('TABLE_EDIT', { version: table.version + 1 }) : t('TABLE_NEW')} width="lg" submission={submission} onClose={onClose}>
      <Note>{t(table ? 'TABLE_EDIT_INTRO' : 'TABLE_NEW_INTRO')}</Note>
      <Box sx={styles.layout}>
        <Stack spacing={2}>
          <Columns least={220}>
            <Field control={control} name="financierId" label={t('FINANCIER')} options={namedOptions(financiers)} disabled={Boolean(table)} />
            <Field control={control} name="productType" label={t('PRODUCT_LABEL')} options={optionsOf(PRODUCT_TYPES, (type) => t(`PRODUCT.${type}`))} />
            <Field control={control} name="customerType" label={t('CUSTOMER_TYPE_LABEL')} options={optionsOf(rateTableSchema.shape.customerType.options, (type) => t(`CUSTOMER_TYPE.${type}`))} />
          </Columns>
          <Typography variant="h3">{t('TABLE_LIMITS')}</Typography>
          <Columns least={220}>
            {numberField('minTermMonths')}
            {numberField('maxTermMonths')}
            {numberField('maxBalloonPercent', t('OF_PRICE'))}
            {numberField('minAmount')}
            {numberField('maxAmount')}
            {numberField('maxFinancedPercent', t('OF_PRICE'))}
            <Field control={control} name="validFrom" label={t('TABLE_FIELD.validFrom')} placeholder={t('DAY_PLACEHOLDER')} />
            <Field control={control} name="validTo" label={t('TABLE_FIELD.validTo')} placeholder={t('DAY_PLACEHOLDER')} hint={t('TABLE_VALID_TO_HINT')} />
          </Columns>
          <Typography variant="h3">{t('TABLE_PRICING')}</Typography>
          <Columns least={220}>
            {numberField('tanPercent')}
            {numberField('openingFee')}
            {numberField('monthlyFee')}
            {numberField('stampDutyPercent', t('TABLE_STAMP_DUTY_HINT'))}
            {numberField('interestDutyPercent', t('TABLE_INTEREST_DUTY_HINT'))}
            {numberField('commissionPercent', t('TABLE_COMMISSION_HINT'))}
          </Columns>
        </Stack>
        <Stack spacing={2}>
          {draft && <SaveOutlook draft={draft} today={today} />}
          <SampleOffer table={draft} />
        </Stack>
      </Box>
    </FormDialog>
  )
}

const styles = { layout: { display: 'grid', gap: 3, gridTemplateColumns: { md: '1fr 360px' } } }

export default RateTableDialog
