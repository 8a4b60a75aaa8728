import { formatInstant } from '@credit/rules'
import type { RateTable } from '@credit/types'
import Typography from '@mui/material/Typography'
import { useQuery } from '@tanstack/react-query'
import Facts from '@/components/ui/Facts'
import Loaded from '@/components/ui/Loaded'
import Modal from '@/components/ui/Modal'
import Note from '@/components/ui/Note'
import Section from '@/components/ui/Section'
import { useLocale } from '@/context/LocaleProvider'
import { useFinancierName } from '@/hooks/useCatalogue'
import { describeChanges, describeTable, TERM_FIELDS, termText } from '@/models/rateTableText'
import { api } from '@/services/api'

interface VersionsDialogProps {
  table: RateTable
  onClose: () => void
}

const VersionsDialog = ({ table, onClose }: VersionsDialogProps) => {
  const locale = useLocale()
  const { t } = locale
  const financierName = useFinancierName()
  const query = useQuery({ queryKey: ['versions', table.id], queryFn: () => api.listRateTableVersions(table.id) })

  return (
    <Modal title={t('TABLE_TASK.versions')} onClose={onClose}>
      <Typography>{financierName(table.financierId)} · {describeTable(table, locale)}</Typography>
      <Loaded query={query}>
        {(versions) => versions.map((version, index) => {
          const earlier = versions[index + 1]
          const previous = earlier ? Object.fromEntries(TERM_FIELDS.map((field) => [field, earlier[field]])) : {}
          return (
            <Section
              key={version.version}
              title={t('VERSION', { version: version.version })}
              extra={<Note>{[formatInstant(version.savedAt), version.savedBy].filter(Boolean).join(' · ')}</Note>}
            >
              {describeChanges(previous, version, locale).map((change) => <div key={change}>{change}</div>)}
              <details open={!earlier}>
                <summary>{t('TABLE_ALL_TERMS')}</summary>
                <Facts facts={TERM_FIELDS.map((field) => [t(`TABLE_FIELD.${field}`), termText(field, version[field], locale)])} />
              </details>
            </Section>
          )
        })}
      </Loaded>
    </Modal>
  )
}

export default VersionsDialog
