import { ApiError } from '@credit/types'
import { MAX_SHEET_BYTES, MAX_SHEET_ROWS } from '@credit/types/back-office'
import Alert from '@mui/material/Alert'
import Button from '@mui/material/Button'
import Typography from '@mui/material/Typography'
import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import SelectFilter from '@/components/grid/SelectFilter'
import Columns from '@/components/ui/Columns'
import FileButton from '@/components/ui/FileButton'
import Modal from '@/components/ui/Modal'
import Note from '@/components/ui/Note'
import { useLocale } from '@/context/LocaleProvider'
import { useToast } from '@/context/ToastProvider'
import { useFinanciers } from '@/hooks/useCatalogue'
import { namedOptions } from '@/models/options'
import { api } from '@/services/api'
import { refreshWork } from '@/services/queryClient'
import SheetPreview from './SheetPreview'

interface Sheet {
  file: File
  financierId?: string
}

const isStale = (error: Error | null) => error instanceof ApiError && error.code === 'staleRevision'

interface ImportDialogProps {
  financierId?: string
  onClose: () => void
}

const ImportDialog = ({ financierId: listedFinancierId, onClose }: ImportDialogProps) => {
  const { t, language, amount, fileSize } = useLocale()
  const toast = useToast()
  const { data: financiers } = useFinanciers()
  const [financierId, setFinancierId] = useState(listedFinancierId)

  const preview = useMutation({
    mutationFn: async ({ file, ...options }: Sheet) => {
      if (file.size > MAX_SHEET_BYTES) {
        throw new ApiError('fileTooLarge', file.name)
      }
      // A copy, so that what is imported is what was previewed, even if the file is saved again meanwhile.
      const copy = new File([await file.arrayBuffer()], file.name, { type: file.type })
      return { file: copy, ...options, report: await api.previewRateSheet(copy, { ...options, language }) }
    },
  })
  const previewed = preview.data

  const apply = useMutation({
    mutationFn: ({ file, report, ...options }: NonNullable<typeof previewed>) =>
      api.importRateSheet(file, { ...options, language, rateBookVersion: report.rateBookVersion }),
    onSuccess: async () => {
      await refreshWork()
      toast.success(t('IMPORT_DONE'))
      onClose()
    },
    // The preview no longer says what would happen, and applying it again could only fail again.
    onError: (error, { report, ...sheet }) => {
      void refreshWork()
      if (isStale(error)) {
        preview.mutate(sheet)
      }
    },
  })

  const show = (sheet: Sheet) => {
    apply.reset()
    preview.mutate(sheet)
  }

  const chooseFinancier = (chosen?: string) => {
    setFinancierId(chosen)
    if (preview.variables) {
      show({ file: preview.variables.file, financierId: chosen })
    }
  }

  const hasChanges = previewed?.report.entries.some(({ outcome }) => outcome !== 'unchanged')

  return (
    <Modal
      title={t('IMPORT_TITLE')}
      width="lg"
      error={preview.error ?? (isStale(apply.error) ? null : apply.error)}
      closeLabel={t('CANCEL')}
      onClose={() => apply.isPending || onClose()}
      actions={<Button variant="contained" disabled={!hasChanges} loading={apply.isPending} onClick={() => previewed && apply.mutate(previewed)}>{t('IMPORT_APPLY')}</Button>}
    >
      <Note>{t('IMPORT_INTRO', { size: fileSize(MAX_SHEET_BYTES), rows: amount(MAX_SHEET_ROWS) })}</Note>
      <Columns least={260}>
        <SelectFilter label={t('FINANCIER')} emptyLabel={t('IMPORT_FINANCIER_IN_SHEET')} options={namedOptions(financiers)} value={financierId} onChange={chooseFinancier} />
        <FileButton label={t('IMPORT_CHOOSE')} accept={['.csv', '.xlsx']} loading={preview.isPending} onPick={(file) => show({ file, financierId })} />
      </Columns>
      {isStale(apply.error) && <Alert severity="warning">{t('IMPORT_STALE')}</Alert>}
      {previewed && <Typography variant="h3">{previewed.file.name}</Typography>}
      {previewed && <SheetPreview report={previewed.report} />}
    </Modal>
  )
}

export default ImportDialog
