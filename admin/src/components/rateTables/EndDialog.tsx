import { addDays, formatDay } from '@credit/rules'
import type { Day, RateTable } from '@credit/types'
import Typography from '@mui/material/Typography'
import { z } from 'zod'
import Field from '@/components/form/Field'
import FormDialog from '@/components/form/FormDialog'
import Note from '@/components/ui/Note'
import { useLocale } from '@/context/LocaleProvider'
import { useFinancierName } from '@/hooks/useCatalogue'
import useEditor from '@/hooks/useEditor'
import { textIssue } from '@/models/issues'
import { describeTable } from '@/models/rateTableText'
import { typedDay } from '@/models/typed'
import { api } from '@/services/api'

interface EndDialogProps {
  table: RateTable
  today: Day
  onClose: () => void
}

const EndDialog = ({ table, today, onClose }: EndDialogProps) => {
  const locale = useLocale()
  const { t } = locale
  const financierName = useFinancierName()
  const eve = addDays(table.validFrom, -1)

  const { control, submission } = useEditor({
    schema: z.object({
      validTo: typedDay.superRefine((day, context) => {
        if (day < eve) {
          context.addIssue(textIssue('FIELD_AT_LEAST', [], { limit: formatDay(eve) }))
        }
      }),
    }),
    defaultValues: { validTo: formatDay(eve > today ? eve : today) },
    save: ({ validTo }) => api.endRateTable(table.id, { validTo, version: table.version }),
    savedText: 'SAVED',
    onSaved: onClose,
  })

  return (
    <FormDialog title={t('TABLE_END')} submitLabel={t('TABLE_END')} destructive submission={submission} onClose={onClose}>
      <Typography>{financierName(table.financierId)} · {describeTable(table, locale)}</Typography>
      <Field control={control} name="validTo" label={t('TABLE_LAST_DAY')} hint={t('TABLE_LAST_DAY_HINT', { eve: formatDay(eve) })} autoFocus />
      {table.validFrom >= today && <Note>{t('TABLE_WITHDRAWAL_REOPENS')}</Note>}
    </FormDialog>
  )
}

export default EndDialog
