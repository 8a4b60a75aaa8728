import type { Language } from '@credit/rules'
import { getLocales } from 'expo-localization'
import { create } from 'zustand'
import { preferences } from './preferences'

const LANGUAGE_KEY = 'language'

const isLanguage = (code: string | null): code is Language => code === 'pt' || code === 'en'

const deviceLanguage = () => getLocales().map((locale) => locale.languageCode).find(isLanguage) ?? 'en'

export const useLanguage = create<{ language: Language }>(() => ({ language: deviceLanguage() }))

/** Switches at once, and holds for later launches. */
export const setLanguage = (language: Language) => {
  useLanguage.setState({ language })
  void preferences.set(LANGUAGE_KEY, language)
}

/** Takes up the language that the seller chose, or else the device's. */
export const restoreLanguage = async () => {
  const chosen = await preferences.get(LANGUAGE_KEY)
  useLanguage.setState({ language: isLanguage(chosen) ? chosen : deviceLanguage() })
}
