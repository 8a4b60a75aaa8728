import { DEFAULT_BRAND } from '@credit/rules'
import { colorSchema } from '@credit/types'
import { newCompanySchema, type ManagedCompany } from '@credit/types/back-office'
import Box from '@mui/material/Box'
import { useIsMutating } from '@tanstack/react-query'
import { z } from 'zod'
import CheckListField from '@/components/form/CheckListField'
import Field from '@/components/form/Field'
import FormDialog from '@/components/form/FormDialog'
import Columns from '@/components/ui/Columns'
import { useLocale } from '@/context/LocaleProvider'
import { useFinanciers } from '@/hooks/useCatalogue'
import useEditor from '@/hooks/useEditor'
import { api } from '@/services/api'
import BrandPreview from './BrandPreview'
import LogoPicker, { LOGO_UPLOAD } from './LogoPicker'

/** Brand manuals print a colour in capitals, and often without its #. */
const typedColor = z.string().trim().toLowerCase().overwrite((text) => text.replace(/^#?/, '#')).pipe(colorSchema)

const schema = newCompanySchema.extend({ primaryColor: typedColor, secondaryColor: typedColor })

interface CompanyDialogProps {
  /** Left out for a new one. */
  company?: ManagedCompany
  onClose: () => void
}

const CompanyDialog = ({ company, onClose }: CompanyDialogProps) => {
  const { t } = useLocale()
  const financiers = useFinanciers()

  const { control, watch, setValue, submission } = useEditor({
    schema,
    defaultValues: company ?? { name: '', logoUrl: '', financierIds: [], ...DEFAULT_BRAND },
    save: (details) => company ? api.updateCompany(company.id, { ...details, revision: company.revision }) : api.createCompany(details),
    savedText: 'SAVED',
    onSaved: onClose,
  })

  // Saving before the chosen logo has come back would leave it out.
  const isSaving = useIsMutating(LOGO_UPLOAD) > 0 || submission.isSaving
  const typed = watch()
  const colorOf = (name: keyof typeof DEFAULT_BRAND) => typedColor.catch(DEFAULT_BRAND[name]).parse(typed[name])

  const colorField = (name: keyof typeof DEFAULT_BRAND) => (
    <Field
      control={control}
      name={name}
      label={t(`BRAND_COLOR.${name}`)}
      suffix={(
        <Box
          component="input"
          type="color"
          aria-label={t(`BRAND_PICK.${name}`)}
          value={colorOf(name)}
          onChange={({ target }) => setValue(name, target.value, { shouldDirty: true, shouldValidate: true })}
          sx={styles.swatch}
        />
      )}
    />
  )

  return (
    <FormDialog title={t(company ? 'COMPANY_EDIT' : 'COMPANY_NEW')} submission={{ ...submission, isSaving }} onClose={onClose}>
      <Field control={control} name="name" label={t('NAME')} autoFocus />
      <Columns>
        {colorField('primaryColor')}
        {colorField('secondaryColor')}
      </Columns>
      <LogoPicker logoUrl={typed.logoUrl} onChange={(logoUrl) => setValue('logoUrl', logoUrl, { shouldDirty: true })} />
      <BrandPreview {...typed} primaryColor={colorOf('primaryColor')} secondaryColor={colorOf('secondaryColor')} />
      <CheckListField control={control} name="financierIds" label={t('FINANCIERS')} choices={financiers} hint={t('COMPANY_FINANCIERS_HINT')} emptyText={t('FINANCIERS_EMPTY')} />
    </FormDialog>
  )
}

const styles = { swatch: { width: 44, height: 44, p: 0, border: 0, bgcolor: 'transparent', cursor: 'pointer' } }

export default CompanyDialog
