import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { useTheme } from '@/hooks/useTheme'

const Divider = () => <View style={[styles.line, { backgroundColor: useTheme().colors.border }]} />

const styles = StyleSheet.create({
  line: { height: 1 },
})

export default memo(Divider)
