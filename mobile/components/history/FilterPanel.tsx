import type { HistoryFilters } from '@credit/rules'
import { PROPOSAL_STATUSES } from '@credit/types'
import { StyleSheet, View } from 'react-native'
import Accordion from '@/components/ui/Accordion'
import Button from '@/components/ui/Button'
import Chip from '@/components/ui/Chip'
import DayField from '@/components/ui/DayField'
import Text from '@/components/ui/Text'
import { SPACE } from '@/config/theme'
import { useLocale } from '@/hooks/useLocale'
import { useRateBook } from '@/hooks/useRateBook'
import { STATUS_KEYS } from '@/lang/proposalLabels'

interface ChipFilterProps<Value> {
  label: string
  options: { value: Value, label: string }[]
  value: Value | undefined
  onChange: (value: Value | undefined) => void
}

/** At most one option. Tapping the chosen one again lifts the filter. */
const ChipFilter = <Value extends string>({ label, options, value, onChange }: ChipFilterProps<Value>) => (
  <View role="group" aria-label={label}>
    <Text variant="label" color="muted">{label}</Text>
    <View style={styles.chips}>
      {options.map((option) => (
        <Chip key={option.value} label={option.label} selected={option.value === value} onPress={() => onChange(option.value === value ? undefined : option.value)} />
      ))}
    </View>
  </View>
)

interface FilterPanelProps {
  filters: HistoryFilters
  onChange: (change: HistoryFilters) => void
  onClear: () => void
}

const FilterPanel = ({ filters: { type, status, financierId, from, to }, onChange, onClear }: FilterPanelProps) => {
  const { t, day } = useLocale()
  const financiers = useRateBook().data?.financiers ?? []
  const types = [{ value: 'simulation' as const, label: t('HISTORY_SIMULATIONS') }, { value: 'proposal' as const, label: t('HOME_PROPOSALS') }]
  const summary = [
    types.find(({ value }) => value === type)?.label,
    status && t(STATUS_KEYS[status]),
    financiers.find(({ id }) => id === financierId)?.name,
    from && `${t('HISTORY_FROM')} ${day(from)}`,
    to && `${t('HISTORY_TO')} ${day(to)}`,
  ].filter(Boolean).join(' · ')

  return (
    <Accordion title={t('HISTORY_FILTERS')} summary={summary}>
      {/* A simulation has no status, so each of the two lifts the other. */}
      <ChipFilter label={t('HISTORY_TYPE')} options={types} value={type} onChange={(next) => onChange({ type: next, status: next === 'simulation' ? undefined : status })} />
      <ChipFilter
        label={t('HISTORY_STATUS')}
        options={PROPOSAL_STATUSES.map((value) => ({ value, label: t(STATUS_KEYS[value]) }))}
        value={status}
        onChange={(next) => onChange({ status: next, type: type === 'simulation' ? undefined : type })}
      />
      {financiers.length > 0 && (
        <ChipFilter
          label={t('HISTORY_FINANCIER')}
          options={financiers.map(({ id, name }) => ({ value: id, label: name }))}
          value={financierId}
          onChange={(next) => onChange({ financierId: next })}
        />
      )}
      <View style={styles.days}>
        <DayField label={t('HISTORY_FROM')} initialDay={from} onChange={(next) => onChange({ from: next })} style={styles.day} />
        <DayField
          label={t('HISTORY_TO')}
          initialDay={to}
          error={from && to && to < from ? t('HISTORY_RANGE_REVERSED') : undefined}
          onChange={(next) => onChange({ to: next })}
          style={styles.day}
        />
      </View>
      {summary !== '' && <Button label={t('HISTORY_CLEAR')} variant="text" compact onPress={onClear} />}
    </Accordion>
  )
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
  days: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  day: { flexGrow: 1, flexBasis: 156 },
})

export default FilterPanel
