import { ADD_ON_PRICINGS } from '@credit/types'
import { ADD_ON_VALUE_SCHEMAS, nameSchema, type ManagedAddOn } from '@credit/types/back-office'
import { z } from 'zod'
import Field from '@/components/form/Field'
import FormDialog from '@/components/form/FormDialog'
import { useLocale } from '@/context/LocaleProvider'
import useEditor from '@/hooks/useEditor'
import { optionsOf } from '@/models/options'
import { typedMoney, typedPercent } from '@/models/typed'
import { api } from '@/services/api'

const schema = z.discriminatedUnion('pricing', [
  z.object({ name: nameSchema, pricing: z.literal('monthlyFixed'), value: typedMoney.pipe(ADD_ON_VALUE_SCHEMAS.monthlyFixed) }),
  z.object({ name: nameSchema, pricing: z.literal('percentOfFinanced'), value: typedPercent.pipe(ADD_ON_VALUE_SCHEMAS.percentOfFinanced) }),
])

interface AddOnDialogProps {
  financierId: string
  /** Left out for a new one. */
  addOn?: ManagedAddOn
  onClose: () => void
}

const AddOnDialog = ({ financierId, addOn, onClose }: AddOnDialogProps) => {
  const { t, amount, barePercent } = useLocale()
  const { control, watch, submission } = useEditor({
    schema,
    defaultValues: addOn
      ? { name: addOn.name, pricing: addOn.pricing, value: (addOn.pricing === 'monthlyFixed' ? amount : barePercent)(addOn.value) }
      : { name: '', pricing: 'monthlyFixed', value: '' },
    save: (terms) => addOn ? api.updateAddOn(addOn.id, { ...terms, revision: addOn.revision }) : api.createAddOn(financierId, terms),
    savedText: 'SAVED',
    onSaved: onClose,
  })

  return (
    <FormDialog title={t(addOn ? 'ADD_ON_EDIT' : 'ADD_ON_NEW')} width="xs" submission={submission} onClose={onClose}>
      <Field control={control} name="name" label={t('NAME')} autoFocus />
      <Field control={control} name="pricing" label={t('ADD_ON_PRICING_LABEL')} options={optionsOf(ADD_ON_PRICINGS, (value) => t(`ADD_ON_PRICING.${value}`))} />
      <Field control={control} name="value" label={t('ADD_ON_VALUE')} unit={watch('pricing') === 'monthlyFixed' ? '€' : '%'} hint={t('ADD_ON_VALUE_HINT')} />
    </FormDialog>
  )
}

export default AddOnDialog
