import { StyleSheet, useWindowDimensions } from 'react-native'
import { SPACE } from '@/config/theme'

/** On a narrower screen, or in larger text, the amounts go under the name. */
const MIN_WIDTH_FOR_ONE_LINE = 360

const ONE_LINE = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', columnGap: SPACE.sm, paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
  name: { flex: 1 },
  payment: { minWidth: 72, textAlign: 'right' },
  total: { minWidth: 100, textAlign: 'right' },
})

const STACKED = StyleSheet.create({
  row: ONE_LINE.row,
  name: { width: '100%' },
  payment: { flexGrow: 1 },
  total: { flexGrow: 1, textAlign: 'right' },
})

/** The styles that line a table of offers up with its headings. */
export const usePriceColumns = () => {
  const { width, fontScale } = useWindowDimensions()

  return width / fontScale >= MIN_WIDTH_FOR_ONE_LINE ? ONE_LINE : STACKED
}
