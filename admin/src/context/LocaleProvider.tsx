import { LOCALES, type Language } from '@credit/rules'
import { createContext, use, useEffect, useMemo, useState, type PropsWithChildren } from 'react'
import { localeFor, type Locale } from '@/lang/i18n'
import { readLanguage, storeLanguage } from '@/services/language'

const LocaleContext = createContext<Locale & { setLanguage: (language: Language) => void }>({ ...localeFor('pt'), setLanguage: storeLanguage })

export const useLocale = () => use(LocaleContext)

const LocaleProvider = ({ children }: PropsWithChildren) => {
  const [language, setLanguage] = useState(readLanguage)

  const locale = useMemo(() => ({
    ...localeFor(language),
    setLanguage: (chosen: Language) => {
      storeLanguage(chosen)
      setLanguage(chosen)
    },
  }), [language])

  useEffect(() => {
    document.documentElement.lang = LOCALES[language]
  }, [language])

  return <LocaleContext value={locale}>{children}</LocaleContext>
}

export default LocaleProvider
