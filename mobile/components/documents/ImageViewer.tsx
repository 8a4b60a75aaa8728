import { Image } from 'expo-image'
import { useState } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import IconButton from '@/components/ui/IconButton'
import { SPACE, TOUCH_TARGET } from '@/config/theme'
import { useLocale } from '@/hooks/useLocale'
import { useTheme } from '@/hooks/useTheme'
import UnreadableFile from './UnreadableFile'

const MAX_ZOOM = 4

interface ImageViewerProps {
  uri: string
  title: string
}

/** Shows the whole image, and enlarges it until a payslip's small print can be read. */
const ImageViewer = ({ uri, title }: ImageViewerProps) => {
  const { t } = useLocale()
  const { colors } = useTheme()
  const [frame, setFrame] = useState({ width: 0, height: 0 })
  const [ratio, setRatio] = useState(1)
  const [zoom, setZoom] = useState(1)
  const [unreadable, setUnreadable] = useState(false)
  const width = Math.min(frame.width, frame.height * ratio) * zoom

  return unreadable ? <UnreadableFile /> : (
    <View style={styles.fill} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
      <ScrollView tabIndex={0} contentContainerStyle={styles.grow}>
        <ScrollView horizontal tabIndex={0} contentContainerStyle={[styles.grow, styles.centred]}>
          <Image
            source={{ uri }}
            accessible
            accessibilityLabel={title}
            cachePolicy="none"
            allowDownscaling={false}
            contentFit="contain"
            onLoad={({ source }) => setRatio(source.width / source.height)}
            onError={() => setUnreadable(true)}
            style={{ width, height: width / ratio }}
          />
        </ScrollView>
      </ScrollView>
      <View style={[styles.zoom, { backgroundColor: colors.card, borderColor: colors.border }]}>
        <IconButton icon="zoom-out" label={t('VIEWER_ZOOM_OUT')} color={colors.text} disabled={zoom === 1} onPress={() => setZoom(zoom - 1)} />
        <IconButton icon="zoom-in" label={t('VIEWER_ZOOM_IN')} color={colors.text} disabled={zoom === MAX_ZOOM} onPress={() => setZoom(zoom + 1)} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  centred: { alignItems: 'center', justifyContent: 'center' },
  zoom: { position: 'absolute', right: SPACE.md, bottom: SPACE.md, flexDirection: 'row', paddingHorizontal: SPACE.xs, borderWidth: 1, borderRadius: TOUCH_TARGET / 2 },
})

export default ImageViewer
