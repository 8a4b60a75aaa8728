import { formatAmount, formatFileSize, formatMoney, formatPercent, formatShortMoney, type Language } from '@credit/rules'
import { ApiError } from '@credit/types'
import { I18n } from 'i18n-js'
import * as en from './en'
import * as pt from './pt'

type Subjects = typeof en

/** A text, a plural, or a group that has one text for each value of an enum. */
type KeysOf<Texts> = {
  [Key in keyof Texts & string]: Texts[Key] extends string | { one: string } ? Key : `${Key}.${KeysOf<Texts[Key]>}`
}[keyof Texts & string]

export type TextKey = { [Subject in keyof Subjects]: KeysOf<Subjects[Subject]> }[keyof Subjects]

const merge = (subjects: Subjects) => Object.assign({}, ...Object.values(subjects))

const i18n = new I18n({ en: merge(en), pt: merge(pt) })

const isWorded = (code: string): code is keyof Subjects['common']['ERROR'] => code in en.common.ERROR

/** Texts and figures in one language. */
export const localeFor = (language: Language) => {
  const t = (key: TextKey, values?: Record<string, string | number>): string => i18n.t(key, { ...values, locale: language })

  return {
    language,
    t,
    money: (euros: number) => formatMoney(euros, language),
    shortMoney: (euros: number) => formatShortMoney(euros, language),
    amount: (euros: number) => formatAmount(euros, language),
    percent: (percent: number, leastDecimals?: 0 | 1 | 2) => formatPercent(percent, language, leastDecimals),
    /** A percentage as a field shows it. */
    barePercent: (percent: number) => formatPercent(percent, language).slice(0, -1),
    fileSize: (bytes: number) => formatFileSize(bytes, language),
    errorText: (error: unknown) => t(`ERROR.${error instanceof ApiError && isWorded(error.code) ? error.code : 'internal'}`),
  }
}

export type Locale = ReturnType<typeof localeFor>
