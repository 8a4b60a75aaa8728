import type { DocumentKind } from '@credit/types'
import { useNavigation } from '@react-navigation/native'
import { Image } from 'expo-image'
import { useEffect, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import Button from '@/components/ui/Button'
import IconButton from '@/components/ui/IconButton'
import Screen from '@/components/ui/Screen'
import Text from '@/components/ui/Text'
import { SPACE } from '@/config/theme'
import { useCameraAccess } from '@/hooks/proposal/useCameraAccess'
import { usePhoto } from '@/hooks/proposal/usePhoto'
import { useLeaveGuard } from '@/hooks/useLeaveGuard'
import { useLocale } from '@/hooks/useLocale'
import { CameraView } from '@/services/device/camera'
import { addDocuments, nextPhotoName } from '@/services/documents/uploadQueue'
import { useSessionStore } from '@/services/session/sessionStore'
import CameraFallback from './CameraFallback'

interface DocumentCameraProps {
  proposalId: string
  kind: DocumentKind
  title: string
}

/** Each page is queued as soon as it is accepted, and uploads while the next is taken. */
const DocumentCamera = ({ proposalId, kind, title }: DocumentCameraProps) => {
  const { t } = useLocale()
  const navigation = useNavigation()
  const access = useCameraAccess()
  const photo = usePhoto()
  const view = useRef<CameraView>(null)
  const [ready, setReady] = useState(false)
  const [broken, setBroken] = useState(false)
  const [torch, setTorch] = useState(false)
  const [pages, setPages] = useState(0)
  const leave = useLeaveGuard(Boolean(photo.uri), { title: t('CAMERA_DISCARD_TITLE'), cancelLabel: t('CANCEL') })
  // The lock keeps this screen mounted, and the camera and its light must not stay on under it.
  const locked = useSessionStore(({ status }) => status !== 'active')

  useEffect(() => {
    if (locked) {
      setReady(false)
    }
  }, [locked])

  const addPage = () => {
    const uri = photo.keep()
    if (uri) {
      addDocuments(proposalId, kind, [{ uri, name: nextPhotoName(proposalId, kind, title) }])
      setPages(pages + 1)
    }
  }

  const finish = () => {
    addPage()
    leave(navigation.goBack)
  }

  if (access === 'denied' || broken) {
    return <CameraFallback proposalId={proposalId} kind={kind} title={title} cause={broken ? 'broken' : 'denied'} />
  }

  const tip = pages > 0 ? t('CAMERA_ADDED', { count: pages }) : t('CAMERA_TIP')
  const footer = photo.uri
    ? (
        <>
          <Text variant="label" color="muted" style={styles.note}>{t('CAMERA_CHECK')}</Text>
          <View style={styles.row}>
            <Button compact variant="secondary" icon="replay" label={t('CAMERA_RETAKE')} onPress={photo.discard} style={styles.grow} />
            <Button compact variant="secondary" icon="add-a-photo" label={t('CAMERA_ANOTHER')} onPress={addPage} style={styles.grow} />
          </View>
          <Button icon="check" label={t('CAMERA_USE')} onPress={finish} />
        </>
      )
    : (
        <>
          <Text variant="label" color={photo.failed ? 'error' : 'muted'} aria-live="polite" style={styles.note}>{photo.failed ? t('CAMERA_SHOT_FAILED') : tip}</Text>
          {pages > 0 && <Button compact variant="secondary" label={t('CAMERA_DONE')} onPress={finish} />}
          <Button icon="photo-camera" label={t('CAMERA_TAKE')} disabled={!ready} loading={photo.taking} onPress={() => photo.take(view.current)} />
        </>
      )

  return (
    <Screen
      title={title}
      scroll={false}
      actions={<IconButton icon={torch ? 'flashlight-off' : 'flashlight-on'} label={t(torch ? 'CAMERA_LIGHT_OFF' : 'CAMERA_LIGHT_ON')} onPress={() => setTorch(!torch)} />}
      footer={footer}
    >
      <View style={styles.stage}>
        {access === 'allowed' && !locked && (
          <CameraView
            ref={view}
            facing="back"
            enableTorch={torch}
            responsiveOrientationWhenOrientationLocked
            onCameraReady={() => setReady(true)}
            onMountError={() => setBroken(true)}
            style={styles.grow}
          />
        )}
        {/* It covers the camera, which stays running so that the next page needs no wait. */}
        {photo.uri && <Image source={{ uri: photo.uri }} accessible accessibilityLabel={t('CAMERA_PREVIEW')} cachePolicy="none" contentFit="contain" style={[StyleSheet.absoluteFill, styles.stage]} />}
      </View>
    </Screen>
  )
}

const styles = StyleSheet.create({
  stage: { flex: 1, backgroundColor: '#000000' },
  grow: { flexGrow: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  note: { textAlign: 'center' },
})

export default DocumentCamera
