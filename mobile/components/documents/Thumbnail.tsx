import { useQuery } from '@tanstack/react-query'
import { Image } from 'expo-image'
import { StyleSheet, View } from 'react-native'
import Icon from '@/components/ui/Icon'
import { RADIUS } from '@/config/theme'
import { useTheme } from '@/hooks/useTheme'
import { fetchThumbnail } from '@/services/documents/documentCopies'
import type { ListedDocument } from '@/services/documents/uploadStore'
import { queryKeys } from '@/services/queryKeys'

interface ThumbnailProps {
  document: ListedDocument
}

const Thumbnail = ({ document: { id, mimeType, uploadState } }: ThumbnailProps) => {
  const { colors } = useTheme()
  const isPdf = mimeType === 'application/pdf'
  const { data: uri } = useQuery({
    queryKey: queryKeys.thumbnail(id),
    queryFn: ({ signal }) => fetchThumbnail(id, mimeType === 'image/png' ? mimeType : 'image/jpeg', signal),
    enabled: uploadState === 'done' && !isPdf,
    // A document's bytes never change, and each download is audited.
    staleTime: 'static',
  })

  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: colors.page, borderColor: colors.border }]}>
      {uri
        ? <Image source={{ uri }} cachePolicy="none" contentFit="cover" accessibilityLabel="" alt="" testID="thumbnail" style={StyleSheet.absoluteFill} />
        : <Icon name={isPdf ? 'picture-as-pdf' : mimeType ? 'image' : 'insert-drive-file'} />}
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { width: 48, height: 48, alignItems: 'center', justifyContent: 'center', overflow: 'hidden', borderWidth: 1, borderRadius: RADIUS.card },
})

export default Thumbnail
