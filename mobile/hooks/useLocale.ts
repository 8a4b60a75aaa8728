import { localeFor } from '@/lang/i18n'
import { useLanguage } from '@/services/language'

/** The texts and formatters of the seller's language. */
export const useLocale = () => localeFor(useLanguage((state) => state.language))
