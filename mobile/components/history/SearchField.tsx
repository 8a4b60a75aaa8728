import { MAX_NAME_LENGTH } from '@credit/types'
import debounce from 'lodash.debounce'
import { useEffect, useMemo, useState } from 'react'
import Input from '@/components/ui/Input'
import { useLocale } from '@/hooks/useLocale'

const TYPING_PAUSE_MS = 300

interface SearchFieldProps {
  /** Called at a pause in the typing. It must be the same function from one render to the next. */
  onSearch: (text: string | undefined) => void
}

const SearchField = ({ onSearch }: SearchFieldProps) => {
  const { t } = useLocale()
  const [text, setText] = useState('')
  const search = useMemo(() => debounce((typed: string) => onSearch(typed.trim() || undefined), TYPING_PAUSE_MS), [onSearch])

  useEffect(() => search.cancel, [search])

  const change = (typed: string) => {
    setText(typed)
    search(typed)
  }

  return (
    <Input
      label={t('HISTORY_SEARCH')}
      value={text}
      onChangeText={change}
      onSubmitEditing={() => search.flush()}
      maxLength={MAX_NAME_LENGTH}
      returnKeyType="search"
      autoCorrect={false}
      autoComplete="off"
      action={text === '' ? undefined : { icon: 'close', label: t('HISTORY_SEARCH_CLEAR'), onPress: () => change('') }}
    />
  )
}

export default SearchField
