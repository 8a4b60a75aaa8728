import { formatDay, parseDay } from '@credit/rules'
import type { Day } from '@credit/types'
import DateTimePicker from '@react-native-community/datetimepicker'
import { format } from 'date-fns/format'
import { parseISO } from 'date-fns/parseISO'
import { useState } from 'react'
import { Keyboard, Platform } from 'react-native'
import { useLocale } from '@/hooks/useLocale'
import { useTheme } from '@/hooks/useTheme'
import { TYPED_PROBLEM_KEYS } from '@/lang/labels'
import Input, { type InputProps } from './Input'
import Sheet from './Sheet'

const FULL_LENGTH = 'DD/MM/YYYY'.length

interface DayFieldProps extends Pick<InputProps, 'label' | 'error' | 'style'> {
  initialDay?: Day
  /** Given undefined while the field is blank or cannot be read. */
  onChange: (day: Day | undefined) => void
}

/** A date that is typed, or on a phone picked from the system's calendar. */
const DayField = ({ label, error, style, initialDay, onChange }: DayFieldProps) => {
  const { t, language } = useLocale()
  const { colors } = useTheme()
  const [text, setText] = useState(initialDay ? formatDay(initialDay) : '')
  const [typing, setTyping] = useState(false)
  const [picking, setPicking] = useState(false)
  const day = parseDay(text)
  const isFaulty = !day.ok && day.problem !== 'empty' && (!typing || text.length >= FULL_LENGTH)

  const change = (typed: string) => {
    const parsed = parseDay(typed)
    setText(typed)
    onChange(parsed.ok ? parsed.value : undefined)
  }

  const pick = () => {
    Keyboard.dismiss()
    setPicking(true)
  }

  const calendar = picking && (
    <DateTimePicker
      testID="calendar"
      value={day.ok ? parseISO(day.value) : new Date()}
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      locale={language}
      accentColor={colors.brandText}
      onDismiss={() => setPicking(false)}
      onValueChange={(_event, date) => {
        // Android's dialog closes itself. iOS also reports a turn of the month wheel, so its sheet stays open.
        setPicking(Platform.OS === 'ios')
        change(format(date, 'dd/MM/yyyy'))
      }}
    />
  )

  return (
    <>
      <Input
        label={label}
        placeholder={t('DAY_PATTERN')}
        inputMode="numeric"
        autoComplete="off"
        value={text}
        onChangeText={change}
        onFocus={() => setTyping(true)}
        onBlur={() => {
          setTyping(false)
          setText(day.ok ? formatDay(day.value) : text)
        }}
        error={isFaulty ? t(TYPED_PROBLEM_KEYS[day.problem]) : error}
        action={Platform.OS === 'web' ? undefined : { icon: 'event', label: t('DAY_PICK', { label }), onPress: pick }}
        style={style}
      />
      {Platform.OS === 'ios' ? <Sheet visible={picking} title={label} onClose={() => setPicking(false)}>{calendar}</Sheet> : calendar}
    </>
  )
}

export default DayField
