import { formatAmount, formatDay, formatFileSize, formatInstant, formatMoney, formatPercent, formatShortMoney, type Language } from '@credit/rules'
import { ApiError, type ProductType } from '@credit/types'
import { I18n } from 'i18n-js'
import * as en from './en'
import { ERROR_KEYS } from './labels'
import * as pt from './pt'
import ptLeasing from './pt/leasing'

type Subjects = typeof en

export type TextKey = { [Subject in keyof Subjects]: keyof Subjects[Subject] }[keyof Subjects]
export type TextValues = Record<string, string | number>

const joinSubjects = (subjects: Record<keyof Subjects, object>): Record<TextKey, unknown> => Object.assign({}, ...Object.values(subjects))

const texts = {
  en: joinSubjects(en),
  pt: joinSubjects(pt),
  ptLeasing: { ...joinSubjects(pt), ...ptLeasing },
}
const i18n = new I18n(texts)

export const isTextKey = (text: string): text is TextKey => Object.hasOwn(texts.en, text)

const createLocale = (language: Language, wording: keyof typeof texts = language) => {
  const t = (key: TextKey, values?: TextValues): string => {
    const text = texts[wording][key]
    // Most texts are plain, and a screen of offers asks for hundreds on each keystroke.
    return typeof text === 'string' && !values ? text : i18n.t(key, { ...values, locale: wording })
  }

  return {
    language,
    t,
    money: (euros: number) => formatMoney(euros, language),
    /** Whole euros show no cents: for prices and limits, not for payments. */
    shortMoney: (euros: number) => formatShortMoney(euros, language),
    /** Without the euro sign, as a field holds it. */
    amount: (euros: number) => formatAmount(euros, language),
    percent: (value: number, leastDecimals?: 0 | 1 | 2) => formatPercent(value, language, leastDecimals),
    day: formatDay,
    instant: formatInstant,
    fileSize: (bytes: number) => formatFileSize(bytes, language),
    /** The cause and cure of anything that was thrown. */
    errorText: (error: unknown) => t(error instanceof ApiError ? ERROR_KEYS[error.code] : 'ERROR_UNEXPECTED'),
  }
}

export type Locale = ReturnType<typeof createLocale>

const LOCALES: Record<Language, Locale> = { en: createLocale('en'), pt: createLocale('pt') }
const LEASING_LOCALES: Record<Language, Locale> = { ...LOCALES, pt: createLocale('pt', 'ptLeasing') }

/**
 * The texts and formatters of a language. The same object each time, so it is safe as a dependency.
 * Give the deal's product wherever its payment is named, since leasing has words of its own.
 */
export const localeFor = (language: Language, productType?: ProductType) => (productType === 'leasing' ? LEASING_LOCALES : LOCALES)[language]
