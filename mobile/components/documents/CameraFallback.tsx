import type { DocumentKind } from '@credit/types'
import { useNavigation } from '@react-navigation/native'
import Banner from '@/components/ui/Banner'
import Button from '@/components/ui/Button'
import EmptyState from '@/components/ui/EmptyState'
import Screen from '@/components/ui/Screen'
import { useFilePicking } from '@/hooks/proposal/useFilePicking'
import { useLocale } from '@/hooks/useLocale'
import { openCameraSettings } from '@/services/device/camera'

interface CameraFallbackProps {
  proposalId: string
  kind: DocumentKind
  title: string
  cause: 'denied' | 'broken'
}

/** Stands in for a camera that is denied or will not start. */
const CameraFallback = ({ proposalId, kind, title, cause }: CameraFallbackProps) => {
  const { t } = useLocale()
  const navigation = useNavigation()
  const picking = useFilePicking(proposalId, kind)
  const denied = cause === 'denied'

  const footer = (
    <>
      {picking.isError && <Banner tone="danger" text={t('DOCUMENT_PICK_FAILED')} />}
      {denied && openCameraSettings && <Button variant="secondary" icon="settings" label={t('CAMERA_SETTINGS')} onPress={openCameraSettings} />}
      <Button
        icon="attach-file"
        label={t('CAMERA_CHOOSE_FILES')}
        loading={picking.isPending}
        onPress={() => picking.mutate(undefined, { onSuccess: (count) => count > 0 && navigation.goBack() })}
      />
    </>
  )

  return (
    <Screen title={title} footer={footer}>
      <EmptyState icon="no-photography" title={t(denied ? 'CAMERA_DENIED' : 'CAMERA_UNAVAILABLE')} text={t(denied ? 'CAMERA_DENIED_TEXT' : 'CAMERA_UNAVAILABLE_TEXT')} />
    </Screen>
  )
}

export default CameraFallback
