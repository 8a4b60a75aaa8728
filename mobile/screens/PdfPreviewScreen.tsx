import { useMutation } from '@tanstack/react-query'
import { useCallback, useEffect, useState } from 'react'
import PdfViewer from '@/components/documents/PdfViewer'
import Banner from '@/components/ui/Banner'
import Button from '@/components/ui/Button'
import ErrorState from '@/components/ui/ErrorState'
import LoadingState from '@/components/ui/LoadingState'
import Screen from '@/components/ui/Screen'
import { useLocale } from '@/hooks/useLocale'
import useScreenCaptureBlock from '@/hooks/useScreenCaptureBlock'
import { useTemporaryFile } from '@/hooks/useTemporaryFile'
import { handOverPdf, PDF_HANDOVER, renderPdf } from '@/services/device/printing'
import type { PdfDocument } from '@/services/pdf/documents'
import { previewPdf, usePreviewedPdf } from '@/services/pdf/previewStore'

interface PreviewProps {
  document: PdfDocument
}

const Preview = ({ document }: PreviewProps) => {
  const { t } = useLocale()
  // It stays as long as the screen: on Android, the app that it is shared with may read it after the share sheet has gone.
  const { uri, error, retry } = useTemporaryFile(useCallback(() => renderPdf(document.html, document.fileName), [document]))
  const handOver = useMutation({ mutationFn: (file: string) => handOverPdf(file, document.title) })
  useScreenCaptureBlock(document.isPersonal)

  const footer = (
    <>
      {handOver.isError && <Banner tone="danger" text={t('PDF_SHARE_FAILED')} />}
      <Button
        label={t(PDF_HANDOVER === 'share' ? 'PDF_SHARE' : 'PDF_PRINT')}
        icon={PDF_HANDOVER}
        disabled={!uri}
        loading={handOver.isPending}
        onPress={() => uri && handOver.mutate(uri)}
      />
    </>
  )

  return (
    <Screen title={document.title} testID="pdf-preview" scroll={false} footer={footer}>
      {uri ? <PdfViewer uri={uri} title={document.title} /> : error ? <ErrorState error={error} onRetry={retry} /> : <LoadingState />}
    </Screen>
  )
}

const PdfPreviewScreen = () => {
  const [document] = useState(() => usePreviewedPdf.getState().document)
  useEffect(() => () => previewPdf(null), [])

  return document && <Preview document={document} />
}

export default PdfPreviewScreen
