import { groupSettingsSchema, MIN_AUDIT_DAYS, RETENTION_KINDS, retentionSchema, type GroupSettings, type RetentionKind } from '@credit/types/back-office'
import { skipToken, useQuery } from '@tanstack/react-query'
import { z } from 'zod'
import Field from '@/components/form/Field'
import Form from '@/components/form/Form'
import LeaveGuard from '@/components/form/LeaveGuard'
import Columns from '@/components/ui/Columns'
import Failure from '@/components/ui/Failure'
import Note from '@/components/ui/Note'
import Section from '@/components/ui/Section'
import { useConfirm } from '@/context/ConfirmProvider'
import { useLocale } from '@/context/LocaleProvider'
import { useToast } from '@/context/ToastProvider'
import useEditor from '@/hooks/useEditor'
import { orEmpty, typedCount } from '@/models/typed'
import { api } from '@/services/api'

/** As far as the counts beside the fields go, since they are asked for at every key. The question before saving counts all. */
const COUNTED_WHILE_TYPING = 1000

const typedPeriod = (period: typeof retentionSchema.shape.drafts) => orEmpty(typedCount.pipe(period.unwrap()))

const { drafts, simulations, closedProposals, auditEntries } = retentionSchema.shape
const typedRetention = z.object({
  drafts: typedPeriod(drafts),
  simulations: typedPeriod(simulations),
  closedProposals: typedPeriod(closedProposals),
  auditEntries: typedPeriod(auditEntries.unwrap()),
})
const schema = groupSettingsSchema.extend({ retention: typedRetention })

const toTyped = (settings: GroupSettings): z.input<typeof schema> => {
  const days = (kind: RetentionKind) => String(settings.retention[kind] ?? '')
  return { ...settings, retention: { drafts: days('drafts'), simulations: days('simulations'), closedProposals: days('closedProposals'), auditEntries: days('auditEntries') } }
}

interface SettingsFormProps {
  settings: GroupSettings
}

const SettingsForm = ({ settings }: SettingsFormProps) => {
  const { t } = useLocale()
  const confirm = useConfirm()
  const toast = useToast()

  const save = async (edited: GroupSettings) => {
    const count = Object.values(await api.previewRetention(edited.retention)).reduce((sum, due) => sum + due)
    const question = { title: t('RETENTION_CONFIRM'), message: t('RETENTION_CONFIRM_MESSAGE', { count }), confirmLabel: t('RETENTION_CONFIRM_ACTION') }
    if (count === 0 || await confirm(question)) {
      reset(toTyped(await api.updateSettings(edited)))
      toast.success(t('SAVED'))
    }
  }

  const { control, watch, reset, submission } = useEditor({ schema, defaultValues: toTyped(settings), save })

  const retention = typedRetention.safeParse(watch('retention')).data
  const preview = useQuery({
    queryKey: ['retention', retention],
    queryFn: retention ? () => api.previewRetention(retention, { upTo: COUNTED_WHILE_TYPING }) : skipToken,
  })

  const outlook = (kind: RetentionKind) => {
    if (retention?.[kind] === null) {
      return t('RETENTION_KEPT')
    }
    const count = preview.data?.[kind]
    // A space keeps the line's height while the count loads.
    return count === undefined ? ' ' : t(count < COUNTED_WHILE_TYPING ? 'RETENTION_DUE' : 'RETENTION_DUE_MANY', { count })
  }

  return (
    <Form submission={submission} submitLabel={t('SAVE')}>
      {submission.isDirty && <LeaveGuard />}
      <Section title={t('NOTICE')}>
        <Note>{t('NOTICE_INTRO')}</Note>
        <Field control={control} name="groupName" label={t('NOTICE_GROUP')} />
        <Field control={control} name="privacyContact" label={t('NOTICE_CONTACT')} hint={t('NOTICE_CONTACT_HINT')} />
      </Section>
      <Section title={t('RETENTION')}>
        <Note>{t('RETENTION_INTRO', { least: MIN_AUDIT_DAYS })}</Note>
        <Columns least={280}>
          {RETENTION_KINDS.map((kind) => (
            <Field key={kind} control={control} name={`retention.${kind}`} label={t(`RETENTION_KIND.${kind}`)} unit={t('DAYS_UNIT')} hint={outlook(kind)} />
          ))}
        </Columns>
        <Failure error={preview.error} onRetry={preview.refetch} />
      </Section>
    </Form>
  )
}

export default SettingsForm
