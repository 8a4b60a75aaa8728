import { parseDay } from '@credit/rules'
import type { Day } from '@credit/types'
import TextField from '@mui/material/TextField'
import { useState } from 'react'
import { useLocale } from '@/context/LocaleProvider'

interface DayFilterProps {
  label: string
  onChange: (day: Day | undefined) => void
}

/** Filters as soon as a whole date is typed, and says what is wrong with anything else once the field is left. */
const DayFilter = ({ label, onChange }: DayFilterProps) => {
  const { t } = useLocale()
  const [problem, setProblem] = useState<string>()

  const type = (text: string) => {
    const parsed = parseDay(text)
    setProblem(undefined)
    onChange(parsed.ok ? parsed.value : undefined)
  }

  const leave = (text: string) => {
    const parsed = parseDay(text)
    setProblem(parsed.ok || parsed.problem === 'empty' ? undefined : t(`TYPED.${parsed.problem}`))
  }

  return (
    <TextField
      size="small"
      label={label}
      placeholder={t('DAY_PLACEHOLDER')}
      error={Boolean(problem)}
      helperText={problem}
      onChange={({ target }) => type(target.value)}
      onBlur={({ target }) => leave(target.value)}
    />
  )
}

export default DayFilter
