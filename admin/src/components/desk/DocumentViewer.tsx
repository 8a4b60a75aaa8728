import { downloadName } from '@credit/rules'
import type { ProposalDocument } from '@credit/types'
import Box from '@mui/material/Box'
import Button from '@mui/material/Button'
import { useQuery } from '@tanstack/react-query'
import { useCallback } from 'react'
import Loaded from '@/components/ui/Loaded'
import Modal from '@/components/ui/Modal'
import { useLocale } from '@/context/LocaleProvider'
import { api } from '@/services/api'
import { AUDITED_READ } from '@/services/queryClient'
import { saveFile } from '@/services/saveFile'

interface DocumentViewerProps {
  title: string
  document: ProposalDocument
  onClose: () => void
}

/** Shows a file from memory, so that reading a payslip leaves no copy on the computer. */
const DocumentViewer = ({ title, document: { id, fileName, mimeType }, onClose }: DocumentViewerProps) => {
  const { t } = useLocale()
  const query = useQuery({ queryKey: ['document', id], queryFn: () => api.downloadDocument(id), ...AUDITED_READ })
  const bytes = query.data?.bytes

  const showBytes = useCallback((element: HTMLImageElement | HTMLIFrameElement) => {
    const url = URL.createObjectURL(new Blob(bytes && [bytes], { type: mimeType }))
    element.src = url
    return () => URL.revokeObjectURL(url)
  }, [bytes, mimeType])

  return (
    <Modal
      title={title}
      width="md"
      actions={bytes && <Button variant="contained" onClick={() => saveFile({ fileName: downloadName({ fileName, mimeType }), mimeType, bytes })}>{t('DOWNLOAD')}</Button>}
      onClose={onClose}
    >
      <Loaded query={query}>
        {() => mimeType === 'application/pdf'
          ? <Box component="iframe" ref={showBytes} title={fileName} sx={styles.pdf} />
          : <Box component="img" ref={showBytes} alt={fileName} sx={styles.picture} />}
      </Loaded>
    </Modal>
  )
}

const styles = {
  pdf: { width: '100%', height: '70vh', border: 0 },
  picture: { maxWidth: '100%', alignSelf: 'center' },
}

export default DocumentViewer
