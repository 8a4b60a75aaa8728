import type { ScheduleRow } from '@credit/engine'
import { formatAmountWithCents } from '@credit/rules'
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'
import Text from '@/components/ui/Text'
import { SPACE } from '@/config/theme'
import { useLocale } from '@/hooks/useLocale'
import { useTheme } from '@/hooks/useTheme'
import { signedMoney } from '@/utils/dealText'

const COLUMNS = [
  { field: 'capital', label: 'BREAKDOWN_CAPITAL', width: 60 },
  { field: 'interest', label: 'BREAKDOWN_INTEREST', width: 54 },
  { field: 'charges', label: 'SCHEDULE_CHARGES', width: 60 },
  { field: 'balance', label: 'SCHEDULE_BALANCE', width: 82 },
] as const

const MONTH_WIDTH = 30

interface ScheduleYearProps {
  rows: ScheduleRow[]
  showsCharges: boolean
}

/** It fits the narrowest phone, and scrolls sideways in large text. */
const ScheduleYear = ({ rows, showsCharges }: ScheduleYearProps) => {
  const locale = useLocale()
  const { t, money, language } = locale
  const { colors } = useTheme()
  const { fontScale } = useWindowDimensions()
  const columns = COLUMNS.filter(({ field }) => showsCharges || field !== 'charges')

  const renderCells = (first: string | number, textOf: (column: typeof COLUMNS[number]) => string, color: 'text' | 'muted') => (
    <>
      <Text variant="caption" color="muted" tabular style={{ width: MONTH_WIDTH * fontScale }}>{first}</Text>
      {columns.map((column) => <Text key={column.field} variant="caption" color={color} tabular style={[styles.cell, { width: column.width * fontScale }]}>{textOf(column)}</Text>)}
    </>
  )

  return (
    <>
      <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.grow}>
        <View role="list" style={styles.grow}>
          <View aria-hidden style={styles.row}>{renderCells(t('SCHEDULE_MONTH'), ({ label }) => t(label), 'muted')}</View>
          {rows.map((row) => (
            <View
              key={row.month}
              accessible
              role="listitem"
              aria-label={[`${t('SCHEDULE_MONTH')} ${row.month}`, ...columns.map(({ field, label }) => `${t(label)} ${money(row[field])}`)].join(', ')}
              style={[styles.row, styles.ruled, { borderColor: colors.border }]}
            >
              {renderCells(row.month, ({ field }) => formatAmountWithCents(row[field], language), 'text')}
            </View>
          ))}
        </View>
      </ScrollView>
      {rows.filter((row) => row.rounding !== 0).map(({ month, rounding }) => (
        <Text key={month} variant="caption" color="muted">{t('SCHEDULE_ROUNDING', { month, amount: signedMoney(rounding, locale) })}</Text>
      ))}
    </>
  )
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  row: { flexDirection: 'row', paddingVertical: SPACE.xs + 2 },
  ruled: { borderTopWidth: StyleSheet.hairlineWidth },
  cell: { flexGrow: 1, textAlign: 'right' },
})

export default ScheduleYear
