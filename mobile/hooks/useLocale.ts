import type { ProductType } from '@credit/types'
import { localeFor } from '@/lang/i18n'
import { useLanguage } from '@/services/language'

/** The texts and formatters of the seller's language, in the words of a product if one is given. */
export const useLocale = (productType?: ProductType) => localeFor(useLanguage((state) => state.language), productType)
