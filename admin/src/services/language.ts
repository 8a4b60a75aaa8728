import { LANGUAGES, type Language } from '@credit/rules'

const STORAGE_KEY = 'backOffice.language'

/** The language last chosen in this browser, or else the browser's own. */
export const readLanguage = (): Language => LANGUAGES.find((language) => language === localStorage.getItem(STORAGE_KEY))
  ?? (navigator.language.startsWith('pt') ? 'pt' : 'en')

export const storeLanguage = (language: Language) => localStorage.setItem(STORAGE_KEY, language)
